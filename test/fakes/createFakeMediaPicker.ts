import { CameraPermissionError } from '@/domain/errors';
import type { MediaPicker } from '@/domain/services/MediaPicker';

import type { FakeStorage } from './createFakeStorage';
import { encodeImage, type FakeImage } from './fakeImages';

type FakePdf = { name: string; content: string; byteCount: number };

const DEFAULT_PDF: FakePdf = { name: 'Roster.pdf', content: '%PDF-1.7\n', byteCount: 500_000 };

const DEFAULT_PHOTO: FakeImage = {
  label: 'photo',
  size: { width: 3000, height: 4000 },
  faces: [{ x: 0.3, y: 0.2, w: 0.4, h: 0.3 }],
};

/** Each pick takes the oldest queued file. With an empty queue, the user cancels. */
export function createFakeMediaPicker(storage: FakeStorage) {
  const queuedPdfs: FakePdf[] = [];
  const queuedPhotos: FakeImage[] = [];
  const interruptedPhotos: FakeImage[] = [];
  let isCameraDenied = false;

  function takeNextPhoto(photos: FakeImage[]) {
    const photo = photos.shift();
    return photo ? storage.writeCacheFile('jpg', encodeImage(photo)) : null;
  }

  const mediaPicker: MediaPicker = {
    async pickPdf() {
      const pdf = queuedPdfs.shift();
      if (!pdf) return null;
      return { uri: storage.writeCacheFile('pdf', pdf.content, pdf.byteCount), name: pdf.name };
    },
    pickPhoto: async () => takeNextPhoto(queuedPhotos),
    async capturePhoto() {
      if (isCameraDenied) throw new CameraPermissionError();
      return takeNextPhoto(queuedPhotos);
    },
    getInterruptedPhoto: async () => takeNextPhoto(interruptedPhotos),
  };

  return {
    ...mediaPicker,
    queuePdf(pdf: Partial<FakePdf> = {}) {
      queuedPdfs.push({ ...DEFAULT_PDF, ...pdf });
    },
    /** For the library and the camera. The default photo has one face. */
    queuePhoto(photo: Partial<FakeImage> = {}) {
      queuedPhotos.push({ ...DEFAULT_PHOTO, ...photo });
    },
    queueInterruptedPhoto(photo: Partial<FakeImage> = {}) {
      interruptedPhotos.push({ ...DEFAULT_PHOTO, ...photo });
    },
    denyCamera() {
      isCameraDenied = true;
    },
  };
}

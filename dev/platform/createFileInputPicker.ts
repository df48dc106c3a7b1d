import type { MediaPicker } from '@/domain/services/MediaPicker';

import type { CacheFiles } from '../engines/CacheFiles';

/** Opens the browser's file dialog. Returns null if the user cancels it. */
async function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return input.files?.[0] ?? null;
}

/** The file dialog stands in for the document picker, the photo library and the camera. */
export function createFileInputPicker(cache: CacheFiles): MediaPicker {
  async function pickPhoto(): Promise<string | null> {
    const file = await chooseFile('image/*');
    return file && cache.createFile(file);
  }

  return {
    async pickPdf() {
      const file = await chooseFile('application/pdf');
      return file && { uri: cache.createFile(file), name: file.name };
    },
    pickPhoto,
    capturePhoto: pickPhoto,
    getInterruptedPhoto: async () => null,
  };
}

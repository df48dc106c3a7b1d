import type { Rect, Size } from '@/domain/entities/geometry';
import type { CropRequest, ImageFile } from '@/domain/services/ImageEditor';
import type { RecognizedWord } from '@/domain/services/TextService';

import { createEngineQueue } from './createEngineQueue';
import type { ImportServices } from './importTypes';

/** `cropImages` gets one timeout per this many files, because its work grows with their number. */
const CROPS_PER_TIMEOUT = 20;

/** The engines, bound to one PDF. Each call has a timeout, and each file that it makes is tracked. */
export type ImportSession = {
  getPageCount(): Promise<number>;
  getPageSize(pageIndex: number): Promise<Size>;
  readEmbeddedText(pageIndex: number): Promise<string | null>;
  renderPage(pageIndex: number, scale: number, region?: Rect): Promise<string>;
  detectFaces(imageUri: string): Promise<Rect[]>;
  readText(imageUri: string): Promise<RecognizedWord[]>;
  cropImages(imageUri: string, requests: CropRequest[]): Promise<ImageFile[]>;
  /** Never rejects: the app clears its cache at startup, which removes a file that was left. */
  deleteFile(uri: string): Promise<void>;
  deleteFilesExcept(keptUris: string[]): Promise<void>;
};

export function createImportSession(
  pdfUri: string,
  services: ImportServices,
  signal: AbortSignal,
): ImportSession {
  const { pageRenderer, faceService, textService, imageEditor, storage, system } = services;
  const timeoutMs = services.pageTimeoutMs;
  const callRenderer = createEngineQueue(system, signal);
  const callFaceService = createEngineQueue(system, signal);
  const callTextService = createEngineQueue(system, signal);
  const callImageEditor = createEngineQueue(system, signal);
  const fileUris = new Set<string>();

  async function deleteFile(uri: string): Promise<void> {
    fileUris.delete(uri);
    await storage.deleteCacheFile(uri).catch(() => undefined);
  }

  return {
    getPageCount: () => callRenderer({ run: () => pageRenderer.getPageCount(pdfUri), timeoutMs }),

    getPageSize: (pageIndex) =>
      callRenderer({ run: () => pageRenderer.getPageSize(pdfUri, pageIndex), timeoutMs }),

    readEmbeddedText: (pageIndex) =>
      callRenderer({ run: () => pageRenderer.readEmbeddedText(pdfUri, pageIndex), timeoutMs }),

    renderPage: (pageIndex, scale, region) =>
      callRenderer({
        async run() {
          const uri = await pageRenderer.renderPage(pdfUri, pageIndex, scale, region);
          fileUris.add(uri);
          return uri;
        },
        timeoutMs,
        discard: deleteFile,
      }),

    detectFaces: (imageUri) =>
      callFaceService({ run: () => faceService.detectFaces(imageUri), timeoutMs }),

    readText: (imageUri) =>
      callTextService({ run: () => textService.readText(imageUri), timeoutMs }),

    cropImages: (imageUri, requests) =>
      callImageEditor({
        async run() {
          const images = await imageEditor.cropImages(imageUri, requests);
          images.forEach(({ uri }) => fileUris.add(uri));
          return images;
        },
        timeoutMs: timeoutMs * Math.ceil(requests.length / CROPS_PER_TIMEOUT),
        discard: (images) => images.forEach(({ uri }) => deleteFile(uri)),
      }),

    deleteFile,

    async deleteFilesExcept(keptUris) {
      keptUris.forEach((uri) => fileUris.delete(uri));
      await Promise.all([...fileUris].map(deleteFile));
    },
  };
}

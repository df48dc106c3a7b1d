import type { PageVisionModule } from '@modules/page-vision';

const nativeModule: jest.Mocked<PageVisionModule> = {
  getPageCount: jest.fn(),
  getPageSize: jest.fn(),
  renderPage: jest.fn(),
  readEmbeddedText: jest.fn(),
  detectFaces: jest.fn(),
  readText: jest.fn(),
  excludeFromBackup: jest.fn(),
};

/** Replaces the export of `expo`, so that `@modules/page-vision` gets the mock. */
export function requireNativeModule() {
  return nativeModule;
}

export function createNativeError(code: string) {
  return Object.assign(new Error('Call to function has been rejected'), { code });
}

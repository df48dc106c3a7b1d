import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '@/domain/services/DeviceStorage';
import { PageVision } from '@modules/page-vision';

const DOCUMENT_DIRECTORY_URI = Paths.document.uri;

/** Runs for every list row, so it creates no `File`, which is a native object. */
function getFileUri(path: string): string {
  return DOCUMENT_DIRECTORY_URI + path.split('/').map(encodeURIComponent).join('/');
}

export const fileStorage: FileStorage = {
  getFileUri,

  async listDirectory(path) {
    // `info` returns the names from one native call. `list` creates a native object per entry.
    return new Directory(getFileUri(path)).info().files ?? [];
  },

  async createDirectory(path) {
    new Directory(getFileUri(path)).create({ intermediates: true, idempotent: true });
  },

  async copyFile(sourceUri, destinationPath) {
    await new File(sourceUri).copy(new File(getFileUri(destinationPath)));
  },

  async moveFile(sourcePath, destinationPath) {
    await new File(getFileUri(sourcePath)).move(new File(getFileUri(destinationPath)));
  },

  async deletePath(path) {
    const uri = getFileUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) {
      const entry = isDirectory ? new Directory(uri) : new File(uri);
      entry.delete();
    }
  },

  async getFileSize(uri) {
    const file = new File(uri);
    if (!file.exists) {
      throw new Error(`File does not exist: uri=${uri}`);
    }
    return file.size;
  },

  async readFileHeader(uri, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async getFreeSpace() {
    // Typed as a number, but null on iOS when the volume's attributes cannot be read.
    return Paths.availableDiskSpace ?? null;
  },

  excludeFromBackup(path) {
    return PageVision.excludeFromBackup(getFileUri(path));
  },
};

// jest-expo backs expo-file-system with the library's own in-memory mock of its native module.
import { Directory, File, Paths } from 'expo-file-system';

export function emptyFileSystem() {
  for (const directory of [Paths.document, Paths.cache, Paths.bundle]) {
    directory.list().forEach((entry) => entry.delete());
  }
}

export function createFile(directory: Directory, path: string, contents = 'contents') {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(contents);
  return file;
}

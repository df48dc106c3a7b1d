import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { CacheStorage } from '@/domain/services/DeviceStorage';

import { TEMPORARY_DIRECTORY_NAMES } from './cacheDirectories';

/** expo-asset's copies of images. Its copies of fonts have the same prefix, and are in use. */
const BUNDLED_IMAGE_NAME_PATTERN = /^ExponentAsset-.+\.(jpe?g|png)$/;

export const cacheStorage: CacheStorage = {
  async loadBundledImage(moduleId) {
    // The shared instance from `fromModule` cannot be used. In an Android release build its
    // `localUri` is the name of a drawable resource, and elsewhere it outlives `clearCache`.
    // A new instance copies the image into the cache, or returns its file in the iOS app bundle.
    const { name, type, hash, uri } = Asset.fromModule(moduleId);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    if (localUri === null) {
      throw new Error(`Bundled image has no local file: name=${name}`);
    }
    return localUri;
  },

  async deleteCacheFile(uri) {
    const file = new File(uri);
    // A URI from `loadBundledImage` can be in the app bundle, which is read-only.
    if (file.exists && file.uri.startsWith(Paths.cache.uri)) {
      file.delete();
    }
  },

  async clearCache() {
    const entries = [...Paths.cache.list().filter(isTemporaryEntry), ...listInboxEntries()];
    entries.forEach((entry) => entry.delete());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

function isTemporaryEntry({ name }: Directory | File): boolean {
  return TEMPORARY_DIRECTORY_NAMES.includes(name) || BUNDLED_IMAGE_NAME_PATTERN.test(name);
}

/** iOS copies a picked document to `tmp/<bundle id>-Inbox`. Android has no such directory. */
function listInboxEntries(): (Directory | File)[] {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) {
    return [];
  }
  return temporaryDirectory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : [],
    );
}

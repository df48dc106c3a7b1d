import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { cacheStorage } from '@/infrastructure/device/cacheStorage';

import { createFile, emptyFileSystem } from './mocks/fileSystem';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const MODULE_ID = 1;

/** As in expo-asset: an instance downloads once, and a local file is returned without a copy. */
async function downloadAsset(this: Asset) {
  if (!this.downloaded) {
    this.localUri = this.uri.startsWith('file://')
      ? this.uri
      : createFile(Paths.cache, `ExponentAsset-${this.hash}.${this.type}`).uri;
    this.downloaded = true;
  }
  return this;
}

function registerAsset(uri: string) {
  const asset = new Asset({ name: 'portrait', type: 'jpg', hash: '0a1b', uri });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(downloadAsset);
  return asset;
}

beforeEach(emptyFileSystem);
afterEach(() => jest.restoreAllMocks());

describe('loadBundledImage', () => {
  it('returns a file for a drawable resource of an Android release build', async () => {
    const resourceName = 'assets_sample_portrait';
    Object.assign(registerAsset(resourceName), { localUri: resourceName, downloaded: true });

    const uri = await cacheStorage.loadBundledImage(MODULE_ID);

    expect(new File(uri).exists).toBe(true);
  });

  it('returns the file in the app bundle of an iOS release build', async () => {
    const bundledFile = createFile(Paths.bundle, 'portrait.jpg');
    registerAsset(bundledFile.uri);

    expect(await cacheStorage.loadBundledImage(MODULE_ID)).toBe(bundledFile.uri);
  });

  it('copies the image again after clearCache', async () => {
    registerAsset('http://localhost:8081/assets/portrait.jpg');
    await cacheStorage.loadBundledImage(MODULE_ID);
    await cacheStorage.clearCache();

    const uri = await cacheStorage.loadBundledImage(MODULE_ID);

    expect(new File(uri).exists).toBe(true);
  });
});

describe('deleteCacheFile', () => {
  it('deletes a file in the cache', async () => {
    const file = createFile(Paths.cache, 'ImagePicker/photo.jpg');

    await cacheStorage.deleteCacheFile(file.uri);

    expect(file.exists).toBe(false);
  });

  it('accepts a missing file', async () => {
    const { uri } = new File(Paths.cache, 'missing.jpg');

    await expect(cacheStorage.deleteCacheFile(uri)).resolves.toBeUndefined();
  });

  it('keeps a file outside the cache', async () => {
    const file = createFile(Paths.bundle, 'portrait.jpg');

    await cacheStorage.deleteCacheFile(file.uri);

    expect(file.exists).toBe(true);
  });
});

describe('clearCache', () => {
  const containerDirectory = Paths.document.parentDirectory;

  it.each([
    'cache/DocumentPicker/roster.pdf',
    'cache/ImagePicker/photo.heic',
    'cache/ImageManipulator/crop.jpg',
    'cache/PageRenders/page.jpg',
    'cache/ExponentAsset-0a1b.jpg',
    'tmp/com.byname.app-Inbox/roster.pdf',
  ])('deletes %s', async (path) => {
    const file = createFile(containerDirectory, path);

    await cacheStorage.clearCache();

    expect(file.exists).toBe(false);
  });

  it.each([
    'cache/ExponentAsset-2c3d.ttf',
    'cache/image_manager_disk_cache/journal',
    'tmp/CFNetworkDownload.tmp',
    'document/decks/a/photo.jpg',
  ])('keeps %s', async (path) => {
    const file = createFile(containerDirectory, path);

    await cacheStorage.clearCache();

    expect(file.exists).toBe(true);
  });

  it("empties expo-image's memory and disk caches", async () => {
    jest.clearAllMocks();

    await cacheStorage.clearCache();

    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

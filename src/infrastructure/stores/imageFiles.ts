import type { DeckRecord } from '@/domain/entities/deck';
import { LowStorageError } from '@/domain/errors';
import {
  DECKS_DIRECTORY,
  getDeckDirectory,
  type ImageCopy,
  type SaveOptions,
} from '@/domain/repositories/DeckStore';
import type { FileStorage } from '@/domain/services/DeviceStorage';

import { collectImagePaths } from './imagePaths';
import { STAGING_DIRECTORY } from './storageLayout';

/** Space that a save leaves free for the record, the database's journal and later answers. */
export const RESERVED_BYTES = 10_000_000;

export async function checkFreeSpace(storage: FileStorage, copies: ImageCopy[]): Promise<void> {
  if (copies.length === 0) return;

  let requiredBytes = RESERVED_BYTES;
  for (const { sourceUri } of copies) requiredBytes += await storage.getFileSize(sourceUri);

  const freeBytes = await storage.getFreeSpace();
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new LowStorageError(requiredBytes, freeBytes);
  }
}

/** The backup exclusion is an attribute of the directory, so a recreated one needs it again. */
export async function createPrivateDirectory(storage: FileStorage, path: string): Promise<void> {
  await storage.createDirectory(path);
  await storage.excludeFromBackup(path);
}

/** Copies every image into the staging directory, then moves each to its path. */
export async function writeImages(
  storage: FileStorage,
  deckId: string,
  copies: ImageCopy[],
  onProgress: SaveOptions['onProgress'],
): Promise<void> {
  if (copies.length === 0) return;
  const reportStep = createStepReporter(copies.length * 2, onProgress);

  await storage.deletePath(STAGING_DIRECTORY);
  await createPrivateDirectory(storage, STAGING_DIRECTORY);
  for (const [index, { sourceUri }] of copies.entries()) {
    await storage.copyFile(sourceUri, getStagingPath(index));
    reportStep();
  }

  await createPrivateDirectory(storage, DECKS_DIRECTORY);
  await storage.createDirectory(getDeckDirectory(deckId));
  const existingPaths = new Set(await listImagePaths(storage, deckId));
  for (const [index, { path }] of copies.entries()) {
    // A failed attempt at the same save can leave this file, which no record uses.
    if (existingPaths.has(path)) await storage.deletePath(path);
    await storage.moveFile(getStagingPath(index), path);
    reportStep();
  }
}

/** Deletes only paths from the directory's own listing, never a path read from a record. */
export async function deleteUnusedImages(storage: FileStorage, record: DeckRecord): Promise<void> {
  const usedPaths = collectImagePaths(record.people);
  for (const path of await listImagePaths(storage, record.deck.id)) {
    if (!usedPaths.has(path)) await storage.deletePath(path);
  }
}

async function listImagePaths(storage: FileStorage, deckId: string): Promise<string[]> {
  const deckDirectory = getDeckDirectory(deckId);
  const fileNames = await storage.listDirectory(deckDirectory);
  return fileNames.map((fileName) => `${deckDirectory}/${fileName}`);
}

function getStagingPath(index: number): string {
  return `${STAGING_DIRECTORY}/${index}.jpg`;
}

/** Reports whole percents only, so that a large save causes at most 100 renders. */
function createStepReporter(stepCount: number, onProgress: SaveOptions['onProgress']): () => void {
  let completedStepCount = 0;
  let reportedPercent = 0;

  return () => {
    completedStepCount += 1;
    const percent = Math.floor((completedStepCount * 100) / stepCount);
    if (percent > reportedPercent) onProgress?.(percent / 100);
    reportedPercent = percent;
  };
}

import { collectImagePaths } from '@/infrastructure/stores/imagePaths';
import type { FakeServices } from '@test/fakes/createFakeServices';

/** What the screens can show: decks, settings and image contents. Throws if an image is missing. */
export async function readVisibleState({ deckStore, settingsStore, storage }: FakeServices) {
  const listing = await deckStore.listDecks();
  const images = [...collectImagePaths(listing.records.flatMap(({ people }) => people))].map(
    (path) => ({
      path,
      content: storage.readFile(storage.getFileUri(path)),
      isExcludedFromBackup: storage.isExcludedFromBackup(path),
    }),
  );
  return { ...listing, images, settings: await settingsStore.getSettings() };
}

/** Returns the keys, files and directories that no readable deck accounts for. */
export async function listOrphans({ deckStore, storage }: FakeServices) {
  const { records } = await deckStore.listDecks();
  const usedEntries = new Set([
    'settings',
    'decks',
    ...records.flatMap(({ deck }) => [`deck:${deck.id}`, `decks/${deck.id}`]),
    ...collectImagePaths(records.flatMap(({ people }) => people)),
  ]);
  return [...storage.records.keys(), ...storage.listDirectories(), ...storage.listFiles()].filter(
    (entry) => !usedEntries.has(entry),
  );
}

/** The store calls that the app makes at launch, in order. */
export async function runStartup({ deckStore }: FakeServices) {
  await deckStore.listDecks();
  await deckStore.cleanUpStorage();
}

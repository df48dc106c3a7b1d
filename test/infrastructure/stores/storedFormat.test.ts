import { randomUUID } from 'node:crypto';

import {
  MAX_DECK_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PEOPLE_PER_DECK,
  MAX_PERSON_NAME_LENGTH,
} from '@/constants/limits';
import { getImagePath } from '@/domain/repositories/DeckStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import storedData from '@test/fixtures/storedData/schemaVersion1.json';
import { storeDeck } from '@test/fixtures/storeDeck';

it('stores even an empty deck as more than 1,024 characters, which iOS replaces atomically', async () => {
  const services = createFakeServices();

  await storeDeck(services, buildDeckRecord({ personCount: 0 }));

  const [storedValue] = services.storage.records.values();
  expect(storedValue?.length).toBeGreaterThan(1024);
});

// Installed apps hold data in this format, so a schema change adds a fixture and never edits one.
describe('data stored with schema version 1', () => {
  function launchWithStoredData() {
    const services = createFakeServices();
    for (const [key, value] of Object.entries(storedData.records)) {
      services.storage.records.set(key, JSON.stringify(value));
    }
    for (const path of storedData.files) services.storage.writeFile(path, 'photo');
    return services;
  }

  it('opens every deck with every field', async () => {
    const expectedRecords = Object.values(storedData.records).flatMap((value) =>
      'deck' in value ? [{ deck: value.deck, people: value.people }] : [],
    );

    const listing = await launchWithStoredData().deckStore.listDecks();

    expect(listing).toEqual({ records: expectedRecords, damagedDecks: [] });
  });

  it('opens the settings', async () => {
    const settings = await launchWithStoredData().settingsStore.getSettings();

    expect(settings).toEqual({ hapticsEnabled: false });
  });

  it('keeps every image through cleanup', async () => {
    const { deckStore, storage } = launchWithStoredData();

    await deckStore.cleanUpStorage();

    expect(storage.listFiles()).toEqual(storedData.files);
  });
});

describe('the largest legal deck', () => {
  const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
  const LONGEST_FRACTION = 0.0000012345678901234567;
  const LARGE_COUNTER = Number.MAX_SAFE_INTEGER;

  it.each([
    ['4-byte characters', '𠮷'],
    ['characters that JSON escapes to 6 bytes', '\u0001'],
  ])("fits in one row of Android's AsyncStorage with %s", async (_, character) => {
    const services = createFakeServices();
    const deckId = randomUUID();
    const people = Array.from({ length: MAX_PEOPLE_PER_DECK }, () => ({
      id: randomUUID(),
      name: character.repeat(MAX_PERSON_NAME_LENGTH),
      importedName: character.repeat(MAX_PERSON_NAME_LENGTH),
      note: character.repeat(MAX_NOTE_LENGTH),
      originalImagePath: getImagePath(deckId, randomUUID()),
      thumbnailPath: getImagePath(deckId, randomUUID()),
      originalImageSize: { width: 2048, height: 2048 },
      crop: { x: LONGEST_FRACTION, y: LONGEST_FRACTION, w: LONGEST_FRACTION, h: LONGEST_FRACTION },
      sortIndex: LARGE_COUNTER,
      introducedAt: LARGE_COUNTER,
      correctStreak: LARGE_COUNTER,
      lastShownAt: LARGE_COUNTER,
      pendingQuizAt: LARGE_COUNTER,
    }));
    const name = character.repeat(MAX_DECK_NAME_LENGTH);
    const sourceFileName = character.repeat(255);

    await storeDeck(services, buildDeckRecord({ id: deckId, name, sourceFileName, people }));

    const byteCount = Buffer.byteLength(services.storage.records.get(`deck:${deckId}`)!);
    expect(byteCount).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });
});

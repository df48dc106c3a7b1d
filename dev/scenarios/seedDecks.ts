import { subDays } from 'date-fns';

import { MAX_THUMBNAIL_SIDE } from '@/constants/limits';
import { KNOWN_BOX } from '@/domain/decks/progress';
import type { Deck } from '@/domain/entities/deck';
import { fitSize, normalizeRect, type Size } from '@/domain/entities/geometry';
import { INITIAL_PROGRESS, type Person } from '@/domain/entities/person';
import { getImagePath, type ImageCopy } from '@/domain/repositories/DeckStore';
import { SAMPLE_IMAGE_SIZE } from '@/features/decks/samplePeople';
import { createStores } from '@/infrastructure/stores/createStores';

import type { DeckSeed, PersonSeed } from './deckSeeds';
import { drawPhoto, getPersonName, getPortraitRect, getSamplePerson } from './portraits';
import type { CacheFiles } from '../engines/CacheFiles';
import type { BrowserStorage } from '../storage/createBrowserStorage';

const THUMBNAIL_BOUNDS: Size = { width: MAX_THUMBNAIL_SIDE, height: MAX_THUMBNAIL_SIDE };

/** Earlier decks are newer, and every deck is older than its last study date. */
function buildDeck(seed: DeckSeed, deckIndex: number): Deck {
  const { id, name, studiedDaysAgo, isSample = false, sourceFileName = null } = seed;
  const now = new Date();
  const wasStudied = studiedDaysAgo !== undefined;
  return {
    id,
    name,
    isSample,
    sourceFileName,
    createdAt: subDays(now, 500 + deckIndex).toISOString(),
    lastStudiedAt: wasStudied ? subDays(now, studiedDaysAgo).toISOString() : null,
    cardCounter: wasStudied ? seed.people.length : 0,
  };
}

function buildPerson(deck: Deck, seed: PersonSeed, sortIndex: number): Person {
  const { name = getPersonName(seed.personIndex), imageSize = SAMPLE_IMAGE_SIZE, box } = seed;
  const id = `${deck.id}-${sortIndex}`;
  return {
    id,
    deckId: deck.id,
    name,
    importedName: deck.sourceFileName ? name : null,
    note: seed.note ?? '',
    excluded: seed.excluded ?? false,
    sortIndex,
    originalImagePath: getImagePath(deck.id, `${id}-original`),
    thumbnailPath: getImagePath(deck.id, `${id}-thumbnail`),
    originalImageSize: imageSize,
    crop: seed.isCropped ? normalizeRect(getPortraitRect(imageSize), imageSize) : null,
    ...INITIAL_PROGRESS,
    ...(box !== undefined && {
      box,
      introducedAt: 0,
      everKnown: box >= KNOWN_BOX,
      lastShownAt: sortIndex,
    }),
  };
}

/** Returns a function that draws each distinct photo once, and returns its cache URI. */
function createPhotoCache(cache: CacheFiles): (personIndex: number, size: Size) => Promise<string> {
  const urisByKey = new Map<string, Promise<string>>();

  return (personIndex, size) => {
    const key = `${getSamplePerson(personIndex).name} ${size.width}x${size.height}`;
    const uri = urisByKey.get(key) ?? drawPhoto(personIndex, size).then(cache.createFile);
    urisByKey.set(key, uri);
    return uri;
  };
}

/** Saves `deckSeeds` through a deck store of its own, so the app starts with nothing cached. */
export async function seedDecks(storage: BrowserStorage, deckSeeds: DeckSeed[]): Promise<void> {
  const { deckStore } = createStores(storage);
  const getPhotoUri = createPhotoCache(storage);

  async function createImageCopies(person: Person, personIndex: number): Promise<ImageCopy[]> {
    const { originalImagePath, originalImageSize, thumbnailPath, crop } = person;
    const thumbnailSize = crop ? THUMBNAIL_BOUNDS : fitSize(originalImageSize, THUMBNAIL_BOUNDS);
    return [
      { path: originalImagePath, sourceUri: await getPhotoUri(personIndex, originalImageSize) },
      { path: thumbnailPath, sourceUri: await getPhotoUri(personIndex, thumbnailSize) },
    ];
  }

  for (const [deckIndex, deckSeed] of deckSeeds.entries()) {
    const deck = buildDeck(deckSeed, deckIndex);
    const entries = deckSeed.people.map((seed, index) => ({
      seed,
      person: buildPerson(deck, seed, index),
    }));
    const imageCopies = await Promise.all(
      entries.map(({ seed, person }) => createImageCopies(person, seed.personIndex)),
    );
    const people = entries.map(({ person }) => person);
    await deckStore.insertDeck({ deck, people }, { imageCopies: imageCopies.flat() });

    for (const { person } of entries.filter(({ seed }) => seed.isImageMissing)) {
      await storage.deletePath(person.originalImagePath);
      await storage.deletePath(person.thumbnailPath);
    }
  }
}

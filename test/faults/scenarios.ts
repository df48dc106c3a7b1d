import { applyCrop } from '@/domain/entities/photoDraft';
import { applyAnswer } from '@/domain/schedulers/answerEffects';
import { addSampleDeck } from '@/features/decks/services/addSampleDeck';
import {
  addEmptyDeck,
  deleteDeck,
  renameDeck,
  resetProgress,
} from '@/features/decks/services/deckUseCases';
import { saveImportAsDeck, saveImportIntoDeck } from '@/features/import/services/saveImport';
import { loadPhoto } from '@/features/people/services/loadPhoto';
import {
  addPerson,
  deletePerson,
  editPerson,
  prioritizePerson,
} from '@/features/people/services/personUseCases';
import { deleteAllData, saveSettings } from '@/features/settings/services/settingsUseCases';
import { saveStudyProgress } from '@/features/study/services/saveStudyProgress';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { encodeImage } from '@test/fakes/fakeImages';
import { readStoredDeck } from '@test/fixtures/storeDeck';

import type { Scenario } from './faultHarness';

const deckId = 'deck-1';
const personFields = { name: 'Ada Okafor', note: 'AH-dah', excluded: false };
const personEdit = { deckId, personId: 'person-1', ...personFields };

function pickPhoto(device: FakeServices, label: string) {
  return loadPhoto(device.storage.writeCacheFile('jpg', encodeImage({ label })), device);
}

async function prepareImport(device: FakeServices) {
  const drafts = await Promise.all(
    ['Ada Okafor', 'Bruno Silva'].map(async (name) => ({
      name,
      importedName: name,
      note: '',
      photo: await pickPhoto(device, name),
    })),
  );
  return { drafts, sourceFileName: 'Roster.pdf' };
}

async function answerFirstPerson(device: FakeServices) {
  const previousRecord = await readStoredDeck(device, deckId);
  const answer = { personId: 'person-1', isCorrect: true };
  const answeredRecord = applyAnswer(previousRecord, answer, device.system.getCurrentTime());
  return { previousRecord, answeredRecord };
}

/** Every use case that writes. */
export const SCENARIOS = {
  'save an import': async (device) => {
    const input = { ...(await prepareImport(device)), deckId: 'imported', deckName: 'Roster' };
    return (services) => saveImportAsDeck(input, services);
  },
  'update a deck from an import': async (device) => {
    const input = { ...(await prepareImport(device)), deckId, excludedIds: ['person-2'] };
    return (services) => saveImportIntoDeck(input, services);
  },
  'add the sample deck': () => (services) => addSampleDeck({}, services),
  'create a deck': () => (services) => addEmptyDeck('Chemistry', services),
  'rename a deck': () => (services) => renameDeck({ deckId, name: 'Chemistry' }, services),
  'reset progress': () => (services) => resetProgress(deckId, services),
  'delete a deck': () => (services) => deleteDeck(deckId, services),

  'add a person': async (device) => {
    const photo = await pickPhoto(device, 'new person');
    return (services) => addPerson({ deckId, name: 'Ada Okafor', note: '', photo }, services);
  },
  'edit a person': () => (services) => editPerson({ ...personEdit, photo: null }, services),
  'crop a photo': async (device) => {
    const person = (await readStoredDeck(device, deckId)).people[0]!;
    const storedPhoto = {
      originalUri: device.storage.getFileUri(person.originalImagePath),
      originalSize: person.originalImageSize,
      storedOriginalPath: person.originalImagePath,
      crop: person.crop,
      thumbnailUri: null,
    };
    const photo = applyCrop(storedPhoto, { x: 0, y: 0, w: 0.25, h: 0.2 });
    return (services) => editPerson({ ...personEdit, photo }, services);
  },
  'replace a photo': async (device) => {
    const photo = await pickPhoto(device, 'replacement');
    return (services) => editPerson({ ...personEdit, photo }, services);
  },
  'delete a person': () => (services) => deletePerson({ deckId, personId: 'person-2' }, services),
  'learn a person next': () => (services) =>
    prioritizePerson({ deckId, personId: 'person-3' }, services),

  'save an answer': async (device) => {
    const { answeredRecord } = await answerFirstPerson(device);
    return (services) => saveStudyProgress(answeredRecord, services);
  },
  'undo an answer': async (device) => {
    const { previousRecord, answeredRecord } = await answerFirstPerson(device);
    await saveStudyProgress(answeredRecord, device);
    return (services) => saveStudyProgress(previousRecord, services);
  },

  'save settings': () => (services) => saveSettings({ hapticsEnabled: true }, services),
  'delete all data': () => deleteAllData,
} satisfies Record<string, Scenario>;

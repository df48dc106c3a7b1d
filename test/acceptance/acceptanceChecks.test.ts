import { onlineManager } from '@tanstack/react-query';
import { screen } from 'expo-router/testing-library';

import { decodeImage } from '@test/fakes/fakeImages';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import namesAboveAndBeside from '@test/fixtures/rosters/namesAboveAndBeside.json';
import { readStoredDeck, readStoredNames, readStoredPeople } from '@test/fixtures/storeDeck';
import { getCropArea, pinchCrop } from '@test/support/cropActions';
import { getCandidateNames, openReview, ROSTER_NAMES } from '@test/support/importActions';
import {
  enterText,
  getButton,
  getHeading,
  getImageUri,
  pressButton,
  pressControl,
} from '@test/support/interactions';
import { launchApp, openDeck } from '@test/support/launchApp';
import { answerCards, getShownPersonId, openStudy, swipeCard } from '@test/support/studyActions';

afterEach(() => onlineManager.setOnline(true));

test('1. Import a PDF', async () => {
  await openReview();

  expect(screen.getByText('6 faces on 2 pages')).toBeOnTheScreen();
  expect(getCandidateNames()).toEqual(ROSTER_NAMES);
});

test('2. Names above and beside', async () => {
  await openReview(namesAboveAndBeside);

  // Candidates are in the order of their faces: page, then row, then column.
  expect(getCandidateNames()).toEqual([
    ...['Grace Kim', 'Hugo Larsen', 'Imani Brooks', 'Jonas Weber', 'Keiko Sato', 'Liam Doyle'],
    ...['Maya Cohen', 'Nikhil Rao', 'Olivia Grant', 'Pablo Ortega'],
  ]);
});

test('3. Edit and exclude in Review', async () => {
  const services = await openReview();

  await enterText('Name of face 1', 'Adaeze Okafor');
  await pressControl('checkbox', 'Include Bruno Silva');
  await pressButton(/^Save deck/);

  expect(screen.getByText('5 people')).toBeOnTheScreen();
  expect(await readStoredNames(services)).toEqual(['Adaeze Okafor', ...ROSTER_NAMES.slice(2)]);
});

test('4. Crop is reversible', async () => {
  const services = await openDeck(buildDeckRecord({ people: [{ crop: null }] }));
  await pressButton(/^Person 1/, 'Crop photo');
  await pinchCrop(0.5);
  await pressButton('Done', 'Save', /^Person 1/, 'Crop photo');
  expect(getCropArea()).toHaveAccessibilityValue({ text: /^50% wide/ });

  await pressButton('Reset to original', 'Done', 'Save', /^Person 1/);

  const portrait = screen.getByTestId('portrait');
  expect(portrait).toHaveStyle({ width: '100%', height: '100%' });
  expect(decodeImage(services.storage.readFile(getImageUri(portrait))).size).toEqual({
    width: 800,
    height: 1000,
  });
  expect(await readStoredPeople(services)).toMatchObject([{ crop: null }]);
});

test('5. Three-face start', async () => {
  const services = await openStudy(buildDeckRecord({ personCount: 10 }));

  expect(screen.getByText('3 in play')).toBeOnTheScreen();
  expect(getButton('Add Face')).toBeEnabled();
  const people = await readStoredPeople(services);
  expect(people.filter(({ introducedAt }) => introducedAt !== null)).toHaveLength(3);
});

test('6. Add Face quiz timing', async () => {
  await openStudy(buildStudiedRecord({ personCount: 10 }));

  await pressButton('Add Face', 'Got it');
  const firstPersonIds = await answerCards('Right', 'Wrong', 'Right');

  expect(firstPersonIds).not.toContain('person-4');
  expect(getShownPersonId()).toBe('person-4');
});

test('7. Known person falls back after a miss', async () => {
  const knownProgress = { box: 4, everKnown: true };
  // The due quiz makes person-1 the first card.
  const people = [{ ...knownProgress, pendingQuizAt: 0 }, ...Array(9).fill(knownProgress)];
  const services = await openStudy(buildStudiedRecord({ people }));

  await pressButton('Show name');
  await swipeCard(-200);

  expect((await readStoredPeople(services))[0]).toMatchObject({ box: 0 });
  // Among ten people in box 4, each gets one card in ten.
  const personIds = await answerCards(...Array(10).fill('Right'));
  expect(personIds.filter((id) => id === 'person-1').length).toBeGreaterThanOrEqual(3);
});

test('8. Reset progress', async () => {
  const people = Array(5).fill({ box: 3, everKnown: true, lastShownAt: 7 });
  const services = await openDeck(buildStudiedRecord({ people, cardCounter: 40 }));

  await pressButton('Reset progress', 'Reset');

  expect(await readStoredDeck(services)).toEqual(buildDeckRecord({ personCount: 5 }));
  expect(screen.getAllByText('Not yet introduced')).toHaveLength(5);
  await pressButton('Study');
  expect(screen.getByText('3 in play')).toBeOnTheScreen();
});

test('9. Add from library', async () => {
  const services = await openDeck(buildDeckRecord({ personCount: 0 }));
  services.mediaPicker.queuePhoto({ faces: [{ x: 0.2, y: 0.25, w: 0.2, h: 0.15 }] });

  await pressButton('Add person', 'Library');
  await enterText('Name', 'Ada Okafor');
  await pressButton('Save');

  expect(getButton(/^Ada Okafor/)).toBeOnTheScreen();
  const thumbnailUri = getImageUri(screen.getByTestId('portrait'));
  const face = decodeImage(services.storage.readFile(thumbnailUri)).faces[0]!;
  expect(face.x + face.w / 2).toBeCloseTo(0.5);
  expect(face.y + face.h / 2).toBeCloseTo(0.5);
});

test('10. Camera denied', async () => {
  const services = await openDeck(buildDeckRecord());
  services.mediaPicker.denyCamera();

  await pressButton('Add person', 'Camera');

  expect(getHeading('Camera access is off')).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(services.system.getAppSettingsOpenCount()).toBe(1);
});

test('11. Works offline', async () => {
  onlineManager.setOnline(false);
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const services = await openReview();

  await pressButton(/^Save deck/, 'Study', 'Got it', 'Got it', 'Got it', 'Show name', 'Right');

  expect(screen.getByText('1 this session')).toBeOnTheScreen();
  expect(await readStoredPeople(services)).toContainEqual(
    expect.objectContaining({ correctStreak: 1 }),
  );
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('12. Sample deck', async () => {
  const services = await launchApp();

  await pressButton('Add sample deck', /^Sample deck, 45 people/, 'Study');
  await pressButton('Got it', 'Got it', 'Got it', 'Show name', 'Right');

  expect(screen.getByText('1 this session')).toBeOnTheScreen();
  expect(new Set(await readStoredNames(services)).size).toBe(45);
});

import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { pinchCrop } from '@test/support/cropActions';
import { openReview } from '@test/support/importActions';
import { enterText, getHeading, pressButton, waitUntilIdle } from '@test/support/interactions';
import { getPathname, openDeck } from '@test/support/launchApp';
import { answerCards, openStudy } from '@test/support/studyActions';

const record = buildDeckRecord({ personCount: 1 });

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitUntilIdle();
}

describe('the back button', () => {
  it('leaves a screen', async () => {
    await openDeck(record);

    await pressBackButton();

    expect(getPathname()).toBe('/');
  });

  it('closes a sheet and stays on its screen', async () => {
    await openDeck(record);
    await pressButton('Reset progress');

    await pressBackButton();

    expect(screen.queryByText('Reset progress?')).toBeNull();
    expect(getPathname()).toBe('/decks/deck-1');
  });

  it.each([
    ['a deck name', ['Rename'], () => enterText('Deck name', 'Chemistry')],
    ['an edit of a person', [/^Person 1/], () => enterText('Name', 'Siobhán')],
    ['a crop', [/^Person 1/, 'Crop photo'], () => pinchCrop(0.5)],
  ])('asks before it discards %s', async (_, buttonNames, makeChange) => {
    await openDeck(record);
    await pressButton(...buttonNames);
    await makeChange();

    await pressBackButton();

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the edits when it is pressed again on the question', async () => {
    await openDeck(record);
    await pressButton(/^Person 1/);
    await enterText('Name', 'Siobhán');

    await pressBackButton();
    await pressBackButton();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Siobhán');
  });

  it('asks before it discards an import', async () => {
    await openReview();

    await pressBackButton();

    expect(getHeading('Discard this import?')).toBeOnTheScreen();
  });

  it('ends a study session with its summary', async () => {
    await openStudy(buildStudiedRecord());
    await answerCards(...Array(5).fill('Right'));

    await pressBackButton();

    expect(getHeading('Nice work')).toBeOnTheScreen();
  });
});

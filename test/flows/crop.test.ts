import { fireEvent, screen } from 'expo-router/testing-library';

import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredPeople } from '@test/fixtures/storeDeck';
import { dragCrop, getCropArea, pinchCrop, runCropAction } from '@test/support/cropActions';
import { openReview } from '@test/support/importActions';
import { enterText, pressButton, waitUntilIdle } from '@test/support/interactions';
import { openDeck } from '@test/support/launchApp';

/** The image is displayed at 400 × 500 points inside a margin of 24, and its square is 200 wide. */
const STAGE_SIZE = { width: 448, height: 548 };
const SQUARE_CENTER = { x: 224, y: 224 };
const BOTTOM_RIGHT_CORNER = { x: 324, y: 324 };

const record = buildDeckRecord({ people: [{ crop: { x: 0.25, y: 0.2, w: 0.5, h: 0.4 } }] });

async function openCrop() {
  const services = await openDeck(record);
  await pressButton(/^Person 1/, 'Crop photo');
  fireEvent(getCropArea(), 'layout', { nativeEvent: { layout: STAGE_SIZE } });
  await waitUntilIdle();
  return services;
}

function expectCropArea(widthPercent: number, leftPercent: number, topPercent: number) {
  expect(getCropArea()).toHaveAccessibilityValue({
    text: `${widthPercent}% wide, ${leftPercent}% from the left, ${topPercent}% from the top`,
  });
}

describe('the square', () => {
  it('follows a drag', async () => {
    await openCrop();

    await dragCrop(SQUARE_CENTER, 40, -50);

    expectCropArea(50, 35, 10);
  });

  it('stops at the edges of the image', async () => {
    await openCrop();

    await dragCrop(SQUARE_CENTER, 900, -900);

    expectCropArea(50, 50, 0);
  });

  it('is resized by a corner', async () => {
    await openCrop();

    await dragCrop(BOTTOM_RIGHT_CORNER, 40, 40);

    expectCropArea(60, 25, 20);
  });

  it('is scaled around its center by a pinch', async () => {
    await openCrop();

    await pinchCrop(1.6);

    expectCropArea(80, 10, 8);
  });

  it.each([
    ['Move left', 50, 20, 20],
    ['Move right', 50, 30, 20],
    ['Move up', 50, 25, 16],
    ['Move down', 50, 25, 24],
    ['Make larger', 55, 22, 18],
    ['Make smaller', 45, 28, 22],
  ])('responds to the screen reader action "%s"', async (label, width, left, top) => {
    await openCrop();

    await runCropAction(label);

    expectCropArea(width, left, top);
  });

  it('gives way to the whole photo after Reset to original', async () => {
    await openCrop();

    await pressButton('Reset to original');

    expect(getCropArea()).toHaveAccessibilityValue({ text: 'Whole photo' });
  });
});

describe('a crop from Edit person', () => {
  it('stores the rectangle and keeps the original file', async () => {
    const services = await openCrop();
    await dragCrop(SQUARE_CENTER, 100, 0);

    await pressButton('Done', 'Save');

    const { originalImagePath } = record.people[0]!;
    expect(await readStoredPeople(services)).toMatchObject([
      { originalImagePath, crop: { x: 0.5, y: 0.2, w: 0.5, h: 0.4 } },
    ]);
    expect(services.storage.listFiles()).toContain(originalImagePath);
  });

  it('is shown in Study', async () => {
    await openCrop();
    await dragCrop(SQUARE_CENTER, 100, 0);

    await pressButton('Done', 'Save', 'Study');

    expect(screen.getByTestId('portrait')).toHaveStyle({ left: '-100%', width: '200%' });
  });

  it('is dropped when the user closes the screen and discards it', async () => {
    const services = await openCrop();
    await pinchCrop(1.6);

    await pressButton('Close', 'Discard', 'Save');

    expect(await readStoredPeople(services)).toEqual(record.people);
  });

  it('says so when the photo is missing', async () => {
    await openCrop();

    const image = getCropArea().findByProps({ contentFit: 'fill' });
    fireEvent(image, 'error', { nativeEvent: { error: 'Not found' } });

    expect(screen.getByText(/^This photo is missing/)).toBeOnTheScreen();
  });
});

it('saves a crop from Add person', async () => {
  const services = await openDeck(buildDeckRecord({ personCount: 0 }));
  services.mediaPicker.queuePhoto({ size: { width: 2000, height: 1000 }, faces: [] });
  await pressButton('Add person', 'Library', 'Crop photo');

  await pinchCrop(0.5);
  await pressButton('Done');
  await enterText('Name', 'Ada Okafor');
  await pressButton('Save');

  const crop = { x: 0.375, y: 0.25, w: 0.25, h: 0.5 };
  expect(await readStoredPeople(services)).toMatchObject([{ crop }]);
});

it('saves a crop from Review for that person only', async () => {
  const services = await openReview();

  await pressButton('Crop photo of Bruno Silva', 'Reset to original', 'Done', /^Save deck/);

  const people = await readStoredPeople(services);
  expect(people.filter(({ crop }) => crop === null)).toMatchObject([{ name: 'Bruno Silva' }]);
});

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { chooseFile, getButton, pressButton, test } from './fixtures';

function getPortrait(page: Page) {
  return page.locator('img[src*="/documents/"]:visible').first();
}

/** Reads through the page, because its service worker serves the stored files. */
async function readPortraitFile(page: Page) {
  const bytes = await getPortrait(page).evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

/** Stored at 600 × 400 with a black left half, and displayed at 400 × 600 with a black top half. */
function createRotatedPhoto() {
  return sharp({ create: { width: 300, height: 400, channels: 3, background: 'black' } })
    .extend({ right: 300, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

test('a deck, its progress and its images survive a reload', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Add sample deck', /^Sample deck, 45 people/, 'Study', 'Got it', 'Close');
  await expect(getButton(page, /^Maya Torres, In play/)).toBeVisible();

  await page.reload();

  await expect(getButton(page, /^Maya Torres, In play/)).toBeVisible();
  await expect(getPortrait(page)).toHaveJSProperty('naturalWidth', 400);
});

test('an EXIF-rotated photo is stored upright and without location data', async ({ page }) => {
  const buffer = await createRotatedPhoto();
  expect(await sharp(buffer).metadata()).toMatchObject({ orientation: 6, width: 600 });
  await page.goto('/');
  await pressButton(page, 'New empty deck');
  await page.getByLabel('Deck name').fill('Team');
  await pressButton(page, 'Create deck', 'Add person');

  await chooseFile(page, 'Library', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Crop photo')).toBeEnabled();
  await page.getByLabel('Name', { exact: true }).fill('Ada Okafor');
  await pressButton(page, 'Save', /^Ada Okafor/);
  await expect(getButton(page, 'Delete person')).toBeVisible();

  const original = sharp(await readPortraitFile(page));
  const { width, height, exif } = await original.metadata();
  expect({ width, height, exif }).toEqual({ width: 400, height: 600, exif: undefined });
  const topHalf = await original.extract({ left: 0, top: 0, width, height: 290 }).raw().toBuffer();
  expect(topHalf.every((channel) => channel < 32)).toBe(true);
});

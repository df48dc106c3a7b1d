import { expect } from '@playwright/test';

import { pressButton, test } from './fixtures';

test('the next key keeps the focus while the list scrolls to each name', async ({ page }) => {
  const getNameField = (faceNumber: number) =>
    page.getByLabel(`Name of face ${faceNumber}`, { exact: true });
  await page.goto('/?scenario=review');
  await pressButton(page, 'Import PDF');
  await getNameField(1).click();

  for (let faceNumber = 2; faceNumber <= 14; faceNumber++) {
    await page.keyboard.press('Enter');
    await expect(getNameField(faceNumber)).toBeFocused();
  }

  await expect(getNameField(14)).toBeInViewport();
});

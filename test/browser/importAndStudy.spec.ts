import { expect } from '@playwright/test';

import { chooseFile, getButton, pressButton, test } from './fixtures';

const IMPORT_TIMEOUT_MS = 240_000;

test('the demo roster is imported, corrected, saved and studied', async ({ page }) => {
  await page.goto('/');

  await test.step('import', async () => {
    await chooseFile(page, 'Import PDF', 'dev/demo-roster.pdf');
    await expect(page.getByText('18 faces on 2 pages')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
    for (const [index, name] of ['Adaeze Okafor', 'Ben Whitaker', 'Chloé Lefèvre'].entries()) {
      await expect(page.getByLabel(`Name of face ${index + 1}`, { exact: true })).toHaveValue(name);
    }
  });

  await test.step('correct a name and save', async () => {
    await page.getByLabel('Name of face 1', { exact: true }).fill('Ada Okafor');
    await pressButton(page, 'Save deck · 18 people');
    await expect(getButton(page, /^Ada Okafor/)).toBeVisible();
  });

  await test.step('answer with a drag to the right', async () => {
    await pressButton(page, 'Study', 'Got it', 'Got it', 'Got it', 'Show name');
    await expect(getButton(page, 'Right')).toBeEnabled();
    await page.mouse.move(100, 300);
    await page.mouse.down();
    await page.mouse.move(320, 300, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByText('1 this session')).toBeVisible();
  });
});

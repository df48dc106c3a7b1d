import { expect } from '@playwright/test';

import { getButton, test } from './fixtures';

test('a double tap on Delete person does not answer the question that it opens', async ({
  page,
}) => {
  await page.goto('/decks/biology/people/biology-0?scenario=decks');

  await getButton(page, 'Delete person').dblclick({ delay: 40 });

  await getButton(page, 'Cancel').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Harjit Gill');
});

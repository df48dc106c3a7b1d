import type { Page } from '@playwright/test';

/** A button's accessible name to press, or any other interaction. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export function typeInto(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).first().waitFor();
}

export function selectFilter(name: RegExp): Step {
  return (page) => page.getByRole('radio', { name }).click();
}

/** Leaves the pointer down, so that the card is captured in the middle of the swipe. */
export function dragCard(distance: number): Step {
  return async (page) => {
    await page.getByRole('button', { name: 'Right' }).click({ trial: true });
    await page.mouse.move(160, 200);
    await page.mouse.down();
    await page.mouse.move(160 + distance, 200, { steps: 8 });
  };
}

export function answerCards(answers: ('Right' | 'Wrong')[]): Step[] {
  return answers.flatMap((answer) => ['Show name', answer]);
}

export const scrollToEnd: Step = async (page) => {
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, 100_000);
};

export async function runStep(page: Page, step: Step): Promise<void> {
  if (typeof step === 'function') await step(page);
  else await page.getByRole('button', { name: step, exact: true }).first().click();
}

import type { Browser } from '@playwright/test';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SCREEN_STATES, type ScreenState } from './screenStates';
import { runStep } from './steps';
import { exportPreview } from '../preview/exportPreview';
import { launchChromium } from '../support/launchChromium';
import { serveDirectory } from '../support/serveDirectory';

const OUTPUT_DIRECTORY = path.resolve('screenshots');

/** Longer than every animation. */
const SETTLE_MS = 700;

/** Long enough to import 520 people. */
const STEP_TIMEOUT_MS = 240_000;

const PHONE = { viewport: { width: 390, height: 844 }, query: 'insets=47,34' };
const DISPLAYS = [
  { name: 'light', colorScheme: 'light', ...PHONE },
  { name: 'dark', colorScheme: 'dark', ...PHONE },
  {
    name: 'large-text',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
    query: 'insets=20,0&fontScale=2',
  },
] as const;

type Display = (typeof DISPLAYS)[number];

async function captureState(
  browser: Browser,
  baseUrl: string,
  [stateName, state]: [string, ScreenState],
  { name, colorScheme, viewport, query }: Display,
): Promise<void> {
  const page = await browser.newPage({ colorScheme, viewport, deviceScaleFactor: 2 });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    await page.goto(`${baseUrl}${state.path ?? '/'}?scenario=${state.scenario}&${query}`);
    await page.locator('#root [dir="auto"]').first().waitFor({ state: 'attached' });
    for (const step of state.steps ?? []) await runStep(page, step);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${stateName}.png`) });
  } catch (error) {
    console.error(`Capture failed: state=${stateName}, display=${name}`, error);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

/** Each argument is a prefix of state names. Without one, every state is captured. */
async function captureScreenshots(): Promise<void> {
  const { positionals: prefixes } = parseArgs({ allowPositionals: true });
  const states = Object.entries(SCREEN_STATES).filter(
    ([stateName]) =>
      prefixes.length === 0 || prefixes.some((prefix) => stateName.startsWith(prefix)),
  );
  const server = await serveDirectory(await exportPreview());
  const browser = await launchChromium();
  for (const state of states) {
    await Promise.all(DISPLAYS.map((display) => captureState(browser, server.url, state, display)));
  }
  await Promise.all([browser.close(), server.close()]);
  console.log(
    `Captured ${states.length} states on ${DISPLAYS.length} displays in ${OUTPUT_DIRECTORY}`,
  );
}

void captureScreenshots();

import { type Browser, chromium } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const CHROMIUM_ARGUMENTS = [
  // A machine without a GPU emulates one, which is slower than drawing on the CPU.
  '--disable-gpu',
  // The rest turn off the requests that Chromium makes on its own, such as update checks.
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
];

function listCandidatePaths(): string[] {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const searchPaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return [...searchPaths, ...MACOS_EXECUTABLE_PATHS];
}

/** Returns `CHROMIUM_PATH` if it is set, or else the first installed Chromium or Chrome. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
    }
    return configuredPath;
  }

  const executablePath = listCandidatePaths().find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
}

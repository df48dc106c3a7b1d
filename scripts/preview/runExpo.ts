import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { copyEngineFiles } from './copyEngineFiles';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_ROOT = path.join(REPOSITORY_ROOT, 'dev');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise `expo start` downloads React Native DevTools, even in offline mode.
  EXPO_UNSTABLE_HEADLESS: '1',
  // The development server cannot serve a lazy chunk from outside `dev/`, where the engines are.
  EXPO_NO_METRO_LAZY: '1',
};

/** Runs an Expo CLI command on the dev entry. Rejects if it exits with a non-zero code. */
export async function runExpo(commandArguments: string[]): Promise<void> {
  await copyEngineFiles(path.join(PREVIEW_ROOT, 'public/engines'));

  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo ${commandArguments[0]} failed: exitCode=${exitCode}`);
}

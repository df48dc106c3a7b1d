import { execFileSync } from 'node:child_process';

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo CLI command on the phone app in `projectRoot`. Throws if it fails. */
export function runExpoCommand(projectRoot: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectRoot,
    env: ENVIRONMENT,
    stdio: 'inherit',
  });
}

/** Returns the JSON output of an `expo-modules-autolinking` command. */
export function queryAutolinking(
  projectRoot: string,
  command: 'resolve' | 'react-native-config',
  platform: 'apple' | 'android',
): unknown {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: projectRoot, env: ENVIRONMENT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

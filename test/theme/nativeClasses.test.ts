import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

import { listClassNames } from './listClassNames';

/** Returns the classes that compile to no rule, or to one with an unsupported declaration. */
function findUnsupportedClasses(classNames: string[], css: string) {
  const { rules = {} } = cssToReactNativeRuntime(css, { inlineRem: 16 });
  return classNames.filter((className) => !rules[className] || rules[className].warnings?.length);
}

it('compiles every class in src/ to a native style', () => {
  // NativeWind's own build adds no vendor prefixes either.
  const command = ['node_modules/.bin/tailwindcss', '--input', 'global.css', '--no-autoprefixer'];
  const css = execFileSync(process.execPath, command, {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const classNames = listClassNames('src');

  expect(classNames).toEqual(expect.arrayContaining(['bg-accentTint', 'active:opacity-70']));
  expect(findUnsupportedClasses(classNames, css)).toEqual([]);
});

it('detects an unknown class, and one that only a browser supports', () => {
  const css = '.flex { display: flex } .grid { display: grid }';

  expect(findUnsupportedClasses(['flex', 'grid', 'unknown'], css)).toEqual(['grid', 'unknown']);
});

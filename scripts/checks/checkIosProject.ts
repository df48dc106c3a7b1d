import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { queryAutolinking } from './expoCli';

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  // For the development client. A build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const expoModulesSchema = z.object({
  modules: z.array(z.object({ modules: z.array(z.object({ class: z.string() })) })),
});

export function checkIosProject(projectRoot: string): void {
  const readProjectFile = (filePath: string): string =>
    readFileSync(path.join(projectRoot, 'ios', filePath), 'utf8');

  const moduleClasses = expoModulesSchema
    .parse(queryAutolinking(projectRoot, 'resolve', 'apple'))
    .modules.flatMap(({ modules }) => modules);
  assert.ok(
    moduleClasses.some((moduleClass) => moduleClass.class === 'PageVisionModule'),
    'PageVisionModule is not autolinked on iOS',
  );

  checkInfoPlist(readProjectFile('Byname/Info.plist'));
  assert.ok(
    readProjectFile('Byname.xcodeproj/project.pbxproj').includes('Strip Local Network Keys'),
    'Release builds keep the local network permission',
  );
  assert.doesNotMatch(
    readProjectFile('Byname/Byname.entitlements'),
    /<key>/,
    'The app must have no entitlement, such as iCloud',
  );
  assert.match(
    readProjectFile('Byname/Supporting/Expo.plist'),
    /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    'Over-the-air updates must be off',
  );
}

function checkInfoPlist(infoPlist: string): void {
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_USAGE_DESCRIPTIONS);
  assert.doesNotMatch(
    infoPlist,
    /Allow \$\(PRODUCT_NAME\)/,
    "A permission has a library's default text",
  );
  assert.match(
    infoPlist,
    /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    'AsyncStorage must be excluded from backups',
  );
  assert.doesNotMatch(
    infoPlist,
    /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
    'The document directory must not be visible in Files or Finder',
  );
}

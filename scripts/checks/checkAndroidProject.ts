import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { queryAutolinking } from './expoCli';

const INTERNET = 'android.permission.INTERNET';

const EXPECTED_RELEASE_PERMISSIONS = [
  // Opens no socket. Libraries that query connectivity crash without it.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.VIBRATE',
];

const EXPECTED_MANIFEST_SETTINGS = [
  'android:allowBackup="false"',
  'android:dataExtractionRules="@xml/data_extraction_rules"',
  // With predictive back, the system handles the gesture before `BackHandler` does.
  'android:enableOnBackInvokedCallback="false"',
  'android:name="expo.modules.updates.ENABLED" android:value="false"',
];

const EXPECTED_GRADLE_PROPERTIES = ['android.minSdkVersion=29', 'AsyncStorage_db_size_in_MB=256'];
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      projects: z.array(
        z.object({ sourceDir: z.string(), modules: z.array(z.object({ classifier: z.string() })) }),
      ),
    }),
  ),
});

const reactNativeLibrariesSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: z.object({ sourceDir: z.string() }) }) }),
  ),
});

export function checkAndroidProject(projectRoot: string): void {
  const appDirectory = path.join(projectRoot, 'android/app');
  const expoProjects = expoModulesSchema
    .parse(queryAutolinking(projectRoot, 'resolve', 'android'))
    .modules.flatMap(({ projects }) => projects);
  const reactNativeProjects = Object.values(
    reactNativeLibrariesSchema.parse(
      queryAutolinking(projectRoot, 'react-native-config', 'android'),
    ).dependencies,
  ).map(({ platforms }) => platforms.android);

  const moduleClasses = expoProjects.flatMap(({ modules }) => modules);
  assert.ok(
    moduleClasses.some(({ classifier }) => classifier === 'com.byname.pagevision.PageVisionModule'),
    'PageVisionModule is not autolinked on Android',
  );

  const libraryProjects = [...expoProjects, ...reactNativeProjects];
  checkPermissions([appDirectory, ...libraryProjects.map(({ sourceDir }) => sourceDir)]);
  checkFileContains(getManifestPath(appDirectory, 'main'), EXPECTED_MANIFEST_SETTINGS);
  checkFileContains(path.join(appDirectory, '../gradle.properties'), EXPECTED_GRADLE_PROPERTIES);
  checkExtractionRules(path.join(appDirectory, 'src/main/res/xml/data_extraction_rules.xml'));
}

function checkPermissions(projectDirectories: string[]): void {
  assert.deepEqual(mergePermissions(projectDirectories, 'release'), EXPECTED_RELEASE_PERMISSIONS);
  assert.ok(
    mergePermissions(projectDirectories, 'debug').includes(INTERNET),
    `A debug build needs ${INTERNET} to reach Metro`,
  );
}

/** Approximates Gradle's manifest merger. It cannot see the manifests of Maven artifacts. */
function mergePermissions(projectDirectories: string[], buildType: string): string[] {
  const elements = projectDirectories
    .flatMap((directory) => ['main', buildType].map((name) => getManifestPath(directory, name)))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [],
    );
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getPermissionName);
  const names = new Set(elements.map(getPermissionName));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

function getPermissionName(element: string): string {
  const name = /android:name="([^"]+)"/.exec(element)?.[1];
  assert.ok(name, `Permission has no name: ${element}`);
  return name;
}

function getManifestPath(projectDirectory: string, sourceSet: string): string {
  return path.join(projectDirectory, 'src', sourceSet, 'AndroidManifest.xml');
}

function checkFileContains(filePath: string, expectedTexts: string[]): void {
  const contents = readFileSync(filePath, 'utf8');
  for (const expectedText of expectedTexts) {
    assert.ok(contents.includes(expectedText), `${filePath} lacks ${expectedText}`);
  }
}

function checkExtractionRules(rulesPath: string): void {
  const rules = readFileSync(rulesPath, 'utf8');
  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    const section = new RegExp(`<${sectionName}>.*</${sectionName}>`, 's').exec(rules)?.[0] ?? '';
    for (const domain of STORAGE_DOMAINS) {
      const exclusion = `<exclude domain="${domain}" path="."/>`;
      assert.ok(section.includes(exclusion), `<${sectionName}> lacks ${exclusion}`);
    }
  }
}

import { compileModsAsync, type ExportedConfig } from 'expo/config-plugins';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const INITIAL_FILES = {
  'gradle.properties': 'hermesEnabled=true\n',
  'app/src/main/AndroidManifest.xml': `
    <manifest xmlns:android="http://schemas.android.com/apk/res/android">
      <uses-permission android:name="android.permission.INTERNET"/>
      <application android:name=".MainApplication"/>
    </manifest>`,
};

/** Creates a minimal Android project before each test, and deletes it afterwards. */
export function setUpAndroidProject() {
  let projectRoot: string;
  const getFilePath = (relativePath: string) => path.join(projectRoot, 'android', relativePath);

  beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'byname-plugin-'));
    for (const [relativePath, contents] of Object.entries(INITIAL_FILES)) {
      mkdirSync(path.dirname(getFilePath(relativePath)), { recursive: true });
      writeFileSync(getFilePath(relativePath), contents);
    }
  });

  afterEach(() => rmSync(projectRoot, { recursive: true }));

  return {
    readFile: (relativePath: string) => readFileSync(getFilePath(relativePath), 'utf8'),

    async applyPlugin(plugin: (config: ExportedConfig) => ExportedConfig) {
      const config = plugin({ name: 'Byname', slug: 'byname', _internal: { projectRoot } });
      await compileModsAsync(config, { projectRoot, platforms: ['android'] });
    },
  };
}

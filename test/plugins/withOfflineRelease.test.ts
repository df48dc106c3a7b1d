import { setUpAndroidProject } from './androidProject';
import withOfflineRelease from '../../plugins/withOfflineRelease';

const project = setUpAndroidProject();

beforeEach(() => project.applyPlugin(withOfflineRelease));

it('removes INTERNET in the release manifest', () => {
  expect(project.readFile('app/src/release/AndroidManifest.xml')).toContain(
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
  );
});

it('declares the tools namespace, without which the manifest does not parse', () => {
  expect(project.readFile('app/src/release/AndroidManifest.xml')).toContain(
    'xmlns:tools="http://schemas.android.com/tools"',
  );
});

it('keeps INTERNET in the main manifest, so that a development build reaches Metro', () => {
  expect(project.readFile('app/src/main/AndroidManifest.xml')).toContain(
    '<uses-permission android:name="android.permission.INTERNET"/>',
  );
});

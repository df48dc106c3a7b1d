import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': {
      $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    },
  },
};

/**
 * Removes the INTERNET permission from Android release builds. The manifest of a build type
 * outranks the main manifest and those of libraries. `android.blockedPermissions` would also
 * apply to development builds, which need the permission to reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;

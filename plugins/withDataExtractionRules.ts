import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const RULES = {
  'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS },
};

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: RULES,
      });
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/**
 * Keeps the app's data out of cloud backup and device transfer. From Android 12,
 * `android:allowBackup="false"` stops only the former.
 */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesResource, withRulesAttribute]);

export default withDataExtractionRules;

import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

type Options = { sizeInMegabytes: number };

/** Sets the maximum size of AsyncStorage's database on Android. The default is 6 MB. */
const withAsyncStorageSize: ConfigPlugin<Options> = (config, { sizeInMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });

export default withAsyncStorageSize;

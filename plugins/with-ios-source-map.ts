import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

/**
 * Makes a release build write its source map to a file, as Android's does by default. Without
 * `SOURCEMAP_FILE`, Hermes keeps its debug information inside the bundle that ships.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(mod.modResults);
    const [, { buildSettings }] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
      mod.modResults,
      { configurationListId: appTarget.buildConfigurationList, buildConfiguration: 'Release' },
    );
    buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    return mod;
  });

export default withIosSourceMap;

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, withXcodeProject } from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement, but every notification here is local. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager always adds the `fetch` mode, but expo-background-task uses `processing`. */
function removeFetchBackgroundMode(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** Without a source map, Hermes embeds 1 MB of debug information. Android writes one by default. */
function enableIosSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (modConfig) => {
    const filePath = '"$(PROJECT_DIR)/main.jsbundle.map"';
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', filePath, 'Release');
    return modConfig;
  });
}

/** `config` is app.json. Mods run in reverse order of registration, so these follow its plugins. */
export default function createConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  return enableIosSourceMap(removePushEntitlement(removeFetchBackgroundMode(config)));
}

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function createRulesXml(): string {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    '  <cloud-backup>',
    ...exclusions,
    '  </cloud-backup>',
    '  <device-transfer>',
    ...exclusions,
    '  </device-transfer>',
    '</data-extraction-rules>',
    '',
  ].join('\n');
}

/** Since Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
const withoutAndroidBackup: ConfigPlugin = (config) => {
  const configWithReference = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return mod;
  });
  return withDangerousMod(configWithReference, [
    'android',
    async (mod) => {
      const outputDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${RULES_RESOURCE_NAME}.xml`), createRulesXml());
      return mod;
    },
  ]);
};

export default withoutAndroidBackup;

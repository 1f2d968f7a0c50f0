import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const INPUT_PATHS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins', 'src'];
const ANDROID_MAIN_PATH = 'android/app/src/main';
const PREBUILD_TIMEOUT_MS = 300_000;

let outputDirectory: string;
let androidManifest: AndroidConfig.Manifest.AndroidManifest;

function runExpo(...commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: outputDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      IOS_BUNDLE_IDENTIFIER: 'org.owner.ios',
      ANDROID_PACKAGE: 'org.owner.app',
    },
  });
}

function readOutput(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

/** Returns a property list without the white space between its tags. */
function readPropertyList(relativePath: string): string {
  return readOutput(relativePath).replace(/>\s+</g, '><');
}

function getApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
}

function getPermissionNames(state: 'requested' | 'removed'): string[] {
  return (androidManifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'removed'))
    .map(({ $ }) => $['android:name']);
}

// Prebuild writes native projects and can change package.json, so it runs on a copy.
beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'newborn-prebuild-'));
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(outputDirectory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpo('prebuild', '--no-install', '--template', require.resolve('expo/template.tgz'));
  androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, ANDROID_MAIN_PATH, 'AndroidManifest.xml'),
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('the app config', () => {
  it('is for phones only and has no router sitemap', () => {
    expect(JSON.parse(runExpo('config', '--json', '--type', 'public'))).toMatchObject({
      platforms: ['ios', 'android'],
      extra: { router: { sitemap: false } },
    });
  });
});

describe('the iOS project', () => {
  it('has the app and the widget extension as targets', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);

    const targetNames = IOSConfig.Target.getNativeTargets(project).map(([, { name }]) => name);

    expect(targetNames).toEqual(['Newborn', 'ExpoWidgetsTarget']);
  });

  it.each(['org.owner.ios', 'org.owner.ios.widgets'])(
    'has the bundle identifier %s',
    (identifier) => {
      const projectText = readOutput('ios/Newborn.xcodeproj/project.pbxproj').replaceAll('"', '');

      expect(projectText).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${identifier};`);
    },
  );

  it('writes the source map of a release build to a file', () => {
    expect(readOutput('ios/Newborn.xcodeproj/project.pbxproj')).toContain(
      'SOURCEMAP_FILE = "$(DERIVED_FILE_DIR)/main.jsbundle.map";',
    );
  });

  it.each(['Newborn', 'ExpoWidgetsTarget'])(
    'gives %s the App Group and no other entitlement',
    (target) => {
      expect(readPropertyList(`ios/${target}/${target}.entitlements`)).toContain(
        '<dict><key>com.apple.security.application-groups</key><array><string>group.org.owner.ios</string></array></dict>',
      );
    },
  );

  it.each([
    ['index.swift', 'WidgetLiveActivity()'],
    ['HomeScreenWidget.swift', '[.systemSmall, .systemMedium]'],
    ['LockScreenWidget.swift', '[.accessoryRectangular, .accessoryInline]'],
  ])('declares in %s %s', (fileName, declaration) => {
    expect(readOutput(`ios/ExpoWidgetsTarget/${fileName}`)).toContain(declaration);
  });

  it.each([
    '<key>CFBundleDisplayName</key><string>Newborn</string>',
    '<key>CFBundleURLSchemes</key><array><string>newborn</string>',
    '<key>NSSupportsLiveActivities</key><true/>',
    '<key>ExpoWidgets_EnablePushNotifications</key><false/>',
    '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
  ])('has %s in Info.plist', (entry) => {
    expect(readPropertyList('ios/Newborn/Info.plist')).toContain(entry);
  });

  it.each(['UsageDescription', 'UIBackgroundModes', 'UIFileSharingEnabled', 'Landscape'])(
    'has no %s in Info.plist',
    (text) => {
      expect(readOutput('ios/Newborn/Info.plist')).not.toContain(text);
    },
  );
});

describe('the Android project', () => {
  it('requests only the permissions that the app uses', () => {
    expect(getPermissionNames('requested').sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from the manifests of libraries', (permissionName) => {
    expect(getPermissionNames('removed')).toContain(permissionName);
  });

  it('disables backup', () => {
    expect(getApplication().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the app’s files from %s', (section) => {
    expect(readOutput(`${ANDROID_MAIN_PATH}/res/xml/data_extraction_rules.xml`)).toMatch(
      new RegExp(`<${section}>.*<exclude domain="file" path="\\." />.*</${section}>`, 's'),
    );
  });

  it.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'firebase_data_collection_default_enabled',
    'expo.modules.updates.ENABLED',
  ])('sets %s to false', (name) => {
    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(androidManifest, name)).toBe(
      'false',
    );
  });

  it('opens links with the newborn scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(androidManifest)).toEqual(['newborn']);
  });

  it('registers the widget', () => {
    const receiverNames = getApplication().receiver?.map(({ $ }) => $['android:name']);

    expect(receiverNames).toEqual(['.widget.HomeScreenWidget']);
  });

  it('redraws the widget every 30 minutes', () => {
    expect(
      readOutput(`${ANDROID_MAIN_PATH}/res/xml/widgetprovider_homescreenwidget.xml`),
    ).toContain('android:updatePeriodMillis="1800000"');
  });

  it('bundles the fonts of the widget', () => {
    expect(readdirSync(path.join(outputDirectory, ANDROID_MAIN_PATH, 'assets/fonts'))).toEqual([
      'Figtree_500Medium.ttf',
      'Figtree_700Bold.ttf',
      'Newsreader_500Medium.ttf',
    ]);
  });

  it.each([
    ['values', '#FBF6EF'],
    ['values-night', '#110E15'],
  ])('has in %s the splash background %s', (resourceDirectory, color) => {
    expect(readOutput(`${ANDROID_MAIN_PATH}/res/${resourceDirectory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });

  it('has a monochrome launcher icon', () => {
    expect(readOutput(`${ANDROID_MAIN_PATH}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<monochrome',
    );
  });
});

import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';
import { runPackageBinary } from './runPackageBinary';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'targets'];

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Kilovar/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Kilovar.xcodeproj/project.pbxproj';

const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

/** Fragments of each generated file, with the whitespace between XML elements removed. */
const EXPECTED_FRAGMENTS: Record<string, string[]> = {
  [MANIFEST_PATH]: [
    // `remove` also keeps a library's manifest from adding the permission during the merge.
    ...BLOCKED_PERMISSIONS.map((name) => `"android.permission.${name}" tools:node="remove"`),
    '<data android:scheme="kilovar"/><data android:scheme="app"/>',
    'android:launchMode="singleTask"',
    '"expo.modules.updates.ENABLED" android:value="false"',
  ],
  'android/app/build.gradle': ["applicationId 'app.kilovar'"],
  'android/app/src/main/res/xml/locales_config.xml': ['"en"', '"zh-Hans"', '"es"'],
  'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml': ['<foreground', '<monochrome'],
  [INFO_PLIST_PATH]: [
    '<key>CFBundleURLSchemes</key><array><string>kilovar</string><string>app</string>',
    '<key>CFBundleLocalizations</key><array><string>en</string><string>zh-Hans</string><string>es</string></array>',
    '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
  ],
  'ios/Kilovar/PrivacyInfo.xcprivacy': [
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyTrackingDomains</key><array/>',
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
  ],
  'ios/Kilovar/Supporting/Expo.plist': ['<key>EXUpdatesEnabled</key><false/>'],
  [XCODE_PROJECT_PATH]: [
    'TARGETED_DEVICE_FAMILY = "1,2";',
    'KilovarWatch.app in Embed Watch Content',
    'PRODUCT_BUNDLE_IDENTIFIER = app.kilovar.watch;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.kilovar;',
  ],
};

function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))];
}

/** Runs prebuild on a copy in `projectDirectory`, and throws if its output is not as expected. */
export function checkNativeProjects(projectDirectory: string): void {
  const resolvePath = (filePath: string) => path.join(projectDirectory, filePath);
  const readText = (filePath: string) =>
    readFileSync(resolvePath(filePath), 'utf8').replace(/>\s+</g, '><');

  for (const input of PREBUILD_INPUTS) cpSync(input, resolvePath(input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
  runPackageBinary('expo', ['prebuild', '--no-install'], projectDirectory);

  for (const [filePath, fragments] of Object.entries(EXPECTED_FRAGMENTS)) {
    const text = readText(filePath);
    for (const fragment of fragments)
      assert.ok(text.includes(fragment), `${filePath} lacks: ${fragment}`);
  }

  assert.deepEqual(
    listMatches(readText(MANIFEST_PATH), /<uses-permission(?![^>]*tools:node="remove")[^>]*>/g),
    ['<uses-permission android:name="android.permission.VIBRATE"/>'],
  );
  assert.deepEqual(listMatches(readText(INFO_PLIST_PATH), /NS\w+UsageDescription/g), []);
  // The App Store refuses a watch app whose version differs from the phone app's.
  assert.deepEqual(listMatches(readText(XCODE_PROJECT_PATH), /MARKETING_VERSION = .*;/g), [
    `MARKETING_VERSION = ${version};`,
  ]);
  const watchIconPath = resolvePath('targets/watch/Assets.xcassets/AppIcon.appiconset');
  assert.ok(existsSync(watchIconPath), `Prebuild did not write ${watchIconPath}`);
}

import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@/i18n/languages';
import { TRANSLATORS } from '@/i18n/translator';
import { darkColors, lightColors } from '@/theme/colors';
import { WATCH_SUMMARY_VERSION } from '@/watch/summary';

import appConfig from '../app.config';
import watchTargetConfig from '../targets/watch/expo-target.config';

// Native sources cannot import from src/, so these tests keep their copies of its values equal.

const WEAR_DIRECTORY = 'wear/app/src/main';
const ANDROID_SENDER_PATH =
  'modules/watch-link/android/src/main/java/app/kilovar/watchlink/WatchLinkModule.kt';
const WEAR_STRINGS_DIRECTORIES = { en: 'values', es: 'values-es', 'zh-Hans': 'values-b+zh+Hans' };

const readText = (filePath) => readFileSync(filePath, 'utf8');
const findPluginOptions = (name) => appConfig.plugins.find((plugin) => plugin[0] === name)[1];

function readWearResources(filePath) {
  const text = readText(`${WEAR_DIRECTORY}/res/${filePath}`);
  const matches = [...text.matchAll(/<(?:color|string) name="(\w+)">(.*)</g)];
  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

function readWatchOsStrings(language) {
  const { strings } = JSON.parse(readText('targets/watch/Localizable.xcstrings'));
  return Object.fromEntries(
    Object.entries(strings).map(([key, entry]) => [
      key,
      entry.localizations[language].stringUnit.value,
    ]),
  );
}

test("the app config declares the app's languages", () => {
  expect(findPluginOptions('expo-localization').supportedLocales).toEqual(LANGUAGES);
});

test('the splash screen has the background of the first screen', () => {
  expect(findPluginOptions('expo-splash-screen')).toMatchObject({
    backgroundColor: lightColors.screenBackground,
    dark: { backgroundColor: darkColors.screenBackground },
  });
});

test('the adaptive icon has the brand color', () => {
  expect(appConfig.android.adaptiveIcon.backgroundColor).toBe(lightColors.brand);
});

test('the watchOS app has the colors of the dark theme', () => {
  expect(darkColors).toMatchObject(watchTargetConfig.colors);
});

test('the Wear OS app has the colors of the watchOS app', () => {
  const entries = Object.entries(readWearResources('values/colors.xml')).map(([name, color]) => [
    name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase()),
    color,
  ]);
  expect(Object.fromEntries(entries)).toEqual({
    ...watchTargetConfig.colors,
    brand: darkColors.brand,
  });
});

test.each(LANGUAGES)('both watch apps have the same %s texts', (language) => {
  expect(readWearResources(`${WEAR_STRINGS_DIRECTORIES[language]}/strings.xml`)).toEqual(
    readWatchOsStrings(language),
  );
});

test.each(LANGUAGES)("the empty watch names the phone's button in %s", (language) => {
  expect(readWatchOsStrings(language).empty_message).toContain(TRANSLATORS[language]('watch.send'));
});

test.each([
  ['targets/watch/Summary.swift', 'supportedVersion'],
  [`${WEAR_DIRECTORY}/java/app/kilovar/wear/Summary.kt`, 'SUPPORTED_VERSION'],
])('%s reads the summary version that the phone sends', (filePath, constantName) => {
  expect(readText(filePath)).toContain(`${constantName} = ${WATCH_SUMMARY_VERSION}\n`);
});

test.each([
  ['CAPABILITY_NAME', 'res/values/wear.xml', /<item>(.*)</],
  ['SUMMARY_PATH', 'AndroidManifest.xml', /android:path="(.*?)"/],
])('the Wear OS app declares the %s that the phone uses', (constantName, filePath, pattern) => {
  const [, declaredValue] = pattern.exec(readText(`${WEAR_DIRECTORY}/${filePath}`));
  expect(readText(ANDROID_SENDER_PATH)).toContain(`${constantName} = "${declaredValue}"`);
});

test("the Wear OS app has the phone's application id", () => {
  expect(readText('wear/app/build.gradle.kts')).toContain(
    `applicationId = "${appConfig.android.package}"`,
  );
});

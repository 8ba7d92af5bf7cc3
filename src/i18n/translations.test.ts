import { LANGUAGES } from './languages';
import { TRANSLATIONS } from './translator';

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function listParameters(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function getParametersByKey(language) {
  const entries = listEntries(TRANSLATIONS[language]);
  return Object.fromEntries(entries.map(([key, text]) => [key, listParameters(text)]));
}

test.each(['es', 'zh-Hans'])('%s has every key and parameter that English has', (language) => {
  expect(getParametersByKey(language)).toEqual(getParametersByKey('en'));
});

test.each(LANGUAGES)('%s has no empty text', (language) => {
  expect(listEntries(TRANSLATIONS[language]).filter(([, text]) => text === '')).toEqual([]);
});

// Hermes has no Intl.PluralRules, so i18next asks every language for `_one` and `_other`.
test('every plural has both forms', () => {
  const keys = Object.keys(getParametersByKey('en'));
  const listStems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
  expect(listStems('_one')).toEqual(listStems('_other'));
});

test('no English text calls a result compliant, approved or safe', () => {
  const claims = listEntries(TRANSLATIONS.en).filter(([, text]) =>
    /\b(compliant|approved|safe)\b/i.test(text),
  );
  expect(claims).toEqual([]);
});

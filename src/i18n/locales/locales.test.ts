import { TRANSLATIONS, TRANSLATORS } from '../translator';

function listTexts(tree) {
  return Object.values(tree).flatMap((value) =>
    typeof value === 'string' ? [value] : listTexts(value),
  );
}

test.each([
  ['es', /\b(cumplen?|conformes?|aprobad[oa]s?|segur[oa]s?|apt[oa]s?)\b/i],
  ['zh-Hans', /合格|合规|达标|安全|批准/],
])('no %s text calls a result compliant, approved or safe', (language, claimPattern) => {
  const { common, settings } = TRANSLATIONS[language];
  // The disclaimers use these words to deny the claim.
  const disclaimers = [common.disclaimer.text, settings.disclaimer.text];
  const claims = listTexts(TRANSLATIONS[language]).filter(
    (text) => claimPattern.test(text) && !disclaimers.includes(text),
  );
  expect(claims).toEqual([]);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeAll(() => {
    Intl.PluralRules = undefined;
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['es', 0, '0 escalones'],
    ['es', 1, '1 escalón'],
    ['es', 2, '2 escalones'],
    ['zh-Hans', 1, '1 级'],
    ['zh-Hans', 2, '2 级'],
  ])('%s counts %d as "%s"', (language, count, expectedText) => {
    expect(TRANSLATORS[language]('powerFactor.bank.stages', { count })).toBe(expectedText);
  });
});

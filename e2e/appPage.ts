import { TRANSLATORS } from '../src/i18n/translator';
import { getCalculator } from '../src/calculators/registry';

export const BROWSER_LOCALES = { en: 'en-US', es: 'es-ES', 'zh-Hans': 'zh-CN' };

function createPrefixPattern(text) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** Drives the preview by the labels that a user of `language` sees. */
export function createAppPage(page, language = 'en') {
  const t = TRANSLATORS[language];
  // An open sheet comes last in the document, so its buttons win over those behind it.
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).last().click();

  async function openCalculator(calculatorId) {
    const { nameKey, summaryKey } = getCalculator(calculatorId);
    await pressButton(`${t(nameKey)}, ${t(summaryKey)}`);
  }

  return {
    page,
    t,
    pressButton,
    openCalculator,
    /** Presses the first button whose name starts with `text`, such as a row with details. */
    pressRow: (text) =>
      page
        .getByRole('button', { name: createPrefixPattern(text) })
        .first()
        .click(),
    selectOption: (name) => page.getByRole('radio', { name, exact: true }).last().click(),
    enterText: (name, text) => page.getByRole('textbox', { name, exact: true }).last().fill(text),
    search: (text) => page.getByRole('searchbox').fill(text),
    async launch(query = '') {
      await page.goto(`/${query}`);
      await page.getByRole('heading').first().waitFor();
      await page.evaluate(() => document.fonts.ready);
    },
    async calculateExample(calculatorId) {
      await openCalculator(calculatorId);
      await pressButton(t('calculator.fillExample'));
      await pressButton(t('calculator.calculate'));
      await page.getByTestId('headline-card').waitFor();
    },
  };
}

import { TRANSLATORS } from '../src/i18n/translator';
import { getCalculator } from '../src/calculators/registry';

export const BROWSER_LOCALES = { en: 'en-US', es: 'es-ES', 'zh-Hans': 'zh-CN' };

/** Drives the preview by the labels that a user of `language` sees. */
export function createAppPage(page, language = 'en') {
  const t = TRANSLATORS[language];
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();

  async function openCalculator(calculatorId) {
    const { nameKey, summaryKey } = getCalculator(calculatorId);
    await pressButton(`${t(nameKey)}, ${t(summaryKey)}`);
  }

  return {
    page,
    t,
    pressButton,
    openCalculator,
    selectOption: (name) => page.getByRole('radio', { name, exact: true }).click(),
    enterText: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    async launch(query = '') {
      await page.goto(`/${query}`);
      await page.getByRole('heading').first().waitFor();
    },
    async calculateExample(calculatorId) {
      await openCalculator(calculatorId);
      await pressButton(t('calculator.fillExample'));
      await pressButton(t('calculator.calculate'));
      await page.getByTestId('headline-card').waitFor();
    },
  };
}

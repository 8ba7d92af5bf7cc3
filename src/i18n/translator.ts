import { createInstance, type i18n } from 'i18next';

import type { Language } from './languages';
import { en } from './locales/en';
import { es } from './locales/es';
import { zhHans } from './locales/zh-Hans';
import type { TranslationKey } from './translationKeys';

export type Translate = (
  key: TranslationKey,
  parameters?: Record<string, string | number>,
) => string;

export const TRANSLATIONS: Record<Language, typeof en> = { en, 'zh-Hans': zhHans, es };

export const i18nInstance: i18n = createInstance();

void i18nInstance.init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, and the report escapes at its own boundary.
  interpolation: { escapeValue: false },
});

function createTranslate(language: Language): Translate {
  const translateFixed = i18nInstance.getFixedT(language);
  // A project report looks up the same few hundred constant labels thousands of times.
  const constantTexts = new Map<TranslationKey, string>();

  return (key, parameters) => {
    if (parameters) {
      const count = typeof parameters.count === 'number' ? parameters.count : undefined;
      return translateFixed(key, { count, replace: parameters });
    }
    const text = constantTexts.get(key) ?? translateFixed(key);
    constantTexts.set(key, text);
    return text;
  };
}

export const TRANSLATORS: Record<Language, Translate> = {
  en: createTranslate('en'),
  'zh-Hans': createTranslate('zh-Hans'),
  es: createTranslate('es'),
};

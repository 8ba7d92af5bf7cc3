export const LANGUAGES = ['en', 'zh-Hans', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, so that it can be found from any other language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hans': '简体中文',
  es: 'Español',
};

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const getPrimarySubtag = (tag: string) => tag.split('-')[0];
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? 'en';
}

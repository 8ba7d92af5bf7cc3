import { LANGUAGES } from '@/i18n/languages';
import { TRANSLATORS } from '@/i18n/translator';

import type { CalculatorDefinition } from './core/definition';
import { CALCULATORS } from './registry';

const CHINESE_PATTERN = /\p{Script=Han}/u;

/** Words that describe every calculator, as in "voltage drop calculator". */
const GENERIC_WORDS = / (calc|calculator|calculation)$|^(calculadora|calculo)( de)? |计算器?$/;

/** Lowercases, and drops accents and punctuation: `Cos-Fí` becomes `cos fi`, `P.F.` becomes `pf`. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}.]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** 3 for the whole text, 2 for its start, 1 for a later word or a Chinese substring, else 0. */
function scoreText(text: string, query: string): number {
  if (text.replaceAll(' ', '') === query.replaceAll(' ', '')) return 3;
  if (text.startsWith(query)) return 2;
  // Chinese has no spaces, so a term may also be one part of a longer query.
  const isMatch =
    CHINESE_PATTERN.test(query) && CHINESE_PATTERN.test(text)
      ? text.includes(query) || query.includes(text)
      : text.includes(` ${query}`);
  return isMatch ? 1 : 0;
}

function createSearchEntry(calculator: CalculatorDefinition) {
  const translators = LANGUAGES.map((language) => TRANSLATORS[language]);
  const names = translators.map((t) => t(calculator.nameKey));
  const descriptions = translators.flatMap((t) => [
    t(calculator.summaryKey),
    t(`common.groups.${calculator.group}`),
  ]);
  return {
    calculator,
    weightedTexts: [
      ...names.map((text) => ({ text: normalizeText(text), weight: 5 })),
      ...calculator.aliases.map((text) => ({ text: normalizeText(text), weight: 4 })),
      ...descriptions.map((text) => ({ text: normalizeText(text), weight: 1 })),
    ],
  };
}

const SEARCH_ENTRIES = CALCULATORS.map(createSearchEntry);

function scoreEntry({ weightedTexts }: (typeof SEARCH_ENTRIES)[number], query: string): number {
  const scorePhrase = (phrase: string) =>
    Math.max(...weightedTexts.map(({ text, weight }) => weight * scoreText(text, phrase)));
  const weakestWordScore = Math.min(...query.split(' ').map(scorePhrase));
  // A match of the whole phrase outranks a match of its words in any order.
  return 2 * scorePhrase(query) + weakestWordScore;
}

/** Matches names and aliases in every language, ignoring case and accents, best match first. */
export function searchCalculators(queryText: string): CalculatorDefinition[] {
  const query = normalizeText(queryText).replace(GENERIC_WORDS, '');
  if (query === '') return [];
  return SEARCH_ENTRIES.map((entry) => ({ ...entry, score: scoreEntry(entry, query) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ calculator }) => calculator);
}

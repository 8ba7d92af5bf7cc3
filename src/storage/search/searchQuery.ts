// Private-use characters count as letters in FTS5, so they keep `74.82` and `4/0` one token each.
const DECIMAL_MARK = '\uE000';
const FRACTION_MARK = '\uE001';

/** Greek and Chinese, whose characters are indexed one by one. */
const STANDALONE_CHARACTER = /[\u0370-\u03FF\u3400-\u9FFF]/g;

function normalizeCharacters(text: string): string {
  return text.normalize('NFKC').replace(/[\p{Cc}\p{Cs}]/gu, ' ');
}

/** Prepares indexed text and query terms alike for the `unicode61` tokenizer. */
export function normalizeSearchText(text: string): string {
  return normalizeCharacters(text)
    .replace(STANDALONE_CHARACTER, ' $& ')
    .replace(/(\d)[.,](?=\d)/g, `$1${DECIMAL_MARK}`)
    .replace(/(\d)[/:](?=\d)/g, `$1${FRACTION_MARK}`)
    .replace(/\d(?=[a-z])|[a-z](?=\d)/gi, '$& ');
}

/** The words of `query` that contain a letter or a digit. */
export function splitSearchTerms(query: string): string[] {
  return normalizeCharacters(query)
    .split(/[\s"“”]+/)
    .filter((term) => /[\p{L}\p{N}]/u.test(term));
}

export function isWholeNumber(term: string): boolean {
  return /^\d+$/.test(term);
}

/** Returns an FTS5 expression that requires every term, or undefined if `query` has none. */
export function createMatchExpression(query: string): string | undefined {
  const phrases = splitSearchTerms(query).map(
    (term) => `"${normalizeSearchText(term)}"${isWholeNumber(term) ? '' : '*'}`,
  );
  return phrases.length > 0 ? phrases.join(' ') : undefined;
}

import type { CalculationSummary } from '@/calculators/savedCalculation';
import type { Formatter } from '@/i18n/formatter';
import type { Database } from '@/services/database';

import { findSavedResult } from '../calculationRepository';
import { isWholeNumber, splitSearchTerms } from './searchQuery';
import { INDEX_FORMATTERS, listSearchLines } from './searchText';

/** A line of text, split around the words that match. */
export interface MatchingLine {
  before: string;
  match: string;
  after: string;
}

const LEADING_CONTEXT_LENGTH = 32;
const TRAILING_CONTEXT_LENGTH = 120;

/** Lowers case and drops accents, and keeps the index of every character. */
function foldText(text: string): string {
  return text
    .replace(/[\u00A0-\u2FFF\uFF00-\uFFEF]/g, (character) => character.normalize('NFKD').charAt(0))
    .toLowerCase();
}

/** Matches what the index matches for `term`, up to the end of the word. */
function createTermPattern(term: string): RegExp {
  const tokens = foldText(term).match(/\d+(?:[.,/]\d+)*|[a-z]+|\p{L}/gu) ?? [];
  const phrase = tokens.map((token) => token.replace(/[.,]/g, '[.,]')).join('[\\W_]{0,3}');
  if (/^\d/.test(phrase)) {
    const end = isWholeNumber(term) ? '(?!\\d)' : '';
    return new RegExp(`(?<!\\d[.,/]?)${phrase}${end}(?:[.,]?\\d)*[a-z]*`);
  }
  return new RegExp(
    `${/^[a-z]/.test(phrase) ? '(?<![a-z])' : ''}${phrase}${/[a-z]$/.test(phrase) ? '[a-z]*' : ''}`,
  );
}

/** The patterns of the terms of `query` that `visibleText` does not account for. */
function listOpenPatterns(query: string, visibleText: string): RegExp[] {
  const foldedText = foldText(visibleText);
  return splitSearchTerms(query)
    .map(createTermPattern)
    .filter((pattern) => !pattern.test(foldedText));
}

function splitLine(line: string, start: number, end: number): MatchingLine {
  const context = line.slice(Math.max(start - LEADING_CONTEXT_LENGTH, 0), start);
  return {
    before: context.length < start ? `…${context.slice(context.indexOf(' ') + 1)}` : context,
    match: line.slice(start, end),
    after: line.slice(end, end + TRAILING_CONTEXT_LENGTH),
  };
}

/** The first of the lines that match the most patterns. */
function selectLine(lines: readonly string[], patterns: RegExp[]): MatchingLine | undefined {
  let best: { matchCount: number; line: MatchingLine } | undefined;
  for (const line of lines) {
    const foldedLine = foldText(line);
    const matches = patterns
      .map((pattern) => pattern.exec(foldedLine))
      .filter((match) => match !== null);
    const [first] = matches;
    if (!first || matches.length <= (best?.matchCount ?? 0)) continue;
    best = {
      matchCount: matches.length,
      line: splitLine(line, first.index, first.index + first[0].length),
    };
    if (matches.length === patterns.length) break;
  }
  return best?.line;
}

/**
 * Explains why `record` matches `query`, preferably in the language of `formatter`. Returns
 * undefined where its title and project already show the reason.
 */
export function findRecordMatch(
  database: Database,
  record: CalculationSummary,
  query: string,
  formatter: Formatter,
): MatchingLine | undefined {
  const patterns = listOpenPatterns(query, `${record.title}\n${record.project?.name ?? ''}`);
  const result = patterns.length > 0 ? findSavedResult(database, record.id) : undefined;
  if (!result) return undefined;

  for (const lineFormatter of [formatter, ...INDEX_FORMATTERS]) {
    const line = selectLine(listSearchLines({ ...record, ...result }, lineFormatter), patterns);
    if (line) return line;
  }
  return undefined;
}

/** The line of a project's notes that matches `query`, unless its name shows the reason. */
export function findNotesMatch(
  { name, notes }: { name: string; notes: string },
  query: string,
): MatchingLine | undefined {
  return selectLine(notes.split('\n'), listOpenPatterns(query, name));
}

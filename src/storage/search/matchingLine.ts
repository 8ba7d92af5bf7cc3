import type { CalculationSummary } from '@/calculators/savedCalculation';
import type { Formatter } from '@/i18n/formatter';
import type { Database } from '@/services/database';

import { findSavedResult } from '../calculationRepository';
import { isWholeNumber, splitSearchTerms } from './searchQuery';
import { generateSearchLines, INDEX_FORMATTERS } from './searchText';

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

/** Accepts either decimal separator, and thousands that the line groups and the query does not. */
function createTokenPattern(token: string): string {
  return token
    .replace(/[.,]/g, '[.,]')
    .replace(/[/:]/g, '[/:]')
    .replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, '\\W?'));
}

/** Mirrors the index: a term matches from the start of a word or number, and on to its end. */
function createTermPattern(term: string): RegExp {
  const tokens = foldText(term).match(/\d+(?:[.,/:]\d+)*|[a-z]+|\p{L}/gu) ?? [];
  const phrase = tokens.map(createTokenPattern).join('[\\W_]{0,3}');
  if (isWholeNumber(term)) return new RegExp(`(?<!\\d[.,/]?)${phrase}(?!\\d)(?:[.,]\\d+)*`);
  if (!/^[a-z\d]/.test(phrase)) return new RegExp(phrase);
  const start = /^\d/.test(phrase) ? '(?<!\\d[.,/]?)' : '(?<![a-z])';
  return new RegExp(`${start}${phrase}[a-z\\d]*`);
}

/** The patterns of the terms of `query` that `visibleText` does not account for. */
function listUnmatchedPatterns(query: string, visibleText: string): RegExp[] {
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
function selectLine(lines: Iterable<string>, patterns: RegExp[]): MatchingLine | undefined {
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
 * undefined where its title, project and data source already show the reason.
 */
export function findRecordMatch(
  database: Database,
  record: CalculationSummary,
  query: string,
  formatter: Formatter,
): MatchingLine | undefined {
  const { title, project, dataSource } = record;
  const badgeText = dataSource === 'none' ? '' : formatter.t(`common.dataSource.${dataSource}`);
  const patterns = listUnmatchedPatterns(query, [title, project?.name, badgeText].join('\n'));
  const result = patterns.length > 0 ? findSavedResult(database, record.id) : undefined;
  if (!result) return undefined;

  const content = { ...record, ...result };
  const otherFormatters = INDEX_FORMATTERS.filter(
    ({ language }) => language !== formatter.language,
  );
  for (const lineFormatter of [formatter, ...otherFormatters]) {
    const line = selectLine(generateSearchLines(content, lineFormatter), patterns);
    if (line) return line;
  }
  return undefined;
}

/** The line of a project's notes that matches `query`, unless its name shows the reason. */
export function findNotesMatch(
  { name, notes }: { name: string; notes: string },
  query: string,
): MatchingLine | undefined {
  return selectLine(notes.split('\n'), listUnmatchedPatterns(query, name));
}

import { z } from 'zod';

export const MAXIMUM_NAME_LENGTH = 80;
export const MAXIMUM_NOTES_LENGTH = 2000;

/** A title or project name: one line, without outer or repeated spaces. */
const nameSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .min(1)
  .max(MAXIMUM_NAME_LENGTH);

export const projectFieldsSchema = z.object({
  name: nameSchema,
  notes: z.string().trim().max(MAXIMUM_NOTES_LENGTH),
});

export const recordFieldsSchema = z.object({
  title: nameSchema,
  projectId: z.string().nullable(),
  /** Null unless a project is being created, in which case `projectId` is ignored. */
  newProjectName: nameSchema.nullable(),
  isFavorite: z.boolean(),
});

export type RecordFields = z.infer<typeof recordFieldsSchema>;

/** Appends `suffix`, shortening `title` as far as the length limit requires. */
export function appendTitleSuffix(title: string, suffix: string): string {
  const stem = title.slice(0, MAXIMUM_NAME_LENGTH - suffix.length);
  return stem.replace(/[\uD800-\uDBFF]$/, '') + suffix;
}

/**
 * Each pattern splits a title into stem, counter and tail. A number after a separator (`2.5`,
 * `4/0`), before a unit (`CT 5 A`) or of three digits alone (`Feeder 480`) is a value instead.
 */
const COUNTER_PATTERNS = [
  // `Panel 7`, `CT 007`
  /^(.*[^\d.,/:]|)(0?\d{1,2})()$/,
  // `CT-101`
  /^(.*[-#])(\d{3})()$/,
  // `1号互感器`
  /^(.*[^\d.,/:]|)(\d{1,3})([号#]\D*)$/,
  // `CT1 phase A`
  /^([A-Z]{2,4}[- ]?)(\d{1,2})( (?!k?[VW]A?\b|A\b|AWG|hp|kvar|mm)\D.*)$/,
];

/**
 * Continues a numbered series (`CT-07` gives `CT-08`), and otherwise proposes the calculator's
 * name. `previousTitle` is that of the calculator's last record of the day.
 */
export function proposeTitle(calculatorName: string, previousTitle = ''): string {
  if (previousTitle === calculatorName) return `${calculatorName} 2`;
  const match = COUNTER_PATTERNS.map((pattern) => pattern.exec(previousTitle)).find(Boolean);
  if (!match) return calculatorName;
  const [, stem = '', counter = '', tail = ''] = match;
  const nextCounter = String(Number(counter) + 1).padStart(counter.length, '0');
  return appendTitleSuffix(stem, nextCounter + tail);
}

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
 * Continues a numbered series (`CT-07` gives `CT-08`), and otherwise proposes the calculator's
 * name. `previousTitle` is that of the calculator's last record of the day.
 */
export function proposeTitle(calculatorName: string, previousTitle: string | undefined): string {
  if (previousTitle === calculatorName) return `${calculatorName} 2`;
  // A number after a separator, as in `2.5` or `4/0`, is a value and not a counter.
  // Chinese puts the counter before 号 or #, anywhere in the title.
  const [, stem, counter, tail = ''] =
    /^(.*[^\d.,/:]|)(\d{1,3})([号#]\D*)?$/.exec(previousTitle ?? '') ?? [];
  if (stem === undefined || counter === undefined) return calculatorName;
  return appendTitleSuffix(stem, String(Number(counter) + 1).padStart(counter.length, '0') + tail);
}

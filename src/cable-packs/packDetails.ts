import { z } from 'zod';

import { createMessage } from '@/i18n/displayValue';
import type { Formatter } from '@/i18n/formatter';

import type { Validation } from './conductorRules';

const MAXIMUM_NAME_LENGTH = 120;
const MAXIMUM_SOURCE_NOTE_LENGTH = 1000;

function validateLength(value: string, limit: number): Validation<string> {
  if (value.length <= limit) return { ok: true, value };
  return { ok: false, message: createMessage('packs.errors.tooLong', { limit }) };
}

export function validateName(text: string): Validation<string> {
  const name = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (name === '') return { ok: false, message: createMessage('packs.errors.nameRequired') };
  return validateLength(name, MAXIMUM_NAME_LENGTH);
}

export function validateSourceNote(text: string): Validation<string> {
  const lines = text.split(/\r\n?|\n/).map((line) => line.replace(/\p{Cc}/gu, ' '));
  return validateLength(lines.join('\n').trim(), MAXIMUM_SOURCE_NOTE_LENGTH);
}

export function createPackDetailsSchema({ formatValue }: Formatter) {
  const createTextSchema = (validate: (text: string) => Validation<string>) =>
    z.string().transform((text, context) => {
      const validation = validate(text);
      if (validation.ok) return validation.value;
      context.addIssue({ code: 'custom', message: formatValue(validation.message) });
      return text;
    });
  return z.object({
    name: createTextSchema(validateName),
    sourceNote: createTextSchema(validateSourceNote),
  });
}

function shortenName(name: string, reservedLength: number): string {
  return name.slice(0, MAXIMUM_NAME_LENGTH - reservedLength).replace(/\p{Cs}$/u, '');
}

/** Shortens `name` where the name of its copy would exceed the limit. */
export function createCopyName(name: string, { t }: Formatter): string {
  return t('packs.copyName', { name: shortenName(name, t('packs.copyName', { name: '' }).length) });
}

/** Appends the first counter, such as ` (2)`, that tells `name` apart from `existingNames`. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  let uniqueName = name;
  for (let counter = 2; existingNames.includes(uniqueName); counter += 1) {
    const suffix = ` (${counter})`;
    uniqueName = shortenName(name, suffix.length) + suffix;
  }
  return uniqueName;
}

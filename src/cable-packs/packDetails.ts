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
  if (name === '') return { ok: false, message: createMessage('validation.required') };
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

/** Shortens `name` where the name of its copy would exceed the limit. */
export function createCopyName(name: string, { t }: Formatter): string {
  const availableLength = MAXIMUM_NAME_LENGTH - t('packs.copyName', { name: '' }).length;
  const shortName = name.slice(0, availableLength).replace(/\p{Cs}$/u, '');
  return t('packs.copyName', { name: shortName });
}

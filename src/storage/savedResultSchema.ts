import { z } from 'zod';

import type { Headline } from '@/calculators/core/result';
import { UNITS, type UnitId } from '@/calculators/core/units';
import type { SavedCalculation, SavedResult } from '@/calculators/savedCalculation';
import { QUANTITY_STYLES, type DisplayValue, type Message } from '@/i18n/displayValue';
import type { TranslationKey, WarningKey } from '@/i18n/translationKeys';

// A key that a later version has dropped does not make a record unreadable.
const isString = (value: unknown) => typeof value === 'string';

const unitSchema = z.custom<UnitId>((unit) => typeof unit === 'string' && unit in UNITS).optional();
const statusSchema = z.enum(['pass', 'warning', 'fail', 'notChecked']);

const quantitySchema = z.object({
  value: z.number(),
  unit: unitSchema,
  bound: z.enum(['atLeast', 'atMost']).optional(),
  limits: z.array(z.number()).optional(),
  style: z.enum(QUANTITY_STYLES).optional(),
});

/** Selects the one schema that can apply. A union would try each, and its failures are slow. */
function isDisplayValue(value: unknown): boolean {
  if (typeof value === 'string' || typeof value === 'number') return true;
  if (typeof value !== 'object' || value === null) return false;
  if ('key' in value) return messageSchema.safeParse(value).success;
  return ('items' in value ? valueListSchema : quantitySchema).safeParse(value).success;
}

const displayValueSchema = z.custom<DisplayValue>(isDisplayValue);

const valueListSchema = z.object({
  items: z.array(displayValueSchema),
  separator: z.string().optional(),
});

const parametersSchema = z.record(z.string(), displayValueSchema).optional();

const messageSchema: z.ZodType<Message> = z.object({
  key: z.custom<TranslationKey>(isString),
  parameters: parametersSchema,
});

const labeledValueSchema = z.object({ label: displayValueSchema, value: displayValueSchema });

export const headlineSchema: z.ZodType<Headline> = labeledValueSchema.extend({
  suffix: displayValueSchema.optional(),
  caption: displayValueSchema,
});

export const savedResultSchema: z.ZodType<SavedResult> = z.object({
  outputs: z.record(z.string(), z.number()),
  values: z.array(labeledValueSchema),
  steps: z.array(
    z.object({
      label: messageSchema,
      symbol: z.string(),
      formula: z.string(),
      operands: z.record(z.string(), z.number()),
      value: z.number(),
      unit: unitSchema,
    }),
  ),
  warnings: z.array(
    z.object({
      code: z.string(),
      key: z.custom<WarningKey>(isString),
      parameters: parametersSchema,
    }),
  ),
  checks: z.array(
    z.object({
      id: z.string(),
      label: messageSchema,
      status: statusSchema,
      value: z.number().nullable(),
      limit: z.number().nullable(),
      unit: unitSchema,
    }),
  ),
});

/** Stored as tuples, because a cable sizing has one for each of up to 5,000 conductors. */
export const conductorOptionsSchema: z.ZodType<SavedCalculation['conductorOptions']> = z.array(
  z
    .tuple([z.number(), z.number().nullable(), statusSchema])
    .transform(([dropPercent, ampacityMarginA, status]) => ({
      dropPercent,
      ampacityMarginA,
      status,
    })),
);

export function serializeConductorOptions(options: SavedCalculation['conductorOptions']): string {
  return JSON.stringify(
    options.map(({ dropPercent, ampacityMarginA, status }) => [
      dropPercent,
      ampacityMarginA,
      status,
    ]),
  );
}

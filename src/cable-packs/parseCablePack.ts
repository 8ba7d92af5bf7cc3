import { z } from 'zod';

import { isNearlyEqual } from '@/calculators/core/comparison';
import {
  MATERIALS,
  SIZE_SYSTEMS,
  type Material,
  type SizeSystem,
} from '@/calculators/core/conductor';
import { getKeyCode } from '@/calculators/core/fieldError';
import { createMessage, type Message } from '@/i18n/displayValue';
import { formatInputNumber } from '@/i18n/formatNumber';

import { MAXIMUM_CONDUCTOR_COUNT, type CablePackContent, type ConductorValues } from './cablePack';
import {
  validateOptionalQuantity,
  validateQuantity,
  validateSize,
  type Validation,
} from './conductorRules';
import { validateName, validateSourceNote } from './packDetails';

/** A translatable error. `code` is the last segment of its translation key. */
export interface ImportError extends Message {
  /** Starts at 1; null for an error outside the rows. */
  rowNumber: number | null;
  field: string | null;
  code: string;
}

type ParsedCablePack =
  | { ok: true; pack: CablePackContent & { verification: 'unverified' } }
  | { ok: false; errors: ImportError[] };

export const MAXIMUM_FILE_MEGABYTES = 2;
export const MAXIMUM_FILE_BYTES = MAXIMUM_FILE_MEGABYTES * 1024 * 1024;

const AREA_TOLERANCE = 0.02;
const EXPONENT_PATTERN = /^\s*-?\d(\.\d+)?e[+-]?\d{1,2}\s*$/i;

const SIZE_SYSTEM_SPELLINGS: Record<SizeSystem, RegExp> = {
  AWG: /^awg$/,
  kcmil: /^(kcmil|mcm)$/,
  mm2: /^(mm\^?2|sqmm)$/,
};
const MATERIAL_SPELLINGS: Record<Material, RegExp> = {
  Cu: /^(cu|copper|cobre|铜)$/,
  Al: /^(al|alu|alumini?um|aluminio|铝)$/,
};

const MISSING_FIELD_MESSAGE = createMessage('packs.errors.required');

const objectSchema = z.record(z.string(), z.unknown());
const rowsSchema = z.array(z.unknown());
const scalarSchema = z.union([z.string(), z.number()]).nullish();

function createImportError(
  message: Message,
  field: string | null = null,
  rowNumber: number | null = null,
): ImportError {
  return { rowNumber, field, code: getKeyCode(message.key), ...message };
}

export const FILE_TOO_LARGE_ERROR = createImportError(
  createMessage('packs.errors.fileTooLarge', { limit: MAXIMUM_FILE_MEGABYTES }),
);

/** Returns a function that validates one field of `source` as text and collects its error. */
function createFieldReader(
  source: Record<string, unknown>,
  rowNumber: number | null,
  errors: ImportError[],
) {
  return <Value>(field: string, validate: (text: string) => Validation<Value>) => {
    const scalar = scalarSchema.safeParse(source[field]);
    if (!scalar.success) {
      errors.push(createImportError(createMessage('packs.errors.wrongType'), field, rowNumber));
      return undefined;
    }
    const text = String(scalar.data ?? '');
    const validation = validate(text);
    if (validation.ok) return validation.value;
    const message = text.trim() === '' ? MISSING_FIELD_MESSAGE : validation.message;
    errors.push(createImportError(message, field, rowNumber));
    return undefined;
  };
}

function matchSpelling<Value extends string>(
  text: string,
  values: readonly Value[],
  spellings: Record<Value, RegExp>,
  errorCode: 'unknownSizeSystem' | 'unknownMaterial',
): Validation<Value> {
  const word = text.normalize('NFKC').replace(/[\s.]/g, '').toLowerCase();
  const value = values.find((candidate) => spellings[candidate].test(word));
  if (value) return { ok: true, value };
  return { ok: false, message: createMessage(`packs.errors.${errorCode}`) };
}

/** JSON and spreadsheets may write `1.5E-01`, which a typed number never is. */
function expandExponent(text: string): string {
  return EXPONENT_PATTERN.test(text) ? formatInputNumber(Number(text), '.') : text;
}

function validatePresence(text: string): Validation<string> {
  if (text.trim() !== '') return { ok: true, value: text };
  return { ok: false, message: MISSING_FIELD_MESSAGE };
}

function validateArea(text: string, expectedMm2: number | undefined): Validation<number | null> {
  const area = validateOptionalQuantity('mm2', expandExponent(text), '.');
  if (!area.ok || area.value === null || expectedMm2 === undefined) return area;
  const deviation = Math.abs(area.value / expectedMm2 - 1);
  if (deviation < AREA_TOLERANCE || isNearlyEqual(deviation, AREA_TOLERANCE)) return area;
  const expected = { value: expectedMm2, unit: 'mm2' } as const;
  return { ok: false, message: createMessage('packs.errors.areaMismatch', { expected }) };
}

function parseRow(row: unknown, rowNumber: number, errors: ImportError[]): ConductorValues[] {
  const source = objectSchema.safeParse(row).data;
  if (!source) {
    errors.push(createImportError(createMessage('packs.errors.invalidRow'), null, rowNumber));
    return [];
  }
  const readField = createFieldReader(source, rowNumber, errors);
  const sizeSystem = readField('sizeSystem', (text) =>
    matchSpelling(text, SIZE_SYSTEMS, SIZE_SYSTEM_SPELLINGS, 'unknownSizeSystem'),
  );
  const size = sizeSystem && readField('sizeLabel', (text) => validateSize(text, sizeSystem, '.'));
  if (!sizeSystem) readField('sizeLabel', validatePresence);
  readField('areaMm2', (text) => validateArea(text, size?.areaMm2));
  const material = readField('material', (text) =>
    matchSpelling(text, MATERIALS, MATERIAL_SPELLINGS, 'unknownMaterial'),
  );
  const resistanceOhmPerKm = readField('resistanceOhmPerKm', (text) =>
    validateQuantity('resistance', expandExponent(text), '.'),
  );
  const reactanceOhmPerKm = readField('reactanceOhmPerKm', (text) =>
    validateOptionalQuantity('reactance', expandExponent(text), '.'),
  );
  const ampacityA = readField('ampacityA', (text) =>
    validateOptionalQuantity('ampacity', expandExponent(text), '.'),
  );

  if (!sizeSystem || !size || !material || resistanceOhmPerKm === undefined) return [];
  if (reactanceOhmPerKm === undefined || ampacityA === undefined) return [];
  return [{ ...size, sizeSystem, material, resistanceOhmPerKm, reactanceOhmPerKm, ampacityA }];
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

function rejectFile(message: Message, field?: string): ParsedCablePack {
  return { ok: false, errors: [createImportError(message, field)] };
}

/** Validates a whole pack file; see docs/cable-packs.md. One bad row rejects all of it. */
export function parseCablePack(text: string): ParsedCablePack {
  const isTooLarge =
    text.length > MAXIMUM_FILE_BYTES || new TextEncoder().encode(text).length > MAXIMUM_FILE_BYTES;
  if (isTooLarge) return { ok: false, errors: [FILE_TOO_LARGE_ERROR] };

  const json = parseJson(text);
  if (json === undefined) return rejectFile(createMessage('packs.errors.invalidJson'));
  const source = objectSchema.safeParse(json).data;
  if (!source) return rejectFile(createMessage('packs.errors.notAPack'));

  const rows = rowsSchema.safeParse(source.conductors).data ?? [];
  if (rows.length > MAXIMUM_CONDUCTOR_COUNT) {
    const limit = MAXIMUM_CONDUCTOR_COUNT;
    return rejectFile(createMessage('packs.errors.tooManyRows', { limit }), 'conductors');
  }

  const errors: ImportError[] = [];
  const readField = createFieldReader(source, null, errors);
  const name = readField('name', validateName);
  const sourceNote = readField('sourceNote', validateSourceNote);
  if (rows.length === 0) {
    errors.push(createImportError(createMessage('packs.errors.noRows'), 'conductors'));
  }
  const conductors = rows.flatMap((row, index) => parseRow(row, index + 1, errors));

  if (errors.length > 0 || name === undefined || sourceNote === undefined) {
    return { ok: false, errors };
  }
  return { ok: true, pack: { name, sourceNote, verification: 'unverified', conductors } };
}

import type { DisplayValue } from '@/i18n/displayValue';

import { convertUnit } from './convertUnit';
import { normalizeCharacters } from './parseDecimal';
import type { Derivation } from './result';

export const SIZE_SYSTEMS = ['AWG', 'kcmil', 'mm2'] as const;
export const MATERIALS = ['Cu', 'Al'] as const;

export type SizeSystem = (typeof SIZE_SYSTEMS)[number];
export type Material = (typeof MATERIALS)[number];
export type Verification = 'example' | 'unverified';

export interface Conductor {
  id: string;
  packId: string;
  /** `10` or `1/0` for AWG; otherwise a number with a dot decimal separator. */
  sizeLabel: string;
  sizeSystem: SizeSystem;
  areaMm2: number;
  material: Material;
  resistanceOhmPerKm: number;
  reactanceOhmPerKm: number | null;
  ampacityA: number | null;
}

/** A conductor with its provenance, independent of later edits to its pack. */
export interface ConductorSnapshot extends Conductor {
  packName: string;
  sourceNote: string;
  verification: Verification;
}

/** 4/0 and 40 AWG. A higher number is a smaller conductor. */
export const AWG_NUMBERS = { largestSize: -3, smallestSize: 40 };

/** Returns the gauge number n of `6`, `#6`, `2/0` or `00` (1/0 is 0, 4/0 is −3), else undefined. */
export function parseAwgNumber(sizeLabel: string): number | undefined {
  const text = normalizeCharacters(sizeLabel)
    .replace(/^[#＃] */, '')
    .replace(/ *\/ */, '/');
  if (!/^(0+|[1-9]\/0|[1-9]\d?)$/.test(text)) return undefined;

  let awgNumber = Number(text);
  if (text.endsWith('/0')) awgNumber = 1 - Number(text[0]);
  if (text.startsWith('0')) awgNumber = 1 - text.length;
  return awgNumber >= AWG_NUMBERS.largestSize && awgNumber <= AWG_NUMBERS.smallestSize
    ? awgNumber
    : undefined;
}

export function formatAwgLabel(awgNumber: number): string {
  return awgNumber > 0 ? String(awgNumber) : `${1 - awgNumber}/0`;
}

/** A = π ÷ 4 × d², with d = 0.127 mm × 92^((36 − n) ÷ 39) (ASTM B258). */
export function calculateAwgAreaMm2(awgNumber: number): number {
  const diameterMm = 0.127 * 92 ** ((36 - awgNumber) / 39);
  return (Math.PI / 4) * diameterMm ** 2;
}

/** Returns the derivation of `calculateAwgAreaMm2`. */
export function explainAwgArea(awgNumber: number): Derivation {
  return {
    formula: 'π ÷ 4 × (0.127 × 92^((36 − AWG) ÷ 39))²',
    operands: { AWG: awgNumber },
    value: calculateAwgAreaMm2(awgNumber),
    unit: 'mm2',
  };
}

export function calculateKcmilAreaMm2(sizeKcmil: number): number {
  return convertUnit(sizeKcmil, 'kcmil', 'mm2');
}

/** `4 AWG`, `250 kcmil` or `2.5 mm²`. */
export function describeSize({
  sizeLabel,
  sizeSystem,
}: Pick<Conductor, 'sizeLabel' | 'sizeSystem'>): DisplayValue {
  return sizeSystem === 'AWG'
    ? `${sizeLabel}\u00A0AWG`
    : { value: Number(sizeLabel), unit: sizeSystem, style: 'size' };
}

/** `4 AWG Cu` */
export function describeConductor(
  conductor: Pick<Conductor, 'sizeLabel' | 'sizeSystem' | 'material'>,
): DisplayValue {
  return { items: [describeSize(conductor), conductor.material], separator: '\u00A0' };
}

import { z } from 'zod';

import { MATERIALS, SIZE_SYSTEMS } from '@/calculators/core/conductor';
import { convertUnit } from '@/calculators/core/convertUnit';
import { formatInputNumber, type DecimalSeparator } from '@/i18n/formatNumber';
import type { Formatter } from '@/i18n/formatter';

import { conductorSchema, type ConductorValues } from './cablePack';
import {
  IMPEDANCE_UNITS,
  validateOptionalQuantity,
  validateQuantity,
  validateSize,
  type ImpedanceUnit,
} from './conductorRules';
import { inferImpedanceUnit } from './impedanceUnit';

export const conductorEntrySchema = z.object({
  sizeSystem: z.enum(SIZE_SYSTEMS),
  material: z.enum(MATERIALS),
  impedanceUnit: z.enum(IMPEDANCE_UNITS),
  size: z.string(),
  resistance: z.string(),
  reactance: z.string(),
  ampacity: z.string(),
});

/** A conductor row exactly as typed. */
export type ConductorEntry = z.infer<typeof conductorEntrySchema>;
type ConductorChoices = Pick<ConductorEntry, 'sizeSystem' | 'material' | 'impedanceUnit'>;

export const DEFAULT_CHOICES = {
  imperial: { sizeSystem: 'AWG', material: 'Cu', impedanceUnit: 'ohmPerKft' },
  metric: { sizeSystem: 'mm2', material: 'Cu', impedanceUnit: 'ohmPerKm' },
} satisfies Record<string, ConductorChoices>;

export function createEmptyEntry(choices: ConductorChoices): ConductorEntry {
  return { ...choices, size: '', resistance: '', reactance: '', ampacity: '' };
}

export function validateEntry(entry: ConductorEntry, decimalSeparator: DecimalSeparator) {
  const unit = entry.impedanceUnit;
  return {
    size: validateSize(entry.size, entry.sizeSystem, decimalSeparator),
    resistance: validateQuantity('resistance', entry.resistance, decimalSeparator, unit),
    reactance: validateOptionalQuantity('reactance', entry.reactance, decimalSeparator, unit),
    ampacity: validateOptionalQuantity('ampacity', entry.ampacity, decimalSeparator),
  };
}

export function createConductorFormSchema({ formatValue, separators }: Formatter) {
  const parsedEntrySchema = conductorEntrySchema.transform((entry, context) => {
    const validations = validateEntry(entry, separators.decimalSeparator);
    for (const [name, validation] of Object.entries(validations)) {
      if (validation.ok) continue;
      context.addIssue({ code: 'custom', path: [name], message: formatValue(validation.message) });
    }
    const { size, resistance, reactance, ampacity } = validations;
    if (!size.ok || !resistance.ok || !reactance.ok || !ampacity.ok) return undefined;
    return {
      ...size.value,
      sizeSystem: entry.sizeSystem,
      material: entry.material,
      resistanceOhmPerKm: resistance.value,
      reactanceOhmPerKm: reactance.value,
      ampacityA: ampacity.value,
    };
  });
  return parsedEntrySchema.pipe(conductorSchema.omit({ id: true, packId: true }));
}

export function convertToEntry(
  conductor: ConductorValues,
  decimalSeparator: DecimalSeparator,
): ConductorEntry {
  const formatText = (value: number | null) =>
    value === null ? '' : formatInputNumber(value, decimalSeparator);
  const formatImpedance = (ohmPerKm: number | null, unit: ImpedanceUnit) =>
    formatText(ohmPerKm === null ? null : convertUnit(ohmPerKm, 'ohmPerKm', unit));

  const unit = inferImpedanceUnit(conductor);
  return {
    sizeSystem: conductor.sizeSystem,
    material: conductor.material,
    impedanceUnit: unit,
    size: conductor.sizeLabel.replace('.', decimalSeparator),
    resistance: formatImpedance(conductor.resistanceOhmPerKm, unit),
    reactance: formatImpedance(conductor.reactanceOhmPerKm, unit),
    ampacity: formatText(conductor.ampacityA),
  };
}

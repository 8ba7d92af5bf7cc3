import { convertUnit } from '@/calculators/core/convertUnit';
import type { Quantity } from '@/i18n/displayValue';
import { formatInputNumber } from '@/i18n/formatNumber';

import type { ImpedanceUnit } from './conductorRules';

/** A smaller saving can be chance, in a value that is long in both units. */
const SIGNIFICANT_DIGIT_SAVING = 4;

interface HasResistance {
  resistanceOhmPerKm: number;
}

/** The unit in which the resistance needs fewer digits, which is the one that it was typed in. */
export function inferImpedanceUnit({ resistanceOhmPerKm }: HasResistance): ImpedanceUnit {
  const countDigits = (unit: ImpedanceUnit) =>
    formatInputNumber(convertUnit(resistanceOhmPerKm, 'ohmPerKm', unit), '.').length;
  return countDigits('ohmPerKft') + SIGNIFICANT_DIGIT_SAVING <= countDigits('ohmPerKm')
    ? 'ohmPerKft'
    : 'ohmPerKm';
}

/** The resistance or reactance `ohmPerKm` of `conductor`, as its datasheet gives it. */
export function describeImpedanceValue(ohmPerKm: number, conductor: HasResistance): Quantity {
  const unit = inferImpedanceUnit(conductor);
  return { value: convertUnit(ohmPerKm, 'ohmPerKm', unit), unit };
}

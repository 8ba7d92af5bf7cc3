import type { Conductor } from '@/calculators/core/conductor';
import { convertUnit } from '@/calculators/core/convertUnit';
import type { Quantity } from '@/i18n/displayValue';
import { formatInputNumber } from '@/i18n/formatNumber';

import type { ImpedanceUnit } from './conductorRules';
import { EXAMPLE_PACK_ID } from './examplePack';

/** A smaller saving can be chance, in a value that is long in both units. */
const SIGNIFICANT_DIGIT_SAVING = 4;

interface HasResistance {
  resistanceOhmPerKm: number;
}

/** A row of a draft has no `packId`. */
type DisplayedConductor = HasResistance & Pick<Conductor, 'sizeSystem'> & { packId?: string };

/** The unit in which the resistance needs fewer digits, which is the one that it was typed in. */
export function inferImpedanceUnit({ resistanceOhmPerKm }: HasResistance): ImpedanceUnit {
  const countDigits = (unit: ImpedanceUnit) =>
    formatInputNumber(convertUnit(resistanceOhmPerKm, 'ohmPerKm', unit), '.').length;
  return countDigits('ohmPerKft') + SIGNIFICANT_DIGIT_SAVING <= countDigits('ohmPerKm')
    ? 'ohmPerKft'
    : 'ohmPerKm';
}

/** Nobody typed the example pack, so its AWG and kcmil rows take the unit that goes with them. */
function selectDisplayUnit(conductor: DisplayedConductor): ImpedanceUnit {
  const isImperialExample = conductor.packId === EXAMPLE_PACK_ID && conductor.sizeSystem !== 'mm2';
  return isImperialExample ? 'ohmPerKft' : inferImpedanceUnit(conductor);
}

/** The resistance or reactance `ohmPerKm` of `conductor`, as its datasheet gives it. */
export function describeImpedanceValue(ohmPerKm: number, conductor: DisplayedConductor): Quantity {
  const unit = selectDisplayUnit(conductor);
  return { value: convertUnit(ohmPerKm, 'ohmPerKm', unit), unit };
}

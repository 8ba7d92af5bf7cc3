import type { Material } from '@/calculators/core/conductor';
import { convertUnit } from '@/calculators/core/convertUnit';
import { UNITS } from '@/calculators/core/units';
import { createMessage, type Message } from '@/i18n/displayValue';

import type { ConductorValues } from './cablePack';
import type { ImpedanceUnit } from './conductorRules';

/** At 20 °C: annealed copper (IEC 60028) and hard-drawn aluminum (IEC 60889). */
const RESISTIVITIES_OHM_MM2_PER_KM: Record<Material, number> = { Cu: 17.241, Al: 28.264 };

// Ratios to the DC resistance of a solid conductor at 20 °C. Operating temperature, stranding and
// skin effect stay inside the limits; mixing up Ω/km and Ω/kft, a factor of 3.28, does not.
const MINIMUM_RATIO = 0.8;
const TYPICAL_RATIO = 1.2;
const MAXIMUM_RATIO = 2.2;

type AssessedValues = Pick<ConductorValues, 'areaMm2' | 'material' | 'resistanceOhmPerKm'>;

interface ResistanceNote {
  message: Message;
  /** The other unit, if the entered number is plausible in it. */
  likelyUnit?: ImpedanceUnit;
}

function calculateSolidResistanceOhmPerKm({ areaMm2, material }: AssessedValues): number {
  return RESISTIVITIES_OHM_MM2_PER_KM[material] / areaMm2;
}

/** A resistance that no such conductor can have, which makes every drop look smaller than it is. */
export function isResistanceTooLow(conductor: AssessedValues): boolean {
  return conductor.resistanceOhmPerKm < MINIMUM_RATIO * calculateSolidResistanceOhmPerKm(conductor);
}

export function isResistancePlausible(conductor: AssessedValues): boolean {
  const ratio = conductor.resistanceOhmPerKm / calculateSolidResistanceOhmPerKm(conductor);
  return ratio >= MINIMUM_RATIO && ratio <= MAXIMUM_RATIO;
}

/** Returns a note if the resistance is far from what the size and material allow. */
export function assessResistance(
  conductor: AssessedValues,
  enteredUnit: ImpedanceUnit,
): ResistanceNote | undefined {
  if (isResistancePlausible(conductor)) return undefined;

  const typicalOhmPerKm = TYPICAL_RATIO * calculateSolidResistanceOhmPerKm(conductor);
  const typicalValue = convertUnit(typicalOhmPerKm, 'ohmPerKm', enteredUnit);
  const enteredValue = convertUnit(conductor.resistanceOhmPerKm, 'ohmPerKm', enteredUnit);
  const finding = createMessage(
    `packs.plausibility.${enteredValue < typicalValue ? 'low' : 'high'}`,
    {
      value: { value: enteredValue, unit: enteredUnit },
      typical: { value: Number(typicalValue.toPrecision(2)), unit: enteredUnit },
    },
  );

  const otherUnit = enteredUnit === 'ohmPerKm' ? 'ohmPerKft' : 'ohmPerKm';
  const resistanceOhmPerKm = convertUnit(enteredValue, otherUnit, 'ohmPerKm');
  if (!isResistancePlausible({ ...conductor, resistanceOhmPerKm })) return { message: finding };
  const unit = UNITS[otherUnit].symbol;
  return {
    message: createMessage('packs.plausibility.otherUnit', { finding, unit }),
    likelyUnit: otherUnit,
  };
}

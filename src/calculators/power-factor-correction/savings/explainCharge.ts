import type { Derivation } from '../../core/result';
import { loadFields } from '../load/fields';
import type { Installation, OperatingPoint, SectionContext } from '../types';
import { savingsFields } from './fields';
import { calculateAdjustedDemandKw, calculateExcessEnergyKvarh } from './formulas';

/**
 * Returns the derivation of the monthly charge at `point`, whose values the formula calls `symbols`.
 * Every tariff bills a leading power factor like a lagging one of the same magnitude.
 */
export function explainCharge(
  { inputs, correction: { activePowerKw } }: SectionContext,
  point: OperatingPoint,
  symbols: Omit<Installation['symbols'], 'kvar'>,
): Derivation {
  const tariffType = inputs.getChoice(savingsFields.tariffType);
  const rate = inputs.getNumber(savingsFields.tariffRate);
  if (tariffType === 'kvaDemand') {
    return {
      formula: `r × ${symbols.apparentPower}`,
      operands: { r: rate, [symbols.apparentPower]: point.apparentPowerKva },
      value: rate * point.apparentPowerKva,
    };
  }

  const threshold = inputs.getNumber(savingsFields.thresholdPowerFactor);
  const operands = { r: rate, P: activePowerKw, PF_t: threshold };
  if (tariffType === 'adjustedDemand') {
    return {
      formula: `r × P × max(1, PF_t ÷ ${symbols.powerFactor})`,
      operands: { ...operands, [symbols.powerFactor]: point.powerFactor },
      value: rate * calculateAdjustedDemandKw(activePowerKw, point.powerFactor, threshold),
    };
  }

  const activeEnergyKwh = inputs.getNumber(loadFields.activeEnergy);
  const reactiveRatio = Math.abs(point.reactivePowerKvar) / activePowerKw;
  return {
    formula: `r × E_p × max(0, abs(${symbols.reactivePower}) ÷ P − tan(acos(PF_t)))`,
    operands: {
      ...operands,
      E_p: activeEnergyKwh,
      [symbols.reactivePower]: point.reactivePowerKvar,
    },
    value: rate * calculateExcessEnergyKvarh(activeEnergyKwh, reactiveRatio, threshold),
  };
}

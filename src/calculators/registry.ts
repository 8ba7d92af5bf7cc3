import { batteryPcs } from './battery-pcs';
import { cableCalculators } from './cables';
import type { CalculatorDefinition } from './core/definition';
import { ctRatio, ptRatio } from './instrument-transformers';
import { powerQualityCalculators } from './power-factor-correction';
import { pvString } from './pv-string';
import { threePhasePower } from './three-phase-power';
import { transformer } from './transformer';
import { unitConversion } from './unit-conversion';

/** Home lists the calculators of each group in this order. */
export const CALCULATORS: readonly CalculatorDefinition[] = [
  threePhasePower,
  ...cableCalculators,
  transformer,
  ctRatio,
  ptRatio,
  ...powerQualityCalculators,
  pvString,
  batteryPcs,
  unitConversion,
];

export function findCalculator(calculatorId: string): CalculatorDefinition | undefined {
  return CALCULATORS.find(({ id }) => id === calculatorId);
}

export function getCalculator(calculatorId: string): CalculatorDefinition {
  const definition = findCalculator(calculatorId);
  if (!definition) throw new Error(`Unknown calculatorId: "${calculatorId}"`);
  return definition;
}

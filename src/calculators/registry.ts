import { batteryPcs } from './battery-pcs';
import { cableSizing } from './cable-sizing';
import type { CalculatorDefinition } from './core/definition';
import { evFeeder } from './ev-feeder';
import { ctRatio, ptRatio } from './instrument-transformers';
import { powerFactorCorrection } from './power-factor-correction';
import { pvString } from './pv-string';
import { threePhasePower } from './three-phase-power';
import { transformer } from './transformer';
import { unitConversion } from './unit-conversion';
import { voltageDrop } from './voltage-drop';

/** Home lists the calculators of each group in this order. */
export const CALCULATORS: readonly CalculatorDefinition[] = [
  threePhasePower,
  voltageDrop,
  cableSizing,
  evFeeder,
  transformer,
  ctRatio,
  ptRatio,
  powerFactorCorrection,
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

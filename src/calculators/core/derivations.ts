// Formulas that several calculators print. Each takes the symbols of its operands from the caller.

import {
  calculateApparentPowerKva,
  calculateCurrentA,
  calculateReactivePowerKvar,
  getPhaseFactorText,
  type PhaseCount,
} from './acFormulas';
import type { Derivation } from './result';

type Operand = [symbol: string, value: number];

export function explainPercentage(
  [partSymbol, part]: Operand,
  [wholeSymbol, whole]: Operand,
): Derivation {
  return {
    formula: `100 × ${partSymbol} ÷ ${wholeSymbol}`,
    operands: { [partSymbol]: part, [wholeSymbol]: whole },
    value: (100 * part) / whole,
    unit: 'percent',
  };
}

export function explainActivePower(
  phaseCount: PhaseCount,
  voltageV: number,
  currentA: number,
  [powerFactorSymbol, powerFactor]: Operand,
): Derivation {
  return {
    formula: `${getPhaseFactorText(phaseCount)}V × I × ${powerFactorSymbol} ÷ 1000`,
    operands: { V: voltageV, I: currentA, [powerFactorSymbol]: powerFactor },
    value: calculateApparentPowerKva(phaseCount, voltageV, currentA) * powerFactor,
    unit: 'kW',
  };
}

export function explainApparentPower(
  activePowerKw: number,
  [powerFactorSymbol, powerFactor]: Operand,
): Derivation {
  return {
    formula: `P ÷ ${powerFactorSymbol}`,
    operands: { P: activePowerKw, [powerFactorSymbol]: powerFactor },
    value: activePowerKw / powerFactor,
    unit: 'kVA',
  };
}

export function explainReactivePower(
  activePowerKw: number,
  [powerFactorSymbol, powerFactor]: Operand,
): Derivation {
  return {
    formula: `P × tan(acos(${powerFactorSymbol}))`,
    operands: { P: activePowerKw, [powerFactorSymbol]: powerFactor },
    value: calculateReactivePowerKvar(activePowerKw, powerFactor),
    unit: 'kvar',
  };
}

/** `powerKva` is in kvar for the current of capacitors alone. */
export function explainCurrentFromApparentPower(
  phaseCount: PhaseCount,
  [powerSymbol, powerKva]: Operand,
  [voltageSymbol, voltageV]: Operand,
): Derivation {
  const divisor = phaseCount === '3' ? `(√3 × ${voltageSymbol})` : voltageSymbol;
  return {
    formula: `1000 × ${powerSymbol} ÷ ${divisor}`,
    operands: { [powerSymbol]: powerKva, [voltageSymbol]: voltageV },
    value: calculateCurrentA(phaseCount, powerKva, voltageV),
    unit: 'A',
  };
}

export function explainCurrentFromActivePower(
  phaseCount: PhaseCount,
  activePowerKw: number,
  voltageV: number,
  [powerFactorSymbol, powerFactor]: Operand,
): Derivation {
  return {
    formula: `1000 × P ÷ (${getPhaseFactorText(phaseCount)}V × ${powerFactorSymbol})`,
    operands: { P: activePowerKw, V: voltageV, [powerFactorSymbol]: powerFactor },
    value: calculateCurrentA(phaseCount, activePowerKw / powerFactor, voltageV),
    unit: 'A',
  };
}

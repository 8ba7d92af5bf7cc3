import type { Message } from '@/i18n/displayValue';

import { calculateCurrentA, getPhaseFactorText } from '../../core/acFormulas';
import type { Step } from '../../core/result';
import type { Supply } from '../types';

interface CurrentStepOptions {
  label: Message;
  symbol: string;
  powerSymbol: string;
  /** In kVA, or in kvar for the current of capacitors alone. */
  powerKva: number;
}

export function createCurrentStep(
  { phaseCount, voltageV }: Supply,
  { label, symbol, powerSymbol, powerKva }: CurrentStepOptions,
): Step {
  const divisor = phaseCount === '3' ? `(${getPhaseFactorText(phaseCount)}V)` : 'V';
  return {
    label,
    symbol,
    formula: `1000 × ${powerSymbol} ÷ ${divisor}`,
    operands: { [powerSymbol]: powerKva, V: voltageV },
    value: calculateCurrentA(phaseCount, powerKva, voltageV),
    unit: 'A',
  };
}

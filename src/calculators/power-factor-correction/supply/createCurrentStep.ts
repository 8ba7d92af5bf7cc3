import type { Message } from '@/i18n/displayValue';

import { explainCurrentFromApparentPower } from '../../core/derivations';
import type { Step } from '../../core/result';
import type { Supply } from '../types';

interface CurrentStepOptions {
  label: Message;
  symbol: string;
  powerSymbol: string;
  powerKva: number;
}

export function createCurrentStep(
  { phaseCount, voltageV }: Supply,
  { label, symbol, powerSymbol, powerKva }: CurrentStepOptions,
): Step {
  return {
    label,
    symbol,
    ...explainCurrentFromApparentPower(phaseCount, [powerSymbol, powerKva], ['V', voltageV]),
  };
}

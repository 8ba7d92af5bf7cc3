import { createMessage } from '@/i18n/displayValue';

import { isBelow } from '../core/comparison';
import { assertSolvedValueInRange } from '../core/electricalFields';
import { InvalidInputError } from '../core/fieldError';
import type { CalculatorInputs } from '../core/inputs';
import type { ResultBuilder } from '../core/ResultBuilder';
import { addLimitCheck, type CheckOutcome } from './addLimitCheck';
import { fields } from './fields';

/** Strings in parallel add current; modules in series do not. */
export function checkInputCurrent(inputs: CalculatorInputs, builder: ResultBuilder): CheckOutcome {
  const moduleImpA = inputs.getNumber(fields.moduleImp);
  const stringCount = inputs.getNumber(fields.stringCount);
  const inputCurrentA = builder.addStep({
    label: createMessage('pvString.checks.inputCurrent'),
    symbol: 'I_in',
    formula: 'N_p × I_mp',
    operands: { N_p: stringCount, I_mp: moduleImpA },
    value: stringCount * moduleImpA,
    unit: 'A',
  });
  assertSolvedValueInRange(inputCurrentA, fields.moduleImp, fields.moduleImp);

  builder.addOutputs({ inputCurrentA });
  builder.addAssumption('pvString.assumptions.identicalStrings');
  const limit = inputs.getNumber(fields.mpptMaximumCurrent);
  return addLimitCheck(builder, 'inputCurrent', { value: inputCurrentA, limit });
}

export function checkShortCircuitCurrent(
  inputs: CalculatorInputs,
  builder: ResultBuilder,
): CheckOutcome {
  const moduleIscA = inputs.getNumber(fields.moduleIsc);
  if (isBelow(moduleIscA, inputs.getNumber(fields.moduleImp))) {
    throw new InvalidInputError(fields.moduleIsc, createMessage('pvString.errors.iscBelowImp'));
  }
  const stringCount = inputs.getNumber(fields.stringCount);
  const iscFactor = inputs.getNumber(fields.iscFactor);
  const shortCircuitCurrentA = builder.addStep({
    label: createMessage('pvString.checks.shortCircuitCurrent'),
    symbol: 'I_max',
    formula: 'N_p × I_sc × k_sc',
    operands: { N_p: stringCount, I_sc: moduleIscA, k_sc: iscFactor },
    value: stringCount * moduleIscA * iscFactor,
    unit: 'A',
  });
  assertSolvedValueInRange(shortCircuitCurrentA, fields.moduleIsc, fields.moduleIsc);

  builder.addOutputs({ shortCircuitCurrentA });
  builder.addAssumption('pvString.assumptions.iscFactor', { factor: iscFactor });
  const limit = inputs.getNumber(fields.mpptMaximumShortCircuitCurrent);
  return addLimitCheck(builder, 'shortCircuitCurrent', { value: shortCircuitCurrentA, limit });
}

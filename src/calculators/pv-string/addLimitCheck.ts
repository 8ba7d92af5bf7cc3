import {
  createMessage,
  type Message,
  type MessageParameters,
  type Quantity,
} from '@/i18n/displayValue';

import { isAbove, isBelow } from '../core/comparison';
import { describeAgainstLimit } from '../core/describeAgainstLimit';
import { createGauge } from '../core/figures';
import type { ResultBuilder } from '../core/ResultBuilder';

const CHECK_RULES = {
  coldVoltage: { unit: 'V', limitType: 'maximum', warningCode: 'coldVoltageExceeded' },
  inputCurrent: { unit: 'A', limitType: 'maximum', warningCode: 'inputCurrentExceeded' },
  shortCircuitCurrent: {
    unit: 'A',
    limitType: 'maximum',
    warningCode: 'shortCircuitCurrentExceeded',
  },
  hotVoltage: { unit: 'V', limitType: 'minimum', warningCode: 'hotVoltageTooLow' },
} as const;

export interface CheckOutcome {
  quantity: Quantity;
  /** One line that says what failed; undefined if the check passed. */
  failure?: Message;
}

/** Adds a check with its gauge and, if `value` is beyond `limit`, its warning. */
export function addLimitCheck(
  builder: ResultBuilder,
  id: keyof typeof CHECK_RULES,
  { value, limit }: { value: number; limit: number },
  warningParameters?: MessageParameters,
): CheckOutcome {
  const { unit, limitType, warningCode } = CHECK_RULES[id];
  const hasFailed = limitType === 'maximum' ? isAbove(value, limit) : isBelow(value, limit);
  const parameters = describeAgainstLimit(value, limit, unit);
  const quantity = parameters.value;

  builder.addCheck({
    id,
    label: createMessage(`pvString.checks.${id}`),
    status: hasFailed ? 'fail' : 'pass',
    value,
    limit,
    unit,
    caption: createMessage(`pvString.limits.${limitType}`, { limit: parameters.limit }),
    gauge: createGauge(value, [limit]),
  });
  if (!hasFailed) return { quantity };

  const key = `pvString.warnings.${warningCode}` as const;
  builder.addWarning(key, { ...parameters, ...warningParameters }, 'fail');
  return { quantity, failure: createMessage(`${key}.title`, parameters) };
}

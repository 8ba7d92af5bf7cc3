import { createMessage, type Message, type Quantity } from '@/i18n/displayValue';

import { isAbove, isBelow } from '../core/comparison';
import { describeAgainstLimit } from '../core/describeAgainstLimit';
import { createGauge } from '../core/figures';
import type { CheckStatus } from '../core/result';
import type { ResultBuilder } from '../core/ResultBuilder';
import { describeVoltageRange, findOverlap, type VoltageRanges } from './voltageRanges';

export interface CheckOutcome {
  status: CheckStatus;
  /** One line that says what is wrong; undefined if the check passed. */
  finding?: Message;
}

/** The pair of range ends that decides the check, with its consequence. */
interface WindowVerdict {
  status: CheckStatus;
  batteryEnd: 'minimum' | 'maximum';
  pcsEnd: 'minimum' | 'maximum';
  warningCode?: 'noVoltageOverlap' | 'batteryVoltageTooHigh' | 'capacityOutOfReach';
}

function evaluateWindow({ battery, pcs }: VoltageRanges): WindowVerdict {
  const maxima = { batteryEnd: 'maximum', pcsEnd: 'maximum' } as const;
  if (isAbove(battery.maximum, pcs.maximum)) {
    const hasOverlap = findOverlap({ battery, pcs }) !== undefined;
    const warningCode = hasOverlap ? 'batteryVoltageTooHigh' : 'noVoltageOverlap';
    return { ...maxima, status: 'fail', warningCode };
  }
  if (isBelow(battery.maximum, pcs.minimum)) {
    return { ...maxima, pcsEnd: 'minimum', status: 'fail', warningCode: 'noVoltageOverlap' };
  }
  if (isBelow(battery.minimum, pcs.minimum)) {
    const minima = { batteryEnd: 'minimum', pcsEnd: 'minimum' } as const;
    return { ...minima, status: 'warning', warningCode: 'capacityOutOfReach' };
  }
  return { ...maxima, status: 'pass' };
}

export function checkVoltageWindow(builder: ResultBuilder, ranges: VoltageRanges): CheckOutcome {
  const { status, batteryEnd, pcsEnd, warningCode } = evaluateWindow(ranges);
  const batteryV = ranges.battery[batteryEnd];
  const pcsV = ranges.pcs[pcsEnd];
  const limit: Quantity = { value: pcsV, unit: 'V', style: 'exact' };
  builder.addCheck({
    id: 'voltageWindow',
    label: createMessage(`batteryPcs.checks.battery.${batteryEnd}`),
    status,
    value: batteryV,
    limit: pcsV,
    unit: 'V',
    caption: createMessage(`batteryPcs.checks.pcs.${pcsEnd}`, { limit }),
    gauge: createGauge(batteryV, [pcsV]),
  });
  if (!warningCode) return { status };

  const key = `batteryPcs.warnings.${warningCode}` as const;
  const parameters = {
    value: { ...limit, value: batteryV },
    limit,
    batteryRange: describeVoltageRange(ranges.battery),
    pcsRange: describeVoltageRange(ranges.pcs),
  };
  builder.addWarning(key, parameters, status);
  return { status, finding: createMessage(`${key}.title`, parameters) };
}

export function checkPowerRating(
  builder: ResultBuilder,
  dcPowerKw: number,
  batteryPowerKw: number,
): CheckOutcome {
  const status = isAbove(dcPowerKw, batteryPowerKw) ? 'warning' : 'pass';
  const parameters = describeAgainstLimit(dcPowerKw, batteryPowerKw, 'kW');
  builder.addCheck({
    id: 'powerRating',
    label: createMessage('batteryPcs.dcPower'),
    status,
    value: dcPowerKw,
    limit: batteryPowerKw,
    unit: 'kW',
    caption: createMessage('batteryPcs.checks.batteryRating', parameters),
    gauge: createGauge(dcPowerKw, [batteryPowerKw]),
  });
  if (status === 'pass') return { status };

  const key = 'batteryPcs.warnings.batteryPowerExceeded';
  builder.addWarning(key, parameters);
  return { status, finding: createMessage(`${key}.title`, parameters) };
}

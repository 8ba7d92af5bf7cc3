import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import { isAbove } from '../core/comparison';
import { InvalidInputError } from '../core/fieldError';
import type { Range } from '../core/fields';
import type { Bar, BarFigure } from '../core/figures';
import type { CalculatorInputs } from '../core/inputs';
import type { CheckStatus } from '../core/result';
import { fields } from './fields';

/** The share of the track that stays empty at each end of the figure. */
const AXIS_MARGIN = 0.06;

export interface VoltageRanges {
  battery: Range;
  pcs: Range;
}

export function readVoltageRange(inputs: CalculatorInputs, device: keyof VoltageRanges): Range {
  const minimumField = fields[`${device}MinimumVoltage`];
  const minimum = inputs.getNumber(minimumField);
  const maximum = inputs.getNumber(fields[`${device}MaximumVoltage`]);
  if (isAbove(minimum, maximum)) {
    const limit = { value: maximum, unit: 'V', style: 'exact' } as const;
    const message = createMessage('batteryPcs.errors.minimumAboveMaximum', { limit });
    throw new InvalidInputError(minimumField, message);
  }
  return { minimum, maximum };
}

/** Ranges that only touch overlap in one voltage. */
export function findOverlap({ battery, pcs }: VoltageRanges): Range | undefined {
  const minimum = Math.max(battery.minimum, pcs.minimum);
  const maximum = Math.min(battery.maximum, pcs.maximum);
  return isAbove(minimum, maximum) ? undefined : { minimum, maximum };
}

/** `672–876`, without a unit. Both ends are entered values, so neither is rounded. */
export function describeBounds({ minimum, maximum }: Range): DisplayValue {
  const items = [minimum, maximum].map((value) => ({ value, style: 'exact' as const }));
  return { items, separator: '–' };
}

export function describeVoltageRange(range: Range): DisplayValue {
  return { items: [describeBounds(range), 'V'], separator: '\u00A0' };
}

export function createRangeFigure({ battery, pcs }: VoltageRanges, status: CheckStatus): BarFigure {
  const lowestV = Math.min(battery.minimum, pcs.minimum);
  const spanV = Math.max(battery.maximum, pcs.maximum) - lowestV;
  const getPosition = (voltageV: number) =>
    spanV > 0 ? AXIS_MARGIN + ((1 - 2 * AXIS_MARGIN) * (voltageV - lowestV)) / spanV : 0.5;
  const createBar = (device: keyof VoltageRanges, range: Range): Bar => ({
    label: createMessage(`batteryPcs.figure.${device}`),
    value: describeVoltageRange(range),
    gauge: {
      start: getPosition(range.minimum),
      end: getPosition(range.maximum),
      marks: [getPosition(pcs.minimum), getPosition(pcs.maximum)],
    },
  });
  return {
    type: 'bars',
    title: createMessage('batteryPcs.figure.title'),
    bars: [{ ...createBar('battery', battery), status }, createBar('pcs', pcs)],
    note: createMessage('batteryPcs.figure.note'),
  };
}

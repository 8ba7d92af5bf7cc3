import { createMessage, type DisplayValue, type Message } from '@/i18n/displayValue';

import { isNearlyEqual } from '../core/comparison';
import {
  AWG_NUMBERS,
  calculateAwgAreaMm2,
  explainAwgArea,
  formatAwgLabel,
} from '../core/conductor';
import type { Bar } from '../core/figures';
import type { ResultBuilder } from '../core/ResultBuilder';

interface AwgSize {
  label: string;
  areaMm2: number;
}

/** The position of an area among the AWG sizes. `smaller` and `larger` are equal on a size. */
export interface AwgPosition {
  areaMm2: number;
  /** Fractional between two sizes. */
  awgNumber: number;
  smaller?: AwgSize;
  larger?: AwgSize;
}

/** n = 36 − 39 × log(d ÷ 0.127 mm) ÷ log 92, the inverse of `calculateAwgAreaMm2`. */
function calculateAwgNumber(areaMm2: number): number {
  const diameterMm = Math.sqrt((4 * areaMm2) / Math.PI);
  const awgNumber = 36 - (39 * Math.log(diameterMm / 0.127)) / Math.log(92);
  // Adding 0 turns −0 into 0.
  const nearestNumber = Math.round(awgNumber) + 0;
  return isNearlyEqual(calculateAwgAreaMm2(nearestNumber), areaMm2) ? nearestNumber : awgNumber;
}

export function solveAwgArea(builder: ResultBuilder, awgNumber: number): AwgSize {
  const label = formatAwgLabel(awgNumber);
  const areaMm2 = builder.addStep({
    label: createMessage('unitConversion.awg.areaStep', { size: label }),
    symbol: 'A',
    ...explainAwgArea(awgNumber),
  });
  return { label, areaMm2 };
}

export function locateAwgPosition(builder: ResultBuilder, areaMm2: number): AwgPosition {
  const awgNumber = builder.addStep({
    label: createMessage('unitConversion.awg.numberStep'),
    symbol: 'AWG',
    formula: '36 − 39 × log(√(4 × A ÷ π) ÷ 0.127) ÷ log(92)',
    operands: { A: areaMm2 },
    value: calculateAwgNumber(areaMm2),
  });
  const position = { areaMm2, awgNumber };
  const { largestSize, smallestSize } = AWG_NUMBERS;
  if (awgNumber < largestSize) return { ...position, smaller: solveAwgArea(builder, largestSize) };
  if (awgNumber > smallestSize) return { ...position, larger: solveAwgArea(builder, smallestSize) };

  const smaller = solveAwgArea(builder, Math.ceil(awgNumber));
  const isOnSize = Number.isInteger(awgNumber);
  const larger = isOnSize ? smaller : solveAwgArea(builder, Math.floor(awgNumber));
  return { ...position, smaller, larger };
}

/** `2`, `2 – 1`, or on which side of the scale the area lies; without the word AWG. */
export function describeAwgPosition({ smaller, larger }: AwgPosition): DisplayValue {
  if (!larger) return createMessage('unitConversion.awg.aboveLargest');
  if (!smaller) return createMessage('unitConversion.awg.belowSmallest');
  return smaller === larger ? smaller.label : `${smaller.label} – ${larger.label}`;
}

export function explainAwgPosition(position: AwgPosition, entered: DisplayValue): Message {
  const { areaMm2, smaller, larger } = position;
  if (!larger) return createMessage('unitConversion.awg.aboveLargestCaption', { entered });
  if (!smaller) return createMessage('unitConversion.awg.belowSmallestCaption', { entered });
  if (smaller === larger) return createMessage('unitConversion.caption', { entered });
  const nearest = areaMm2 - smaller.areaMm2 < larger.areaMm2 - areaMm2 ? smaller : larger;
  const sizes = { smaller: smaller.label, larger: larger.label, nearest: nearest.label };
  return createMessage('unitConversion.awg.betweenCaption', { entered, ...sizes });
}

/** Adds bars, to one scale, of the entered area and the sizes on either side of it. */
export function addAwgFigure(builder: ResultBuilder, position: AwgPosition): void {
  const { areaMm2, smaller, larger } = position;
  if (smaller === larger) return;

  const sizeAreas = [smaller, larger].flatMap((size) => size?.areaMm2 ?? []);
  const fullScaleMm2 = Math.max(areaMm2, ...sizeAreas);
  const createBar = (label: DisplayValue, value: number): Bar => ({
    label,
    value: { value, unit: 'mm2', limits: [areaMm2, ...sizeAreas] },
    gauge: { start: 0, end: value / fullScaleMm2, marks: [] },
  });
  const createSizeBars = (size?: AwgSize) =>
    size ? [createBar(`${size.label}\u00A0AWG`, size.areaMm2)] : [];
  builder.addFigure({
    type: 'bars',
    title: createMessage('unitConversion.awg.figureTitle'),
    bars: [
      ...createSizeBars(smaller),
      createBar(createMessage('unitConversion.awg.enteredSize'), areaMm2),
      ...createSizeBars(larger),
    ],
  });
}

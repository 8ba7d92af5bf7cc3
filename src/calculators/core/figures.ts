import type { DisplayValue, Message } from '@/i18n/displayValue';

import type { CheckStatus } from './result';

/** A bar on a track. Positions are fractions of the track's width, from 0 to 1. */
export interface Gauge {
  start: number;
  end: number;
  marks: number[];
}

export interface Bar {
  label: DisplayValue;
  value: DisplayValue;
  /** Colours the bar; without a status it is neutral. */
  status?: CheckStatus;
  gauge: Gauge;
}

export interface BarFigure {
  type: 'bars';
  title: Message;
  bars: Bar[];
  note?: Message;
}

export interface PowerTriangle {
  reactivePowerKvar: number;
  apparentPowerKva: number;
}

export interface TriangleFigure {
  type: 'triangle';
  activePowerKw: number;
  initial: PowerTriangle;
  corrected?: PowerTriangle & { compensationKvar: number };
}

export type Figure = BarFigure | TriangleFigure;

/** Where the highest limit sits on the track, which leaves room to show an excess. */
const LIMIT_POSITION = 0.75;

/** Creates a gauge from 0 to `value` with a mark at each of the positive `limits`. */
export function createGauge(value: number, limits: readonly number[]): Gauge {
  const fullScale = Math.max(...limits) / LIMIT_POSITION;
  return {
    start: 0,
    end: Math.min(Math.max(value / fullScale, 0), 1),
    marks: limits.map((limit) => limit / fullScale),
  };
}

import type { PhaseCount } from '../core/acFormulas';
import type { CalculatorInputs } from '../core/inputs';
import type { ResultBuilder } from '../core/ResultBuilder';

export interface Supply {
  phaseCount: PhaseCount;
  /** Line to line on a three-phase supply. */
  voltageV: number;
  frequencyHz: number;
}

/** What the supply delivers to the load with some amount of compensation in service. */
export interface OperatingPoint {
  /** A magnitude in (0, 1]; the sign of `reactivePowerKvar` gives the direction. */
  powerFactor: number;
  /** Positive when lagging, negative when leading. */
  reactivePowerKvar: number;
  apparentPowerKva: number;
}

export interface Load {
  activePowerKw: number;
  powerFactor: number;
  reactivePowerKvar: number;
  /** Present only if it was entered. */
  apparentPowerKva?: number;
}

export interface Correction {
  activePowerKw: number;
  initial: OperatingPoint;
  target: OperatingPoint;
  compensationKvar: number;
  releasedCapacityKva: number;
  lossReductionPercent: number;
}

export interface Bank {
  /** As entered: the nameplate value if the capacitor has a rating of its own. */
  stageSizeKvar: number;
  stageOutputKvar: number;
  stageCount: number;
  bankKvar: number;
  /** Reactor reactance ÷ capacitor reactance; 0 without a reactor. */
  detuningRatio: number;
  achieved: OperatingPoint;
  /** The line current with the full bank in service; it needs a supply. */
  achievedCurrentA?: number;
}

/** What the transformer and savings sections assess: the bank, or else the exact compensation. */
export interface Installation {
  kvar: number;
  detuningRatio: number;
  point: OperatingPoint;
  /** The symbols under which earlier steps derived these values. */
  symbols: { kvar: string; reactivePower: string; apparentPower: string; powerFactor: string };
}

export interface ShortCircuitSource {
  shortCircuitKva: number;
  /** If false, `shortCircuitKva` and the resonant orders are upper bounds. */
  isUpstreamKnown: boolean;
}

export interface LoadContext {
  inputs: CalculatorInputs;
  builder: ResultBuilder;
  supply: Supply | undefined;
}

export interface SectionContext extends LoadContext {
  correction: Correction;
}

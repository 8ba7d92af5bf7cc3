import type { LoadContext } from '../types';
import { bankFields } from './fields';

/**
 * Returns the capacitor's ratings, where a missing one equals the supply's. Without either rating
 * it returns undefined, and `stageSize` is what a stage delivers.
 */
export function findNameplate({
  inputs,
  supply,
}: LoadContext): { voltageV: number; frequencyHz: number } | undefined {
  const voltageV = inputs.findNumber(bankFields.capacitorVoltage);
  const frequency = inputs.findChoice(bankFields.capacitorFrequency);
  if (!supply || (voltageV === undefined && frequency === undefined)) return undefined;
  return {
    voltageV: voltageV ?? supply.voltageV,
    frequencyHz: Number(frequency ?? supply.frequencyHz),
  };
}

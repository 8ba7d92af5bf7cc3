import { createMessage } from '@/i18n/displayValue';
import type { TranslationKey } from '@/i18n/translationKeys';

import { calculateDifference } from '../../core/comparison';
import { explainCurrentFromActivePower } from '../../core/derivations';
import type { Step } from '../../core/result';
import { describeStageCount } from '../describeValues';
import { explainResonanceOrder, findNearbyHarmonic, type Harmonic } from '../harmonics/resonance';
import { calculatePowerFactor } from '../load/formulas';
import type { Bank, SectionContext, ShortCircuitSource } from '../types';

/** The state of the installation with the first `stageNumber` stages in service. */
export interface Stage {
  stageNumber: number;
  kvar: number;
  powerFactor: number;
  reactivePowerKvar: number;
  /** Needs a supply. */
  currentA?: number;
  /** Needs a transformer. */
  resonanceOrder?: number;
  nearbyHarmonic?: Harmonic;
  /** The derivation of these values, which the result shows for some stages only. */
  steps: Step[];
}

function calculateStage(
  { supply, correction }: SectionContext,
  { stageOutputKvar, detuningRatio }: Bank,
  source: ShortCircuitSource | undefined,
  stageNumber: number,
): Stage {
  const { activePowerKw, initial } = correction;
  const kvar = stageNumber * stageOutputKvar;
  const reactivePowerKvar = calculateDifference(initial.reactivePowerKvar, kvar);
  const powerFactor = calculatePowerFactor(activePowerKw, reactivePowerKvar);

  const stages = describeStageCount(stageNumber);
  const createLabel = (key: TranslationKey) =>
    createMessage('powerFactor.stageTable.stepLabel', { stages, quantity: createMessage(key) });
  const steps: Step[] = [
    {
      label: createLabel('powerFactor.stageTable.output'),
      symbol: 'Q_k',
      formula: 'k × Q_s',
      operands: { k: stageNumber, Q_s: stageOutputKvar },
      value: kvar,
      unit: 'kvar',
    },
    {
      label: createLabel('form.powerFactor'),
      symbol: 'PF_k',
      formula: 'P ÷ √(P² + (Q_1 − Q_k)²)',
      operands: { P: activePowerKw, Q_1: initial.reactivePowerKvar, Q_k: kvar },
      value: powerFactor,
    },
  ];
  const stage: Stage = { stageNumber, kvar, powerFactor, reactivePowerKvar, steps };

  if (supply) {
    const { phaseCount, voltageV } = supply;
    const derivation = explainCurrentFromActivePower(phaseCount, activePowerKw, voltageV, [
      'PF_k',
      powerFactor,
    ]);
    stage.currentA = derivation.value;
    steps.push({ label: createLabel('form.current'), symbol: 'I_k', ...derivation });
  }
  if (source) {
    const derivation = explainResonanceOrder(source, { kvar, detuningRatio }, 'Q_k');
    stage.resonanceOrder = derivation.value;
    stage.nearbyHarmonic = findNearbyHarmonic(derivation.value, detuningRatio);
    steps.push({ label: createLabel('powerFactor.harmonics.order'), symbol: 'h_k', ...derivation });
  }
  return stage;
}

export function listStages(
  context: SectionContext,
  bank: Bank,
  source: ShortCircuitSource | undefined,
): Stage[] {
  return Array.from({ length: bank.stageCount }, (_stage, index) =>
    calculateStage(context, bank, source, index + 1),
  );
}

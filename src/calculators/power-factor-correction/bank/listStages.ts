import { createMessage } from '@/i18n/displayValue';
import type { TranslationKey } from '@/i18n/translationKeys';

import { calculateCurrentA, getPhaseFactorText } from '../../core/acFormulas';
import { calculateDifference } from '../../core/comparison';
import type { Step } from '../../core/result';
import { describeStageCount } from '../describeValues';
import { explainResonanceOrder, findNearbyHarmonic, type Harmonic } from '../harmonics/resonance';
import { calculatePowerFactor } from '../load/formulas';
import type { Bank, SectionContext, Source } from '../types';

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
  /** The working of these values, which the result shows for some stages only. */
  steps: Step[];
}

function calculateStage(
  { supply, correction }: SectionContext,
  { stageOutputKvar, detuningRatio }: Bank,
  source: Source | undefined,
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
    stage.currentA = calculateCurrentA(phaseCount, activePowerKw / powerFactor, voltageV);
    steps.push({
      label: createLabel('form.current'),
      symbol: 'I_k',
      formula: `1000 × P ÷ (${getPhaseFactorText(phaseCount)}V × PF_k)`,
      operands: { P: activePowerKw, V: voltageV, PF_k: powerFactor },
      value: stage.currentA,
      unit: 'A',
    });
  }
  if (source) {
    const working = explainResonanceOrder(source, { kvar, detuningRatio }, 'Q_k');
    stage.resonanceOrder = working.value;
    stage.nearbyHarmonic = findNearbyHarmonic(working.value, detuningRatio);
    steps.push({ label: createLabel('powerFactor.harmonics.order'), symbol: 'h_k', ...working });
  }
  return stage;
}

export function listStages(
  context: SectionContext,
  bank: Bank,
  source: Source | undefined,
): Stage[] {
  return Array.from({ length: bank.stageCount }, (_stage, index) =>
    calculateStage(context, bank, source, index + 1),
  );
}

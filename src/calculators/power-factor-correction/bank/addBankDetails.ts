import { createMessage } from '@/i18n/displayValue';

import { assertSolvedValueInRange, currentField } from '../../core/electricalFields';
import type { LabeledValue, Step } from '../../core/result';
import { addOutputSteps } from '../addOutputSteps';
import { createCurrentStep } from '../supply/createCurrentStep';
import type { Bank, SectionContext, Supply } from '../types';
import { bankFields } from './fields';
import { calculateTerminalVoltageV, calculateTuningOrder } from './formulas';

/** Common guidance for capacitor conductors; it covers tolerance, overvoltage and harmonics. */
const CONDUCTOR_CURRENT_FACTOR = 1.35;

function addBankCurrents({ builder }: SectionContext, bank: Bank, supply: Supply): LabeledValue[] {
  const currentStep = createCurrentStep(supply, {
    label: createMessage('powerFactor.bank.bankCurrent'),
    symbol: 'I_b',
    powerSymbol: 'Q_b',
    powerKva: bank.bankKvar,
  });
  assertSolvedValueInRange(currentStep.value, currentField, bankFields.stageSize);
  builder.addAssumption('powerFactor.assumptions.conductorSizing');
  return addOutputSteps(builder, {
    bankCurrentA: currentStep,
    conductorCurrentA: {
      label: createMessage('powerFactor.bank.conductorCurrent'),
      symbol: 'I_cond',
      formula: `${CONDUCTOR_CURRENT_FACTOR} × I_b`,
      operands: { I_b: currentStep.value },
      value: CONDUCTOR_CURRENT_FACTOR * currentStep.value,
      unit: 'A',
    },
  });
}

function addReactorResults({ builder, supply }: SectionContext, bank: Bank): LabeledValue[] {
  const { detuningRatio } = bank;
  const tuningOrder = calculateTuningOrder(detuningRatio);
  const steps: Record<string, Step> = {
    tuningOrder: {
      label: createMessage('powerFactor.bank.tuningOrder'),
      symbol: 'h_t',
      formula: '1 ÷ √(p)',
      operands: { p: detuningRatio },
      value: tuningOrder,
    },
  };
  if (supply) {
    steps.tuningFrequencyHz = {
      label: createMessage('powerFactor.bank.tuningFrequency'),
      symbol: 'f_t',
      formula: 'h_t × f',
      operands: { h_t: tuningOrder, f: supply.frequencyHz },
      value: tuningOrder * supply.frequencyHz,
      unit: 'Hz',
    };
    steps.capacitorTerminalVoltageV = {
      label: createMessage('powerFactor.bank.terminalVoltage'),
      symbol: 'V_c',
      formula: 'V ÷ (1 − p)',
      operands: { V: supply.voltageV, p: detuningRatio },
      value: calculateTerminalVoltageV(supply.voltageV, detuningRatio),
      unit: 'V',
    };
  }
  builder.addAssumption('powerFactor.assumptions.reactorVoltage');
  return addOutputSteps(builder, steps);
}

/** Adds what is needed to specify the bank: its size, current and reactor tuning. */
export function addBankDetails(context: SectionContext, bank: Bank): void {
  const { builder, supply } = context;
  const entries: LabeledValue[] = [
    {
      label: createMessage('powerFactor.bank.stageOutput'),
      value: { value: bank.stageOutputKvar, unit: 'kvar' },
    },
    {
      label: createMessage('powerFactor.bank.bankOutput'),
      value: { value: bank.bankKvar, unit: 'kvar' },
    },
  ];
  if (supply) entries.push(...addBankCurrents(context, bank, supply));
  if (bank.detuningRatio > 0) entries.push(...addReactorResults(context, bank));
  builder.addDetails({ title: createMessage('powerFactor.bank.title'), entries });
}

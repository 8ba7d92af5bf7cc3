import { createMessage, type Quantity } from '@/i18n/displayValue';

import { isAbove, isBelow, roundDownCount } from '../../core/comparison';
import { InvalidInputError } from '../../core/fieldError';
import { describePowerFactor, isLeading } from '../describeValues';
import type { Bank, SectionContext } from '../types';
import { bankFields } from './fields';
import { findNameplate } from './findNameplate';
import { calculateTerminalVoltageV } from './formulas';

/** A reactive power that never displays as equal to the one that it is compared with. */
function describeKvar(value: number, comparedKvar: number): Quantity {
  return { value, unit: 'kvar', limits: [comparedKvar] };
}

function checkFullLoad({ builder, correction }: SectionContext, bank: Bank): void {
  const { initial, target, compensationKvar } = correction;
  const { bankKvar, achieved } = bank;
  if (isLeading(achieved)) {
    builder.addWarning('powerFactor.warnings.leadingPowerFactor', {
      bank: describeKvar(bankKvar, initial.reactivePowerKvar),
      load: describeKvar(initial.reactivePowerKvar, bankKvar),
      powerFactor: { value: achieved.powerFactor, limits: [1] },
    });
  }
  if (isBelow(bankKvar, compensationKvar)) {
    builder.addWarning('powerFactor.warnings.targetNotReached', {
      bank: describeKvar(bankKvar, compensationKvar),
      compensation: describeKvar(compensationKvar, bankKvar),
      powerFactor: describePowerFactor(achieved, target.powerFactor),
      target: { value: target.powerFactor, style: 'exact' },
    });
  }
}

function checkCapacitorVoltage(context: SectionContext, { detuningRatio }: Bank): void {
  const { builder, supply } = context;
  const nameplate = findNameplate(context);
  if (!supply || !nameplate) return;
  const terminalVoltageV = calculateTerminalVoltageV(supply.voltageV, detuningRatio);
  if (!isAbove(terminalVoltageV, nameplate.voltageV)) return;
  builder.addWarning('powerFactor.warnings.capacitorOvervoltage', {
    voltage: { value: terminalVoltageV, unit: 'V', limits: [nameplate.voltageV] },
    rating: { value: nameplate.voltageV, unit: 'V', limits: [terminalVoltageV] },
  });
}

function checkMinimumLoad({ inputs, builder, correction }: SectionContext, bank: Bank): void {
  const { activePowerKw, initial } = correction;
  const minimumLoadKw = inputs.findNumber(bankFields.minimumLoad);
  if (minimumLoadKw === undefined) return;
  if (isAbove(minimumLoadKw, activePowerKw)) {
    throw new InvalidInputError(
      bankFields.minimumLoad,
      createMessage('powerFactor.errors.minimumLoadAboveLoad', {
        load: { value: activePowerKw, unit: 'kW', limits: [minimumLoadKw] },
      }),
    );
  }

  const minimumLoadKvar = builder.addStep({
    label: createMessage('powerFactor.bank.minimumReactivePower'),
    symbol: 'Q_min',
    formula: 'Q_1 × P_min ÷ P',
    operands: { Q_1: initial.reactivePowerKvar, P_min: minimumLoadKw, P: activePowerKw },
    value: (initial.reactivePowerKvar * minimumLoadKw) / activePowerKw,
    unit: 'kvar',
  });
  const { stageCount, stageOutputKvar, bankKvar } = bank;
  const minimumLoadStageCount = builder.addStep({
    label: createMessage('powerFactor.bank.minimumLoadStageCount'),
    symbol: 'n_min',
    formula: 'min(n, floor(Q_min ÷ Q_s))',
    operands: { n: stageCount, Q_min: minimumLoadKvar, Q_s: stageOutputKvar },
    value: Math.min(stageCount, roundDownCount(minimumLoadKvar / stageOutputKvar)),
  });
  builder.addOutputs({ minimumLoadKvar, minimumLoadStageCount });
  builder.addAssumption('powerFactor.assumptions.minimumLoadPowerFactor');

  if (minimumLoadStageCount === stageCount) return;
  builder.addWarning('powerFactor.warnings.leadingAtMinimumLoad', {
    minimumLoad: { value: minimumLoadKw, unit: 'kW' },
    load: describeKvar(minimumLoadKvar, bankKvar),
    bank: describeKvar(bankKvar, minimumLoadKvar),
    advice:
      minimumLoadStageCount === 0
        ? createMessage('powerFactor.bank.keepNoStage')
        : createMessage('powerFactor.bank.keepStages', { count: minimumLoadStageCount }),
  });
}

export function addBankWarnings(context: SectionContext, bank: Bank): void {
  checkCapacitorVoltage(context, bank);
  checkFullLoad(context, bank);
  checkMinimumLoad(context, bank);
}

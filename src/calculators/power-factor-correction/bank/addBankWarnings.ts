import { createMessage } from '@/i18n/displayValue';

import { isAbove, isBelow, roundDownCount } from '../../core/comparison';
import { describeAgainstLimit } from '../../core/describeAgainstLimit';
import { InvalidInputError } from '../../core/fieldError';
import { describePowerFactor, isLeading } from '../describeValues';
import type { Bank, SectionContext } from '../types';
import { bankFields } from './fields';
import { findNameplate } from './findNameplate';
import { calculateTerminalVoltageV } from './formulas';

function checkFullLoad({ builder, correction }: SectionContext, bank: Bank): void {
  const { initial, target, compensationKvar } = correction;
  const { bankKvar, achieved } = bank;
  if (isLeading(achieved)) {
    const { value, limit } = describeAgainstLimit(bankKvar, initial.reactivePowerKvar, 'kvar');
    builder.addWarning('powerFactor.warnings.leadingPowerFactor', {
      bank: value,
      load: limit,
      powerFactor: { value: achieved.powerFactor, limits: [1] },
    });
  }
  if (isBelow(bankKvar, compensationKvar)) {
    const { value, limit } = describeAgainstLimit(bankKvar, compensationKvar, 'kvar');
    builder.addWarning('powerFactor.warnings.targetNotReached', {
      bank: value,
      compensation: limit,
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
  const { value, limit } = describeAgainstLimit(terminalVoltageV, nameplate.voltageV, 'V');
  builder.addWarning('powerFactor.warnings.capacitorOvervoltage', {
    voltage: value,
    rating: limit,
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
  const { value, limit } = describeAgainstLimit(bankKvar, minimumLoadKvar, 'kvar');
  builder.addWarning('powerFactor.warnings.leadingAtMinimumLoad', {
    minimumLoad: { value: minimumLoadKw, unit: 'kW' },
    load: limit,
    bank: value,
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

import { createMessage } from '@/i18n/displayValue';

import { isAbove } from '../../core/comparison';
import { explainApparentPower, explainReactivePower } from '../../core/derivations';
import { InvalidInputError } from '../../core/fieldError';
import type { ResultBuilder } from '../../core/ResultBuilder';
import type { Correction, Load, LoadContext, OperatingPoint } from '../types';
import { loadFields } from './fields';
import { calculateLossReductionPercent } from './formulas';

function completeInitialPoint(builder: ResultBuilder, load: Load): OperatingPoint {
  const { activePowerKw, powerFactor, reactivePowerKvar } = load;
  const apparentPowerKva =
    load.apparentPowerKva ??
    builder.addStep({
      label: createMessage('powerFactor.load.initialApparentPower'),
      symbol: 'S_1',
      ...explainApparentPower(activePowerKw, ['PF_1', powerFactor]),
    });
  return { powerFactor, reactivePowerKvar, apparentPowerKva };
}

/** Qc = P × (tan φ1 − tan φ2), and what reaching the target gains. */
export function calculateCorrection({ inputs, builder }: LoadContext, load: Load): Correction {
  const { activePowerKw } = load;
  const powerFactor = inputs.getNumber(loadFields.targetPowerFactor);
  if (!isAbove(powerFactor, load.powerFactor)) {
    throw new InvalidInputError(
      loadFields.targetPowerFactor,
      createMessage('powerFactor.errors.noCorrectionNeeded', {
        powerFactor: { value: load.powerFactor, limits: [powerFactor] },
      }),
    );
  }

  const reactivePowerKvar = builder.addStep({
    label: createMessage('powerFactor.load.targetReactivePower'),
    symbol: 'Q_2',
    ...explainReactivePower(activePowerKw, ['PF_2', powerFactor]),
  });
  const compensationKvar = builder.addStep({
    label: createMessage('powerFactor.load.compensation'),
    symbol: 'Q_c',
    formula: 'Q_1 − Q_2',
    operands: { Q_1: load.reactivePowerKvar, Q_2: reactivePowerKvar },
    value: load.reactivePowerKvar - reactivePowerKvar,
    unit: 'kvar',
  });
  const initial = completeInitialPoint(builder, load);
  const apparentPowerKva = builder.addStep({
    label: createMessage('powerFactor.load.targetApparentPower'),
    symbol: 'S_2',
    ...explainApparentPower(activePowerKw, ['PF_2', powerFactor]),
  });
  const releasedCapacityKva = builder.addStep({
    label: createMessage('powerFactor.load.releasedCapacity'),
    symbol: 'ΔS',
    formula: 'S_1 − S_2',
    operands: { S_1: initial.apparentPowerKva, S_2: apparentPowerKva },
    value: initial.apparentPowerKva - apparentPowerKva,
    unit: 'kVA',
  });
  const lossReductionPercent = builder.addStep({
    label: createMessage('powerFactor.load.lossReduction'),
    symbol: 'ΔP',
    formula: '100 × (1 − (PF_1 ÷ PF_2)²)',
    operands: { PF_1: initial.powerFactor, PF_2: powerFactor },
    value: calculateLossReductionPercent(initial.powerFactor, powerFactor),
    unit: 'percent',
  });

  const benefits = { compensationKvar, releasedCapacityKva, lossReductionPercent };
  builder.addOutputs({
    ...benefits,
    activePowerKw,
    initialPowerFactor: initial.powerFactor,
    initialReactivePowerKvar: initial.reactivePowerKvar,
    initialApparentPowerKva: initial.apparentPowerKva,
    targetReactivePowerKvar: reactivePowerKvar,
    targetApparentPowerKva: apparentPowerKva,
  });
  return {
    activePowerKw,
    initial,
    ...benefits,
    target: { powerFactor, reactivePowerKvar, apparentPowerKva },
  };
}

import { createMessage } from '@/i18n/displayValue';

import { isAbove, roundDownCount, roundUpCount } from '../core/comparison';
import { assertSolvedValueInRange } from '../core/electricalFields';
import { InvalidInputError } from '../core/fieldError';
import type { CalculatorInputs } from '../core/inputs';
import type { ResultBuilder } from '../core/ResultBuilder';
import { addLimitCheck, type CheckOutcome } from './addLimitCheck';
import { fields, REFERENCE_TEMPERATURE_DEG_C } from './fields';

/** k = 1 + β ÷ 100 × (T − 25). The coefficient β is negative, so k exceeds 1 below 25 °C. */
function calculateTemperatureFactor(coefficientPercentPerDegC: number, temperatureDegC: number) {
  return 1 + (coefficientPercentPerDegC / 100) * (temperatureDegC - REFERENCE_TEMPERATURE_DEG_C);
}

function resolveColdFactor(inputs: CalculatorInputs, builder: ResultBuilder): number {
  if (inputs.getChoice(fields.temperatureCorrectionMode) === 'factor') {
    builder.addAssumption('pvString.assumptions.enteredFactor');
    return inputs.getNumber(fields.coldFactor);
  }
  const coefficient = inputs.getNumber(fields.vocCoefficient);
  const temperatureDegC = inputs.getNumber(fields.minimumTemperature);
  builder.addAssumption('pvString.assumptions.linearCoefficient');
  return builder.addStep({
    label: createMessage(fields.coldFactor.labelKey),
    symbol: 'k',
    formula: '1 + β ÷ 100 × (T_min − 25)',
    operands: { β: coefficient, T_min: temperatureDegC },
    value: calculateTemperatureFactor(coefficient, temperatureDegC),
  });
}

export function checkColdVoltage(inputs: CalculatorInputs, builder: ResultBuilder) {
  const moduleVocV = inputs.getNumber(fields.moduleVoc);
  const moduleCount = inputs.getNumber(fields.moduleCount);
  const limitV = inputs.getNumber(fields.inverterMaximumVoltage);
  const coldFactor = resolveColdFactor(inputs, builder);

  const coldModuleVocV = builder.addStep({
    label: createMessage('pvString.steps.coldModuleVoc'),
    symbol: 'V_Tmin',
    formula: 'V_oc × k',
    operands: { V_oc: moduleVocV, k: coldFactor },
    value: moduleVocV * coldFactor,
    unit: 'V',
  });
  const coldStringVocV = builder.addStep({
    label: createMessage('pvString.checks.coldVoltage'),
    symbol: 'V_tot',
    formula: 'N × V_Tmin',
    operands: { N: moduleCount, V_Tmin: coldModuleVocV },
    value: moduleCount * coldModuleVocV,
    unit: 'V',
  });
  assertSolvedValueInRange(coldStringVocV, fields.moduleVoc, fields.moduleVoc);
  const maximumModuleCount = builder.addStep({
    label: createMessage('pvString.steps.maximumModuleCount'),
    symbol: 'N_max',
    formula: 'floor(V_max ÷ V_Tmin)',
    operands: { V_max: limitV, V_Tmin: coldModuleVocV },
    value: roundDownCount(limitV / coldModuleVocV),
  });

  builder.addOutputs({ coldFactor, coldModuleVocV, coldStringVocV, maximumModuleCount });
  const remedy =
    maximumModuleCount > 0
      ? createMessage('pvString.remedies.shortenString', { count: maximumModuleCount })
      : createMessage('pvString.remedies.changeInverter');
  const comparison = { value: coldStringVocV, limit: limitV };
  const outcome = addLimitCheck(builder, 'coldVoltage', comparison, { remedy });
  return { ...outcome, coldModuleVocV, maximumModuleCount };
}

export function checkHotVoltage(
  inputs: CalculatorInputs,
  builder: ResultBuilder,
  maximumModuleCount: number,
): CheckOutcome {
  const moduleVmpV = inputs.getNumber(fields.moduleVmp);
  if (isAbove(moduleVmpV, inputs.getNumber(fields.moduleVoc))) {
    throw new InvalidInputError(fields.moduleVmp, createMessage('pvString.errors.vmpAboveVoc'));
  }
  const limitV = inputs.getNumber(fields.mpptMinimumVoltage);
  if (isAbove(limitV, inputs.getNumber(fields.inverterMaximumVoltage))) {
    const message = createMessage('pvString.errors.minimumAboveMaximum');
    throw new InvalidInputError(fields.mpptMinimumVoltage, message);
  }
  const moduleCount = inputs.getNumber(fields.moduleCount);
  const coefficient = inputs.getNumber(fields.vmpCoefficient);
  const temperatureDegC = inputs.getNumber(fields.maximumCellTemperature);

  const hotModuleVmpV = builder.addStep({
    label: createMessage('pvString.steps.hotModuleVmp'),
    symbol: 'V_Tmax',
    formula: 'V_mp × (1 + γ ÷ 100 × (T_max − 25))',
    operands: { V_mp: moduleVmpV, γ: coefficient, T_max: temperatureDegC },
    value: moduleVmpV * calculateTemperatureFactor(coefficient, temperatureDegC),
    unit: 'V',
  });
  const hotStringVmpV = builder.addStep({
    label: createMessage('pvString.checks.hotVoltage'),
    symbol: 'V_mppt',
    formula: 'N × V_Tmax',
    operands: { N: moduleCount, V_Tmax: hotModuleVmpV },
    value: moduleCount * hotModuleVmpV,
    unit: 'V',
  });
  const minimumModuleCount = builder.addStep({
    label: createMessage('pvString.steps.minimumModuleCount'),
    symbol: 'N_min',
    formula: 'ceil(V_min ÷ V_Tmax)',
    operands: { V_min: limitV, V_Tmax: hotModuleVmpV },
    value: roundUpCount(limitV / hotModuleVmpV),
  });

  builder.addOutputs({ hotModuleVmpV, hotStringVmpV, minimumModuleCount });
  const counts = { minimum: minimumModuleCount, maximum: maximumModuleCount };
  const remedy = createMessage(
    minimumModuleCount > maximumModuleCount
      ? 'pvString.remedies.noCountFits'
      : 'pvString.remedies.lengthenString',
    counts,
  );
  return addLimitCheck(builder, 'hotVoltage', { value: hotStringVmpV, limit: limitV }, { remedy });
}

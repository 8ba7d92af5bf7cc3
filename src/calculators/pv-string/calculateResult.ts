import { createMessage, FACT_SEPARATOR } from '@/i18n/displayValue';

import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { checkInputCurrent, checkShortCircuitCurrent } from './currentChecks';
import { fields, hotVoltageSection, shortCircuitSection } from './fields';
import { checkColdVoltage, checkHotVoltage } from './voltageChecks';

export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const builder = new ResultBuilder(inputs);
  builder.addAssumption('pvString.assumptions.nameplatePreCheck');

  const coldVoltage = checkColdVoltage(inputs, builder);
  const inputCurrent = checkInputCurrent(inputs, builder);
  const outcomes = [coldVoltage, inputCurrent];
  if (inputs.hasSection(shortCircuitSection)) {
    outcomes.push(checkShortCircuitCurrent(inputs, builder));
  } else {
    builder.addAssumption('pvString.assumptions.shortCircuitNotChecked');
  }
  if (inputs.hasSection(hotVoltageSection)) {
    outcomes.push(checkHotVoltage(inputs, builder, coldVoltage.maximumModuleCount));
  } else {
    builder.addAssumption('pvString.assumptions.hotVoltageNotChecked');
  }

  const failures = outcomes.flatMap(({ failure }) => failure ?? []);
  const layout = createMessage('pvString.layout', { count: inputs.getNumber(fields.moduleCount) });
  const findings = failures.length > 0 ? failures : [layout];
  return builder.build({
    headline: {
      label: createMessage('pvString.checks.coldVoltage'),
      value: coldVoltage.quantity,
      caption: {
        items: [...findings, createMessage('common.preCheck')],
        separator: FACT_SEPARATOR,
      },
    },
    highlights: [
      {
        label: createMessage('pvString.highlights.maximumModuleCount'),
        value: coldVoltage.maximumModuleCount,
      },
      {
        label: createMessage('pvString.highlights.coldModuleVoc'),
        value: { value: coldVoltage.coldModuleVocV, unit: 'V' },
      },
      { label: createMessage('pvString.checks.inputCurrent'), value: inputCurrent.quantity },
    ],
  });
}

import { createMessage } from '@/i18n/displayValue';

import { describePhaseCount, warnOfLineToNeutralVoltage } from '../core/electricalFields';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult, LabeledValue } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { solveFaultCurrent, solvePrimaryCurrent, solveRating } from './calculateNameplate';
import { checkLoading } from './checkLoading';
import { fields } from './fields';

export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const builder = new ResultBuilder(inputs);
  const phaseCount = inputs.getChoice(fields.phaseCount);
  const secondaryVoltageV = inputs.getNumber(fields.secondaryVoltage);
  const context = { inputs, builder, phaseCount, secondaryVoltageV };

  const rating = solveRating(context);
  builder.addOutputs({ ...rating });
  builder.addAssumption('transformer.assumptions.ratedVoltage');
  const primaryCurrent = solvePrimaryCurrent(context, rating);
  const faultCurrent = solveFaultCurrent(context, rating);
  const load = checkLoading(context, rating.ratedPowerKva);
  for (const field of [fields.secondaryVoltage, fields.primaryVoltage]) {
    const voltageV = inputs.findNumber(field);
    if (voltageV !== undefined) warnOfLineToNeutralVoltage(builder, phaseCount, voltageV);
  }

  const ratedPower: LabeledValue = {
    label: createMessage('transformer.ratedPower'),
    value: { value: rating.ratedPowerKva, unit: 'kVA' },
  };
  const secondaryCurrent: LabeledValue = {
    label: createMessage('transformer.secondaryFullLoadCurrent'),
    value: { value: rating.secondaryCurrentA, unit: 'A' },
  };
  const [solved, given] =
    inputs.getChoice(fields.solveFor) === 'current'
      ? [secondaryCurrent, ratedPower]
      : [ratedPower, secondaryCurrent];
  const currents = [primaryCurrent, faultCurrent].filter((entry) => entry !== undefined);
  if (load && currents.length > 0) {
    builder.addDetails({ title: createMessage('transformer.otherCurrents'), entries: currents });
  }

  const nameplateCaption = createMessage('transformer.caption', {
    system: describePhaseCount(phaseCount),
    rating: given.value,
    voltage: { value: secondaryVoltageV, unit: 'V', style: 'exact' },
  });
  return builder.build({
    headline: { ...solved, caption: load?.overload ?? nameplateCaption },
    highlights: load ? [load.loading, load.spareCapacity] : currents,
  });
}

import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import { buildComparisonResult } from '../cables/buildComparisonResult';
import { readCircuit } from '../cables/circuit';
import { addDesignLoad } from '../cables/designLoad';
import {
  findGoverningCriterion,
  screenConductors,
  selectReportedScreening,
} from '../cables/selectConductor';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { fields } from './fields';

export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const builder = new ResultBuilder(inputs);
  const currentA = inputs.getNumber(fields.current);
  const continuousLoadFactor = inputs.getNumber(fields.continuousLoadFactor);
  const load = addDesignLoad(builder, currentA, continuousLoadFactor, fields.current);
  const circuit = readCircuit(inputs, load);

  const screenings = screenConductors(circuit, inputs.getConductors(fields.conductors));
  const reported = selectReportedScreening(circuit, screenings);
  const reportedIndex = screenings.indexOf(reported);
  const captionFacts: DisplayValue[] = [
    createMessage(`cables.cableSizing.criteria.${findGoverningCriterion(screenings, reported)}`),
    { value: currentA, unit: 'A' },
  ];
  return buildComparisonResult(builder, {
    circuit,
    screenings,
    reported,
    unfolded: screenings.filter((_screening, index) => Math.abs(index - reportedIndex) <= 1),
    captionFacts,
  });
}

import { createMessage } from '@/i18n/displayValue';

import { buildComparisonResult } from '../cables/buildComparisonResult';
import { readCircuit } from '../cables/circuit';
import { addDesignLoad } from '../cables/designLoad';
import { screenConductors, selectReportedScreening } from '../cables/selectConductor';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { fields } from './fields';

export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const builder = new ResultBuilder(inputs);
  const chargerCurrentA = inputs.getNumber(fields.chargerCurrent);
  const chargerCount = inputs.getNumber(fields.chargerCount);
  const loadCurrentA = builder.addStep({
    label: createMessage('cables.load.loadCurrent'),
    symbol: 'I',
    formula: 'N × I_c',
    operands: { N: chargerCount, I_c: chargerCurrentA },
    value: chargerCount * chargerCurrentA,
    unit: 'A',
  });
  const continuousLoadFactor = inputs.getNumber(fields.continuousLoadFactor);
  const load = addDesignLoad(builder, loadCurrentA, continuousLoadFactor, fields.chargerCurrent);
  if (chargerCount > 1) builder.addAssumption('cables.assumptions.simultaneousCharging');

  const circuit = readCircuit(inputs, load);
  const screenings = screenConductors(circuit, inputs.getConductors(fields.conductors));
  const chargers = createMessage('cables.evFeeder.chargers', {
    count: chargerCount,
    current: { value: chargerCurrentA, unit: 'A' },
  });
  return buildComparisonResult(builder, {
    circuit,
    screenings,
    reported: selectReportedScreening(circuit, screenings),
    unfolded: screenings,
    captionFacts: [chargers],
  });
}

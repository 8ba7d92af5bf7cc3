import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import { isBelow, roundUpCount } from '../core/comparison';
import { describeConductor, describeSize } from '../core/conductor';
import type { CalculationResult, Headline, LabeledValue } from '../core/result';
import type { ResultBuilder } from '../core/ResultBuilder';
import type { Circuit } from './circuit';
import { createConductorOption } from './createConductorOption';
import {
  createLabel,
  describeConductorData,
  describeDropPercent,
  describeEnteredPercent,
  describeMargin,
  joinFacts,
  listCircuitFacts,
  listRatingFacts,
} from './descriptions';
import { addScreeningChecks, addCircuitAssumptions, addScreeningWarnings } from './findings';
import { getScreeningOutputs, type Screening } from './screenConductor';
import { calculateUtilization } from './selectConductor';
import { addAllowedDropStep, addAreaStep, addScreeningSteps } from './steps';

/** Smaller conductors, below about 1/0 AWG, are not commonly run in parallel. */
const SMALLEST_PARALLEL_AREA_MM2 = 50;

interface Comparison {
  circuit: Circuit;
  screenings: Screening[];
  /** The row that the checks, warnings and details describe. */
  reported: Screening;
  /** The rows that are listed at once and explained in the steps. */
  unfolded: Screening[];
  /** Opens the caption of a passing result. */
  captionFacts: DisplayValue[];
}

/** `4 AWG Cu`, followed by its ratings if another of `rows` has the same size and material. */
function describeRow({ conductor }: Screening, rows: Screening[]): DisplayValue {
  const sameSizeRows = rows.filter(
    (row) =>
      row.conductor.areaMm2 === conductor.areaMm2 && row.conductor.material === conductor.material,
  );
  const name = describeConductor(conductor);
  return sameSizeRows.length > 1 ? joinFacts([name, ...listRatingFacts(conductor)]) : name;
}

function addRequiredSetCountStep(builder: ResultBuilder, comparison: Comparison): number {
  const { circuit, reported, unfolded } = comparison;
  const { parallelSetCount, allowedDropPercent, designCurrentA } = circuit;
  const { dropPercent, ampacity } = reported;
  addAllowedDropStep(builder, circuit);
  return builder.addStep({
    label: createLabel('cables.steps.requiredSetCount', describeRow(reported, unfolded)),
    symbol: 'n_min',
    formula: ampacity ? 'ceil(n × max(u ÷ u_max, I_d ÷ I_z))' : 'ceil(n × u ÷ u_max)',
    operands: {
      n: parallelSetCount,
      u: dropPercent,
      u_max: allowedDropPercent,
      ...(ampacity && { I_d: designCurrentA, I_z: ampacity.usableA }),
    },
    value: roundUpCount(parallelSetCount * calculateUtilization(circuit, reported)),
  });
}

/** Says what would help where every row exceeds a limit. */
function addNonePassesWarning(builder: ResultBuilder, comparison: Comparison): void {
  const { circuit, reported } = comparison;
  if (circuit.allowedDropPercent === 0) {
    builder.addWarning('cables.warnings.noDropAllowance', {
      upstreamDrop: describeEnteredPercent(circuit.upstreamDropPercent),
      limit: describeEnteredPercent(circuit.totalLimitPercent),
    });
    return;
  }
  const conductor = describeConductor(reported.conductor);
  const advice = isBelow(reported.conductor.areaMm2, SMALLEST_PARALLEL_AREA_MM2)
    ? createMessage('cables.advice.largerConductor', { conductor })
    : createMessage('cables.advice.parallelSets', {
        conductor,
        setCount: addRequiredSetCountStep(builder, comparison),
      });
  builder.addWarning('cables.warnings.noConductorPasses', { advice }, reported.status);
}

function getVerdictCaptionKey({ status, ampacity }: Screening) {
  if (status !== 'notChecked') return 'cables.verdict.nearest';
  return ampacity ? 'cables.verdict.reactanceMissing' : 'cables.verdict.ampacityMissing';
}

function createHeadline({ circuit, screenings, reported, captionFacts }: Comparison): Headline {
  const { conductor, status } = reported;
  // With one conductor, nothing smaller has been tried.
  const label = createMessage(screenings.length > 1 ? 'cables.smallestToPass' : 'cables.conductor');
  if (status === 'pass') {
    const caption = joinFacts([...captionFacts, ...listCircuitFacts(circuit)]);
    return { label, value: describeSize(conductor), suffix: conductor.material, caption };
  }
  return {
    label,
    value: createMessage(
      status === 'notChecked' ? 'cables.verdict.noneConfirmed' : 'cables.verdict.nonePasses',
    ),
    caption: createMessage(getVerdictCaptionKey(reported), {
      conductor: describeConductor(conductor),
    }),
  };
}

function listHighlights({ circuit, reported }: Comparison): LabeledValue[] {
  const designCurrent = { value: circuit.designCurrentA, unit: 'A' } as const;
  return [
    { label: createMessage('cables.designCurrent'), value: designCurrent },
    { label: createMessage('cables.shortDrop'), value: describeDropPercent(circuit, reported) },
    { label: createMessage('cables.shortMargin'), value: describeMargin(reported) },
  ];
}

/** Completes the result of a calculator that compares conductors. */
export function buildComparisonResult(
  builder: ResultBuilder,
  comparison: Comparison,
): CalculationResult {
  const { circuit, screenings, reported, unfolded } = comparison;
  const hasPassingRow = reported.status === 'pass';

  const explainedRows = [reported, ...unfolded.filter((other) => other !== reported)];
  for (const row of explainedRows) {
    addScreeningSteps(builder, circuit, row, describeRow(row, unfolded));
  }
  if (hasPassingRow) builder.addOutputs(getScreeningOutputs(reported));
  else if (reported.status !== 'notChecked') addNonePassesWarning(builder, comparison);
  for (const row of explainedRows) addAreaStep(builder, row.conductor, describeRow(row, unfolded));
  addScreeningWarnings(builder, circuit, reported);
  addScreeningChecks(builder, circuit, reported, describeConductor(reported.conductor));
  builder.addDetails(describeConductorData(reported.conductor));
  addCircuitAssumptions(builder, circuit);

  return builder.build({
    headline: createHeadline(comparison),
    highlights: listHighlights(comparison),
    conductorOptions: screenings.map((screening) =>
      createConductorOption(circuit, screening, {
        isHeadline: hasPassingRow && screening === reported,
        isFolded: !unfolded.includes(screening),
      }),
    ),
  });
}

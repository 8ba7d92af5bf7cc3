import { createMessage, FACT_SEPARATOR } from '@/i18n/displayValue';

import { assertSolvedValueInRange, currentField } from '../core/electricalFields';
import type { Range } from '../core/fields';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult, Headline, LabeledValue } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { checkPowerRating, checkVoltageWindow } from './checks';
import { fields } from './fields';
import {
  createRangeFigure,
  describeBounds,
  findOverlap,
  readVoltageRange,
  type VoltageRanges,
} from './voltageRanges';

/** The DC power that the PCS draws from the battery to deliver its rated AC power. */
function solveDcPower(inputs: CalculatorInputs, builder: ResultBuilder): number {
  const pcsPowerKw = inputs.getNumber(fields.pcsPower);
  const efficiencyPercent = inputs.getNumber(fields.efficiencyPercent);
  builder.addAssumption(
    efficiencyPercent === 100
      ? 'batteryPcs.assumptions.lossless'
      : 'batteryPcs.assumptions.efficiency',
    { efficiency: { value: efficiencyPercent, unit: 'percent', style: 'exact' } },
  );
  return builder.addStep({
    label: createMessage('batteryPcs.dcPower'),
    symbol: 'P_dc',
    formula: '100 × P_ac ÷ η',
    operands: { P_ac: pcsPowerKw, η: efficiencyPercent },
    value: (100 * pcsPowerKw) / efficiencyPercent,
    unit: 'kW',
  });
}

function addWindowSteps(builder: ResultBuilder, { battery, pcs }: VoltageRanges, overlap: Range) {
  builder.addOutputs({
    usableMinimumVoltageV: builder.addStep({
      label: createMessage('batteryPcs.usableMinimum'),
      symbol: 'V_1',
      formula: 'max(V_Bmin, V_Pmin)',
      operands: { V_Bmin: battery.minimum, V_Pmin: pcs.minimum },
      value: overlap.minimum,
      unit: 'V',
    }),
    usableMaximumVoltageV: builder.addStep({
      label: createMessage('batteryPcs.usableMaximum'),
      symbol: 'V_2',
      formula: 'min(V_Bmax, V_Pmax)',
      operands: { V_Bmax: battery.maximum, V_Pmax: pcs.maximum },
      value: overlap.maximum,
      unit: 'V',
    }),
  });
}

/** At constant power, current peaks at the lowest usable voltage. */
function solvePeakCurrent(builder: ResultBuilder, dcPowerKw: number, overlap: Range): LabeledValue {
  const label = createMessage('batteryPcs.peakCurrent');
  const peakDcCurrentA = builder.addStep({
    label,
    symbol: 'I_dc',
    formula: '1000 × P_dc ÷ V_1',
    operands: { P_dc: dcPowerKw, V_1: overlap.minimum },
    value: (1000 * dcPowerKw) / overlap.minimum,
    unit: 'A',
  });
  assertSolvedValueInRange(peakDcCurrentA, currentField, fields.pcsPower);
  builder.addOutputs({ peakDcCurrentA });
  builder.addAssumption('batteryPcs.assumptions.fullPower');
  return { label, value: { value: peakDcCurrentA, unit: 'A' } };
}

export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const ranges = {
    battery: readVoltageRange(inputs, 'battery'),
    pcs: readVoltageRange(inputs, 'pcs'),
  };
  const builder = new ResultBuilder(inputs);
  builder.addAssumption('batteryPcs.assumptions.nameplatePreCheck');

  const dcPowerKw = solveDcPower(inputs, builder);
  const batteryPowerKw = inputs.getNumber(fields.batteryPower);
  const voltageWindow = checkVoltageWindow(builder, ranges);
  const powerRating = checkPowerRating(builder, dcPowerKw, batteryPowerKw);
  builder.addOutputs({ dcPowerKw });
  builder.addFigure(createRangeFigure(ranges, voltageWindow.status));

  const highlights: LabeledValue[] = [
    {
      label: createMessage('batteryPcs.dcPower'),
      value: { value: dcPowerKw, unit: 'kW', limits: [batteryPowerKw] },
    },
  ];
  const overlap = findOverlap(ranges);
  if (overlap) {
    addWindowSteps(builder, ranges, overlap);
    highlights.push(solvePeakCurrent(builder, dcPowerKw, overlap));
  }

  // A pairing that fails has no usable window, even where its ranges overlap.
  const summary: Omit<Headline, 'caption'> =
    overlap && voltageWindow.status !== 'fail'
      ? {
          label: createMessage('batteryPcs.usableWindow'),
          value: describeBounds(overlap),
          suffix: 'V',
        }
      : {
          label: createMessage('batteryPcs.voltageWindow'),
          value: createMessage('batteryPcs.mismatch'),
        };
  const findings = [voltageWindow, powerRating].flatMap(({ finding }) => finding ?? []);
  const caption = {
    items: [...findings, createMessage('common.preCheck')],
    separator: FACT_SEPARATOR,
  };
  return builder.build({ headline: { ...summary, caption }, highlights });
}

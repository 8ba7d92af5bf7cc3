import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import { parseAwgNumber } from '../core/conductor';
import { convertUnit, explainConversion } from '../core/convertUnit';
import { describeHeadline } from '../core/describeResult';
import type { Bar } from '../core/figures';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult, Headline } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import { UNITS, type UnitId } from '../core/units';
import {
  addAwgFigure,
  describeAwgPosition,
  explainAwgPosition,
  locateAwgPosition,
  solveAwgArea,
} from './awg';
import {
  awgValueField,
  createUnitField,
  createValueField,
  describeUnit,
  quantityField,
} from './fields';
import { QUANTITIES, type ListedUnit, type QuantityName } from './quantities';

/** The entered value in a unit that `convertUnit` accepts. An AWG size is given as its area. */
interface SourceValue {
  value: number;
  unit: ListedUnit & UnitId;
  entered: DisplayValue;
}

interface Conversion extends Headline {
  convertedValue: number;
}

function readSource(
  inputs: CalculatorInputs,
  builder: ResultBuilder,
  quantityName: QuantityName,
  unit: ListedUnit,
): SourceValue {
  if (unit !== 'AWG') {
    const value = inputs.getNumber(createValueField(quantityName, unit));
    return { value, unit, entered: { value, unit, style: 'exact' } };
  }
  const text = inputs.getText(awgValueField);
  const awgNumber = parseAwgNumber(text);
  if (awgNumber === undefined) throw new Error(`AWG size "${text}" was not validated`);
  const { label, areaMm2 } = solveAwgArea(builder, awgNumber);
  return { value: areaMm2, unit: 'mm2', entered: `${label}\u00A0AWG` };
}

function convertToAwg(builder: ResultBuilder, { value, unit, entered }: SourceValue): Conversion {
  const position = locateAwgPosition(builder, convertUnit(value, unit, 'mm2'));
  addAwgFigure(builder, position);
  return {
    convertedValue: position.awgNumber,
    label: describeUnit('AWG'),
    value: describeAwgPosition(position),
    suffix: 'AWG',
    caption: explainAwgPosition(position, entered),
  };
}

function addConversionStep(
  builder: ResultBuilder,
  value: number,
  fromUnit: UnitId,
  toUnit: UnitId,
): number {
  const symbols = { fromUnit: UNITS[fromUnit].symbol, toUnit: UNITS[toUnit].symbol };
  return builder.addStep({
    label: createMessage('unitConversion.step', symbols),
    symbol: symbols.toUnit,
    ...explainConversion(value, fromUnit, toUnit),
  });
}

function convertSource(builder: ResultBuilder, source: SourceValue, unit: ListedUnit): Conversion {
  if (unit === 'AWG') return convertToAwg(builder, source);

  const value =
    unit === source.unit
      ? source.value
      : addConversionStep(builder, source.value, source.unit, unit);
  return {
    convertedValue: value,
    label: describeUnit(unit),
    value: { value, unit },
    caption: createMessage('unitConversion.caption', { entered: source.entered }),
  };
}

/** Draws one of each unit on a common scale, with its size in the other. */
function addUnitSizeFigure(builder: ResultBuilder, fromUnit: UnitId, toUnit: UnitId): void {
  const fullScale = Math.max(UNITS[fromUnit].factor, UNITS[toUnit].factor);
  const createBar = (unit: UnitId, value: number, otherUnit: UnitId): Bar => ({
    label: { value: 1, unit },
    value: { value, unit: otherUnit },
    gauge: { start: 0, end: UNITS[unit].factor / fullScale, marks: [] },
  });
  builder.addFigure({
    type: 'bars',
    title: createMessage('unitConversion.unitSizes'),
    bars: [
      createBar(fromUnit, convertUnit(1, fromUnit, toUnit), toUnit),
      createBar(toUnit, addConversionStep(builder, 1, toUnit, fromUnit), fromUnit),
    ],
  });
}

export function calculateResult(inputs: CalculatorInputs): CalculationResult {
  const builder = new ResultBuilder(inputs);
  const quantityName = inputs.getChoice(quantityField);
  const quantity = QUANTITIES[quantityName];
  const fromUnit = inputs.getChoice(createUnitField(quantityName, 'fromUnit'));
  const toUnit = inputs.getChoice(createUnitField(quantityName, 'toUnit'));
  const source = readSource(inputs, builder, quantityName, fromUnit);

  const { convertedValue, ...headline } = convertSource(builder, source, toUnit);
  const otherConversions = quantity.units
    .filter((unit) => unit !== fromUnit && unit !== toUnit)
    .map((unit) => convertSource(builder, source, unit));

  builder.addOutputs({ convertedValue });
  // Temperature scales differ by an offset and AWG is logarithmic, so neither has a unit size.
  const isProportional = quantityName !== 'temperature' && fromUnit !== 'AWG' && toUnit !== 'AWG';
  if (isProportional && fromUnit !== toUnit) addUnitSizeFigure(builder, fromUnit, toUnit);
  builder.addDetails({
    title: createMessage('unitConversion.otherUnits'),
    entries: otherConversions.map((other) => ({
      label: other.label,
      value: describeHeadline(other),
    })),
  });
  builder.addAssumption(
    'assumptionKey' in quantity
      ? quantity.assumptionKey
      : 'unitConversion.assumptions.exactFactors',
  );
  return builder.build({ headline, highlights: [] });
}

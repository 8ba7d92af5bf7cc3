import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import { parseAwgNumber } from '../core/conductor';
import { convertUnit, explainConversion } from '../core/convertUnit';
import { describeHeadline } from '../core/describeResult';
import type { Bar } from '../core/figures';
import type { CalculatorInputs } from '../core/inputs';
import type { CalculationResult, Headline } from '../core/result';
import { ResultBuilder } from '../core/ResultBuilder';
import type { UnitId } from '../core/units';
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
  getUnitSymbol,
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

function convertSource(builder: ResultBuilder, source: SourceValue, unit: ListedUnit): Conversion {
  if (unit === 'AWG') return convertToAwg(builder, source);

  const derivation = explainConversion(source.value, source.unit, unit);
  if (unit !== source.unit) {
    const symbols = { fromUnit: getUnitSymbol(source.unit), toUnit: getUnitSymbol(unit) };
    const label = createMessage('unitConversion.step', symbols);
    builder.addStep({ label, symbol: 'y', ...derivation });
  }
  return {
    convertedValue: derivation.value,
    label: describeUnit(unit),
    value: { value: derivation.value, unit },
    caption: createMessage('unitConversion.caption', { entered: source.entered }),
  };
}

/** Draws one of each unit on a common scale. Temperature scales differ by an offset and have none. */
function addUnitSizeFigure(builder: ResultBuilder, fromUnit: UnitId, toUnit: UnitId): void {
  const factor = explainConversion(1, fromUnit, toUnit).operands.k;
  if (factor === undefined || fromUnit === toUnit) return;
  const createBar = (unit: UnitId, size: number): Bar => ({
    label: { value: 1, unit },
    value: unit === toUnit ? '' : { value: size, unit: toUnit },
    gauge: { start: 0, end: size / Math.max(factor, 1), marks: [] },
  });
  builder.addFigure({
    type: 'bars',
    title: createMessage('unitConversion.unitSizes'),
    bars: [createBar(fromUnit, factor), createBar(toUnit, 1)],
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
  if (fromUnit !== 'AWG' && toUnit !== 'AWG') addUnitSizeFigure(builder, fromUnit, toUnit);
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

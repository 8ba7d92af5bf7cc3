import { createMessage, type Message } from '@/i18n/displayValue';

import { parseAwgNumber } from '../core/conductor';
import { convertUnit } from '../core/convertUnit';
import type { ChoiceField, Field, NumberField, TextField } from '../core/fields';
import { UNITS, type UnitId } from '../core/units';
import { QUANTITIES, QUANTITY_NAMES, type ListedUnit, type QuantityName } from './quantities';

function getUnitSymbol(unit: ListedUnit): string {
  return unit === 'AWG' ? unit : UNITS[unit].symbol;
}

export function describeUnit(unit: ListedUnit): Message {
  return createMessage(`unitConversion.units.${unit}`);
}

export const quantityField: ChoiceField<QuantityName> = {
  type: 'choice',
  name: 'quantity',
  labelKey: 'unitConversion.quantity',
  control: 'picker',
  defaultValue: 'power',
  options: QUANTITY_NAMES.map((name) => ({
    value: name,
    label: createMessage(`unitConversion.quantities.${name}`),
  })),
};

export const awgValueField: TextField = {
  type: 'text',
  name: 'value',
  labelKey: 'unitConversion.awgSize',
  shortcuts: ['12', '6', '1/0', '2/0', '3/0', '4/0'],
  getError: (text) =>
    parseAwgNumber(text) === undefined
      ? createMessage('unitConversion.errors.invalidAwgSize')
      : undefined,
  isVisible: (state) => state.quantity === 'conductorSize' && state.fromUnit === 'AWG',
};

/** Each unit has its own `value` field, which shows its symbol and has its range. */
export function createValueField(quantityName: QuantityName, unit: UnitId): NumberField {
  const { range } = QUANTITIES[quantityName];
  const minimum = convertUnit(range.minimum, range.unit, unit);
  const explainTemperatureError = (value: number) =>
    value < minimum
      ? createMessage('unitConversion.errors.belowAbsoluteZero', {
          limit: { value: minimum, unit, style: 'exact' },
        })
      : undefined;
  return {
    type: 'number',
    name: 'value',
    labelKey: 'unitConversion.value',
    unit,
    range: { minimum, maximum: convertUnit(range.maximum, range.unit, unit) },
    explainRangeError: quantityName === 'temperature' ? explainTemperatureError : undefined,
    isVisible: (state) => state.quantity === quantityName && state.fromUnit === unit,
  };
}

export function createUnitField(
  quantityName: QuantityName,
  name: 'fromUnit' | 'toUnit',
): ChoiceField<ListedUnit> {
  const { units, defaultUnits } = QUANTITIES[quantityName];
  const isSource = name === 'fromUnit';
  return {
    type: 'choice',
    name,
    labelKey: `unitConversion.${name}`,
    control: 'picker',
    defaultValue: defaultUnits[isSource ? 0 : 1],
    swapWith: isSource ? undefined : 'fromUnit',
    options: units.map((unit) => ({
      value: unit,
      label: getUnitSymbol(unit),
      description: describeUnit(unit),
    })),
    isVisible: (state) => state.quantity === quantityName,
  };
}

function createQuantityFields(quantityName: QuantityName): Field[] {
  return [
    createUnitField(quantityName, 'fromUnit'),
    createUnitField(quantityName, 'toUnit'),
    ...QUANTITIES[quantityName].units.map((unit) =>
      unit === 'AWG' ? awgValueField : createValueField(quantityName, unit),
    ),
  ];
}

export const fields: Field[] = [quantityField, ...QUANTITY_NAMES.flatMap(createQuantityFields)];

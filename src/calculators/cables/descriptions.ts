import { describePackName, describeSourceNote } from '@/cable-packs/examplePack';
import { describeImpedanceValue, inferImpedanceUnit } from '@/cable-packs/impedanceUnit';
import {
  createMessage,
  FACT_SEPARATOR,
  type DisplayValue,
  type Message,
  type Quantity,
} from '@/i18n/displayValue';
import type { TranslationKey } from '@/i18n/translationKeys';

import { describeConductor, type Conductor, type ConductorSnapshot } from '../core/conductor';
import { convertUnit } from '../core/convertUnit';
import type { DetailGroup } from '../core/result';
import type { Circuit } from './circuit';
import type { Screening } from './screenConductor';

export function joinFacts(items: DisplayValue[]): DisplayValue {
  return { items, separator: FACT_SEPARATOR };
}

/** Returns a label, followed by `conductorName` where a result covers several conductors. */
export function createLabel(key: TranslationKey, conductorName?: DisplayValue): Message {
  const label = createMessage(key);
  return conductorName === undefined
    ? label
    : createMessage('cables.labelWithConductor', { label, conductor: conductorName });
}

export function getDropBound({ isLowerBound }: Screening): Quantity['bound'] {
  return isLowerBound ? 'atLeast' : undefined;
}

export function describeDropPercent(circuit: Circuit, screening: Screening): Quantity {
  return {
    value: screening.dropPercent,
    unit: 'percent',
    bound: getDropBound(screening),
    limits: [circuit.branchLimitPercent, circuit.allowedDropPercent],
  };
}

export function describeTotalDropPercent(circuit: Circuit, screening: Screening): Quantity {
  return {
    value: screening.totalDropPercent,
    unit: 'percent',
    bound: getDropBound(screening),
    limits: [circuit.totalLimitPercent],
  };
}

export function describeEnteredPercent(value: number): Quantity {
  return { value, unit: 'percent', style: 'exact' };
}

export function describeMargin({ ampacity }: Screening): DisplayValue {
  return ampacity
    ? { value: ampacity.marginA, unit: 'A', style: 'signed' }
    : createMessage('cables.unknown');
}

/** `240 V`, `180 ft one way` and, if there are several, `2 parallel sets`. */
export function listCircuitFacts(circuit: Circuit): DisplayValue[] {
  const { voltageV, lengthM, lengthUnit, parallelSetCount } = circuit;
  const length = { value: convertUnit(lengthM, 'm', lengthUnit), unit: lengthUnit };
  const facts: DisplayValue[] = [
    { value: voltageV, unit: 'V' },
    createMessage('cables.oneWay', { length }),
  ];
  if (parallelSetCount > 1) {
    facts.push(createMessage('cables.parallelSets', { setCount: parallelSetCount }));
  }
  return facts;
}

/** The resistance and ampacity, which distinguish rows that share a size. */
export function listRatingFacts(conductor: Conductor): DisplayValue[] {
  const { resistanceOhmPerKm, ampacityA } = conductor;
  const facts: DisplayValue[] = [describeImpedanceValue(resistanceOhmPerKm, conductor)];
  if (ampacityA !== null) facts.push({ value: ampacityA, unit: 'A' });
  return facts;
}

/** A typed value keeps its digits. One in Ω/kft is followed by the Ω/km that the steps use. */
export function describeImpedanceData(ohmPerKm: number | null, conductor: Conductor): DisplayValue {
  if (ohmPerKm === null) return createMessage('cables.notGiven');
  const impedance = describeImpedanceValue(ohmPerKm, conductor);
  const isAsTyped = impedance.unit === inferImpedanceUnit(conductor);
  const displayed: Quantity = isAsTyped ? { ...impedance, style: 'operand' } : impedance;
  if (displayed.unit === 'ohmPerKm') return displayed;
  return { items: [displayed, { value: ohmPerKm, unit: 'ohmPerKm' }], separator: ' =\u00A0' };
}

export function describeAmpacityData({ ampacityA }: Conductor): DisplayValue {
  return ampacityA === null
    ? createMessage('cables.notGiven')
    : { value: ampacityA, unit: 'A', style: 'operand' };
}

export function describeConductorData(conductor: ConductorSnapshot): DetailGroup {
  const { areaMm2, resistanceOhmPerKm, reactanceOhmPerKm } = conductor;
  const entries: [TranslationKey, DisplayValue][] = [
    ['cables.area', { value: areaMm2, unit: 'mm2' }],
    ['cables.resistance', describeImpedanceData(resistanceOhmPerKm, conductor)],
    ['cables.reactance', describeImpedanceData(reactanceOhmPerKm, conductor)],
    ['cables.ampacity', describeAmpacityData(conductor)],
    ['cables.pack', describePackName(conductor)],
  ];
  return {
    title: createLabel('cables.conductor', describeConductor(conductor)),
    entries: entries.map(([key, value]) => ({ label: createMessage(key), value })),
    conductorSource: {
      label: createMessage('cables.sourceNote'),
      value: describeSourceNote(conductor) || createMessage('cables.notGiven'),
    },
  };
}

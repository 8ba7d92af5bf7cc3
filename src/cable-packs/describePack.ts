import {
  createMessage,
  FACT_SEPARATOR,
  type DisplayValue,
  type Message,
} from '@/i18n/displayValue';
import type { Formatter } from '@/i18n/formatter';
import type { TranslationKey } from '@/i18n/translationKeys';

import {
  getProvenance,
  type CablePack,
  type CablePackDetails,
  type ConductorValues,
} from './cablePack';
import { describePackName, describeSourceNote } from './examplePack';
import { describeImpedanceValue } from './impedanceUnit';

/** The name and source note of `pack` as the user reads them; the example's are translated. */
export function formatPackDetails(
  pack: Omit<CablePack, 'conductors'>,
  { formatValue }: Formatter,
): CablePackDetails {
  const provenance = getProvenance(pack);
  return {
    name: formatValue(describePackName(provenance)),
    sourceNote: formatValue(describeSourceNote(provenance)),
  };
}

/** `13.3 mm²`, or nothing for a size that is already in mm². */
export function describeArea({ sizeSystem, areaMm2 }: ConductorValues): DisplayValue[] {
  return sizeSystem === 'mm2' ? [] : [{ value: areaMm2, unit: 'mm2' }];
}

/** `R 1.61 Ω/km · X 0.17 Ω/km` */
export function describeImpedance(conductor: ConductorValues): DisplayValue {
  const describeValue = (symbol: string, value: number): DisplayValue => ({
    items: [symbol, describeImpedanceValue(value, conductor)],
    separator: '\u00A0',
  });
  const { resistanceOhmPerKm, reactanceOhmPerKm } = conductor;
  const reactance =
    reactanceOhmPerKm === null
      ? createMessage('packs.row.noReactance')
      : describeValue('X', reactanceOhmPerKm);
  return { items: [describeValue('R', resistanceOhmPerKm), reactance], separator: FACT_SEPARATOR };
}

export function describeAmpacity({ ampacityA }: ConductorValues): DisplayValue {
  return ampacityA === null
    ? createMessage('packs.row.noAmpacity')
    : { value: ampacityA, unit: 'A' };
}

/** Every value of a row except its size and material, in two parts joined by `separator`. */
export function describeRowValues(conductor: ConductorValues, separator: string): DisplayValue {
  const rating = {
    items: [...describeArea(conductor), describeAmpacity(conductor)],
    separator: FACT_SEPARATOR,
  };
  return { items: [rating, describeImpedance(conductor)], separator };
}

export function describeConductorCount(count: number): DisplayValue {
  return createCountMessage('packs.conductorCount', count);
}

/** `count` selects the plural form and `total` shows it with group separators. */
export function createCountMessage(key: TranslationKey, count: number): Message {
  return createMessage(key, { count, total: count });
}

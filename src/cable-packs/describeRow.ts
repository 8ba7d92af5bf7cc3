import { createMessage, type DisplayValue } from '@/i18n/displayValue';

import type { ConductorValues } from './cablePack';

/** `13.3 mm²`, or nothing for a size that is already in mm². */
export function describeArea({ sizeSystem, areaMm2 }: ConductorValues): DisplayValue[] {
  return sizeSystem === 'mm2' ? [] : [{ value: areaMm2, unit: 'mm2' }];
}

/** `R 1.61 Ω/km · X 0.17 Ω/km` */
export function describeImpedance(conductor: ConductorValues): DisplayValue {
  const describeValue = (symbol: string, value: number): DisplayValue => ({
    items: [symbol, { value, unit: 'ohmPerKm' }],
    separator: '\u00A0',
  });
  const { resistanceOhmPerKm, reactanceOhmPerKm } = conductor;
  const reactance =
    reactanceOhmPerKm === null
      ? createMessage('packs.row.noReactance')
      : describeValue('X', reactanceOhmPerKm);
  return { items: [describeValue('R', resistanceOhmPerKm), reactance], separator: ' · ' };
}

export function describeAmpacity({ ampacityA }: ConductorValues): DisplayValue {
  return ampacityA === null
    ? createMessage('packs.row.noAmpacity')
    : { value: ampacityA, unit: 'A' };
}

/** Every value of a row except its size and material, in one line. */
export function describeRowValues(conductor: ConductorValues): DisplayValue {
  const items = [
    ...describeArea(conductor),
    describeImpedance(conductor),
    describeAmpacity(conductor),
  ];
  return { items, separator: ' · ' };
}

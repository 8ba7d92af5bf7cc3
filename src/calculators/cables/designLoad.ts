import { createMessage } from '@/i18n/displayValue';

import { assertSolvedValueInRange, currentField } from '../core/electricalFields';
import type { NumberField } from '../core/fields';
import type { ResultBuilder } from '../core/ResultBuilder';
import type { Load } from './circuit';

/** Applies the continuous load factor. An excessive design current is an error on `errorField`. */
export function addDesignLoad(
  builder: ResultBuilder,
  loadCurrentA: number,
  continuousLoadFactor: number,
  errorField: NumberField,
): Load {
  const designCurrentA = builder.addStep({
    label: createMessage('cables.designCurrent'),
    symbol: 'I_d',
    formula: 'I × k_c',
    operands: { I: loadCurrentA, k_c: continuousLoadFactor },
    value: loadCurrentA * continuousLoadFactor,
    unit: 'A',
  });
  assertSolvedValueInRange(designCurrentA, currentField, errorField);

  const loadCurrent = { value: loadCurrentA, unit: 'A' } as const;
  const designCurrent = { value: designCurrentA, unit: 'A' } as const;
  builder.addOutputs({ loadCurrentA, designCurrentA });
  builder.addDetails({
    title: createMessage('cables.load.title'),
    entries: [
      { label: createMessage('cables.load.loadCurrent'), value: loadCurrent },
      { label: createMessage('cables.designCurrent'), value: designCurrent },
    ],
  });
  builder.addAssumption('cables.assumptions.continuousLoad', {
    factor: continuousLoadFactor,
    loadCurrent,
    designCurrent,
  });
  return { loadCurrentA, designCurrentA };
}

import { continuousLoadFactorField } from '../cables/fields';
import { currentField } from '../core/electricalFields';
import type { Field } from '../core/fields';

export const fields = {
  current: currentField,
  continuousLoadFactor: continuousLoadFactorField,
  conductors: { type: 'conductor', name: 'conductors', labelKey: 'cables.pack', selection: 'pack' },
} satisfies Record<string, Field>;

import { currentField } from '../core/electricalFields';
import type { Field } from '../core/fields';

export const fields = {
  current: currentField,
  conductor: {
    type: 'conductor',
    name: 'conductor',
    labelKey: 'cables.conductor',
    selection: 'single',
  },
} satisfies Record<string, Field>;

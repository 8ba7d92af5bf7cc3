import type { Field } from '@/calculators/core/fields';

import { ChoiceControl } from './ChoiceControl';
import { ConductorControl } from './ConductorControl';
import { InputControl } from './InputControl';

export function FieldControl({ field }: { field: Field }) {
  switch (field.type) {
    case 'number':
    case 'text':
      return <InputControl field={field} />;
    case 'choice':
      return <ChoiceControl field={field} />;
    case 'conductor':
      return <ConductorControl field={field} />;
  }
}

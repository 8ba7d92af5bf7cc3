import { createContext } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { resolveDynamic, type Field } from '@/calculators/core/fields';
import type { Draft } from '@/stores/draftStore';

import { useFormatter } from '../useFormatter';
import { useRequiredContext } from '../useRequiredContext';
import type { CalculatorController } from './useCalculatorScreen';

export const CalculatorContext = createContext<CalculatorController | null>(null);

export function useCalculatorController(): CalculatorController {
  return useRequiredContext(CalculatorContext, 'CalculatorContext');
}

/** Derives plain data from the draft, and renders again only when that data changes. */
export function useDraftSelector<Value>(selectValue: (draft: Draft) => Value): Value {
  const { control } = useCalculatorController().form;
  return useWatch({ control, compute: selectValue });
}

export function useFieldLabel(field: Field): string {
  const { t } = useFormatter();
  return t(useDraftSelector((draft) => resolveDynamic(field.labelKey, draft)));
}

export function useFieldText(name: string): string {
  return useDraftSelector((draft) => (typeof draft[name] === 'string' ? draft[name] : ''));
}

export function useFieldError(name: string): string | undefined {
  const { control } = useCalculatorController().form;
  return useFormState({ control, name, exact: true }).errors[name]?.message;
}

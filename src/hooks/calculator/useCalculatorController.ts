import { createContext, useCallback, useSyncExternalStore } from 'react';
import { useWatch } from 'react-hook-form';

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

/** Unlike `useFormState`, this renders again only when the error of this field changes. */
export function useFieldError(name: string): string | undefined {
  const { form } = useCalculatorController();
  const subscribe = useCallback(
    (callback: () => void) => form.subscribe({ formState: { errors: true }, callback }),
    [form],
  );
  return useSyncExternalStore(subscribe, () => form.getFieldState(name).error?.message);
}

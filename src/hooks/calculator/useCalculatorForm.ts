import { useEffect, useMemo, useState } from 'react';
import { useForm, type ResolverResult } from 'react-hook-form';

import { runCalculator } from '@/calculators';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import type { FormValues } from '@/calculators/core/fields';
import type { CalculationResult } from '@/calculators/core/result';
import {
  createSnapshotReader,
  listConductorFields,
  refreshReferences,
  takeSnapshots,
} from '@/stores/draftConductors';
import type { Draft } from '@/stores/draftStore';
import {
  applyPreferredUnits,
  completeDraft,
  convertToDraft,
  getDraftFingerprint,
} from '@/stores/draftValues';
import { createResultStore } from '@/stores/resultStore';

import { useAppEnvironment, useSettings } from '../useAppEnvironment';
import { useAppStateWrite, useDatabaseQuery } from '../useDatabase';
import { useFormatter } from '../useFormatter';

export interface CalculatorFormOptions {
  definition: CalculatorDefinition;
  /** Where edits are stored: the calculator's id, or an id of its own for a reopened record. */
  draftId: string;
  /** The inputs of a reopened record, which is recalculated at once. */
  savedInputs?: FormValues;
}

/** The values, validation and result of one calculator form. Every change is stored as a draft. */
export function useCalculatorForm({ definition, draftId, savedInputs }: CalculatorFormOptions) {
  const { sections } = definition;
  const { draftStore } = useAppEnvironment();
  const { t, formatValue, separators } = useFormatter();
  const settings = useSettings();
  const writeAppState = useAppStateWrite();
  const readSnapshots = useDatabaseQuery(createSnapshotReader, 'packs');
  const conductorSources = useMemo(
    () => ({ savedInputs, readSnapshots }),
    [savedInputs, readSnapshots],
  );

  function calculateDraft(draft: Draft) {
    const { formValues, brokenFieldNames } = takeSnapshots(sections, draft, conductorSources);
    return { ...runCalculator(definition.id, formValues, separators), brokenFieldNames };
  }

  const refreshDraft = (draft: Draft) => refreshReferences(sections, draft, conductorSources);
  const applyFieldDefaults = (draft: Draft) =>
    completeDraft(sections, draft, separators.decimalSeparator);
  const createDraft = (formValues: FormValues) =>
    convertToDraft(sections, formValues, separators.decimalSeparator);
  const prepareDraft = (draft: Draft) =>
    refreshDraft(applyFieldDefaults(applyPreferredUnits(sections, draft, settings)));

  const [{ initialDraft, resultStore }] = useState(() => {
    const draft = prepareDraft(
      draftStore.getState().getDraft(draftId) ?? createDraft(savedInputs ?? {}),
    );
    const store = createResultStore();
    const outcome = savedInputs && calculateDraft(draft);
    if (outcome?.ok)
      store.getState().setResult(outcome.result, getDraftFingerprint(sections, draft));
    return { initialDraft: draft, resultStore: store };
  });

  function resolveDraft(draft: Draft): ResolverResult<Draft, CalculationResult> {
    const outcome = calculateDraft(draft);
    if (outcome.ok) return { values: outcome.result, errors: {} };
    const errors = outcome.errors.map((error) => {
      const isBroken = outcome.brokenFieldNames.includes(error.field);
      const message = isBroken ? t('packs.field.replaceDeleted') : formatValue(error);
      return [error.field, { type: error.code, message }] as const;
    });
    return { values: {}, errors: Object.fromEntries(errors) };
  }

  const form = useForm<Draft, unknown, CalculationResult>({
    defaultValues: initialDraft,
    resolver: resolveDraft,
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, errors = {} }) {
          resultStore.getState().compareInputs(getDraftFingerprint(sections, values));
          writeAppState(() => draftStore.getState().setDraft(draftId, values));
          // Errors clear as they are fixed, but no new one appears until the next Calculate.
          const invalidNames = Object.keys(errors);
          if (invalidNames.length > 0) void form.trigger(invalidNames);
        },
      }),
    [form, sections, resultStore, draftStore, draftId, writeAppState],
  );

  // An edit to a pack is an edit to every form that follows it.
  useEffect(() => {
    const draft = refreshReferences(sections, form.getValues(), conductorSources);
    for (const { name } of listConductorFields(sections)) {
      if (draft[name] !== form.getValues(name)) form.setValue(name, draft[name]);
    }
  }, [form, sections, conductorSources]);

  return {
    form,
    resultStore,
    conductorSources,
    refreshDraft,
    /** Applies changes that may reveal other fields. */
    changeValues: (changes: Draft) => {
      const currentDraft = form.getValues();
      for (const [name, value] of Object.entries(
        applyFieldDefaults({ ...currentDraft, ...changes }),
      )) {
        if (value !== currentDraft[name]) form.setValue(name, value ?? '');
      }
    },
    /** The draft that the form would show for `formValues`, which have dot decimals. */
    createDraft: (formValues: FormValues) => prepareDraft(createDraft(formValues)),
  };
}

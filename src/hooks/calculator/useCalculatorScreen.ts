import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { describeHeadline } from '@/calculators/core/describeResult';
import { resolveDynamic, type Section } from '@/calculators/core/fields';
import { listActiveFields } from '@/calculators/core/formLayout';
import type { CalculationResult } from '@/calculators/core/result';
import type { Draft } from '@/stores/draftStore';
import { getDraftFingerprint } from '@/stores/draftValues';

import { useTypedReportTitle } from '../report/useReportTitle';
import { useAppEnvironment, useShowToast } from '../useAppEnvironment';
import { useFormatter } from '../useFormatter';
import { useCalculatorForm, type CalculatorFormOptions } from './useCalculatorForm';
import { useFieldFocus } from './useFieldFocus';
import { useScrollToView } from './useScrollToView';

export function useCalculatorScreen(options: CalculatorFormOptions) {
  const { definition, draftId, savedInputs } = options;
  const { services, toastStore } = useAppEnvironment();
  const { t, formatValue, formatLabeledValue } = useFormatter();
  const showToast = useShowToast();
  const { form, resultStore, conductorSources, changeValues, createDraft, refreshDraft } =
    useCalculatorForm(options);
  const { clearReportTitle } = useTypedReportTitle();
  const fieldFocus = useFieldFocus();
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView();
  const resultRef = useRef<View>(null);
  const [openSections, setOpenSections] = useState<readonly Section[]>([]);
  // A new object for each request, so that the same field can be requested twice.
  const [focusRequest, setFocusRequest] = useState<{ name: string }>();

  const focusField = useEffectEvent((name: string) => {
    fieldFocus.inputs.get(name)?.focus();
    scrollToView(fieldFocus.containers.get(name));
  });
  // Runs after the render that opens the section of the field.
  useEffect(() => {
    if (focusRequest) focusField(focusRequest.name);
  }, [focusRequest]);

  function scrollToResult() {
    // A new result is mounted by the next frame.
    requestAnimationFrame(() => scrollToView(resultRef.current));
  }

  // A toast about this form, and its Undo, would be out of context on any other screen.
  useFocusEffect(useCallback(() => toastStore.getState().hideToast, [toastStore]));

  function setSectionOpen(section: Section, isOpen: boolean) {
    setOpenSections((sections) => [
      ...sections.filter((other) => other !== section),
      ...(isOpen ? [section] : []),
    ]);
  }

  function showResult(result: CalculationResult) {
    // A title names one result, and must not head the report of another.
    const previous = resultStore.getState();
    if (!previous.result || previous.isOutdated) clearReportTitle();
    resultStore
      .getState()
      .setResult(result, getDraftFingerprint(definition.sections, form.getValues()));
    Keyboard.dismiss();
    fieldFocus.focusStore.getState().clearFocus();
    // The scroll view moves itself while the keyboard closes, which would undo an earlier scroll.
    void KeyboardController.dismiss().then(scrollToResult);
    services.haptics.signalSuccess();

    const { headline, status } = result;
    const summary = [
      t('calculator.calculated'),
      formatValue(headline.label),
      formatValue(describeHeadline(headline)),
      ...(status ? [t(`common.status.${status}`)] : []),
    ];
    showToast({ text: t('calculator.calculated'), announcement: summary.join('. ') });
  }

  function showErrors(errors: FieldErrors<Draft>) {
    resultStore.getState().clearResult();
    // An earlier toast could cover the error.
    toastStore.getState().hideToast();
    services.haptics.signalError();

    const invalidFields = listActiveFields(definition.sections, form.getValues()).filter(
      ({ name }) => errors[name],
    );
    for (const section of definition.sections) {
      if (section.fields.some((field) => invalidFields.includes(field)))
        setSectionOpen(section, true);
    }
    const [firstField] = invalidFields;
    if (!firstField) return;
    setFocusRequest({ name: firstField.name });
    AccessibilityInfo.announceForAccessibility(
      formatLabeledValue(
        t(resolveDynamic(firstField.labelKey, form.getValues())),
        errors[firstField.name]?.message ?? '',
      ),
    );
  }

  function replaceDraft(draft: Draft) {
    form.reset(refreshDraft(draft));
    resultStore.getState().clearResult();
    setOpenSections([]);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function resetForm() {
    const previousDraft = form.getValues();
    replaceDraft(createDraft(savedInputs ?? {}));
    showToast({
      text: t(savedInputs ? 'calculator.savedInputsRestored' : 'calculator.formCleared'),
      action: { label: t('common.undo'), onPress: () => replaceDraft(previousDraft) },
    });
  }

  return {
    definition,
    draftId,
    form,
    resultStore,
    conductorSources,
    fieldFocus,
    refs: { scrollViewRef, contentRef, resultRef },
    openSections,
    setSectionOpen,
    changeValues,
    createDraft,
    resetForm,
    calculate: () => void form.handleSubmit(showResult, showErrors)(),
    fillExample: () => replaceDraft(createDraft(definition.exampleValues)),
    scrollToResult,
  };
}

export type CalculatorController = ReturnType<typeof useCalculatorScreen>;

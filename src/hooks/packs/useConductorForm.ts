import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ConductorValues } from '@/cable-packs/cablePack';
import { createConductorFormSchema, type ConductorEntry } from '@/cable-packs/conductorForm';

import { useFormatter } from '../useFormatter';

const TEXT_FIELD_NAMES = ['size', 'resistance', 'reactance', 'ampacity'] as const;

export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

interface ConductorFormOptions {
  /** The entry that the form is compared with before it closes. */
  originalEntry: ConductorEntry;
  /** Text typed before the app last quit. */
  restoredEntry?: ConductorEntry;
  onSubmit: (values: ConductorValues, entry: ConductorEntry) => void;
  onClose: () => void;
}

/** The form of one conductor row. It asks before typed values are discarded. */
export function useConductorForm(options: ConductorFormOptions) {
  const { originalEntry, restoredEntry, onSubmit, onClose } = options;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({
    defaultValues: restoredEntry ?? originalEntry,
    resolver: zodResolver(createConductorFormSchema(useFormatter())),
  });

  function hasEdits(): boolean {
    const entry = form.getValues();
    const isBlank = TEXT_FIELD_NAMES.every((name) => entry[name].trim() === '');
    const names = [...TEXT_FIELD_NAMES, 'sizeSystem', 'material', 'impedanceUnit'] as const;
    return !isBlank && names.some((name) => entry[name] !== originalEntry[name]);
  }

  function submitValues(values: ConductorValues) {
    if (hasEdits()) onSubmit(values, form.getValues());
    else onClose();
  }

  function discard() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return {
    form,
    isConfirmingDiscard,
    submit: () => void form.handleSubmit(submitValues)(),
    requestClose: () => (hasEdits() ? setIsConfirmingDiscard(true) : discard()),
    keepEditing: () => setIsConfirmingDiscard(false),
    discard,
  };
}

export type ConductorFormController = ReturnType<typeof useConductorForm>;

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ProjectChoice } from '@/storage/projectRepository';
import { recordFieldsSchema, type RecordFields } from '@/storage/savedWorkFields';

import { useAppEnvironment } from '../useAppEnvironment';

/** The title, project and favorite mark of a record, as a sheet edits them. */
export function useRecordForm(initialFields: Omit<RecordFields, 'newProjectName'>) {
  const { services } = useAppEnvironment();
  // Ids are fixed while the sheet is open, so a repeated submit cannot create a second row.
  const [newIds] = useState(() => ({ record: services.createId(), project: services.createId() }));
  const form = useForm<RecordFields>({
    defaultValues: { ...initialFields, newProjectName: null },
    resolver: zodResolver(recordFieldsSchema),
  });

  function getProjectChoice({ projectId, newProjectName }: RecordFields): ProjectChoice {
    if (newProjectName !== null) return { type: 'new', id: newIds.project, name: newProjectName };
    return projectId === null ? { type: 'none' } : { type: 'existing', id: projectId };
  }

  function hasTypedText(): boolean {
    const { title, newProjectName } = form.getValues();
    return title !== form.formState.defaultValues?.title || Boolean(newProjectName);
  }

  return { form, newRecordId: newIds.record, getProjectChoice, hasTypedText };
}

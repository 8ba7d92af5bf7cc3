import { useCallback, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useDatabaseQuery } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import type { Database } from '@/services/database';
import { findProject, listProjects } from '@/storage/projectRepository';
import type { RecordFields } from '@/storage/savedWorkFields';

import { Chip, ChipGroup } from '../common/Chip';
import { LabeledControl } from '../common/LabeledControl';
import { LabeledInput } from '../common/LabeledInput';
import { ThemedText } from '../common/ThemedText';
import { FormInput } from './FormInput';

const CHIP_COUNT = 4;

/** The most recent projects that match `query`, and the selected one wherever it ranks. */
function readProjectChips(database: Database, query: string, selectedId: string | null) {
  const matches = listProjects(database, query, { offset: 0, limit: CHIP_COUNT + 1 });
  const projects = matches.slice(0, CHIP_COUNT);
  const isSelectedListed = selectedId === null || projects.some(({ id }) => id === selectedId);
  const selected = isSelectedListed ? undefined : findProject(database, selectedId);
  return { projects: selected ? [selected, ...projects] : projects, matchCount: matches.length };
}

export function ProjectSelector({ form }: { form: UseFormReturn<RecordFields> }) {
  const { t } = useFormatter();
  const { control } = form;
  const projectId = useWatch({ control, name: 'projectId' });
  const isCreating = useWatch({ control, name: 'newProjectName' }) !== null;
  /** Undefined while the search input is hidden. */
  const [query, setQuery] = useState<string>();
  const { projects, matchCount } = useDatabaseQuery(
    useCallback(
      (database: Database) => readProjectChips(database, query ?? '', projectId),
      [query, projectId],
    ),
  );

  function selectProject(selectedId: string | null) {
    form.setValue('projectId', selectedId);
    form.setValue('newProjectName', null);
    form.clearErrors('newProjectName');
    setQuery(undefined);
  }

  function startNewProject() {
    form.setValue('newProjectName', query ?? '');
    setQuery(undefined);
  }

  const label = t('savedWork.form.project');
  const chips = (
    <ChipGroup label={label}>
      {[{ id: null, name: t('savedWork.form.none') }, ...projects].map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={!isCreating && id === projectId}
          onPress={() => selectProject(id)}
        />
      ))}
      {query === undefined && !isCreating && matchCount > CHIP_COUNT && (
        <Chip icon="search" label={t('savedWork.form.findProject')} onPress={() => setQuery('')} />
      )}
      <Chip
        icon="add"
        label={t('savedWork.form.newProject')}
        isSelected={isCreating || undefined}
        onPress={isCreating ? () => selectProject(projectId) : startNewProject}
      />
    </ChipGroup>
  );
  if (query === undefined && !isCreating)
    return <LabeledControl label={label}>{chips}</LabeledControl>;

  // The input precedes the chips, where the keyboard cannot cover it.
  return (
    <>
      {isCreating ? (
        <FormInput
          autoFocus
          control={control}
          name="newProjectName"
          label={t('savedWork.form.projectName')}
          requiredText={t('savedWork.form.nameRequired')}
        />
      ) : (
        <LabeledInput
          autoFocus
          autoCorrect={false}
          label={t('savedWork.form.findProject')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {!isCreating && matchCount === 0 && (
        <ThemedText variant="caption" color="textTertiary">
          {t('savedWork.noMatch.projects.title')}
        </ThemedText>
      )}
      {chips}
    </>
  );
}

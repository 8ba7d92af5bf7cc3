import { useCallback, useState } from 'react';

import type { Database } from '@/services/database';
import { listProjectCalculations } from '@/storage/calculationSummaries';
import { deleteProject, findProject, type PageRange } from '@/storage/projectRepository';

import { useShowToast } from '../useAppEnvironment';
import { useAppNavigation } from '../useAppNavigation';
import { useDatabaseQuery, useDatabaseWrite } from '../useDatabase';
import { useFormatter } from '../useFormatter';

type ProjectSheet = { type: 'edit' } | { type: 'delete'; errorText?: string };

export function useProjectScreen(projectId: string) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const writeDatabase = useDatabaseWrite('savedWork');
  const [sheet, setSheet] = useState<ProjectSheet>();
  const project = useDatabaseQuery(
    useCallback((database: Database) => findProject(database, projectId), [projectId]),
  );
  const readPage = useCallback(
    (database: Database, range: PageRange) => listProjectCalculations(database, projectId, range),
    [projectId],
  );

  function confirmDelete() {
    const outcome = writeDatabase((database) => deleteProject(database, projectId));
    if (!outcome.ok) {
      setSheet({ type: 'delete', errorText: outcome.errorText });
      return;
    }
    setSheet(undefined);
    navigation.goBack();
    showToast({ text: t('savedWork.project.deleted') });
  }

  return {
    project,
    readPage,
    sheet,
    setSheet,
    confirmDelete,
    exportProject: () =>
      navigation.navigate('ReportPreview', { source: { type: 'project', projectId } }),
  };
}

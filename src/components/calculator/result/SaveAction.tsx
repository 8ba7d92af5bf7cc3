import { useCallback, useState } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import type { Database } from '@/services/database';
import { findTitleWithInputs } from '@/storage/calculationRepository';

import { SaveSheet } from '../../saved-work/SaveSheet';
import { ActionTile, type ResultActionProps } from './ActionTile';

export function SaveAction({ calculatorId, result, recordId, isDisabled }: ResultActionProps) {
  const { t } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const duplicateTitle = useDatabaseQuery(
    useCallback(
      (database: Database) => findTitleWithInputs(database, calculatorId, result.formValues),
      [calculatorId, result],
    ),
  );
  return (
    <>
      <ActionTile
        icon={duplicateTitle === undefined ? 'bookmark-outline' : 'bookmark'}
        label={t('common.save')}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SaveSheet
          calculatorId={calculatorId}
          result={result}
          recordId={recordId}
          duplicateTitle={duplicateTitle}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import { useCallback } from 'react';

import type { CalculatorDefinition } from '@/calculators/core/definition';
import { findCalculator } from '@/calculators/registry';
import type { SavedCalculation } from '@/calculators/savedCalculation';
import { CalculatorView } from '@/components/calculator/CalculatorView';
import { RecordBanner } from '@/components/saved-work/RecordBanner';
import { UnavailableRecord } from '@/components/saved-work/UnavailableRecord';
import { useCalculatorScreen } from '@/hooks/calculator/useCalculatorScreen';
import { getRecordDraftId } from '@/hooks/saved-work/useRecordDraft';
import { useDatabaseQuery } from '@/hooks/useDatabase';
import type { ScreenProps } from '@/navigation/routes';
import type { Database } from '@/services/database';
import { findCalculation } from '@/storage/calculationRepository';

interface RecordCalculatorProps {
  definition: CalculatorDefinition;
  record: SavedCalculation;
}

function RecordCalculator({ definition, record }: RecordCalculatorProps) {
  const controller = useCalculatorScreen({
    definition,
    draftId: getRecordDraftId(record.id),
    savedInputs: record.inputs,
  });
  return (
    <CalculatorView controller={controller} recordId={record.id}>
      <RecordBanner record={record} />
    </CalculatorView>
  );
}

export function SavedCalculationScreen({ route }: ScreenProps<'SavedCalculation'>) {
  const { recordId } = route.params;
  const record = useDatabaseQuery(
    useCallback((database: Database) => findCalculation(database, recordId), [recordId]),
  );
  const definition = record?.isReadable ? findCalculator(record.calculatorId) : undefined;
  if (!record?.isReadable || !definition) return <UnavailableRecord record={record} />;
  // Save as new gives the route another record, which starts from its own saved inputs.
  return <RecordCalculator key={recordId} definition={definition} record={record} />;
}

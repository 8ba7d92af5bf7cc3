import { MAXIMUM_CALCULATION_COUNT, type ReportProblem } from '@/storage/buildReport';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatter } from '@/hooks/useFormatter';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tones';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScreenScrollView } from '../common/Screen';

const APPEARANCES: Record<ReportProblem, { icon: IconName; tone: Tone }> = {
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  unreadable: { icon: 'alert-circle-outline', tone: 'danger' },
  invalidInputs: { icon: 'create-outline', tone: 'warning' },
  unknownCalculator: { icon: 'arrow-up-circle-outline', tone: 'info' },
  tooLarge: { icon: 'documents-outline', tone: 'warning' },
  missing: { icon: 'trash-outline', tone: 'neutral' },
  empty: { icon: 'document-text-outline', tone: 'accent' },
};

interface ReportProblemViewProps {
  problem: ReportProblem;
  onRetry: () => void;
}

export function ReportProblemView({ problem, onRetry }: ReportProblemViewProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const key = `report.preview.problems.${problem}` as const;
  return (
    <ScreenScrollView>
      <EmptyState
        {...APPEARANCES[problem]}
        title={t(`${key}.title`)}
        message={t(`${key}.message`, { limit: MAXIMUM_CALCULATION_COUNT })}
      >
        {problem === 'failed' ? (
          <Button label={t('common.retry')} onPress={onRetry} />
        ) : (
          <Button
            variant="secondary"
            label={t('report.preview.goBack')}
            onPress={() => navigation.goBack()}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}

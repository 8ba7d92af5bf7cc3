import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ReportProgress } from '@/storage/buildReport';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { EmptyState } from '../common/EmptyState';
import { GaugeBar } from '../common/GaugeBar';
import { ScreenScrollView } from '../common/Screen';

/** Shows a spinner until a build has taken long enough to report its `progress`. */
export function ReportProgressView({ progress }: { progress?: ReportProgress }) {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const title = t('report.preview.preparing');
  if (!progress) {
    return (
      <ActivityIndicator
        aria-label={title}
        size="large"
        color={colors.accent}
        style={styles.fill}
      />
    );
  }

  const { completedCount, totalCount } = progress;
  return (
    <ScreenScrollView>
      <EmptyState
        icon="documents-outline"
        title={title}
        message={t('report.preview.progress', { completed: completedCount, total: totalCount })}
      >
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={completedCount}
        >
          <GaugeBar
            status="pass"
            gauge={{ start: 0, end: completedCount / totalCount, marks: [] }}
          />
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

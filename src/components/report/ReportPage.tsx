import { StyleSheet, View } from 'react-native';

import type { ReadyReport } from '@/storage/buildReport';
import { useAppEnvironment } from '@/hooks/useAppEnvironment';
import { lightColors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/metrics';

import { useColumnStyle } from '../common/Screen';

/** The report as a sheet of paper, which is white in both themes. */
export function ReportPage({ report: { html, title } }: { report: ReadyReport }) {
  const { ReportPreview } = useAppEnvironment().services;
  return (
    <View style={[useColumnStyle(), styles.column]}>
      <View style={styles.page}>
        <ReportPreview html={html} title={title} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingTop: spacing.md },
  page: {
    flex: 1,
    // Narrower side margins than other screens have leave the report's tables more room.
    marginHorizontal: -spacing.sm,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: lightColors.cardBackground,
    boxShadow: shadows.card,
  },
});

import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import type { Project } from '@/storage/projectRepository';
import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { borderWidths, radii, sizes, spacing } from '@/theme/metrics';

import { Card, ListCard } from '../common/Card';
import { ExpandableText } from '../common/ExpandableText';
import { GroupLabel } from '../common/GroupLabel';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ThemedText } from '../common/ThemedText';

interface StatisticProps {
  name: 'calculations' | 'failedChecks' | 'warnings';
  count: number;
  /** Marks a count above zero. */
  alert?: { icon: IconName; color: ColorName };
}

function Statistic({ name, count, alert }: StatisticProps) {
  const styles = useStyles();
  const { t, formatValue, formatLabeledValue } = useFormatter();
  const label = t(`savedWork.project.counts.${name}`, { count });
  const activeAlert = count > 0 ? alert : undefined;
  return (
    <View accessible aria-label={formatLabeledValue(label, count)} style={styles.statistic}>
      <View style={styles.count}>
        <ThemedText variant="title" color={activeAlert?.color ?? 'resultText'}>
          {formatValue(count)}
        </ThemedText>
        {activeAlert && <Icon name={activeAlert.icon} size="medium" color={activeAlert.color} />}
      </View>
      <ThemedText variant="caption" color="resultCaption">
        {label}
      </ThemedText>
    </View>
  );
}

export function ProjectOverview({ project, onEdit }: { project: Project; onEdit: () => void }) {
  const styles = useStyles();
  const { t } = useFormatter();
  return (
    <View style={styles.overview}>
      <View style={styles.panel}>
        <ThemedText role="heading" variant="title" color="resultText">
          {project.name}
        </ThemedText>
        <View style={styles.statistics}>
          <Statistic name="calculations" count={project.calculationCount} />
          <Statistic
            name="failedChecks"
            count={project.failedCheckCount}
            alert={{ icon: 'close-circle', color: 'failedResultLabel' }}
          />
          <Statistic
            name="warnings"
            count={project.warningCount}
            alert={{ icon: 'warning', color: 'resultWarningLabel' }}
          />
        </View>
      </View>
      {project.notes ? (
        <Card title={t('savedWork.form.notes')}>
          <ExpandableText text={project.notes} />
        </Card>
      ) : (
        <ListCard>
          <ListRow icon="create-outline" title={t('savedWork.project.addNotes')} onPress={onEdit} />
        </ListCard>
      )}
      {project.calculationCount > 0 && (
        <GroupLabel>{t('savedWork.project.calculations')}</GroupLabel>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overview: { gap: spacing.md },
  panel: {
    gap: spacing.md,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.resultBackground,
  },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.resultDivider,
  },
  statistic: { flexGrow: 1, minWidth: sizes.highlightMinimumWidth, maxWidth: '100%' },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

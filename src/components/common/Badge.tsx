import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { CheckStatus, DataSource } from '@/calculators/core/result';
import { useFormatter } from '@/hooks/useFormatter';
import { ColorSchemeContext, useBackgroundStyle } from '@/hooks/useTheme';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';
import { STATUS_APPEARANCES, TONES, type Tone } from '@/theme/tones';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const Badge = memo(function Badge({ label, icon, tone }: BadgeProps) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, useBackgroundStyle(background)]}>
      <Icon name={icon} size="small" color={foreground} />
      <ThemedText variant="label" color={foreground}>
        {label}
      </ThemedText>
    </View>
  );
});

export function CheckStatusBadge({ status, label }: { status: CheckStatus; label?: string }) {
  const { t } = useFormatter();
  return <Badge {...STATUS_APPEARANCES[status]} label={label ?? t(`common.status.${status}`)} />;
}

export const PACK_DELETED_APPEARANCE = { tone: 'neutral', icon: 'trash' } as const;

export const DATA_SOURCE_APPEARANCES = {
  example: { tone: 'info', icon: 'information-circle' },
  unverified: { tone: 'warning', icon: 'help-circle' },
} as const;

export function DataSourceBadge({ dataSource }: { dataSource: DataSource }) {
  const { t } = useFormatter();
  if (dataSource === 'none') return null;
  return (
    <Badge {...DATA_SOURCE_APPEARANCES[dataSource]} label={t(`common.dataSource.${dataSource}`)} />
  );
}

export function PackDeletedBadge() {
  const { t } = useFormatter();
  return <Badge {...PACK_DELETED_APPEARANCE} label={t('common.packDeleted')} />;
}

export function BadgeRow({ children, style }: { children: ReactNode; style?: ViewStyle }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

export function BadgeList({ badges }: { badges: BadgeProps[] }) {
  if (badges.length === 0) return null;
  return (
    <BadgeRow>
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </BadgeRow>
  );
}

/** The dark theme's tints would vanish into a result card, which is dark in both themes. */
export function ResultCardColorScheme({ children }: { children: ReactNode }) {
  return <ColorSchemeContext value="light">{children}</ColorSchemeContext>;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});

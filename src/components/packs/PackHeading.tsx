import { StyleSheet, View } from 'react-native';

import type { CablePackSummary } from '@/cable-packs/cablePack';
import { describeConductorCount, formatPackDetails } from '@/cable-packs/describePack';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsTextLarge } from '@/hooks/useWindowClass';
import { spacing } from '@/theme/metrics';

import { Badge, BadgeRow, DataSourceBadge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';

export function PackBadges({ verification }: Pick<CablePackSummary, 'verification'>) {
  const { t } = useFormatter();
  return (
    <BadgeRow>
      <DataSourceBadge dataSource={verification} />
      {verification === 'example' && (
        <Badge tone="neutral" icon="lock-closed" label={t('packs.list.readOnly')} />
      )}
    </BadgeRow>
  );
}

/** The name, size and data source of a pack. */
export function PackHeading({ pack }: { pack: CablePackSummary }) {
  const formatter = useFormatter();
  const { formatValue } = formatter;
  const isTextLarge = useIsTextLarge();
  const isExample = pack.verification === 'example';
  return (
    <View style={styles.heading}>
      {!isTextLarge && <IconTile icon="layers-outline" tone={isExample ? 'info' : 'accent'} />}
      <View style={styles.texts}>
        <ThemedText variant="heading">{formatPackDetails(pack, formatter).name}</ThemedText>
        <ThemedText variant="caption" color="textTertiary" style={styles.count}>
          {formatValue(describeConductorCount(pack.conductorCount))}
        </ThemedText>
        <PackBadges verification={pack.verification} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  count: { marginBottom: spacing.sm },
});

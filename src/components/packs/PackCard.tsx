import { StyleSheet, View } from 'react-native';

import type { CablePackSummary } from '@/cable-packs/cablePack';
import { describeConductorCount, formatPackDetails } from '@/cable-packs/describePack';
import type { CablePacksController } from '@/hooks/packs/useCablePacksScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { PackHeading } from './PackHeading';

interface PackCardProps {
  pack: CablePackSummary;
  controller: CablePacksController;
}

export function PackCard({ pack, controller }: PackCardProps) {
  const formatter = useFormatter();
  const { t, formatValue } = formatter;
  const { name } = formatPackDetails(pack, formatter);
  const nameAction = (action: string) => t('packs.list.actionOf', { action, name });
  const items = [
    name,
    describeConductorCount(pack.conductorCount),
    t(`common.dataSource.${pack.verification}`),
  ];
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={formatValue({ items })}
        style={styles.summary}
        onPress={() => controller.openPack(pack.id)}
      >
        <PackHeading pack={pack} />
        <Icon name="chevron-forward" size="medium" color="textTertiary" />
      </Touchable>
      <Divider />
      <View style={styles.actions}>
        <TextButton
          icon="copy-outline"
          label={t('common.duplicate')}
          aria-label={nameAction(t('common.duplicate'))}
          onPress={() => controller.editCopy(pack.id)}
        />
        <TextButton
          icon="share-outline"
          label={t('packs.list.export')}
          aria-label={nameAction(t('packs.list.export'))}
          disabled={controller.isExporting}
          onPress={() => controller.exportPack(pack.id)}
        />
        {pack.verification === 'unverified' && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={nameAction(t('common.delete'))}
            style={styles.delete}
            onPress={() => controller.requestDeletion(pack)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  delete: { marginLeft: 'auto', marginRight: -spacing.md },
});

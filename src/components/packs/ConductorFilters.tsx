import { StyleSheet, View } from 'react-native';

import { MATERIAL_FILTERS, type SizeFilter } from '@/cable-packs/conductorFilter';
import { formatPackDetails } from '@/cable-packs/describePack';
import type { ConductorSheetController } from '@/hooks/packs/useConductorSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/theme/metrics';

import { DataSourceBadge } from '../common/Badge';
import { Chip, ChipGroup } from '../common/Chip';
import { SegmentedControl } from '../common/SegmentedControl';
import { SplitRow } from '../common/SplitRow';
import { TextButton } from '../common/TextButton';

const ROW_SIZE_FILTERS: SizeFilter[] = ['all', 'AWG', 'kcmil', 'mm2'];
/** Sizing must not stop at 4/0, where AWG continues as kcmil. */
const PACK_SIZE_FILTERS: SizeFilter[] = ['all', 'awgAndKcmil', 'mm2'];

interface ConductorFiltersProps {
  controller: ConductorSheetController;
  isPackSelection: boolean;
  onCreatePack: () => void;
  onEnterConductor: () => void;
}

export function ConductorFilters(props: ConductorFiltersProps) {
  const { controller, isPackSelection, onCreatePack, onEnterConductor } = props;
  const { packs, pack, filter, showPack, setFilter } = controller;
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <View style={styles.filters}>
      <ChipGroup label={t('packs.selector.pack')}>
        {packs.map((option) => (
          <Chip
            key={option.id}
            label={formatPackDetails(option, formatter).name}
            isSelected={option === pack}
            onPress={() => showPack(option.id)}
          />
        ))}
        <Chip icon="add" label={t('packs.newPack')} onPress={onCreatePack} />
      </ChipGroup>
      <View style={styles.segments}>
        <SegmentedControl
          label={t('packs.row.material')}
          options={MATERIAL_FILTERS.map((value) => ({
            value,
            label: t(value === 'all' ? 'packs.selector.allMaterials' : `common.materials.${value}`),
          }))}
          value={filter.material}
          onChange={(material) => setFilter({ ...filter, material })}
        />
        <SegmentedControl
          label={t('packs.row.sizeSystem')}
          options={(isPackSelection ? PACK_SIZE_FILTERS : ROW_SIZE_FILTERS).map((value) => ({
            value,
            label: t(`packs.sizes.${value}`),
          }))}
          value={filter.size}
          onChange={(size) => setFilter({ ...filter, size })}
        />
        <SplitRow>
          {pack && <DataSourceBadge dataSource={pack.verification} />}
          <TextButton
            icon="create-outline"
            label={t('packs.selector.enterConductor')}
            onPress={onEnterConductor}
          />
        </SplitRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingTop: spacing.xs },
  segments: { gap: spacing.sm },
});

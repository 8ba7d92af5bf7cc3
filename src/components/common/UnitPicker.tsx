import { useState } from 'react';
import { Keyboard } from 'react-native';

import { UNITS, type UnitId } from '@/calculators/core/units';
import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { unitConversion } from '@/i18n/locales/en/unitConversion';
import { radii, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** The fixed unit at the end of an input. */
export function UnitLabel({ unit }: { unit: UnitId }) {
  return (
    <ThemedText color="textTertiary" style={useStyles().label}>
      {UNITS[unit].symbol}
    </ThemedText>
  );
}

function hasUnitName(unit: string): unit is keyof typeof unitConversion.units {
  return unit in unitConversion.units;
}

interface UnitPickerProps<Unit extends UnitId> {
  fieldLabel: string;
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** The selectable unit at the end of an input. */
export function UnitPicker<Unit extends UnitId>({
  fieldLabel,
  units,
  value,
  onChange,
}: UnitPickerProps<Unit>) {
  const styles = useStyles();
  const { t, formatLabeledValue } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('calculator.unitOf', { label: fieldLabel });
  const { symbol } = UNITS[value];
  const getUnitName = (unit: UnitId) =>
    hasUnitName(unit) ? t(`unitConversion.units.${unit}`) : undefined;
  return (
    <>
      <Touchable
        aria-label={formatLabeledValue(label, symbol)}
        style={styles.picker}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <ThemedText variant="caption" weight="semibold" color="textSecondary">
          {symbol}
        </ThemedText>
        <Icon name="chevron-down" size="small" color="textSecondary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          label={t('calculator.chooseUnit')}
          options={units.map((unit) => ({
            value: unit,
            label: UNITS[unit].symbol,
            description: getUnitName(unit),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { flexShrink: 0, paddingRight: spacing.md },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    marginRight: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.insetBackground,
  },
}));

import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, sizes, spacing } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { HEADER_MAXIMUM_FONT_SCALE } from './ScreenHeader';
import { ThemedTextInput } from './ThemedTextInput';

const MAXIMUM_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useFormatter();
  // The results of the first keystroke are painted before its clear button.
  const isClearable = useDeferredValue(value !== '');
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textTertiary" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAXIMUM_QUERY_LENGTH}
        maxFontSizeMultiplier={HEADER_MAXIMUM_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {isClearable && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textTertiary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.cardBackground,
  },
  input: { fontSize: TEXT_VARIANTS.body.style.fontSize },
}));

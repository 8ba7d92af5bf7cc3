import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/useWindowClass';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, icon, tone, trailing, ...props }: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...props}
      style={styles.row}
    >
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <ThemedText weight="semibold" color={tone === 'danger' ? 'danger' : 'textPrimary'}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="caption" color="textTertiary">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {trailing === undefined ? (
        <Icon name="chevron-forward" size="medium" color="textTertiary" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});

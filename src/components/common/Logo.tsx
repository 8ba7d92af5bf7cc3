import { Image, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import logoImage from '../../../assets/logo.png';
import { ThemedText } from './ThemedText';

export function Logo({ isCompact = false }: { isCompact?: boolean }) {
  const variant = isCompact ? 'header' : 'title';
  return (
    <View style={styles.logo}>
      <Image aria-hidden source={logoImage} style={styles.mark} />
      <ThemedText role="heading" variant={variant} maxFontSizeMultiplier={1}>
        Kilo
        <ThemedText variant={variant} color="accent">
          var
        </ThemedText>
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mark: { width: sizes.touchTarget, height: sizes.touchTarget },
});

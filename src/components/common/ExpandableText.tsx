import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

export const COLLAPSED_LINE_COUNT = 2;

interface ShowMoreButtonProps {
  isExpanded: boolean;
  color?: ColorName;
  onPress: () => void;
}

/** Follows a text. Its touch target extends into the bottom padding of the enclosing card. */
export function ShowMoreButton({ isExpanded, color, onPress }: ShowMoreButtonProps) {
  const { t } = useFormatter();
  return (
    <TextButton
      label={t(isExpanded ? 'common.showLess' : 'common.showMore')}
      aria-expanded={isExpanded}
      color={color}
      onPress={onPress}
      style={styles.toggle}
    />
  );
}

/** Two lines of text, with "Show more" only if there is more. */
export function ExpandableText({ text, actionColor }: { text: string; actionColor?: ColorName }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState<number>();
  const [fullHeight, setFullHeight] = useState<number>();
  const isMeasured = visibleHeight !== undefined && fullHeight !== undefined;
  const isTextHidden = !isMeasured || Math.round(fullHeight - visibleHeight) > 0;

  return (
    <View>
      <View style={styles.clip}>
        <ThemedText
          color="textSecondary"
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        >
          {text}
        </ThemedText>
        <ThemedText
          aria-hidden
          style={styles.measuringCopy}
          onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}
        >
          {text}
        </ThemedText>
      </View>
      {(isExpanded || isTextHidden) && (
        <ShowMoreButton
          isExpanded={isExpanded}
          color={actionColor}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  measuringCopy: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
  toggle: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});

import { createStylesHook } from '@/hooks/useTheme';
import type { MatchingLine } from '@/storage/search/matchingLine';

import { ThemedText } from '../common/ThemedText';

/** An excerpt that shows why a search result matches. */
export function MatchText({ line }: { line: MatchingLine }) {
  const styles = useStyles();
  return (
    <ThemedText variant="caption" color="textSecondary" numberOfLines={2}>
      {line.before}
      <ThemedText variant="caption" weight="semibold" color="accent" style={styles.match}>
        {line.match}
      </ThemedText>
      {line.after}
    </ThemedText>
  );
}

const useStyles = createStylesHook((colors) => ({ match: { backgroundColor: colors.accentTint } }));

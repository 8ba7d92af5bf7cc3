import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsHeaderCollapsed } from '@/hooks/useWindowClass';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { useColumnStyle } from './Screen';
import { ThemedText } from './ThemedText';

interface HeaderPanelProps {
  leading: ReactNode;
  actions?: ReactNode;
  /** A second line, such as a search field. */
  children?: ReactNode;
}

/** The tinted panel at the top of every screen. */
export function HeaderPanel({ leading, actions, children }: HeaderPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCollapsed = useIsHeaderCollapsed();
  return (
    <View
      style={[
        styles.panel,
        { paddingTop: insets.top },
        isCollapsed && !children && styles.collapsed,
      ]}
    >
      <View style={[useColumnStyle(), styles.column]}>
        <View style={[styles.row, isCollapsed && styles.collapsed]}>
          <View style={styles.leading}>{leading}</View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

interface ScreenHeaderProps extends Omit<HeaderPanelProps, 'leading'> {
  title: string;
  overline?: string;
}

/** The header is pinned, so it grows less than the content does when text is enlarged. */
export const HEADER_MAXIMUM_FONT_SCALE = 1.3;

function BackButton() {
  const navigation = useNavigation();
  const { t } = useFormatter();
  return (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

export function ScreenHeader({ title, overline, ...panelProps }: ScreenHeaderProps) {
  const styles = useStyles();
  const leading = (
    <>
      <BackButton />
      <View style={styles.titles}>
        {overline !== undefined && (
          <ThemedText
            variant="overline"
            color="textTertiary"
            maxFontSizeMultiplier={HEADER_MAXIMUM_FONT_SCALE}
          >
            {overline}
          </ThemedText>
        )}
        <ThemedText
          role="heading"
          variant="header"
          maxFontSizeMultiplier={HEADER_MAXIMUM_FONT_SCALE}
        >
          {title}
        </ThemedText>
      </View>
    </>
  );
  return <HeaderPanel leading={leading} {...panelProps} />;
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.accentTint,
  },
  column: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  collapsed: { display: 'none' },
  titles: { flex: 1 },
}));

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';
import { borderWidths, radii, shadows, spacing } from '@/theme/metrics';

import { ThemedText } from './ThemedText';

interface CardProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <ThemedText role="heading" variant="heading">
          {title}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Puts a divider between its children. */
export function DividedRows({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of divided rows that bring their own vertical padding. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={useStyles().listCard}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.card,
  },
  listCard: { paddingVertical: 0 },
  divider: { height: borderWidths.thin, backgroundColor: colors.divider },
}));

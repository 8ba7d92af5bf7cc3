import {
  createContext,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useFormatter } from '@/hooks/useFormatter';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, sizes, spacing } from '@/theme/metrics';

import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

/** The action has a fixed width. */
const LABEL_MAXIMUM_FONT_SCALE = 1.3;

interface SwipeToDeleteProps {
  /** A list reuses this row for other records, which must not inherit a revealed Delete. */
  recordId: string;
  onDelete: (recordId: string) => void;
  /** `isSwiped` lets a card ignore the touch that swipes it, or closes it again. */
  renderCard: (isSwiped: boolean) => ReactNode;
}

/** Carries what changes past Swipeable, which costs as much to render as the card inside it. */
const RowContext = createContext<(SwipeToDeleteProps & { isSwiped: boolean }) | null>(null);

function RowCard() {
  const { renderCard, isSwiped } = useRequiredContext(RowContext, 'RowContext');
  return renderCard(isSwiped);
}

function DeleteAction() {
  const styles = useStyles();
  const { t } = useFormatter();
  const { recordId, onDelete, isSwiped } = useRequiredContext(RowContext, 'RowContext');
  if (!isSwiped) return null;
  return (
    <Touchable
      aria-label={t('common.delete')}
      style={styles.action}
      onPress={() => onDelete(recordId)}
    >
      <Icon name="trash-outline" color="onAccent" />
      <ThemedText
        variant="label"
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={LABEL_MAXIMUM_FONT_SCALE}
      >
        {t('common.delete')}
      </ThemedText>
    </Touchable>
  );
}

/** Reveals Delete when its card is swiped to the left. */
export function SwipeToDelete(props: SwipeToDeleteProps) {
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);

  const hideDeleteAction = useEffectEvent(() => {
    if (!isSwiped) return;
    swipeableRef.current?.reset();
    setIsSwiped(false);
  });
  useLayoutEffect(() => () => hideDeleteAction(), [props.recordId]);

  const swipeable = useMemo(
    () => (
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={styles.container}
        renderRightActions={() => (
          <View style={styles.actionSlot}>
            <DeleteAction />
          </View>
        )}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <RowCard />
      </Swipeable>
    ),
    [styles],
  );

  return <RowContext value={{ ...props, isSwiped }}>{swipeable}</RowContext>;
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'visible' },
  actionSlot: { width: sizes.swipeAction + spacing.sm, paddingLeft: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));

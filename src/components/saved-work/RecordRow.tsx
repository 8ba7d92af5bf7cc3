import { memo, useCallback, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, sizes, spacing } from '@/theme/metrics';

import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { RecordCard, type RecordCardProps } from './RecordCard';

/** The action has a fixed width. */
const LABEL_MAXIMUM_FONT_SCALE = 1.3;

function DeleteAction({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { t } = useFormatter();
  return (
    <Touchable aria-label={t('common.delete')} style={styles.action} onPress={onPress}>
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

interface RecordRowProps extends RecordCardProps {
  onDelete: (recordId: string) => void;
}

/** Every read of a list yields new objects, so records are compared by content. */
function arePropsEqual(previous: RecordRowProps, next: RecordRowProps): boolean {
  return (
    previous.caption === next.caption &&
    previous.onOpen === next.onOpen &&
    previous.onDelete === next.onDelete &&
    previous.onShowActions === next.onShowActions &&
    JSON.stringify(previous.record) === JSON.stringify(next.record)
  );
}

/** A record card that reveals Delete when it is swiped to the left. */
export const RecordRow = memo(function RecordRow(props: RecordRowProps) {
  const { record, caption, onOpen, onShowActions, onDelete } = props;
  const styles = useStyles();
  // The touch that swipes the card, or closes it again, does not also press it.
  const [isSwiped, setIsSwiped] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);
  // New callbacks would make Swipeable build and attach its gestures again.
  const markSwiped = useCallback(() => setIsSwiped(true), []);
  const markClosed = useCallback(() => setIsSwiped(false), []);

  // The list reuses this row for another record, which must not inherit a revealed Delete.
  const hideDeleteAction = useEffectEvent(() => {
    if (!isSwiped) return;
    swipeableRef.current?.reset();
    markClosed();
  });
  useLayoutEffect(() => () => hideDeleteAction(), [record.id]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={styles.actionSlot}>
          {isSwiped && <DeleteAction onPress={() => onDelete(record.id)} />}
        </View>
      )}
      onSwipeableOpenStartDrag={markSwiped}
      onSwipeableClose={markClosed}
    >
      <RecordCard
        record={record}
        caption={caption}
        onOpen={(recordId) => !isSwiped && onOpen(recordId)}
        onShowActions={() => !isSwiped && onShowActions(record)}
      />
    </Swipeable>
  );
}, arePropsEqual);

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

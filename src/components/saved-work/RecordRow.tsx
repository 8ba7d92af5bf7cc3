import { memo } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useFormatter } from '@/hooks/useFormatter';
import { createStylesHook } from '@/hooks/useTheme';
import { radii, sizes, spacing } from '@/theme/metrics';

import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { RecordCard, type RecordCardProps } from './RecordCard';

/** Hidden from screen readers, which reach Delete through the card's actions button. */
function DeleteAction({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const { t } = useFormatter();
  return (
    <View aria-hidden style={styles.actionSlot}>
      <Touchable tabIndex={-1} style={styles.action} onPress={onPress}>
        <Icon name="trash-outline" color="onAccent" />
        <ThemedText variant="label" color="onAccent" align="center">
          {t('common.delete')}
        </ThemedText>
      </Touchable>
    </View>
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
export const RecordRow = memo(function RecordRow({ onDelete, ...cardProps }: RecordRowProps) {
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => <DeleteAction onPress={() => onDelete(cardProps.record.id)} />}
    >
      <RecordCard {...cardProps} />
    </Swipeable>
  );
}, arePropsEqual);

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'visible' },
  actionSlot: { paddingLeft: spacing.sm },
  action: {
    flex: 1,
    width: sizes.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));

import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { DriveCard } from './DriveCard';
import { messages } from '../../i18n';
import { fixedColors, radius, SCREEN_MARGIN, spacing } from '../../theme';
import type { Drive } from '../../types/drive';
import { Icon, Text, Touchable } from '../ui';

interface DriveRowProps {
  drive: Drive;
  todayMs: number;
  /** True from the start of a swipe until the row has closed. */
  isOpen: boolean;
  onOpenChange: (driveId: string, isOpen: boolean) => void;
  onPress: (drive: Drive) => void;
  onDelete: (drive: Drive) => void;
}

/** A drive's card, which reveals Delete when swiped left. */
export const DriveRow = memo(function DriveRow({
  drive,
  todayMs,
  isOpen,
  onOpenChange,
  onPress,
  onDelete,
}: DriveRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasOpenRef = useRef(false);

  // A row that scrolls out of the rendered window is mounted closed when it returns.
  useEffect(() => () => onOpenChange(drive.id, false), [drive.id, onOpenChange]);

  useEffect(() => {
    if (wasOpenRef.current && !isOpen) swipeableRef.current?.close();
    wasOpenRef.current = isOpen;
  }, [isOpen]);

  function handlePress(): void {
    if (!isOpen) onPress(drive);
  }

  function handleDelete(): void {
    onOpenChange(drive.id, false);
    onDelete(drive);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => onOpenChange(drive.id, true)}
      onSwipeableWillOpen={() => onOpenChange(drive.id, true)}
      onSwipeableClose={() => onOpenChange(drive.id, false)}
      renderRightActions={() => <DeleteAction isVisible={isOpen} onPress={handleDelete} />}
    >
      <DriveCard drive={drive} todayMs={todayMs} onPress={handlePress} onDelete={handleDelete} />
    </ReanimatedSwipeable>
  );
});

interface DeleteActionProps {
  isVisible: boolean;
  onPress: () => void;
}

function DeleteAction({ isVisible, onPress }: DeleteActionProps): ReactElement {
  return (
    <Touchable
      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={onPress}
      style={[styles.action, !isVisible && styles.hidden]}
    >
      <Icon name="trash-outline" color="onFill" />
      <Text variant="caption" weight="semibold" color="onFill">
        {messages.log.delete}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  hidden: { opacity: 0 },
  action: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    // The card already ends `SCREEN_MARGIN` from the edge; this leaves a gap of `spacing.sm`.
    marginLeft: spacing.sm - SCREEN_MARGIN,
    marginRight: SCREEN_MARGIN,
    borderRadius: radius.card,
    backgroundColor: fixedColors.errorFill,
  },
});

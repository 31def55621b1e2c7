import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFontScale } from '@/components/common/useFontScale';
import { createThemedStyles } from '@/components/theme';
import { ROW_GAP } from '@/constants/layout';

const LABEL_WIDTH = 46;
const ACTION_PADDING = 48;

interface SwipeToDeleteProps {
  /** `isOpen` is true from the start of a drag until the row has closed. */
  children: (isOpen: boolean) => ReactNode;
  /** The row closes when this changes, which is when the list recycles it. */
  rowId: string;
  /** Called when a drag begins, so that the list can close the row that was open. */
  onOpenStart: (row: SwipeableMethods) => void;
  onDelete: () => void;
}

function DeleteAction({
  translation,
  onPress,
}: {
  translation: SharedValue<number>;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const width = LABEL_WIDTH * useFontScale() + ACTION_PADDING;
  // The row is translucent, so the action moves in beside it and is never behind it.
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + width }],
  }));
  return (
    // Hidden from screen readers, which get Delete as an action of the row.
    <Animated.View aria-hidden style={[styles.action, { width }, position]}>
      <Touchable label="Delete" focusable={false} onPress={onPress} style={styles.button}>
        <Icon glyph="trash-can-outline" color="onPrimary" />
        <Text variant="secondaryStrong" color="onPrimary">
          Delete
        </Text>
      </Touchable>
    </Animated.View>
  );
}

export function SwipeToDelete({
  rowId,
  onOpenStart,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const rowRef = useRef<SwipeableMethods>(null);
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const isOpen = openRowId === rowId;
  // The list has recycled this row for another item.
  if (openRowId !== null && !isOpen) setOpenRowId(null);

  useLayoutEffect(() => {
    const row = rowRef.current;
    if (isOpen) return () => row?.reset();
  }, [isOpen]);

  function handleOpenStart(): void {
    setOpenRowId(rowId);
    if (rowRef.current) onOpenStart(rowRef.current);
  }

  return (
    <ReanimatedSwipeable
      ref={rowRef}
      testID={`swipeable-${rowId}`}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={() => setOpenRowId(null)}
      renderRightActions={(_progress, translation) => (
        <DeleteAction translation={translation} onPress={onDelete} />
      )}
      containerStyle={styles.container}
    >
      {children(isOpen)}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginBottom: ROW_GAP },
  action: { paddingLeft: ROW_GAP },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));

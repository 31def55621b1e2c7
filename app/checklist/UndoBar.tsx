import { useEffect, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFontScale } from '@/components/common/useFontScale';
import { createThemedStyles } from '@/components/theme';
import { FADE_DURATION_MS, UNDO_DURATION_MS } from '@/constants/animations';
import { CONTROL_SIZE, RADIUS, SCREEN_PADDING } from '@/constants/layout';

const BAR_MARGIN = 10;
const FADE_IN = FadeIn.duration(FADE_DURATION_MS);

/** The space that content needs at its end to scroll clear of the bar. */
export function useUndoBarClearance(): number {
  return CONTROL_SIZE * useFontScale() + 2 * BAR_MARGIN;
}

interface UndoBarProps {
  title: string;
  onUndo: (event: GestureResponderEvent) => void;
  onExpire: () => void;
}

/** Expires `UNDO_DURATION_MS` after it mounts. A new `key` restarts it. */
export function UndoBar({ title, onUndo, onExpire }: UndoBarProps): ReactElement {
  const styles = useStyles();
  const remaining = useSharedValue(1);
  const countdown = useAnimatedStyle(() => ({ transform: [{ scaleX: remaining.get() }] }));

  useEffect(() => {
    remaining.set(withTiming(0, { duration: UNDO_DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(onExpire, UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [remaining, onExpire]);

  return (
    <Animated.View entering={FADE_IN} style={styles.bar}>
      <Icon glyph="check" size={22} color="onPrimary" />
      <View style={styles.message}>
        <Text color="onPrimary" numberOfLines={2}>
          Checked “{title}”
        </Text>
      </View>
      <Touchable label="Undo" onPress={onUndo} style={styles.button}>
        <Text variant="bodyStrong" color="onPrimary">
          Undo
        </Text>
      </Touchable>
      <Animated.View style={[styles.countdown, countdown]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    bottom: BAR_MARGIN,
    minHeight: CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.primary,
  },
  message: { flex: 1, paddingLeft: 10, paddingVertical: 8 },
  button: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 16 },
  countdown: {
    position: 'absolute',
    left: 5,
    right: 5,
    bottom: 3,
    height: 2,
    opacity: 0.55,
    backgroundColor: colors.onPrimary,
    transformOrigin: 'left',
  },
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useColors } from '@/components/theme';
import { CONTROL_GAP, MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/constants/layout';

const GRADIENT_START = { x: 0.2, y: 0 };
const GRADIENT_END = { x: 0.8, y: 1 };
const BOTTOM_BAR_PADDING = 10;

interface ScreenProps extends PropsWithChildren {
  /** The screen's main controls. The bar rises with the keyboard. */
  bottomBar?: ReactNode;
}

/** The padding below a screen. The bottom bar's own padding covers part of the safe area. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom - BOTTOM_BAR_PADDING / 2, 0);
}

export function Screen({ bottomBar, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <LinearGradient
      colors={[colors.backgroundStart, colors.backgroundEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.fill}
    >
      <View style={[styles.column, safeArea]}>
        <View style={styles.fill}>{children}</View>
        {bottomBar && <View style={styles.bottomBar}>{bottomBar}</View>}
      </View>
    </LinearGradient>
  );
}

export const screenStyles = StyleSheet.create({
  /** For the `contentContainerStyle` of a screen's list or scroll view. */
  scrollContent: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  /** For a line of controls in the bottom bar. */
  controlRow: { flexDirection: 'row', gap: CONTROL_GAP },
});

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  bottomBar: {
    gap: BOTTOM_BAR_PADDING,
    marginHorizontal: SCREEN_PADDING,
    paddingVertical: BOTTOM_BAR_PADDING,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));

import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useServices } from '@/app/AppContext';
import { createThemedStyles } from '@/components/theme';
import { FADE_DURATION_MS } from '@/constants/animations';

import { OverlayContext, type Overlays } from './OverlayContext';

const SHEET_MARGIN = 12;
const INPUT_DELAY_MS = 300;
const FADE_IN = FadeIn.duration(FADE_DURATION_MS);

interface Overlay {
  id: number;
  content: ReactNode;
  close: () => void;
}

function createOverlayStore(): StoreApi<Overlays & { stack: Overlay[] }> {
  let nextId = 0;
  return createStore((set, get) => ({
    stack: [],
    open(render, onClose) {
      const id = nextId++;
      function close(): void {
        set({ stack: get().stack.filter((overlay) => overlay.id !== id) });
        onClose?.();
      }
      Keyboard.dismiss();
      set({ stack: [...get().stack, { id, content: render(close), close }] });
    },
    closeAll: () => get().stack.forEach((overlay) => overlay.close()),
  }));
}

/**
 * Hosts every sheet and dialog, and shows the newest. It draws in the app's own view tree, because
 * iOS cannot present one native modal over another.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [store] = useState(createOverlayStore);
  const overlay = useStore(store, (state) => state.stack.at(-1));
  return (
    <OverlayContext value={store.getInitialState()}>
      <View aria-hidden={overlay !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {overlay && <OverlayLayer {...overlay} />}
    </OverlayContext>
  );
}

function OverlayLayer({ id, content, close }: Overlay): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backButton } = useServices();
  useEffect(() => backButton.intercept(close), [backButton, close]);

  // The second tap of a double tap must not answer or dismiss what the first one opened.
  const [interactiveId, setInteractiveId] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setInteractiveId(id), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [id]);

  const safeArea = {
    paddingTop: insets.top + SHEET_MARGIN,
    paddingBottom: Math.max(insets.bottom, SHEET_MARGIN),
  };
  return (
    <Animated.View
      entering={FADE_IN}
      onAccessibilityEscape={close}
      style={[styles.layer, safeArea, interactiveId !== id && styles.inert]}
    >
      <Pressable aria-hidden focusable={false} onPress={close} style={StyleSheet.absoluteFill} />
      <View key={id} style={styles.slot}>
        {content}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  app: { flex: 1 },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SHEET_MARGIN,
    backgroundColor: colors.scrim,
  },
  inert: { pointerEvents: 'box-only' },
  slot: { width: '100%', maxWidth: 480, flexShrink: 1 },
}));

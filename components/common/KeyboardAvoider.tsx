import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { createThemedStyles } from '@/components/theme';

import { useBottomInset } from './Screen';

/**
 * Shrinks every screen to the space above the keyboard. It wraps the navigator, because a view in
 * a new screen gets no event about a keyboard that is already open. Android needs it too: an
 * edge-to-edge window does not resize.
 */
export function KeyboardAvoider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  // The keyboard covers the home bar, so it may also cover the padding that a screen leaves for it.
  const offset = -useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1, backgroundColor: colors.backgroundEnd },
}));

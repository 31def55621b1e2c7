import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_GAP } from '@/constants/layout';

import { useFontScale } from './useFontScale';

const MIN_BUTTON_WIDTH = 128;

/** Buttons of equal width, which stack when the screen is narrow or the text is large. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const flexBasis = MIN_BUTTON_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={[styles.cell, { flexBasis }]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CONTROL_GAP },
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});

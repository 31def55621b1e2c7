import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

/** An underlined action that belongs to a message. */
export function TextButton({ label, onPress }: Action): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text variant="secondaryStrong" style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  text: { textDecorationLine: 'underline' },
});

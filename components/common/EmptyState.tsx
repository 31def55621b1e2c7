import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useFontScale } from './useFontScale';

const MESSAGE_WIDTH = 276;

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Centres in a `ScrollPage`. `children` is the action that the state offers. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const maxWidth = MESSAGE_WIDTH * useFontScale();
  return (
    <View style={styles.state}>
      {illustration}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={[styles.message, { maxWidth }]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 12 },
  title: { marginTop: 16, textAlign: 'center' },
  message: { marginTop: 10, marginBottom: 22, textAlign: 'center' },
});

import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { screenStyles } from './Screen';

/** A screen's scrolling content. It is at least as tall as the screen, so a child can centre. */
export function ScrollPage(props: ComponentProps<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.scrollContent, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

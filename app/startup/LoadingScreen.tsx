import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Logo } from '@/components/illustrations/Logo';
import { useColors } from '@/components/theme';

export function LoadingScreen(): ReactElement {
  const colors = useColors();
  return (
    <Screen>
      <View style={styles.content}>
        <Logo size={120} />
        <ActivityIndicator aria-label="Loading" color={colors.primary} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 24 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/routes';
import { IconButton } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Logo } from '@/components/illustrations/Logo';
import { CONTROL_GAP, SCREEN_PADDING } from '@/constants/layout';

export function ChecklistHeader({
  navigation,
}: Pick<ScreenProps<'Checklist'>, 'navigation'>): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Logo size={30} />
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          style={styles.name}
        >
          Outing
        </Text>
      </View>
      <IconButton
        label="Items"
        glyph="format-list-bulleted"
        onPress={() => navigation.navigate('Items')}
        style={styles.button}
      />
      <IconButton
        label="Settings"
        glyph="cog-outline"
        onPress={() => navigation.navigate('Settings')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: CONTROL_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 5,
    paddingBottom: 8,
  },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: -4 },
  name: { flexShrink: 1, paddingTop: 4, letterSpacing: 3, textTransform: 'uppercase' },
  button: { minWidth: 48, minHeight: 48 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/theme';
import type { ColorMark } from '@/domain/item';

/** Takes its space without a mark too, so that the icons of all rows align. */
export function ColorBar({ colorMark }: { colorMark: ColorMark | null }): ReactElement {
  const colors = useColors();
  return <View style={[styles.bar, colorMark && { backgroundColor: colors[colorMark] }]} />;
}

const styles = StyleSheet.create({
  bar: { width: 4, height: 36, marginLeft: 10, borderRadius: 2 },
});

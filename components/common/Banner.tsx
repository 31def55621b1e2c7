import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/components/theme';

import { Card } from './Card';
import { TONE_STYLES, type Tone } from './FieldMessage';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

interface BannerProps {
  tone: Tone;
  title: string;
  message: string;
  actions: readonly Action[];
}

/** A notice that stays in the page until the user acts on it. */
export function Banner({ tone, title, message, actions }: BannerProps): ReactElement {
  const colors = useColors();
  const { glyph, color } = TONE_STYLES[tone];
  return (
    <Card style={[styles.banner, { borderColor: colors[color] }]}>
      <Icon glyph={glyph} size={22} color={color} />
      <View style={styles.content}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        <Text variant="secondary">{message}</Text>
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingTop: 12 },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
});

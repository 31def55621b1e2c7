import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { Glyph } from '@/constants/glyph';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

export type Tone = 'error' | 'warning' | 'info';

export const TONE_STYLES: Record<Tone, { glyph: Glyph; color: ColorName }> = {
  error: { glyph: 'alert-circle-outline', color: 'danger' },
  warning: { glyph: 'alert-outline', color: 'warning' },
  info: { glyph: 'information-outline', color: 'textSecondary' },
};

interface FieldMessageProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  tone?: Tone;
  action?: Action;
}

export function FieldMessage({
  message,
  tone = 'error',
  action,
}: FieldMessageProps): ReactElement | null {
  if (!message) return null;
  const { glyph, color } = TONE_STYLES[tone];
  return (
    <View style={styles.message}>
      <Icon glyph={glyph} size={18} color={color} />
      <View style={styles.content}>
        <Text role={tone === 'error' ? 'alert' : undefined} variant="secondary" color={color}>
          {message}
        </Text>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, paddingTop: 2 },
  content: { flex: 1 },
});

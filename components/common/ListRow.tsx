import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { Glyph } from '@/constants/glyph';
import { MIN_ROW_HEIGHT } from '@/constants/layout';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  glyph: Glyph;
  title: string;
  subtitle?: string;
  value?: string;
  color?: ColorName;
  subtitleColor?: ColorName;
  onPress?: () => void;
  /** Set when `onPress` opens and closes something below the row. */
  isExpanded?: boolean;
  /** A separate control at the end of the row. */
  control?: ReactNode;
}

/** A row of a form or of Settings. */
export function ListRow({
  glyph,
  title,
  subtitle,
  value,
  color = 'text',
  subtitleColor = 'textSecondary',
  onPress,
  isExpanded,
  control,
}: ListRowProps): ReactElement {
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  const bodyStyle = [styles.body, !control && styles.bodyWithoutControl];
  const content = (
    <>
      <Icon glyph={glyph} color={color} />
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="secondary" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {value && (
          <Text
            variant={onPress ? 'bodyStrong' : 'body'}
            color={onPress ? 'text' : 'textSecondary'}
          >
            {value}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <Card style={styles.row}>
      {onPress ? (
        <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={bodyStyle}>
          {content}
        </View>
      )}
      {control}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingLeft: 14,
    paddingVertical: 11,
  },
  bodyWithoutControl: { paddingRight: 14 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});

import { useCallback, useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/components/theme';
import type { Glyph } from '@/constants/glyph';
import { RADIUS } from '@/constants/layout';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';

export interface Segment<Value> {
  value: Value;
  text: string;
  /** The accessibility label, where it differs from `text`. */
  label?: string;
  caption?: string;
  glyph?: Glyph;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** At the default text size. The control scrolls sideways when its segments do not fit. */
  minSegmentWidth?: number;
  /** Uses smaller text, for segments that have little room. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  minSegmentWidth = 84,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const width = minSegmentWidth * useFontScale();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const revealSelection = useCallback(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedIndex - 0.5, 0) * width,
      animated: false,
    });
  }, [selectedIndex, width]);
  useEffect(revealSelection, [revealSelection]);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.frame, style]}>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={revealSelection}
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={segment.value}
              role="radio"
              label={segment.label ?? segment.text}
              aria-checked={isSelected}
              onPress={() => onChange(segment.value)}
              style={[styles.segment, { width }, isSelected && styles.selected]}
            >
              {segment.glyph && <Icon glyph={segment.glyph} size={20} color={color} />}
              <View style={styles.texts}>
                <Text
                  variant={isCompact ? 'compactOption' : 'option'}
                  color={color}
                  style={styles.text}
                >
                  {segment.text}
                </Text>
                {segment.caption && (
                  <Text variant="caption" color={color} style={styles.text}>
                    {segment.caption}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderWidth: 1, borderRadius: RADIUS, borderColor: colors.border },
  segments: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 7,
    borderRadius: 3,
  },
  selected: { backgroundColor: colors.primary },
  texts: { flexGrow: 1, justifyContent: 'center', gap: 2 },
  text: { textAlign: 'center' },
}));

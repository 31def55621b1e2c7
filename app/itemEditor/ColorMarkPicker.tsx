import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import { ToggleButton } from '@/components/common/ToggleButton';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/components/theme';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { COLOR_MARKS, type ColorMark } from '@/domain/item';

import type { DraftProps } from './draftProps';

interface ColorMarkPickerProps extends Pick<DraftProps, 'onChange'> {
  selectedMark: ColorMark | null;
}

export const ColorMarkPicker = memo(function ColorMarkPicker({
  selectedMark,
  onChange,
}: ColorMarkPickerProps): ReactElement {
  const colors = useColors();
  return (
    <Grid maxColumnCount={5} minColumnWidth={50}>
      <ToggleButton
        role="radio"
        text="None"
        label="No colour mark"
        isSelected={selectedMark === null}
        onPress={() => onChange({ colorMark: null })}
      />
      {COLOR_MARKS.map((colorMark) => (
        <Touchable
          key={colorMark}
          role="radio"
          label={`${colorMark} mark`}
          aria-checked={colorMark === selectedMark}
          onPress={() => onChange({ colorMark })}
          style={[styles.swatch, { backgroundColor: colors[colorMark] }]}
        >
          {colorMark === selectedMark && (
            <View style={[styles.badge, { backgroundColor: colors.onPrimary }]}>
              <Icon glyph="check-bold" size={18} />
            </View>
          )}
        </Touchable>
      ))}
    </Grid>
  );
});

const styles = StyleSheet.create({
  swatch: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  badge: { padding: 3, borderRadius: 3 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles } from '@/components/theme';
import type { ItemIcon } from '@/constants/icons';
import { ROW_GAP } from '@/constants/layout';

interface IconLineProps {
  icons: readonly ItemIcon[];
  columnCount: number;
  selectedId: string;
  onSelect: (iconId: string) => void;
}

export function IconLine({
  icons,
  columnCount,
  selectedId,
  onSelect,
}: IconLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Columns columnCount={columnCount}>
        {icons.map(({ id, glyph, name }, columnIndex) => (
          <Touchable
            // Keyed by column, so that a recycled line reuses its tiles.
            key={columnIndex}
            role="radio"
            label={name}
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            style={[styles.tile, id === selectedId && styles.selected]}
          >
            <Icon glyph={glyph} size={28} color={id === selectedId ? 'onPrimary' : 'text'} />
          </Touchable>
        ))}
      </Columns>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { paddingBottom: ROW_GAP },
  tile: {
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
}));

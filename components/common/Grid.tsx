import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, ROW_GAP } from '@/constants/layout';

import { useColumnCount } from './useColumnCount';
import { useFontScale } from './useFontScale';

/** Extends a cell's touch target over the gap, so that the target is as wide as its column. */
export const CELL_HIT_SLOP = ROW_GAP / 2;

interface GridProps extends PropsWithChildren {
  maxColumnCount: number;
  /** At the default text size, gap included. */
  minColumnWidth?: number;
}

/** Equal columns. A narrow screen or large text gets fewer of them, in rows of similar length. */
export function Grid({
  maxColumnCount,
  minColumnWidth = MIN_TOUCH_SIZE,
  children,
}: GridProps): ReactElement {
  const fittingCount = useColumnCount(maxColumnCount, minColumnWidth * useFontScale());
  const cellCount = Math.max(Children.count(children), maxColumnCount);
  const columnCount = Math.ceil(cellCount / Math.ceil(cellCount / fittingCount));
  return <Columns columnCount={columnCount}>{children}</Columns>;
}

/** Wraps its children into exactly `columnCount` equal columns. */
export function Columns({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactElement {
  // Rounded down, so that floating-point error cannot push the last column onto the next line.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${widthPercent}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_HIT_SLOP },
  cell: { padding: CELL_HIT_SLOP },
});

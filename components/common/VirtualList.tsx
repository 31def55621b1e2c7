import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { screenStyles } from './Screen';
import { useIsFirstRender } from './useIsFirstRender';

export interface VirtualRow {
  key: string;
  /** A row's component is recycled only for a row of the same type. */
  type: string;
}

/** Filtering replaces the rows, so anchoring the scroll position to one of them would jump. */
const NO_SCROLL_ANCHORING = { disabled: true };

const NO_ROWS: readonly never[] = [];

function getRowKey(row: VirtualRow): string {
  return row.key;
}

function getRowType(row: VirtualRow): string {
  return row.type;
}

/** A screen's virtualized list. */
export function VirtualList<Row extends VirtualRow>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactElement {
  const isFirstRender = useIsFirstRender();
  return (
    <FlashList
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenStyles.scrollContent}
      {...props}
      data={isFirstRender ? NO_ROWS : props.data}
    />
  );
}

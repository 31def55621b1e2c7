import { TIMING_TYPES, type CheckItem, type TimingType } from '@/domain/item';

export type ItemListRow =
  | { type: 'section'; key: string; timingType: TimingType }
  | { type: 'item'; key: string; item: CheckItem };

/** Groups `items` by timing type, keeping their order within each group. */
export function buildItemRows(items: readonly CheckItem[]): ItemListRow[] {
  const rows: ItemListRow[] = [];
  for (const timingType of TIMING_TYPES) {
    const group = items.filter((item) => item.timingType === timingType);
    if (group.length > 0) rows.push({ type: 'section', key: timingType, timingType });
    for (const item of group) rows.push({ type: 'item', key: item.id, item });
  }
  return rows;
}

import type { ChecklistEntry } from '@/domain/checklist';
import type { CheckItem, Slot } from '@/domain/item';
import type { CheckRecord } from '@/domain/record';

export type ChecklistRow =
  | { type: 'section'; key: string; slot: Slot }
  | { type: 'entry'; key: string; item: CheckItem; isChecked: boolean; checkedAt?: string }
  | { type: 'checkedToggle'; key: string; checkedCount: number };

interface ChecklistRowInputs {
  entries: readonly ChecklistEntry[];
  records: readonly CheckRecord[];
  /** The previous checked state, by item id, of each entry that has not left its position yet. */
  heldStates: ReadonlyMap<string, boolean>;
  showsChecked: boolean;
}

/** Lists the unchecked entries by section, then the toggle, then the checked entries if shown. */
export function buildChecklistRows({
  entries,
  records,
  heldStates,
  showsChecked,
}: ChecklistRowInputs): ChecklistRow[] {
  const rows: ChecklistRow[] = [];
  const checkedEntries: ChecklistEntry[] = [];
  let currentSlot: Slot | undefined;

  for (const entry of entries) {
    const { item, slot, checked } = entry;
    if (heldStates.get(item.id) ?? checked) {
      checkedEntries.push(entry);
      continue;
    }
    if (slot !== currentSlot) rows.push({ type: 'section', key: slot, slot });
    currentSlot = slot;
    rows.push({ type: 'entry', key: item.id, item, isChecked: checked });
  }

  if (checkedEntries.length === 0) return rows;
  rows.push({ type: 'checkedToggle', key: 'checkedToggle', checkedCount: checkedEntries.length });
  if (!showsChecked) return rows;

  const checkedAtByItemId = new Map(records.map((record) => [record.itemId, record.checkedAt]));
  for (const { item, checked } of checkedEntries) {
    const checkedAt = checkedAtByItemId.get(item.id);
    rows.push({ type: 'entry', key: `checked/${item.id}`, item, isChecked: checked, checkedAt });
  }
  return rows;
}

import type { ItemDraft } from '@/domain/item';
import type { FieldErrors } from '@/domain/validation';

/** The props of each group of fields in the item editor. */
export interface DraftProps {
  draft: ItemDraft;
  errors: FieldErrors<ItemDraft>;
  onChange: (changes: Partial<ItemDraft>) => void;
}

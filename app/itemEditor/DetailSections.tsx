import { memo, type ReactElement } from 'react';

import { AnnouncedMessage } from '@/app/shared/AnnouncedMessage';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Switch } from '@/components/common/Switch';
import { TextField } from '@/components/common/TextField';
import { SLOTS, type Slot } from '@/domain/item';
import { SLOT_LABELS } from '@/domain/timingSummary';

import { ColorMarkPicker } from './ColorMarkPicker';
import type { DraftProps } from './draftProps';
import type { KeepFieldVisible } from './useKeepFieldVisible';

const SLOT_SEGMENTS = SLOTS.map((slot) => ({ value: slot, text: SLOT_LABELS[slot] }));

const SlotSection = memo(function SlotSection({
  selectedSlot,
  onChange,
}: { selectedSlot: Slot } & Pick<DraftProps, 'onChange'>): ReactElement {
  return (
    <Section label="Time slot">
      <SegmentedControl
        label="Time slot"
        segments={SLOT_SEGMENTS}
        value={selectedSlot}
        onChange={(slot) => onChange({ slot })}
      />
    </Section>
  );
});

interface DetailSectionsProps extends DraftProps {
  memoVisibility: KeepFieldVisible;
  /** Absent for a new item. */
  onDelete: (() => void) | undefined;
}

/** The editor's sections below the timing. */
export function DetailSections({
  draft,
  errors,
  onChange,
  memoVisibility,
  onDelete,
}: DetailSectionsProps): ReactElement {
  return (
    <>
      <SlotSection selectedSlot={draft.slot} onChange={onChange} />
      <Section label="Colour mark">
        <ColorMarkPicker selectedMark={draft.colorMark} onChange={onChange} />
      </Section>
      <Section label="Memo" onLayout={memoVisibility.onSectionLayout}>
        <TextField
          multiline
          label="Memo"
          placeholder="Where it is, or what to look for"
          value={draft.memo}
          onChangeText={(text) => onChange({ memo: text })}
          hasError={errors.memo !== undefined}
          {...memoVisibility.fieldProps}
        />
        <AnnouncedMessage message={errors.memo} />
      </Section>
      <Section label="Status">
        <ListRow
          glyph={draft.active ? 'play-circle-outline' : 'pause-circle-outline'}
          title="Active"
          subtitle={draft.active ? 'Appears on your checklist' : 'Kept, but on no checklist'}
          control={
            <Switch
              label="Active"
              isOn={draft.active}
              onChange={(active) => onChange({ active })}
            />
          }
        />
        {onDelete && (
          <ListRow
            glyph="trash-can-outline"
            title="Delete item"
            color="danger"
            onPress={onDelete}
          />
        )}
      </Section>
    </>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useDataActions, useServices, useStores, useToday } from '@/app/AppContext';
import type { ScreenProps } from '@/app/routes';
import { AnnouncedMessage } from '@/app/shared/AnnouncedMessage';
import { useConfirmItemDeletion } from '@/app/shared/useConfirmItemDeletion';
import { useEditorForm } from '@/app/shared/useEditorForm';
import { FormButtons } from '@/components/common/FormButtons';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { ScrollPage } from '@/components/common/ScrollPage';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Switch } from '@/components/common/Switch';
import { TextField } from '@/components/common/TextField';
import { itemDraftSchema, SLOTS, type CheckItem } from '@/domain/item';
import { createItemDraft, toItemDraft } from '@/domain/itemDraft';
import { SLOT_LABELS } from '@/domain/timingSummary';

import { ColorMarkPicker } from './ColorMarkPicker';
import { TimingSection } from './TimingSection';
import { TitleFields } from './TitleFields';
import { useKeepFieldVisible } from './useKeepFieldVisible';

const SLOT_SEGMENTS = SLOTS.map((slot) => ({ value: slot, text: SLOT_LABELS[slot] }));

export function ItemEditorScreen({ navigation, route }: ScreenProps<'ItemEditor'>): ReactElement {
  const today = useToday();
  const { itemId, date = today, iconId: pickedIconId } = route.params ?? {};
  const { createId } = useServices();
  const { dataStore } = useStores();
  const { saveItem, deleteItem } = useDataActions();
  const confirmDeletion = useConfirmItemDeletion();
  const { pageProps, onSectionLayout, fieldProps } = useKeepFieldVisible();

  // Both are fixed when the editor opens, so saving twice writes one item.
  const [item] = useState(() => dataStore.getState().items.find(({ id }) => id === itemId));
  const [id] = useState(() => itemId ?? createId());
  const {
    values: draft,
    errors,
    canSave,
    updateValues,
    finishWith,
  } = useEditorForm(itemDraftSchema, () =>
    item ? toItemDraft(item, date) : createItemDraft(date),
  );
  const draftProps = { draft, errors, onChange: updateValues };

  useEffect(() => {
    if (pickedIconId) updateValues({ iconId: pickedIconId });
  }, [pickedIconId, updateValues]);

  function pickIcon(): void {
    Keyboard.dismiss();
    navigation.navigate('IconPicker', { iconId: draft.iconId });
  }

  async function deleteAfterConfirmation(existingItem: CheckItem): Promise<void> {
    if (await confirmDeletion(existingItem)) await finishWith(deleteItem(id));
  }

  return (
    <Screen
      bottomBar={
        <FormButtons
          canSave={canSave}
          onSave={() => void finishWith(saveItem(id, draft))}
          onCancel={() => navigation.goBack()}
        />
      }
    >
      <ScrollPage {...pageProps}>
        <ScreenTitle title={item ? 'Edit item' : 'New item'} />
        <TitleFields {...draftProps} autoFocus={!item} onPickIcon={pickIcon} />
        <TimingSection {...draftProps} />
        <Section label="Time slot">
          <SegmentedControl
            label="Time slot"
            segments={SLOT_SEGMENTS}
            value={draft.slot}
            onChange={(slot) => updateValues({ slot })}
          />
        </Section>
        <Section label="Colour mark">
          <ColorMarkPicker selectedMark={draft.colorMark} onChange={updateValues} />
        </Section>
        <Section label="Memo" onLayout={onSectionLayout}>
          <TextField
            multiline
            label="Memo"
            placeholder="Where it is, or what to look for"
            value={draft.memo}
            onChangeText={(memo) => updateValues({ memo })}
            hasError={errors.memo !== undefined}
            {...fieldProps}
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
                onChange={(active) => updateValues({ active })}
              />
            }
          />
          {item && (
            <ListRow
              glyph="trash-can-outline"
              title="Delete item"
              color="danger"
              onPress={() => void deleteAfterConfirmation(item)}
            />
          )}
        </Section>
      </ScrollPage>
    </Screen>
  );
}

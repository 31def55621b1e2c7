import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useDataActions, useServices, useStores, useToday } from '@/app/AppContext';
import type { ScreenProps } from '@/app/routes';
import { useConfirmItemDeletion } from '@/app/shared/useConfirmItemDeletion';
import { useEditorForm } from '@/app/shared/useEditorForm';
import { FormButtons } from '@/components/common/FormButtons';
import { Screen } from '@/components/common/Screen';
import { ScreenTitle } from '@/components/common/ScreenTitle';
import { ScrollPage } from '@/components/common/ScrollPage';
import { useIsFirstRender } from '@/components/common/useIsFirstRender';
import { itemDraftSchema, type CheckItem } from '@/domain/item';
import { createItemDraft, toItemDraft } from '@/domain/itemDraft';

import { DetailSections } from './DetailSections';
import { TimingSection } from './TimingSection';
import { TitleFields } from './TitleFields';
import { useKeepFieldVisible } from './useKeepFieldVisible';

export function ItemEditorScreen({ navigation, route }: ScreenProps<'ItemEditor'>): ReactElement {
  const today = useToday();
  const { itemId, date = today, iconId: pickedIconId } = route.params ?? {};
  const { createId } = useServices();
  const { dataStore } = useStores();
  const { saveItem, deleteItem } = useDataActions();
  const confirmDeletion = useConfirmItemDeletion();
  const isFirstRender = useIsFirstRender();
  const memoVisibility = useKeepFieldVisible();

  // Both are fixed when the editor opens, so saving twice writes one item.
  const [item] = useState(() => dataStore.getState().items.find(({ id }) => id === itemId));
  const [id] = useState(() => itemId ?? createId());
  const {
    values: draft,
    errors,
    canSave,
    updateValues,
    submitWrite,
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
    if (await confirmDeletion(existingItem)) await submitWrite(() => deleteItem(id));
  }

  return (
    <Screen
      bottomBar={
        <FormButtons
          canSave={canSave}
          onSave={() => void submitWrite(() => saveItem(id, draft))}
          onCancel={() => navigation.goBack()}
        />
      }
    >
      <ScrollPage {...memoVisibility.pageProps}>
        <ScreenTitle title={item ? 'Edit item' : 'New item'} />
        <TitleFields {...draftProps} autoFocus={!item} onPickIcon={pickIcon} />
        {!isFirstRender && (
          <>
            <TimingSection {...draftProps} />
            <DetailSections
              {...draftProps}
              memoVisibility={memoVisibility}
              onDelete={item && (() => void deleteAfterConfirmation(item))}
            />
          </>
        )}
      </ScrollPage>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { useDataActions, useServices, useStores } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import type { ScreenProps } from '@/app/routes';
import { AnnouncedMessage } from '@/app/shared/AnnouncedMessage';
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
import { RADII_M, type Place } from '@/domain/place';
import { createPlaceDraft, placeDraftSchema, toPlace } from '@/domain/placeDraft';

import { PositionSection } from './PositionSection';

const RADIUS_SEGMENTS = RADII_M.map((radiusM) => ({ value: radiusM, text: `${radiusM} m` }));

export function PlaceEditorScreen({ navigation, route }: ScreenProps<'PlaceEditor'>): ReactElement {
  const placeId = route.params?.placeId;
  const { createId } = useServices();
  const { dataStore } = useStores();
  const { savePlace, deletePlace } = useDataActions();
  const { showConfirmation } = useDialogs();

  const [place] = useState(() => dataStore.getState().places.find(({ id }) => id === placeId));
  const [id] = useState(() => placeId ?? createId());
  const {
    values: draft,
    errors,
    canSave,
    updateValues,
    submitWrite,
  } = useEditorForm(placeDraftSchema, () => createPlaceDraft(place));

  async function deleteAfterConfirmation({ name }: Place): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: `Delete “${name}”?`,
      message: 'You will no longer be reminded when you leave it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await submitWrite(() => deletePlace(id));
  }

  return (
    <Screen
      bottomBar={
        <FormButtons
          canSave={canSave}
          onSave={() => void submitWrite(() => savePlace(toPlace(id, draft)))}
          onCancel={() => navigation.goBack()}
        />
      }
    >
      <ScrollPage>
        <ScreenTitle title={place ? 'Edit place' : 'New place'} />
        <Section label="Name">
          <TextField
            label="Name"
            placeholder="Home, office, school…"
            shortPlaceholder="Name"
            value={draft.name}
            onChangeText={(name) => updateValues({ name })}
            hasError={errors.name !== undefined}
            enterKeyHint="done"
          />
          <AnnouncedMessage message={errors.name} />
        </Section>
        <PositionSection
          position={draft.position}
          radiusM={draft.radiusM}
          error={errors.position}
          onChange={(position) => updateValues({ position })}
        />
        <Section label="Radius">
          <SegmentedControl
            label="Radius"
            segments={RADIUS_SEGMENTS}
            value={draft.radiusM}
            onChange={(radiusM) => updateValues({ radiusM })}
          />
        </Section>
        <Section label="Status">
          <ListRow
            glyph="exit-run"
            title="Use this place"
            control={
              <Switch
                label="Use this place"
                isOn={draft.enabled}
                onChange={(enabled) => updateValues({ enabled })}
              />
            }
          />
          {place && (
            <ListRow
              glyph="trash-can-outline"
              title="Delete place"
              color="danger"
              onPress={() => void deleteAfterConfirmation(place)}
            />
          )}
        </Section>
      </ScrollPage>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { useData, useDataActions, useReminders, useServices } from '@/app/AppContext';
import { useDialogs } from '@/app/overlay/useDialogs';
import type { ScreenProps } from '@/app/routes';
import { BLOCKER_TEXTS } from '@/app/shared/blockerTexts';
import { Banner } from '@/components/common/Banner';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Switch } from '@/components/common/Switch';
import { listEnabledPlaces, MAX_ENABLED_PLACE_COUNT } from '@/domain/place';

import { useReminderSwitch } from './useReminderSwitch';

const TITLE = 'Remind me when I leave';

const LOCATION_EXPLANATION = {
  title: 'Allow location all the time',
  message:
    'Outing uses your location to notice when you leave one of your places, even while the app ' +
    'is closed. Your location never leaves this phone.\n\n' +
    'Your phone may ask twice. Allow precise location, then choose “Always” or “Allow all the time”.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

function describePlaces(isOn: boolean, enabledCount: number): string {
  if (!isOn) return 'Home, work or anywhere else';
  if (enabledCount === 0) return 'Add or turn on a place to start';
  return `${enabledCount} of ${MAX_ENABLED_PLACE_COUNT} places on`;
}

export function LeaveReminderSection({
  navigation,
}: Pick<ScreenProps<'Settings'>, 'navigation'>): ReactElement {
  const { links } = useServices();
  const places = useData((state) => state.places);
  const isOn = useData((state) => state.settings.leaveReminderOn);
  const { access, enableLeaveReminder } = useReminders((state) => state);
  const { savePlace } = useDataActions();
  const { showConfirmation, awaitWrite } = useDialogs();
  const switchProps = useReminderSwitch('leaveReminderOn', () =>
    enableLeaveReminder(() => showConfirmation(LOCATION_EXPLANATION)),
  );
  const enabledCount = listEnabledPlaces(places).length;

  return (
    <Section label="Leave-place reminder">
      <ListRow
        glyph="exit-run"
        title={TITLE}
        subtitle={describePlaces(isOn, enabledCount)}
        subtitleColor={isOn && enabledCount === 0 ? 'warning' : 'textSecondary'}
        control={<Switch label={TITLE} {...switchProps} />}
      />
      {access?.isLocationOn === false && (
        <Banner
          tone="warning"
          {...BLOCKER_TEXTS.locationOff}
          actions={[{ label: 'Open settings', onPress: links.openSystemSettings }]}
        />
      )}
      {places.map((place) => (
        <ListRow
          key={place.id}
          glyph={place.enabled ? 'map-marker-outline' : 'map-marker-off-outline'}
          title={place.name}
          subtitle={`${place.radiusM} m radius`}
          onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
          control={
            <Switch
              label={place.name}
              isOn={place.enabled}
              onChange={(enabled) => awaitWrite(savePlace({ ...place, enabled }))}
            />
          }
        />
      ))}
      <ListRow glyph="plus" title="Add place" onPress={() => navigation.navigate('PlaceEditor')} />
    </Section>
  );
}

import { useEffect, useState, type ReactElement } from 'react';

import { device } from '@/dev/previewDevice';
import type { Place } from '@/domain/place';
import { toLocalDateTime } from '@/domain/timeZones';
import type { PendingNotification } from '@/services/notifier';

import { Group, SettingSelect } from './fields';

const POLL_INTERVAL_MS = 500;

interface Snapshot {
  places: readonly Place[];
  pending: PendingNotification[];
  delivered: PendingNotification[];
}

function useSnapshot(): Snapshot {
  const [json, setJson] = useState('{ "places": [], "pending": [], "delivered": [] }');
  useEffect(() => {
    const timer = setInterval(async () => {
      const { notifier, geofence } = device;
      notifier.deliverDueNotifications();
      const pending = await notifier.listPending();
      // As a string, so that an unchanged snapshot causes no render.
      setJson(JSON.stringify({ places: geofence.places, pending, delivered: notifier.delivered }));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return JSON.parse(json);
}

function NotificationList({
  title,
  notifications,
}: {
  title: string;
  notifications: PendingNotification[];
}): ReactElement {
  return (
    <Group title={`${title} (${notifications.length})`}>
      <ul aria-label={title}>
        {notifications.map(({ id, time, body }) => {
          const local = toLocalDateTime(time, device.clock.timeZone);
          return (
            <li key={`${id}/${time}`}>
              <button onClick={() => device.notifier.tapNotification()}>
                {local.date} {local.time} · {body}
              </button>
            </li>
          );
        })}
      </ul>
    </Group>
  );
}

export function ReminderControls(): ReactElement {
  const { places, pending, delivered } = useSnapshot();
  return (
    <>
      <Group title="Permissions and location">
        <SettingSelect label="Notifications" name="notifications" options={['granted', 'denied']} />
        <SettingSelect label="Exact alarms" name="exactAlarms" options={['granted', 'denied']} />
        <SettingSelect label="Scheduling" name="scheduling" options={['working', 'failing']} />
        <SettingSelect
          label="Location permission"
          name="locationPermission"
          options={['ask', 'always', 'foreground', 'approximate', 'denied']}
        />
        <SettingSelect label="Location services" name="locationServices" options={['on', 'off']} />
        <SettingSelect
          label="Position"
          name="position"
          options={['precise', 'imprecise', 'no answer']}
        />
      </Group>
      <Group title={`Watched places (${places.length})`}>
        {places.map(({ id, name }) => (
          <div key={id}>
            <button onClick={() => device.geofence.emitEnter(id)}>Enter {name}</button>
            <button onClick={() => device.geofence.emitExit(id)}>Leave {name}</button>
          </div>
        ))}
      </Group>
      <NotificationList title="Delivered notifications" notifications={delivered} />
      <NotificationList title="Pending notifications" notifications={pending} />
    </>
  );
}

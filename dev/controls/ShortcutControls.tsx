import { useState, type ReactElement } from 'react';

import { device } from '@/dev/previewDevice';
import { DESTINATIONS } from '@/domain/links';
import { QUICK_ACTION_TITLES } from '@/services/quickActions';

import { Group } from './fields';

const TASK_TIMEOUT_MS = 20_000;

export function ShortcutControls(): ReactElement {
  const [dayOffset, setDayOffset] = useState('0');
  const [titleOrId, setTitleOrId] = useState('Wallet');
  const [customLink, setCustomLink] = useState('outing://today');
  const [result, setResult] = useState('');

  async function runAction(action: string): Promise<void> {
    const deadline = device.clock.getTimestamp() + TASK_TIMEOUT_MS;
    const request = { action, dayOffset: Number(dayOffset), titleOrId, deadline };
    setResult(await device.shortcutTask.runTask(request).then(JSON.stringify, String));
  }

  const links = [
    ...DESTINATIONS.map((destination) => `outing://${destination}`),
    `outing://count?day=${dayOffset}`,
    `outing://checklist?day=${dayOffset}`,
    `outing://check?item=${encodeURIComponent(titleOrId)}`,
  ];

  return (
    <>
      <Group title="Quick actions">
        {DESTINATIONS.map((destination) => (
          <button key={destination} onClick={() => device.quickActions.selectAction(destination)}>
            {QUICK_ACTION_TITLES[destination]}
          </button>
        ))}
      </Group>
      <Group title="Shortcut actions">
        <label>
          Day offset
          <input
            type="number"
            value={dayOffset}
            onChange={({ target }) => setDayOffset(target.value)}
          />
        </label>
        <label>
          Title or id
          <input value={titleOrId} onChange={({ target }) => setTitleOrId(target.value)} />
        </label>
        <button onClick={() => runAction('getUncheckedCount')}>Get unchecked count</button>
        <button onClick={() => runAction('getChecklist')}>Get checklist</button>
        <button onClick={() => runAction('checkItem')}>Check item</button>
        <output aria-label="Returned value">{result}</output>
      </Group>
      <Group title="Links">
        {links.map((link) => (
          <button key={link} onClick={() => device.links.openLink(link)}>
            {link}
          </button>
        ))}
        <label>
          Any link
          <input value={customLink} onChange={({ target }) => setCustomLink(target.value)} />
        </label>
        <button onClick={() => device.links.openLink(customLink)}>Open link</button>
      </Group>
    </>
  );
}

import { buildItem, buildItems, buildPlace } from '@/test/builders';
import { createDevice, launchProcess, leaveAndReturn } from '@/test/process';

jest.useFakeTimers();

const [APPLE, BREAD, CHEESE] = buildItems('Apple', 'Bread', 'Cheese');

function listRecoveredTexts(device) {
  return [...device.storage.values]
    .filter(([key]) => key.startsWith('outing/recovery/'))
    .map(([, text]) => text);
}

describe.each([
  [
    'one invalid item among three',
    [APPLE, CHEESE],
    (text) => text.replace('"title":"Bread"', '"title":7'),
  ],
  ['truncated JSON', [], (text) => text.slice(0, 100)],
])('with %s', (_name, expectedItems, damageText) => {
  let device;
  let damagedText;

  beforeEach(() => {
    device = createDevice({ items: [APPLE, BREAD, CHEESE], places: [buildPlace()] });
    damagedText = damageText(device.storage.values.get('outing/items'));
    device.storage.values.set('outing/items', damagedText);
  });

  test('everything valid loads', async () => {
    const { getData } = await launchProcess(device);
    expect(getData()).toMatchObject({ items: expectedItems, places: [buildPlace()] });
  });

  test('the first write copies the original to a recovery key', async () => {
    await launchProcess(device);
    expect(device.storage.values.get(device.storage.writtenKeys[0])).toBe(damagedText);
  });

  test('a second launch makes no second copy', async () => {
    await launchProcess(device);
    await launchProcess(device);
    expect(listRecoveredTexts(device)).toEqual([damagedText]);
  });

  test('the damage is still reported after a launch that showed no screen', async () => {
    await launchProcess(device);
    expect((await launchProcess(device)).getData().hasUnreportedDamage).toBe(true);
  });

  test('the original stays in place when the copy fails', async () => {
    device.storage.pendingFailureCount = 1;
    const { getData } = await launchProcess(device);
    expect([getData().status, device.storage.values.get('outing/items')]).toEqual([
      'unreadable',
      damagedText,
    ]);
  });
});

test('an unknown icon or colour does not count as damage', async () => {
  const device = createDevice({ items: [buildItem({ iconId: 'hovercraft', colorMark: 'mauve' })] });
  const { getData } = await launchProcess(device);
  expect(getData()).toMatchObject({
    items: [{ title: 'Keys', colorMark: null }],
    hasUnreportedDamage: false,
  });
});

test('a repeated id loads once', async () => {
  const { getData } = await launchProcess(
    createDevice({ items: [APPLE, { ...BREAD, id: APPLE.id }] }),
  );
  expect(getData()).toMatchObject({ items: [APPLE], hasUnreportedDamage: true });
});

test('an invalid setting falls back to its default and the others are kept', async () => {
  const device = createDevice({ settings: { dailyReminderOn: true, dailyReminderTime: '25:00' } });
  const { getData } = await launchProcess(device);
  expect(getData().settings).toMatchObject({ dailyReminderOn: true, dailyReminderTime: '07:30' });
});

test('after a failed read nothing is written, even when storage recovers', async () => {
  const device = createDevice({ items: [APPLE] });
  device.storage.failsReads = true;
  const { getData } = await launchProcess(device);
  device.storage.failsReads = false;
  await leaveAndReturn(device, () => device.clock.setTime('2027-02-01T07:00Z'));
  await expect(getData().saveItem('new', BREAD)).rejects.toThrow('"unreadable"');
  expect(device.storage.writtenKeys).toEqual([]);
});

test('data of a newer format version is left untouched', async () => {
  const device = createDevice();
  device.storage.values.set('outing/items', '{"version":2,"data":{"list":[]}}');
  const { getData } = await launchProcess(device);
  expect([getData().status, device.storage.writtenKeys]).toEqual(['newerFormat', []]);
});

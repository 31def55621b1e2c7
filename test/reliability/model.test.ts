/** Runs random actions against the real stores, and compares each result with a plain model. */
import * as fc from 'fast-check';

import { decodeAppData } from '@/stores/storageFormat';
import { buildItem } from '@/test/builders';
import { createDevice, launchProcess, leaveAndReturn, TODAY, waitForSync } from '@/test/process';

jest.useFakeTimers();

const RUN_COUNT = 20;
const STEPS_PER_RUN = 500;
const FIRST_WEEKDAY = 2;
const DATES = Array.from({ length: STEPS_PER_RUN + 60 }, (_, day) =>
  new Date(Date.parse(TODAY) + day * 86_400_000).toISOString().slice(0, 10),
);

/** Days are indexes into `DATES`. */
class Model {
  today = 0;
  items = new Map();
  checks = [];

  save(id, fields) {
    this.items.set(id, fields);
  }

  delete(id) {
    this.items.delete(id);
    this.checks = this.checks.filter((check) => check.id !== id);
  }

  isChecked(id, day) {
    return this.checks.some((check) => check.id === id && check.day === day);
  }

  check(id, day) {
    if (!this.isChecked(id, day)) this.checks.push({ id, day });
  }

  advanceDay() {
    this.today++;
    this.checks = this.checks.filter(({ day }) => day >= this.today - 7);
  }

  describeData() {
    return {
      items: [...this.items]
        .map(([id, { title, weekdays, active }]) => `${id} ${title} ${weekdays} ${active}`)
        .sort(),
      checks: this.checks.map(({ id, day }) => `${id} ${DATES[day]}`).sort(),
    };
  }

  describeReminders() {
    return DATES.slice(this.today, this.today + 60).map((date, offset) => {
      const day = this.today + offset;
      const uncheckedItems = [...this.items].filter(
        ([id, { weekdays, active }]) =>
          active && weekdays.includes((FIRST_WEEKDAY + day) % 7) && !this.isChecked(id, day),
      );
      return `${date}T08:00:00.000Z ${uncheckedItems.length}`;
    });
  }
}

function describeData({ items, recordsByDate }) {
  return {
    items: items
      .map(({ id, title, weekdays, active }) => `${id} ${title} ${weekdays} ${active}`)
      .sort(),
    checks: Object.values(recordsByDate)
      .flat()
      .map(({ itemId, date }) => `${itemId} ${date}`)
      .sort(),
  };
}

function describeReminders(pending) {
  return pending.map(({ time, body }) => `${new Date(time).toISOString()} ${parseInt(body) || 0}`);
}

const steps = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'delete',
    'check',
    'check',
    'check',
    'undo',
    'nextDay',
    'restart',
  ),
  // Saving to a small set of ids both adds and edits.
  id: fc.constantFrom(...'abcdefgh'),
  fields: fc.record({
    title: fc.constantFrom('Keys', 'keys', 'Café', 'ガス', '🔑'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    active: fc.constantFrom(true, true, false),
  }),
  dayOffset: fc.nat(2),
  failsWrite: fc.constantFrom(false, false, false, false, true),
  cachesFailedWrites: fc.boolean(),
});

async function runStep(context, { action, id, fields, dayOffset, failsWrite, cachesFailedWrites }) {
  const { device, model } = context;
  const data = context.process.getData();
  const day = model.today + dayOffset;
  const lastCheck = model.checks.at(-1);

  async function write(writeToStore, writeToModel) {
    Object.assign(device.storage, { cachesFailedWrites, pendingFailureCount: failsWrite ? 1 : 0 });
    const [{ status }] = await Promise.allSettled([writeToStore()]);
    expect(status).toBe(failsWrite ? 'rejected' : 'fulfilled');
    if (!failsWrite) writeToModel();
  }

  if (action === 'save') {
    await write(
      () => data.saveItem(id, buildItem(fields)),
      () => model.save(id, fields),
    );
  } else if (action === 'delete' && model.items.has(id)) {
    await write(
      () => data.deleteItem(id),
      () => model.delete(id),
    );
  } else if (action === 'check' && model.items.has(id) && !model.isChecked(id, day)) {
    await write(
      () => data.checkItem(buildItem({ id }), DATES[day]),
      () => model.check(id, day),
    );
  } else if (action === 'undo' && lastCheck) {
    await write(
      () => data.uncheckItem(buildItem({ id: lastCheck.id }), DATES[lastCheck.day]),
      () => model.checks.pop(),
    );
  } else if (action === 'nextDay') {
    model.advanceDay();
    await leaveAndReturn(device, () => device.clock.setTime(`${DATES[model.today]}T07:00Z`));
  } else {
    context.process = await launchProcess(device);
  }
  await waitForSync();
}

test.each(Array.from({ length: RUN_COUNT }, (_, index) => index + 1))(
  `memory, storage and reminders agree with the model for ${STEPS_PER_RUN} steps (seed %i)`,
  async (seed) => {
    const device = createDevice({
      settings: { dailyReminderOn: true, dailyReminderTime: '08:00' },
    });
    const model = new Model();
    const context = { device, model, process: await launchProcess(device) };

    for (const [stepIndex, step] of fc.sample(steps, { seed, numRuns: STEPS_PER_RUN }).entries()) {
      await runStep(context, step);
      expect({
        stepIndex,
        memory: describeData(context.process.getData()),
        storage: describeData(decodeAppData(device.storage.values).data),
        reminders: describeReminders(await device.notifier.listPending()),
      }).toEqual({
        stepIndex,
        memory: model.describeData(),
        storage: model.describeData(),
        reminders: model.describeReminders(),
      });
    }
  },
);

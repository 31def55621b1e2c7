import { startPreview } from './previewDriver';

let preview;
let app;

beforeAll(async () => {
  preview = await startPreview();
});

afterAll(() => preview.close());

beforeEach(async () => {
  app = await preview.openPage();
});

afterEach(async () => {
  await app.page.close();
  if (app.errors.length > 0) throw new Error(`The page reported errors: ${app.errors.join('\n')}`);
});

async function createItem(title, taps) {
  await app.pressButton('New item');
  await app.getControl('textbox', 'Title').fill(title);
  for (const [role, name] of taps) await app.getControl(role, name).click();
  await app.pressButton('Save');
}

/** Waits for the checklist's heading, then returns the titles of its entries. */
async function readChecklist(heading) {
  await app.phone.getByRole('heading', { name: heading }).waitFor();
  await app.getControl('checkbox', /./).first().waitFor();
  const labels = await app
    .getControl('checkbox', /./)
    .evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
  return labels.sort();
}

async function readChecklistOn(date, longDate) {
  await app.controls.getByLabel('Date and time').fill(`${date}T08:00`);
  await app.phone.getByText(longDate).waitFor();
  return readChecklist(/to check$/);
}

test('an item of each rule type appears on its days, also after a reload', async () => {
  await createItem('Parcel', [['radio', 'Date']]);
  await createItem('Gym', [['checkbox', 'Wednesday']]);
  await createItem('Bins', [
    ['radio', 'Week of month'],
    ['checkbox', '2nd week'],
    ['checkbox', '4th week'],
    ['checkbox', 'Tuesday'],
  ]);
  await createItem('Rent', [
    ['radio', 'Day of month'],
    ['radio', '25th'],
  ]);
  await createItem('Rail pass', [
    ['radio', 'Month start or end'],
    ['radio', 'End of the month'],
  ]);
  await readChecklist('2 to check');
  await app.page.reload();

  expect(await readChecklist('2 to check')).toEqual(['Bins', 'Parcel']);
  expect(await readChecklistOn('2027-01-13', 'Wednesday 13 January')).toEqual(['Gym']);
  expect(await readChecklistOn('2027-01-25', 'Monday 25 January')).toEqual(['Rent']);
  expect(await readChecklistOn('2027-01-26', 'Tuesday 26 January')).toEqual(['Bins']);
  expect(await readChecklistOn('2027-01-31', 'Sunday 31 January')).toEqual(['Rail pass']);
});

describe('with the sample data', () => {
  beforeEach(() => app.pressPreviewButton('Load sample data'));

  async function checkEntry(name) {
    await app.getControl('checkbox', name).click();
    await app.getControl('checkbox', name).waitFor({ state: 'detached' });
  }

  test('a tick survives a reload and an undone tick does not', async () => {
    await checkEntry('Wallet');
    await checkEntry(/^House keys/);
    await app.pressButton('Undo');
    await readChecklist('4 to check');
    await app.page.reload();
    const titles = (await readChecklist('4 to check')).map((label) => label.split(',')[0]);
    expect(titles).toEqual([
      'Gas off',
      'House keys',
      'Non-burnable rubbish',
      'Return library books',
    ]);
  });

  test('the rows below a ticked row slide up', async () => {
    await app.page.evaluate(() =>
      addEventListener(
        'transitionrun',
        (event) => (window.transitionProperty = event.propertyName),
      ),
    );
    await checkEntry(/^House keys/);
    const property = await app.page.waitForFunction(() => window.transitionProperty);
    expect(await property.jsonValue()).toBe('top');
  });

  test('swiping a row reveals Delete, which removes the item after a confirmation', async () => {
    await app.pressButton('Items');
    await app.swipeLeft(app.getControl('button', /^Passport/));
    await app.phone.getByTestId('swipeable-id-Passport').getByText('Delete').click();
    await app.pressButton('Delete');
    await app.phone.getByText('10 items').waitFor();
    expect(await app.getControl('button', /^Passport/).count()).toBe(0);
  });

  test('leaving a place delivers a notification that opens the checklist', async () => {
    await app.pressButton('Settings');
    await app.getControl('switch', 'Remind me when I leave').click();
    await app.pressButton('Continue');
    await app.pressPreviewButton('Enter Home');
    await app.pressPreviewButton('Leave Home');
    await app.pressPreviewButton(/5 items to check before you go/);
    expect(await readChecklist('5 to check')).toHaveLength(5);
  });

  test.each([
    ['Checklist', [], 'Show checked (2)'],
    ['Items', ['Items'], /^Passport/],
    ['Item editor', ['New item'], 'Save'],
    ['Icon picker', ['New item', 'Icon: Tick'], 'Back'],
    ['Settings', ['Settings'], 'Add place'],
    ['Place editor', ['Settings', 'Add place'], 'Use current location'],
    ['memo pop-up', ['Memo for House keys'], 'Close'],
  ])(
    'every control of the %s has a label and a 44 x 44 target',
    async (_name, buttons, lastButton) => {
      for (const name of buttons) await app.pressButton(name);
      await app.getControl('button', lastButton).hover();
      const controls = await app.phone
        .locator(
          ':is([role=button], [role=checkbox], [role=radio], [role=switch], input, textarea):visible',
        )
        .evaluateAll((elements) =>
          elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
            ariaLabel,
            size: Math.min(offsetWidth, offsetHeight),
          })),
        );
      expect(controls.length).toBeGreaterThan(3);
      expect(controls.filter(({ ariaLabel, size }) => !ariaLabel || size < 44)).toEqual([]);
    },
  );
});

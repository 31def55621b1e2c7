import { POSITION_TIMEOUT_MS } from '@/services/findPosition';
import type { PreviewPage } from '@/test/browser/previewDriver';

export interface CaptureContext {
  app: PreviewPage;
  capture: (name: string) => Promise<void>;
  /** Loads the sample data of the variant that is being captured. */
  loadData: () => Promise<void>;
}

async function captureEmptyStates({ app, capture }: CaptureContext): Promise<void> {
  await app.getControl('button', 'Add item').waitFor();
  await capture('checklist-empty');
  await app.pressButton('Items');
  await capture('items-empty');
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await capture('settings-empty');
  await app.selectSetting('Notifications', 'denied');
  await app.getControl('switch', 'Remind me every day').click();
  await capture('dialog-notifications-denied');
}

async function captureChecklist({ app, capture, loadData }: CaptureContext): Promise<void> {
  await loadData();
  await capture('checklist');
  await app.pressButton(/^Memo for House keys/);
  await capture('memo');
  await app.pressButton('Close');
  await app
    .getControl('button', /^Details for/)
    .first()
    .click();
  await capture('memo-empty');
  await app.pressButton('Close');

  const checkboxes = app.getControl('checkbox', /./);
  const checkFirstEntry = async (): Promise<void> => {
    await app
      .getControl('checkbox', /^(House|Gas|ガス|Wallet|🐕|Non|Return)/)
      .first()
      .dispatchEvent('click');
    await app.page.waitForTimeout(600);
  };
  await checkFirstEntry();
  await capture('checklist-undo');
  while ((await checkboxes.count()) > 0) await checkFirstEntry();
  await app.getControl('button', 'Undo').waitFor({ state: 'detached' });
  await capture('checklist-all-checked');
  await app.pressButton(/^Show checked/);
  await capture('checklist-checked-list');
}

async function captureItemEditor({ app, capture }: CaptureContext): Promise<void> {
  await app.pressButton('New item');
  await capture('editor-new');
  await app.getControl('textbox', 'Title').fill('  ');
  await capture('editor-errors');
  await app.getControl('textbox', 'Title').fill('Non-burnable rubbish');
  await app.getControl('checkbox', 'Star').click();

  await app.pressButton(/^Icon:/);
  await capture('icon-picker');
  await app.getControl('searchbox', 'Search icons').fill('zebra');
  await capture('icon-picker-no-matches');
  await app.getControl('searchbox', 'Search icons').fill('garbage');
  await app.getControl('radio', 'Bin').click();

  await app.getControl('radio', 'Week of month').click();
  for (const name of ['2nd week', '4th week', 'Tuesday'])
    await app.getControl('checkbox', name).click();
  await app.getControl('radio', 'Morning').click();
  await app.getControl('radio', 'green mark').click();
  await app.getControl('textbox', 'Title').focus();
  await capture('editor-week-of-month');
  await app.getControl('checkbox', '5th week').click();
  await capture('editor-fifth-week');
  await app.getControl('radio', 'Day of month').click();
  await app.getControl('radio', '31st').click();
  await capture('editor-day-of-month');
  await app.pressButton('Use month end instead');
  await capture('editor-month-edge');
  await app.getControl('radio', 'Date').click();
  await app.pressButton(/^Date,/);
  await app.phone.getByLabel('Choose date').fill('2027-01-08');
  await capture('editor-date-passed');

  await app.getControl('textbox', 'Memo').fill('Out by eight. '.repeat(75));
  await app.getControl('switch', 'Active').click();
  await capture('editor-memo-too-long');
  await app.pressButton('Cancel');
  await capture('dialog-discard');
}

async function captureItems({ app, capture, loadData }: CaptureContext): Promise<void> {
  await loadData();
  await app.pressButton('Items');
  await capture('items');
  await app.getControl('searchbox', 'Search items').fill('GAS');
  await capture('items-search');
  await app.getControl('radio', 'Date').click();
  await capture('items-no-matches');
  await app.pressButton('Clear search and filter');
  await app.swipeLeft(app.getControl('button', /Past$/));
  await capture('items-swipe');
  await app.phone.getByText('Delete', { exact: true }).first().click();
  await capture('dialog-delete-item');
  await app.pressButton('Cancel');
  await app.pressButton(/^Return library books/);
  await app.getControl('button', 'Delete item').hover();
  await capture('editor-existing');
}

async function captureSettings({ app, capture, loadData }: CaptureContext): Promise<void> {
  await loadData();
  await app.pressButton('Settings');
  await app.getControl('switch', 'Remind me every day').click();
  await app.getControl('switch', 'Remind me when I leave').click();
  await capture('dialog-location-explanation');
  await app.pressButton('Continue');
  await capture('settings');
  await app.selectSetting('Exact alarms', 'denied');
  await app.selectSetting('Location services', 'off');
  await capture('settings-warnings');
  await app.selectSetting('Location services', 'on');
  await app.selectSetting('Location permission', 'denied');
  await app.pressButton('Dismiss');
  await app.getControl('switch', 'Remind me when I leave').click();
  await app.pressButton('Continue');
  await capture('dialog-location-denied');
  await app.pressButton('Not now');
  await app.getControl('button', 'Delete all data').hover();
  await capture('settings-end');
  await app.pressButton('Delete all data');
  await capture('dialog-delete-all-1');
  await app.pressButton('Continue');
  await capture('dialog-delete-all-2');
  await app.pressButton('Keep my data');
  await app.pressButton(/^Home/);
  await capture('place-existing');
  await app.pressButton('Delete place');
  await capture('dialog-delete-place');
}

async function capturePlaceEditor({ app, capture }: CaptureContext): Promise<void> {
  await app.pressButton('Settings');
  await app.pressButton('Add place');
  await capture('place-new');
  await app.getControl('textbox', 'Name').fill('Home');
  const steps = [
    ['Location services', 'off', 'place-location-off'],
    ['Location services', 'on', 'place-located'],
    ['Position', 'imprecise', 'place-imprecise'],
    ['Location permission', 'denied', 'place-denied'],
  ] as const;
  for (const [label, option, name] of steps) {
    await app.selectSetting(label, option);
    await app.pressButton('Use current location');
    await capture(name);
  }
  await app.selectSetting('Location permission', 'always');
  await app.selectSetting('Position', 'no answer');
  await app.pressButton('Use current location');
  await capture('place-locating');
  await app.phone.getByText(/could not be found/).waitFor({ timeout: 2 * POSITION_TIMEOUT_MS });
  await capture('place-timeout');
}

async function captureLinks({ app, capture, loadData }: CaptureContext): Promise<void> {
  await loadData();
  await app.pressPreviewButton('outing://count?day=0');
  await capture('link-count');
  await app.pressPreviewButton('outing://checklist?day=0');
  await capture('link-checklist');
  await app.controls.getByLabel('Title or id').fill('Return library books');
  await app.pressPreviewButton(/^outing:\/\/check\?/);
  await capture('link-check');
  await app.controls.getByLabel('Any link').fill('outing://count?day=7');
  await app.pressPreviewButton('Open link');
  await capture('link-error');
}

async function captureErrors({ app, capture, loadData }: CaptureContext): Promise<void> {
  await loadData();
  await app.selectSetting('Storage', 'writes fail');
  await app.getControl('checkbox', /^House keys/).click();
  await capture('error-write');
  await app.selectSetting('Storage', 'working');
  await app.pressPreviewButton('Damage stored data');
  await capture('error-damaged-data');
  await app.pressButton('Dismiss');
  await app.selectSetting('Scheduling', 'failing');
  await app.pressButton('Settings');
  await app.getControl('switch', 'Remind me every day').click();
  await capture('error-scheduling');
  await app.pressButton('Back');
  await app.pressPreviewButton('Cause a render error');
  await capture('error-render');
  await app.selectSetting('Storage', 'reads fail');
  await capture('error-read');
  await app.selectSetting('Storage', 'reads hang');
  await capture('loading');
  await app.page.evaluate(() => localStorage.setItem('outing/items', '{"version":2,"data":[]}'));
  await app.selectSetting('Storage', 'working');
  await capture('error-newer-format');
}

/** Each scenario starts on a fresh install. */
export const SCENARIOS = [
  captureEmptyStates,
  captureChecklist,
  captureItemEditor,
  captureItems,
  captureSettings,
  capturePlaceEditor,
  captureLinks,
  captureErrors,
];

import type { Page } from '@playwright/test';

import {
  createBottleFeed,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createPumpSession,
  createSleep,
  createTemperatureReading,
} from '@test/factories';
import { parseInstant } from '@test/instants';
import { createOpenSleep, createTwinsData, TWIN_ID } from '@test/newborn-data';

import {
  enterText,
  freezeClock,
  getControl,
  getVisibleText,
  openApp,
  pressControl,
  relaunchApp,
} from '../support/app';
import { chooseFiles } from '../support/choose-files';
import { downloadFile } from '../support/download-file';
import { readHistoryLines } from '../support/history';
import { expect, test } from '../support/test';

const TWINS_DATA = createTwinsData([
  createSleep({ startAt: parseInstant('2027-01-10T23:30') }),
  createNursingFeed({ startAt: parseInstant('2027-01-11T01:00') }),
  createPumpSession({ startAt: parseInstant('2027-01-11T06:00') }),
  createGrowthMeasurement({ startAt: parseInstant('2027-01-11T09:00') }),
  createDiaper({ startAt: parseInstant('2027-01-11T10:00'), kind: 'dirty', stoolColor: 'yellow' }),
  createBottleFeed({
    childId: TWIN_ID,
    startAt: parseInstant('2027-01-11T02:00'),
    note: 'Slowly, "sleepy" 🍼',
  }),
  createMedicineDose({ childId: TWIN_ID, startAt: parseInstant('2027-01-11T08:00') }),
  createTemperatureReading({ childId: TWIN_ID, startAt: parseInstant('2027-01-11T11:00') }),
  createOpenSleep(parseInstant('2027-01-11T13:30'), TWIN_ID),
]);

const NOA_HISTORY = [
  'Today',
  '1 feed · 30 min · 1 diaper',
  'Diaper, Dirty · Yellow, 10:00 AM',
  'Growth, 3.4 kg, 9:00 AM',
  'Pump, 120 ml · 15 min, 6:00 AM',
  'Nursing, Left 10 min · Right 8 min, 1:00 AM',
  'Yesterday',
  '30 min asleep',
  'Sleep, 1 h · until 12:30 AM, 11:30 PM',
];
const ELI_HISTORY = [
  'Today',
  '1 feed · 35 min',
  'Sleep, In progress, 1:30 PM',
  'Temperature, 37 °C, 11:00 AM',
  'Medicine, Vitamin D · 1 drop, 8:00 AM',
  'Pump, 120 ml · 15 min, 6:00 AM',
  'Bottle, 90 ml · Breast milk, 2:00 AM',
];

async function expectHistories(page: Page): Promise<void> {
  await pressControl(page, 'History', 'tab');
  await pressControl(page, 'Noa', 'tab');
  await expect.poll(() => readHistoryLines(page)).toEqual(NOA_HISTORY);
  await pressControl(page, 'Eli', 'tab');
  await expect.poll(() => readHistoryLines(page)).toEqual(ELI_HISTORY);
  await expect(getVisibleText(page, 'Slowly, "sleepy" 🍼')).toBeVisible();
}

test('a backup restores the same History from Welcome after "Delete all data"', async ({
  page,
}) => {
  await openApp(page, { data: TWINS_DATA });
  await freezeClock(page, '2027-01-11T14:05');
  await expectHistories(page);

  const backup = await test.step('back up', async () => {
    await pressControl(page, 'Settings', 'tab');
    await pressControl(page, 'Back up');
    const file = await downloadFile(page, 'Save or send a backup');
    await expect(getVisibleText(page, 'Backup shared')).toBeVisible();
    await pressControl(page, 'Back');
    return file;
  });

  await test.step('delete all data', async () => {
    await pressControl(page, 'Delete all data');
    await enterText(page, 'Type DELETE', 'DELETE');
    await pressControl(page, 'Delete everything');
    await expect(getControl(page, 'I’m pregnant')).toBeVisible();
  });

  await test.step('restore', async () => {
    await pressControl(page, 'Restore or import');
    await pressControl(page, 'Restore a backup');
    await chooseFiles(page, 'Choose a backup file', { [backup.name]: backup.text });
    await pressControl(page, 'Restore');
    await pressControl(page, 'Done');
  });

  await expectHistories(page);
  await relaunchApp(page);
  await expectHistories(page);
});

import { CHILD_ID, createChild, createMedicineDose, createProfile } from '@test/factories';

import { getControl, openApp, pressControl } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

const twinsData = {
  profile: createProfile({
    stage: 'newborn',
    feedReminderMinutes: 180,
    medicineReminders: [
      { id: 'reminder-1', childId: CHILD_ID, medicineName: 'Vitamin D', minuteOfDay: 540 },
      { id: 'reminder-2', childId: CHILD_ID, medicineName: 'Iron drops', minuteOfDay: 1110 },
      {
        id: 'reminder-3',
        childId: 'child-2',
        medicineName: 'Amoxicillin and clavulanate oral suspension',
        minuteOfDay: 480,
      },
    ],
  }),
  children: [
    createChild(),
    createChild({ id: 'child-2', name: 'Maximiliana Alexandrina Featherstonehaug' }),
  ],
  entries: [createMedicineDose(), createMedicineDose({ name: 'Gas drops' })],
};

test('settings with notifications denied', async ({ page }) => {
  await openApp(page, {
    scenario: 'newborn-empty',
    path: '/settings',
    query: { notifications: 'denied' },
  });
  await pressControl(page, 'Notifications', 'switch');
  await getControl(page, 'Open phone settings').evaluate((button) =>
    button.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'notifications-denied');
});

test('reminders off, then denied', async ({ page }) => {
  await openApp(page, {
    scenario: 'newborn-empty',
    path: '/reminders',
    query: { notifications: 'denied' },
  });
  await captureScreen(page, 'reminders-off');
  await pressControl(page, 'Feed reminder', 'switch');
  await getControl(page, 'Open phone settings').waitFor();
  await captureScreen(page, 'reminders-denied');
});

test('reminders for twins', async ({ page }) => {
  await openApp(page, { data: twinsData, path: '/reminders' });
  await captureScreen(page, 'reminders-not-asked');
  await pressControl(page, 'Allow notifications');
  await captureScreen(page, 'reminders-twins');
  await pressControl(page, 'Vitamin D, 9:00 AM');
  await captureScreen(page, 'reminders-edit');
});

test('a new medicine reminder', async ({ page }) => {
  await openApp(page, { data: twinsData, path: '/reminders' });
  await pressControl(page, 'Add a daily reminder for Noa');
  await captureScreen(page, 'reminders-new');
  await pressControl(page, 'Save');
  await captureScreen(page, 'reminders-invalid');
});

test('reminders without a child', async ({ page }) => {
  await openApp(page, { scenario: 'pregnancy', path: '/reminders' });
  await captureScreen(page, 'reminders-no-child');
});

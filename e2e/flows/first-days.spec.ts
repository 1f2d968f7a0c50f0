import {
  enterText,
  freezeClock,
  getControl,
  getVisibleText,
  openApp,
  pickDateTime,
  pressControl,
  relaunchApp,
} from '../support/app';
import { readHistoryLines } from '../support/history';
import { expect, test } from '../support/test';

const CONTRACTION_TIMES = [
  ['15:04', '15:05:05'],
  ['15:08', '15:09:05'],
  ['15:12', '15:13:05'],
  ['15:16', '15:17:05'],
  ['15:20', '15:21:05'],
] as const;

test('a fresh install loses nothing from labor to the first night, with a reload during each timer', async ({
  page,
}) => {
  await openApp(page);

  await test.step('pregnancy', async () => {
    await freezeClock(page, '2027-01-11T15:00');
    await pressControl(page, 'I’m pregnant');
    await pickDateTime(page, 'Due date', '2027-01-14');
    await pressControl(page, 'Save');
    await expect(getVisibleText(page, 'Week 39')).toBeVisible();
  });

  await test.step('a contraction with a reload', async () => {
    await pressControl(page, 'Start contraction timer');
    await pressControl(page, 'Started');
    await expect(getControl(page, 'Eased')).toBeVisible();
    await freezeClock(page, '2027-01-11T15:00:40');
    await relaunchApp(page);
    await expect(page.getByRole('timer')).toContainText('0:40');
    await freezeClock(page, '2027-01-11T15:01:05');
    await pressControl(page, 'Eased');
    await expect(getControl(page, 'Started')).toBeVisible();
  });

  await test.step('five more contractions, which meet the pattern', async () => {
    for (const [startTime, endTime] of CONTRACTION_TIMES) {
      await freezeClock(page, `2027-01-11T${startTime}`);
      await pressControl(page, 'Started');
      await expect(getControl(page, 'Eased')).toBeVisible();
      await freezeClock(page, `2027-01-11T${endTime}`);
      await pressControl(page, 'Eased');
      await expect(getControl(page, 'Started')).toBeVisible();
    }
    await expect(getVisibleText(page, /^Pattern reached/)).toBeVisible();
  });

  await test.step('hospital, with a reload', async () => {
    const heading = page.getByRole('heading', { name: 'At the hospital' });
    await pressControl(page, 'Timer options');
    await pressControl(page, 'At the hospital');
    await expect(heading).toBeVisible();
    await freezeClock(page, '2027-01-11T21:00');
    await relaunchApp(page);
    await expect(heading).toBeVisible();
  });

  await test.step('birth', async () => {
    await pressControl(page, 'Baby is here');
    await enterText(page, 'Name', 'Noa');
    await pressControl(page, 'Save');
    await expect(page.getByRole('heading', { name: 'Noa' })).toBeVisible();
  });

  await test.step('nursing, with a reload', async () => {
    await freezeClock(page, '2027-01-11T22:00');
    await pressControl(page, 'Left');
    await expect(getVisibleText(page, 'Nursing started')).toBeVisible();
    await freezeClock(page, '2027-01-11T22:12');
    await relaunchApp(page);
    await pressControl(page, 'Nursing in progress');
    await pressControl(page, 'Done');
    await expect(getVisibleText(page, 'Nursing saved · Left 12 min')).toBeVisible();
    await expect(getControl(page, 'Right, next')).toBeVisible();
  });

  await test.step('diaper', async () => {
    await freezeClock(page, '2027-01-11T22:20');
    await pressControl(page, 'Both');
    await expect(getVisibleText(page, 'Diaper saved · Both')).toBeVisible();
  });

  await test.step('sleep across midnight, with a reload, ended by a bottle', async () => {
    await freezeClock(page, '2027-01-11T22:30');
    await pressControl(page, 'Sleep, Tap to start');
    await expect(getVisibleText(page, 'Asleep · 0 min')).toBeVisible();
    await freezeClock(page, '2027-01-12T01:40');
    await relaunchApp(page);
    await expect(getVisibleText(page, 'Asleep · 3 h 10 min')).toBeVisible();
    await pressControl(page, 'Bottle, Add amount');
    await enterText(page, 'Amount', '2');
    await pressControl(page, 'Save');
    await pressControl(page, 'End sleep');
    await expect(getControl(page, 'Sleep, Tap to start')).toBeVisible();
  });

  await test.step('Home and History after a last reload', async () => {
    await relaunchApp(page);
    await expect(page.getByLabel('1 feed today')).toBeVisible();
    await expect(page.getByLabel('1 h 40 min asleep today')).toBeVisible();
    await expect(getControl(page, 'Bottle, Log 2 oz')).toBeVisible();
    await page.setViewportSize({ width: 390, height: 1400 });
    await pressControl(page, 'History', 'tab');
    await expect
      .poll(() => readHistoryLines(page))
      .toEqual([
        'Today',
        '1 feed · 1 h 40 min',
        'Bottle, 2 oz, 1:40 AM',
        'Yesterday',
        '1 feed · 1 h 30 min · 1 diaper',
        'Sleep, 3 h 10 min · until 1:40 AM, 10:30 PM',
        'Diaper, Both, 10:20 PM',
        'Nursing, Left 12 min, 10:00 PM',
        'Contraction, 1:05 long, 3:20 PM',
        'Contraction, 1:05 long, 3:16 PM',
        'Contraction, 1:05 long, 3:12 PM',
        'Contraction, 1:05 long, 3:08 PM',
        'Contraction, 1:05 long, 3:04 PM',
        'Contraction, 1:05 long, 3:00 PM',
      ]);
  });
});

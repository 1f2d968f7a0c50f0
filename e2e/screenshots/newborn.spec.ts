import { MS_PER_MINUTE } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import { generateHistory } from '@dev/sample-data/generate-history';
import { CHILD_ID, createChild } from '@test/factories';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import {
  createNewbornData,
  createOpenNursing,
  createOpenSleep,
  createTwinsData,
  getMinutesAgo,
  TWIN_ID,
} from '@test/newborn-data';

import { advanceTime, getControl, getVisibleText, openApp, pressControl } from '../support/app';
import { captureScreen } from '../support/screenshots';
import { expect, test } from '../support/test';

function createHistory(endAt: number): Entry[] {
  const { timeZone } = DEFAULT_LOCALE_SETTINGS;
  return generateHistory({ childId: CHILD_ID, entryCount: 100, endAt, timeZone, seed: 1 });
}

test('newborn Home before the first entry', async ({ page }) => {
  await openApp(page, { scenario: 'newborn-empty' });
  await captureScreen(page, 'newborn-empty');
});

test('newborn Home awake, asleep and after a bottle', async ({ page }) => {
  await openApp(page, { data: createNewbornData(createHistory(getMinutesAgo(35))) });
  await captureScreen(page, 'newborn-awake');

  await pressControl(page, 'Sleep, Tap to start');
  await expect(getVisibleText(page, 'Sleep started')).toBeVisible();
  await advanceTime(page, 42 * MS_PER_MINUTE);
  await captureScreen(page, 'newborn-asleep');

  await pressControl(page, /^Since /);
  await captureScreen(page, 'newborn-move-sleep-start');

  await pressControl(page, 'Cancel');
  await pressControl(page, /^Bottle, Log/);
  await expect(getControl(page, 'End sleep')).toBeVisible();
  await captureScreen(page, 'newborn-bottle-during-sleep');
});

test('nursing from the first side to Done', async ({ page }) => {
  await openApp(page, { data: createNewbornData(createHistory(getMinutesAgo(35))) });
  await pressControl(page, /^Nurse, /);
  await captureScreen(page, 'nursing-idle');

  await pressControl(page, /^Left/);
  await expect(getControl(page, 'Left, running')).toBeVisible();
  await advanceTime(page, 5 * MS_PER_MINUTE);
  await pressControl(page, 'Right');
  await expect(getControl(page, 'Right, running')).toBeVisible();
  await advanceTime(page, 3 * MS_PER_MINUTE);
  await captureScreen(page, 'nursing-running');

  await pressControl(page, 'Close');
  await captureScreen(page, 'newborn-nursing');

  await pressControl(page, 'Nursing in progress');
  await pressControl(page, 'Right, running');
  await expect(getControl(page, 'Right, paused')).toBeVisible();
  await captureScreen(page, 'nursing-paused');

  await pressControl(page, 'Done');
  await expect(getControl(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'newborn-nursing-saved');
});

test('a forgotten feed', async ({ page }) => {
  const entries = [
    ...createHistory(getMinutesAgo(200)),
    createOpenNursing('left', getMinutesAgo(190)),
  ];
  await openApp(page, { data: createNewbornData(entries) });
  await captureScreen(page, 'newborn-forgotten-feed');

  await pressControl(page, 'Nursing in progress');
  await captureScreen(page, 'nursing-forgotten');

  await pressControl(page, 'Set end time');
  await captureScreen(page, 'nursing-end-time');
});

test('twins with running timers', async ({ page }) => {
  const entries = [
    ...createHistory(getMinutesAgo(35)),
    createOpenNursing('right', getMinutesAgo(6), TWIN_ID),
  ];
  await openApp(page, { data: createTwinsData(entries) });
  await captureScreen(page, 'newborn-twins');

  await pressControl(page, 'Eli is nursing');
  await captureScreen(page, 'nursing-twins');
});

test('40-character names and a forgotten sleep', async ({ page }) => {
  const children = [
    createChild({ name: 'Maximiliana Wilhelmina Featherstonehaugh' }),
    createChild({ id: TWIN_ID, name: 'Bartholomew Alexander Featherstonehaughs' }),
  ];
  const entries = [
    createOpenSleep(getMinutesAgo(15 * 60 + 20)),
    createOpenSleep(getMinutesAgo(70), TWIN_ID),
  ];
  await openApp(page, { data: { ...createTwinsData(entries), children } });
  await captureScreen(page, 'newborn-long-names');
});

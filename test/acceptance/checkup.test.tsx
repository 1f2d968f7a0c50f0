import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import {
  CHILD_ID,
  createBottleFeed,
  createChild,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createSleep,
} from '@test/factories';
import { parseInstant } from '@test/instants';
import {
  createNewbornData,
  createOpenSleep,
  createTwinsData,
  getMinutesAgo,
  TWIN_ID,
} from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { enterText, pressControl } from '@test/user-actions';

async function openFromAddMenu(name: string) {
  await pressControl('Add entry');
  await pressControl(name);
}

/** Returns seven days of `bottleCount` bottles, one sleep and one diaper each. */
function createWeek(childId: string, bottleCount: number): Entry[] {
  return Array.from(
    { length: 7 },
    (_, dayIndex) => getMinutesAgo(120) - dayIndex * MS_PER_DAY,
  ).flatMap((startAt) => [
    ...Array.from({ length: bottleCount }, () => createBottleFeed({ childId, startAt })),
    createSleep({ childId, startAt }),
    createDiaper({ childId, startAt, kind: 'both' }),
  ]);
}

describe('the checkup report', () => {
  const twins = createTwinsData([...createWeek(CHILD_ID, 2), ...createWeek(TWIN_ID, 3)]);

  it.each([
    ['Noa', '2 feeds · 1 h · 1 diaper', /^Mon, Jan 11: Feeds 2, Nursing not logged, Bottle 180 ml/],
    ['Eli', '3 feeds · 1 h · 1 diaper', /^Mon, Jan 11: Feeds 3, Nursing not logged, Bottle 270 ml/],
  ])('shows the figures that History shows for %s', async (name, historyTotals, feedingRow) => {
    await renderApp({ ...twins, url: '/history' });
    await pressControl(name, 'tab');
    await screen.findAllByText(historyTotals);

    await pressControl(/^Add/);
    await pressControl('Checkup report');

    expect(await screen.findByLabelText(feedingRow)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mon, Jan 11: Wet 1, Dirty 1, Sleep 1 h')).toBeOnTheScreen();
  });

  it('shares one PDF per twin', async () => {
    const app = await renderApp(twins);
    await openFromAddMenu('Checkup report');

    await pressControl('Share PDF');
    await pressControl('Eli', 'tab');
    await app.advanceTime(400);
    await pressControl('Share PDF');

    expect(app.services.fileSharer.sharedPdfs).toEqual([
      {
        fileName: 'Checkup report Noa 2027-01-11.pdf',
        html: expect.stringContaining('<td>180 ml</td>'),
      },
      {
        fileName: 'Checkup report Eli 2027-01-11.pdf',
        html: expect.stringContaining('<td>270 ml</td>'),
      },
    ]);
  });

  it('covers 14 days on request', async () => {
    await renderApp({ ...twins, url: '/report' });

    await pressControl('14 days', 'radio');

    expect(await screen.findByLabelText(/^Tue, Dec 29: Feeds/)).toBeOnTheScreen();
  });

  it('keeps names and notes as text in the page', async () => {
    const app = await renderApp({
      ...createNewbornData([
        createMedicineDose({ name: '<img src=x>', note: '<script>1</script>' }),
      ]),
      children: [createChild({ name: '<b>Noa</b>' })],
      url: '/report',
    });

    await pressControl('Share PDF');

    const html = app.services.fileSharer.sharedPdfs[0]?.html;
    expect(html).toContain('&#60;b&#62;Noa');
    expect(html).not.toMatch(/<(b|img|script)[ >]/);
  });

  it('offers a retry after a failed read', async () => {
    const app = await renderApp({ ...twins, url: '/report' });
    app.services.sqliteDriver.faults.failReads = true;
    await pressControl('14 days', 'radio');
    app.services.sqliteDriver.faults.failReads = false;

    await pressControl('Try again');

    expect(await screen.findByText('Feeding')).toBeOnTheScreen();
  });
});

describe('growth', () => {
  const latestWeight = createGrowthMeasurement({ weightGrams: 3740 });

  it('shows the change from birth weight in pounds and ounces', async () => {
    const birthWeight = createGrowthMeasurement({ startAt: parseInstant('2026-12-19T09:00') });
    const data = createNewbornData([birthWeight, latestWeight]);
    await renderApp({ ...data, profile: { ...data.profile!, measurementSystem: 'imperial' } });

    await openFromAddMenu('Growth chart');

    expect(await screen.findAllByText('+12 oz (+10%) from birth')).toHaveLength(2);
  });

  it('dates an added birth weight on the birth date', async () => {
    await renderApp({ ...createNewbornData([latestWeight]), url: '/growth' });

    await pressControl('Add birth weight');
    await enterText('Weight', '3.4');
    await pressControl('Save');

    expect(await screen.findByText('At birth')).toBeOnTheScreen();
  });

  it('has an empty state for each measure', async () => {
    await renderApp({ ...createNewbornData([latestWeight]), url: '/growth' });

    await pressControl('Head size', 'radio');

    expect(screen.getByText('No head size yet')).toBeOnTheScreen();
  });
});

describe('the hand-over', () => {
  async function shareHandOver(entries: Entry[]) {
    const app = await renderApp(createNewbornData(entries));
    await openFromAddMenu('Hand-over');
    await pressControl('Share as text');
    return app.services.fileSharer.sharedTexts[0]?.split('\n');
  }

  it('shares the last feed, next side, sleep, diaper and medicine', async () => {
    const lines = await shareHandOver([
      createNursingFeed(),
      createOpenSleep(getMinutesAgo(35)),
      createDiaper({ startAt: getMinutesAgo(50) }),
      createMedicineDose({ startAt: parseInstant('2027-01-09T09:00') }),
    ]);

    expect(lines).toEqual([
      'Noa, as of Mon, Jan 11, 2:05 PM',
      'Last feed: 12:05 PM · Nursing · Left 10 min · Right 8 min',
      'Next side: Left',
      'Sleep: Asleep since 1:30 PM',
      'Last diaper: 1:15 PM · Wet',
      'Last medicine: Jan 9, 9:00 AM · Vitamin D · 1 drop',
    ]);
  });

  it('names the last dose of every medicine given in the past day', async () => {
    const lines = await shareHandOver([
      createMedicineDose({ startAt: getMinutesAgo(5) }),
      createMedicineDose({ startAt: getMinutesAgo(65), name: 'Iron', dose: null }),
      createMedicineDose({ startAt: getMinutesAgo(300), name: 'iron', dose: null }),
    ]);

    expect(lines?.slice(-2)).toEqual([
      'Last medicine: 2:00 PM · Vitamin D · 1 drop',
      '1:00 PM · Iron',
    ]);
  });
});

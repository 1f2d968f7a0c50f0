import {
  createBottleFeed,
  createContraction,
  createDiaper,
  createNursingFeed,
  createPumpSession,
  createSession,
  createSleep,
} from '@test/factories';
import { createNewbornData } from '@test/newborn-data';
import { parseCsvFile } from '@test/parse-csv';
import { renderApp } from '@test/render-app';
import { findControl, pressControl } from '@test/user-actions';

const START_TEXT = '2027-01-11T12:05:00-05:00';

async function exportCsv() {
  const app = await renderApp({
    ...createNewbornData([
      createContraction(),
      createNursingFeed(),
      createBottleFeed(),
      createPumpSession(),
      createSleep(),
      createDiaper(),
    ]),
    sessions: [createSession({ status: 'ended' })],
  });
  await pressControl('Settings', 'tab');
  await pressControl('Export CSV');
  return app.services.fileSharer.sharedFileSets;
}

describe('acceptance check 9: free export', () => {
  it('opens one share sheet with six files, without Pro', async () => {
    const fileSets = await exportCsv();

    expect(fileSets.map((files) => files.map(({ name }) => name))).toEqual([
      ['contractions.csv', 'nursing.csv', 'bottle.csv', 'pump.csv', 'sleep.csv', 'diapers.csv'],
    ]);
  });

  it.each([
    ['contractions.csv', { start: START_TEXT, duration_seconds: '60' }, /^Contraction.*1:00 long/],
    [
      'nursing.csv',
      { start: START_TEXT, left_seconds: '600', right_seconds: '480' },
      /^Nursing.*Left 10 min.*Right 8 min/,
    ],
    ['bottle.csv', { time: START_TEXT, amount_ml: '90' }, /^Bottle.*90 ml.*12:05 PM/],
    ['pump.csv', { time: START_TEXT, total_ml: '120' }, /^Pump.*120 ml.*12:05 PM/],
    ['sleep.csv', { start: START_TEXT, duration_minutes: '60' }, /^Sleep.*1 h.*12:05 PM/],
    ['diapers.csv', { time: START_TEXT, kind: 'wet' }, /^Diaper.*Wet.*12:05 PM/],
  ])('writes the row that History shows to %s', async (fileName, expectedRow, historyRowName) => {
    const [files = []] = await exportCsv();
    await pressControl('History', 'tab');

    expect(parseCsvFile(files, fileName)).toMatchObject([expectedRow]);
    expect(await findControl(historyRowName)).toBeOnTheScreen();
  });
});

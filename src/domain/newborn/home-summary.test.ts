import { createChildActivity } from '@test/child-activity';
import { createBottleFeed, createDiaper, createPumpSession, createSleep } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { hasEntries, summarizeHome } from './home-summary';

const NEW_YORK = 'America/New_York';

describe('hasEntries', () => {
  it('is false for a new child', () => {
    expect(hasEntries(createChildActivity())).toBe(false);
  });

  it('is true when the only entry is older than a day', () => {
    const lastDiaper = createDiaper({ startAt: parseInstant('2027-01-01T08:00') });

    expect(hasEntries(createChildActivity({ lastDiaper }))).toBe(true);
  });
});

describe('summarizeHome', () => {
  it("restarts today's counts at local midnight", () => {
    const activity = createChildActivity({ recentEntries: [createDiaper()] });

    const diaperCounts = ['2027-01-11T23:59:59', '2027-01-12T00:00'].map(
      (text) => summarizeHome(activity, parseInstant(text), NEW_YORK).today.diaperCount,
    );

    expect(diaperCounts).toEqual([1, 0]);
  });

  it('follows a change of the time zone', () => {
    const diaper = createDiaper({ startAt: parseInstant('2027-01-11T00:30') });
    const activity = createChildActivity({ recentEntries: [diaper] });

    const diaperCounts = [NEW_YORK, 'America/Chicago'].map(
      (timeZone) => summarizeHome(activity, DEFAULT_NOW, timeZone).today.diaperCount,
    );

    expect(diaperCounts).toEqual([1, 0]);
  });

  it('clips a sleep to the last 24 hours', () => {
    const endAt = parseInstant('2027-01-10T15:00');
    const sleep = createSleep({ startAt: parseInstant('2027-01-10T13:00'), endAt });
    const activity = createChildActivity({ recentEntries: [sleep] });

    expect(summarizeHome(activity, DEFAULT_NOW, NEW_YORK).rhythm.sleepRanges).toEqual([
      { startAt: parseInstant('2027-01-10T14:05'), endAt },
    ]);
  });

  it('lists only the feeds of the last 24 hours, up to and including now', () => {
    const currentFeed = createBottleFeed({ startAt: DEFAULT_NOW });
    const olderFeed = createBottleFeed({ startAt: parseInstant('2027-01-10T14:04') });
    const recentEntries = [olderFeed, createPumpSession(), currentFeed];

    const summary = summarizeHome(createChildActivity({ recentEntries }), DEFAULT_NOW, NEW_YORK);

    expect(summary.rhythm.feeds).toEqual([currentFeed]);
  });
});

import { screen } from '@testing-library/react-native';

import { openEditForm, openNewForm, US_PROFILE } from '@test/entry-forms';
import {
  createBottleFeed,
  createContraction,
  createDiaper,
  createNursingFeed,
  createProfile,
  createPumpSession,
  createSession,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { getMinutesAgo } from '@test/newborn-data';
import { enterText, pickDateTime, pressControl } from '@test/user-actions';

describe('the Bottle form', () => {
  it('invents no amount for the first bottle', async () => {
    const app = await openNewForm('bottle');

    await pressControl('Save');

    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(await app.readEntries()).toEqual([]);
  });

  it('steps from the latest amount', async () => {
    const app = await openNewForm('bottle', { entries: [createBottleFeed({ amountMl: 90 })] });

    await pressControl('More');
    await pressControl('More');
    await pressControl('Formula', 'radio');
    await pressControl('Save');

    expect((await app.readEntries()).at(-1)).toMatchObject({
      amountMl: 110,
      contents: 'formula',
      startAt: DEFAULT_NOW,
    });
  });

  it('stores "2,5" oz as 73.925 ml and shows it as 2.5 oz', async () => {
    const app = await openNewForm('bottle', { profile: US_PROFILE });

    await enterText('Amount', '2,5');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ amountMl: expect.closeTo(73.925, 9) }]);
    expect(screen.getByText('Bottle saved · 2.5 oz')).toBeOnTheScreen();
  });

  it('converts a typed amount when the unit changes', async () => {
    const app = await openNewForm('bottle');

    await enterText('Amount', '100');
    await pressControl('oz', 'radio');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3.38');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ amountMl: 100 }]);
  });
});

describe('the Pump form', () => {
  it('totals the amounts per side', async () => {
    const app = await openNewForm('pump');

    await pressControl('Per side', 'radio');
    await enterText('Left', '70');
    await enterText('Right', '55');
    await enterText('Duration', '20');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([
      { childId: null, leftMl: 70, rightMl: 55, totalMl: 125, durationMinutes: 20 },
    ]);
  });

  it('replaces the amounts per side with a typed total', async () => {
    const pump = createPumpSession({ leftMl: 70, rightMl: 50 });
    const app = await openEditForm(pump.id, { entries: [pump] });

    await pressControl('Total', 'radio');
    await enterText('Total amount', '100');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ leftMl: null, rightMl: null, totalMl: 100 }]);
  });
});

describe('the Diaper form', () => {
  it('saves a new diaper on tap, with the chosen stool color', async () => {
    const app = await openNewForm('diaper');

    await pressControl('Yellow', 'radio');
    await pressControl('Dirty');

    expect(await app.readEntries()).toMatchObject([{ kind: 'dirty', stoolColor: 'yellow' }]);
  });

  it('offers no stool color for a wet diaper', async () => {
    const diaper = createDiaper({ kind: 'dirty' });
    await openEditForm(diaper.id, { entries: [diaper] });

    await pressControl('Wet', 'radio');

    expect(screen.queryByRole('radio', { name: 'Yellow' })).toBeNull();
  });
});

describe('the Nursing form', () => {
  it('adds a past feed from its start, minutes and last side', async () => {
    const app = await openNewForm('nursing');

    await pickDateTime('Start', '2027-01-11T09:00');
    await enterText('Left', '5');
    await enterText('Right', '12');
    await pressControl('Ended on left', 'radio');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([
      {
        endAt: parseInstant('2027-01-11T09:17'),
        leftSeconds: 300,
        rightSeconds: 720,
        firstSide: 'right',
        lastSide: 'left',
      },
    ]);
  });

  it('keeps the seconds of the side that was not edited', async () => {
    const feed = createNursingFeed({ leftSeconds: 587, rightSeconds: 480 });
    const app = await openEditForm(feed.id, { entries: [feed] });

    await enterText('Right', '3');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ leftSeconds: 587, rightSeconds: 180 }]);
  });
});

describe('the Sleep form', () => {
  it('adds a sleep from 22:30 to 06:15 as one entry', async () => {
    const app = await openNewForm('sleep');

    await pickDateTime('Start', '2027-01-10T22:30');
    await pickDateTime('End', '2027-01-11T06:15');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([
      { startAt: parseInstant('2027-01-10T22:30'), endAt: parseInstant('2027-01-11T06:15') },
    ]);
  });

  it('starts a sleep that began earlier and is still running', async () => {
    const app = await openNewForm('sleep');

    await pickDateTime('Start', '2027-01-11T13:45');
    await pressControl('Still asleep', 'switch');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ startAt: getMinutesAgo(20), endAt: null }]);
  });
});

describe('the Contraction form', () => {
  it('adds a missed contraction to the second', async () => {
    const session = createSession({ startedAt: getMinutesAgo(30) });
    const app = await openNewForm('contraction', {
      profile: createProfile({ stage: 'labor' }),
      children: [],
      sessions: [session],
      entries: [createContraction({ startAt: getMinutesAgo(30) })],
    });

    await enterText('Length in seconds', '65');
    await pickDateTime('Start', '2027-01-11T13:50');
    await enterText('Seconds past the minute', '20');
    await pressControl('Save');

    expect((await app.readEntries()).at(-1)).toMatchObject({
      sessionId: session.id,
      startAt: parseInstant('2027-01-11T13:50:20'),
      endAt: parseInstant('2027-01-11T13:51:25'),
    });
  });
});

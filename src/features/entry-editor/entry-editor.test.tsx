import { screen } from '@testing-library/react-native';

import { toggleNursingSide } from '@/commands/newborn/nursing';
import { endSleep } from '@/commands/newborn/sleep';
import { MS_PER_MINUTE } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import type { StoredData } from '@dev/stored-data';
import {
  CHILD_ID,
  createBottleFeed,
  createDiaper,
  createProfile,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import {
  createNewbornData,
  createOpenNursing,
  createOpenSleep,
  createTwinsData,
  getMinutesAgo,
  TWIN_ID,
} from '@test/newborn-data';
import { renderApp, type RenderedApp } from '@test/render-app';
import { actAndFlush, enterText, pickDateTime, pressControl } from '@test/user-actions';

function openEditForm(entry: Entry, data: StoredData = createNewbornData([entry])) {
  return renderApp({ ...data, url: `/edit-entry?id=${entry.id}` });
}

async function pressSaveAgain(app: RenderedApp): Promise<void> {
  await app.advanceTime(400);
  await pressControl('Save');
}

describe('the "+" menu', () => {
  it('opens the form of the chosen type', async () => {
    await renderApp({ ...createNewbornData(), url: '/add-entry' });

    await pressControl('Temperature');

    expect(screen.getByLabelText('Reading')).toBeOnTheScreen();
  });

  it.each(['Growth chart', 'Checkup report', 'Hand-over'])('links to %s', async (name) => {
    await renderApp({ ...createNewbornData(), url: '/add-entry' });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('offers nothing about a baby before the birth', async () => {
    await renderApp({ profile: createProfile(), url: '/add-entry' });

    expect(screen.getByRole('button', { name: 'Contraction' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Bottle|Checkup report/ })).toBeNull();
  });
});

describe('saving', () => {
  it('adds an entry for a past time with a note', async () => {
    const app = await renderApp({ ...createNewbornData(), url: '/new-entry?type=bottle' });

    await enterText('Amount', '60');
    await pickDateTime('Time', '2027-01-10T13:00');
    await enterText('Note', 'Sleepy');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([
      { childId: CHILD_ID, startAt: parseInstant('2027-01-10T13:00'), note: 'Sleepy' },
    ]);
  });

  it('removes a new entry on Undo', async () => {
    const app = await renderApp({ ...createNewbornData(), url: '/new-entry?type=diaper' });
    await pressControl('Wet');

    await pressControl('Undo');

    expect(await app.readEntries()).toEqual([]);
  });

  it('reverts an edit on Undo', async () => {
    const app = await openEditForm(createBottleFeed({ amountMl: 90 }));
    await enterText('Amount', '120');
    await pressControl('Save');

    await pressControl('Undo');

    expect(await app.readEntries()).toMatchObject([{ amountMl: 90 }]);
  });

  it('writes nothing when nothing was changed', async () => {
    const bottle = createBottleFeed();
    const app = await openEditForm(bottle);

    await pressControl('Save');

    expect(await app.readEntries()).toEqual([bottle]);
  });

  it('keeps the input after a failed write and saves it on retry', async () => {
    const app = await renderApp({ ...createNewbornData(), url: '/new-entry?type=bottle' });
    await enterText('Amount', '60');
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

    app.services.sqliteDriver.faults.failWrites = false;
    await pressSaveAgain(app);

    expect(await app.readEntries()).toMatchObject([{ amountMl: 60 }]);
  });

  it('asks before closing discards typed text', async () => {
    await openEditForm(createDiaper());
    await enterText('Note', 'A little rash');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A little rash');
  });
});

describe('invalid input', () => {
  it.each(['620', '-5', 'a lot'])('refuses the amount "%s" and keeps it', async (text) => {
    const app = await openEditForm(createBottleFeed({ amountMl: 90 }));

    await enterText('Amount', text);
    await pressControl('Save');

    expect(screen.getByText('Enter an amount up to 500 ml.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
    expect(await app.readEntries()).toMatchObject([{ amountMl: 90 }]);
  });

  it('removes the error once the value is corrected', async () => {
    await openEditForm(createBottleFeed());
    await enterText('Amount', '620');
    await pressControl('Save');

    await enterText('Amount', '62');

    expect(screen.queryByText(/Enter an amount|Not saved yet/)).toBeNull();
  });

  it('refuses a time in the future', async () => {
    await openEditForm(createDiaper());

    await pickDateTime('Time', '2027-01-11T14:06');
    await pressControl('Save');

    expect(screen.getByText('Choose a time that isn’t in the future.')).toBeOnTheScreen();
  });

  it('refuses an end before its start', async () => {
    await openEditForm(createSleep({ startAt: parseInstant('2027-01-11T12:00') }));

    await pickDateTime('End', '2027-01-11T11:00');
    await pressControl('Save');

    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  });
});

describe('untouched values', () => {
  it('keeps 90 ml when only the time is edited in ounces', async () => {
    const app = await openEditForm(createBottleFeed({ amountMl: 90 }));

    await pressControl('oz', 'radio');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3.04');
    await pickDateTime('Time', '2027-01-11T09:00');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ amountMl: 90 }]);
  });

  it('keeps 90 ml when its rounded figure in ounces is typed again', async () => {
    const app = await openEditForm(createBottleFeed({ amountMl: 90 }));
    await pressControl('oz', 'radio');

    await enterText('Amount', '3.0');
    await enterText('Amount', '3.04');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ amountMl: 90 }]);
  });

  it('keeps both instants of a sleep from 01:50 EDT to 01:10 EST when its note is edited', async () => {
    const startAt = parseInstant('2026-11-01T01:50-04:00');
    const endAt = parseInstant('2026-11-01T01:10-05:00');
    const app = await openEditForm(createSleep({ startAt, endAt }));

    await enterText('Note', 'Clocks went back');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ startAt, endAt, note: 'Clocks went back' }]);
    expect(screen.getByText('Sleep saved · 20 min')).toBeOnTheScreen();
  });

  it('leaves an imported bottle without an amount or contents', async () => {
    const app = await openEditForm(createBottleFeed({ amountMl: null, contents: null }));

    await enterText('Note', 'At daycare');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([
      { amountMl: null, contents: null, note: 'At daycare' },
    ]);
  });
});

describe('a running timer', () => {
  it('starts earlier by a quick choice', async () => {
    const app = await openEditForm(createOpenSleep(getMinutesAgo(10)));

    await pressControl('Start 15 min earlier');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ startAt: getMinutesAgo(25), endAt: null }]);
  });

  it('can be ended in the form', async () => {
    const app = await openEditForm(createOpenSleep(getMinutesAgo(60)));

    await pressControl('Still asleep', 'switch');
    await pickDateTime('End', '2027-01-11T13:45');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ endAt: getMinutesAgo(20) }]);
  });

  it('stays ended when it was stopped while the form was open', async () => {
    const app = await openEditForm(createOpenSleep(getMinutesAgo(10)));
    await enterText('Note', 'In the car');

    await actAndFlush(() => app.getRuntime().runCommand((context) => endSleep(context, CHILD_ID)));
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ endAt: DEFAULT_NOW, note: 'In the car' }]);
  });

  it('keeps a side that was switched while the form was open', async () => {
    const app = await openEditForm(createOpenNursing('left', getMinutesAgo(10)));
    await enterText('Note', 'Good latch');
    await app.advanceTime(2 * MS_PER_MINUTE);

    await actAndFlush(() =>
      app.getRuntime().runCommand((context) => toggleNursingSide(context, CHILD_ID, 'right')),
    );
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([
      { activeSide: 'right', leftSeconds: 720, endAt: null, note: 'Good latch' },
    ]);
  });
});

describe('deleting', () => {
  it('keeps the entry when the confirmation is cancelled', async () => {
    const app = await openEditForm(createDiaper());

    await pressControl('Delete entry');
    await pressControl('Cancel');

    expect(await app.readEntries()).toHaveLength(1);
  });

  it('removes the entry and closes the form', async () => {
    const app = await openEditForm(createDiaper());

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(await app.readEntries()).toEqual([]);
    expect(screen.getByText('Diaper deleted')).toBeOnTheScreen();
  });

  it('restores the entry on Undo', async () => {
    const diaper = createDiaper({ note: 'A little rash' });
    const app = await openEditForm(diaper);
    await pressControl('Delete entry');
    await pressControl('Delete');

    await pressControl('Undo');

    expect(await app.readEntries()).toMatchObject([{ id: diaper.id, note: 'A little rash' }]);
  });
});

describe('twins', () => {
  it('logs for the child in the link and names that child', async () => {
    const url = `/new-entry?type=diaper&childId=${TWIN_ID}`;
    const app = await renderApp({ ...createTwinsData(), url });

    await pressControl('Wet');

    expect(await app.readEntries()).toMatchObject([{ childId: TWIN_ID }]);
    expect(screen.getByText('Diaper saved for Eli · Wet')).toBeOnTheScreen();
  });

  it('moves an entry to the other child', async () => {
    const diaper = createDiaper();
    const app = await openEditForm(diaper, createTwinsData([diaper]));

    await pressControl('Eli', 'radio');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ id: diaper.id, childId: TWIN_ID }]);
  });

  it("starts a new bottle from the chosen child's latest amount", async () => {
    const bottles = [createBottleFeed(), createBottleFeed({ childId: TWIN_ID, amountMl: 60 })];
    await renderApp({ ...createTwinsData(bottles), url: '/new-entry?type=bottle' });

    await pressControl('Eli', 'radio');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60');
  });

  it('explains why a running sleep cannot move to a child who is asleep', async () => {
    const sleep = createOpenSleep(getMinutesAgo(10));
    await openEditForm(sleep, createTwinsData([sleep, createOpenSleep(getMinutesAgo(5), TWIN_ID)]));

    await pressControl('Eli', 'radio');
    await pressControl('Save');

    expect(screen.getByText('Another sleep is already running for this child.')).toBeOnTheScreen();
  });
});

describe('route parameters', () => {
  it.each([
    ['/new-entry', 'Nothing to add'],
    ['/new-entry?type=bath', 'Nothing to add'],
    ['/new-entry?type=bottle&childId=removed', 'No child to log for'],
    ['/edit-entry', 'Entry not found'],
    ['/edit-entry?id=deleted', 'Entry not found'],
  ])('%s shows "%s" and no form', async (url, title) => {
    await renderApp({ ...createNewbornData(), url });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

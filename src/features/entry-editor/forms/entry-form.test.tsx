import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { EntryType } from '@/domain/entry';
import { getRegionalUnits } from '@/domain/units';
import {
  createBottleFeed,
  createChild,
  createContraction,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createProfile,
  createPumpSession,
  createSession,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { createNewbornData, createTwinsData, getMinutesAgo, TWIN_ID } from '@test/newborn-data';
import { renderApp, type RenderAppOptions } from '@test/render-app';
import { enterText, pickDateTime, pressControl } from '@test/user-actions';

const US_PROFILE = createProfile({ stage: 'newborn', ...getRegionalUnits('US') });

function openNewForm(type: EntryType, options: RenderAppOptions = {}) {
  return renderApp({ ...createNewbornData(), url: `/new-entry?type=${type}`, ...options });
}

function openEditForm(id: string, options: RenderAppOptions) {
  return renderApp({ ...createNewbornData(), url: `/edit-entry?id=${id}`, ...options });
}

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

describe('the Growth form', () => {
  it('stores metric measurements', async () => {
    const app = await openNewForm('growth');

    await enterText('Weight', '3,425');
    await enterText('Head size', '35.5');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([
      { weightGrams: expect.closeTo(3425, 6), lengthCm: null, headCircumferenceCm: 35.5 },
    ]);
  });

  it('starts at noon on the date in the link', async () => {
    const app = await openNewForm('growth', { url: '/new-entry?type=growth&date=2026-12-19' });

    await enterText('Weight', '3.2');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ startAt: parseInstant('2026-12-19T12:00') }]);
  });

  it('takes pounds, ounces and inches', async () => {
    await openNewForm('growth', { profile: US_PROFILE });

    await enterText('Pounds', '7');
    await enterText('Ounces', '8.5');
    await enterText('Length', '19.75');
    await pressControl('Save');

    expect(screen.getByText('Growth saved · 7 lb 8.5 oz · 19.75 in')).toBeOnTheScreen();
  });

  it('keeps a metric weight exactly when only the length is edited in inches', async () => {
    const growth = createGrowthMeasurement({ weightGrams: 3425 });
    const app = await openEditForm(growth.id, { profile: US_PROFILE, entries: [growth] });

    await enterText('Length', '20');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ weightGrams: 3425, lengthCm: 50.8 }]);
  });
});

describe('the Medicine form', () => {
  const vitaminD = createMedicineDose({ startAt: getMinutesAgo(125) });

  it('reuses an earlier name and dose', async () => {
    const app = await openNewForm('medicine', { entries: [vitaminD] });

    await pressControl('Vitamin D · 1 drop');
    await pressControl('Save');

    expect((await app.readEntries()).at(-1)).toMatchObject({
      name: 'Vitamin D',
      dose: '1 drop',
      startAt: DEFAULT_NOW,
    });
  });

  it('says when the child last had a medicine, in any letter case', async () => {
    await openNewForm('medicine', { entries: [vitaminD] });

    await enterText('Name', 'vitamin d');

    expect(screen.getByText('Noa last had Vitamin D 2 h 5 min ago')).toBeOnTheScreen();
  });

  it('fills in the name from a reminder, but no dose', async () => {
    const url = '/new-entry?type=medicine&medicineName=Vitamin%20D';
    await openNewForm('medicine', { entries: [vitaminD], url });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vitamin D');
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
  });

  it("does not show a twin's doses", async () => {
    const url = `/new-entry?type=medicine&childId=${TWIN_ID}`;
    await openNewForm('medicine', { ...createTwinsData([vitaminD]), url });

    await enterText('Name', 'Vitamin D');

    expect(screen.getByText('No earlier dose with this name is logged for Eli.')).toBeOnTheScreen();
    expect(screen.queryByText(/1 drop/)).toBeNull();
  });
});

describe('the Temperature form', () => {
  it('says to call a doctor as soon as 100.4 °F is typed', async () => {
    await openNewForm('temperature', { profile: US_PROFILE });

    await enterText('Reading', '100.4');

    expect(screen.getByText('Call a doctor now')).toBeOnTheScreen();
  });

  it('keeps a figure that was typed before its unit was chosen', async () => {
    await openNewForm('temperature');

    await enterText('Reading', '100.4');
    await pressControl('°F', 'radio');

    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('100.4');
  });

  it('keeps the notice on the screen after saving 38 °C', async () => {
    const app = await openNewForm('temperature');

    await enterText('Reading', '38');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ temperatureCelsius: 38 }]);
    expect(screen.getByText('38 °C saved')).toBeOnTheScreen();
    expect(screen.getByText('Call a doctor now')).toBeOnTheScreen();
  });

  it('does not let a double tap on Save dismiss the notice', async () => {
    const app = await openNewForm('temperature');
    await enterText('Reading', '38');
    await pressControl('Save');

    await app.advanceTime(200);
    await pressControl('Done');

    expect(screen.getByText('Call a doctor now')).toBeOnTheScreen();
  });

  it('closes the notice on Done', async () => {
    const app = await openNewForm('temperature');
    await enterText('Reading', '38');
    await pressControl('Save');

    await app.advanceTime(3000);
    await pressControl('Done');

    expect(screen.queryByText('Call a doctor now')).toBeNull();
  });

  it('dials the saved number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const profile = createProfile({ stage: 'newborn', careProviderPhoneNumber: '(212) 555-0142' });
    await openNewForm('temperature', { profile });
    await enterText('Reading', '38.5');

    await pressControl('Call (212) 555-0142');

    expect(openUrl).toHaveBeenCalledWith('tel:2125550142');
  });

  it.each([
    ['37.9', '2026-12-19'],
    ['38.5', '2026-10-11'],
    ['98.6', '2026-12-19'],
  ])('shows no notice for %s °C in a child born on %s', async (text, birthDate) => {
    await openNewForm('temperature', { children: [createChild({ birthDate })] });

    await enterText('Reading', text);

    expect(screen.queryByText('Call a doctor now')).toBeNull();
  });
});

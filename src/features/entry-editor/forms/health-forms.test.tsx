import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openEditForm, openNewForm, US_PROFILE } from '@test/entry-forms';
import {
  createChild,
  createGrowthMeasurement,
  createMedicineDose,
  createProfile,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { createTwinsData, getMinutesAgo, TWIN_ID } from '@test/newborn-data';
import { enterText, pressControl } from '@test/user-actions';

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

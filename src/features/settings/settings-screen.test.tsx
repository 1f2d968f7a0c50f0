import { screen } from '@testing-library/react-native';

import {
  createBottleFeed,
  createChild,
  createContraction,
  createDiaper,
  createProfile,
  createSession,
} from '@test/factories';
import { parseInstant } from '@test/instants';
import { createNewbornData, createTwinsData } from '@test/newborn-data';
import { renderApp, type RenderAppOptions } from '@test/render-app';
import { enterText, findControl, pickDateTime, pressControl } from '@test/user-actions';

const PREGNANCY = { profile: createProfile({ dueDate: '2027-03-22' }) };

async function openSettings(options: RenderAppOptions) {
  const app = await renderApp(options);
  await pressControl('Settings', 'tab');
  return app;
}

describe('units and theme', () => {
  it('shows volumes in the chosen unit', async () => {
    await openSettings(createNewbornData([createBottleFeed({ amountMl: 73.925 })]));

    await pressControl('oz', 'radio');
    await pressControl('Home', 'tab');

    expect(await findControl('Bottle, Log 2.5 oz')).toBeOnTheScreen();
  });

  it('applies the dark theme to native controls, also after a relaunch', async () => {
    const app = await openSettings(PREGNANCY);

    await pressControl('Dark', 'radio');
    await app.relaunch();

    expect(app.services.systemAppearance.applyThemePreference).toHaveBeenLastCalledWith('dark');
  });

  it('saves a setting on the retry after a failed write', async () => {
    const app = await openSettings(PREGNANCY);
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl('°F', 'radio');
    app.services.sqliteDriver.faults.failWrites = false;

    await pressControl('Try again');

    expect(await findControl('°F', 'radio')).toBeChecked();
  });
});

describe('pregnancy and labor', () => {
  it('changes the contraction pattern', async () => {
    const app = await openSettings(PREGNANCY);

    await pressControl('4-1-1', 'radio');

    expect(app.getRuntime().store.getState().profile?.pattern).toBe('411');
  });

  it('stops pregnancy updates without a question', async () => {
    await openSettings(PREGNANCY);

    await pressControl('Stop pregnancy updates');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByText('70 days to go')).toBeNull();
  });

  it('resumes pregnancy updates on Undo', async () => {
    await openSettings(PREGNANCY);
    await pressControl('Stop pregnancy updates');

    await pressControl('Undo');

    expect(screen.getByText('70 days to go')).toBeOnTheScreen();
  });

  it('ends the session when the stage changes', async () => {
    const app = await renderApp({
      profile: createProfile({ stage: 'labor', dueDate: '2027-01-14' }),
      sessions: [createSession()],
      entries: [createContraction()],
    });
    await pressControl('Back');
    await pressControl('Settings', 'tab');

    await pressControl('Stage, Labor');
    await pressControl('Pregnancy', 'radio');

    expect(app.getRuntime().store.getState().currentSession).toBeNull();
  });

  it('opens the timer when the stage changes from newborn to labor', async () => {
    await openSettings(createNewbornData([]));

    await pressControl('Stage, Newborn');
    await pressControl('Labor', 'radio');

    expect(await findControl('Started')).toBeOnTheScreen();
  });

  it('keeps an older child one tap from a new pregnancy', async () => {
    await openSettings(createNewbornData([]));
    await pressControl('Add a pregnancy');
    await pickDateTime('Due date', '2027-03-22');
    await pressControl('Save');
    await pressControl('Home', 'tab');
    await screen.findByText('70 days to go');

    await pressControl('Noa', 'tab');

    expect(await findControl('Wet')).toBeOnTheScreen();
  });
});

describe('children', () => {
  it('offers the switcher once there is a second child', async () => {
    await openSettings(createNewbornData([]));

    await pressControl('Add a child');
    await enterText('Name', 'Eli');
    await pressControl('Save');
    await pressControl('Home', 'tab');

    expect(await findControl('Eli', 'tab')).toBeOnTheScreen();
  });

  it('renames a child', async () => {
    await openSettings(createNewbornData([]));

    await pressControl('Noa');
    await enterText('Name', 'Noah');
    await pressControl('Save');

    expect(await findControl('Noah')).toBeOnTheScreen();
  });

  it('refuses a future birth date and keeps the typed name', async () => {
    await openSettings(createNewbornData([]));
    await pressControl('Add a child');
    await enterText('Name', 'Eli');

    await pickDateTime('Birth date', '2027-01-12');
    await pressControl('Save');

    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eli');
  });

  it('asks before it discards a typed name', async () => {
    await openSettings(createNewbornData([]));
    await pressControl('Add a child');
    await enterText('Name', 'Eli');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eli');
  });

  it('says how many entries a removal deletes', async () => {
    await openSettings(createTwinsData([createDiaper(), createBottleFeed()]));
    await pressControl('Noa');

    await pressControl('Remove child');

    expect(screen.getByText(/^Their 2 entries are deleted too\./)).toBeOnTheScreen();
  });

  it('shows the remaining twin without a switcher after a removal', async () => {
    await openSettings(createTwinsData([createDiaper()]));
    await pressControl('Noa');

    await pressControl('Remove child');
    await pressControl('Remove');
    await pressControl('Home', 'tab');

    expect(screen.getByText('Eli')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Eli' })).toBeNull();
  });
});

describe('your data', () => {
  it('says when the last backup was made', async () => {
    const lastBackupAt = parseInstant('2027-01-10T21:30');

    await openSettings({ profile: createProfile({ lastBackupAt }), children: [createChild()] });

    expect(screen.getByText('Last backup: Yesterday, 9:30 PM')).toBeOnTheScreen();
  });

  it('exports growth, medicine and temperature in a second share sheet', async () => {
    const app = await openSettings(createNewbornData([]));

    await pressControl('Export health CSV');

    expect(app.services.fileSharer.sharedFileSets).toMatchObject([
      [{ name: 'growth.csv' }, { name: 'medicine.csv' }, { name: 'temperature.csv' }],
    ]);
  });

  it('says so when an export fails', async () => {
    const app = await openSettings(createNewbornData([]));
    app.services.fileSharer.outcome = 'failed';

    await pressControl('Export CSV');

    expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
  });

  it('deletes exported files at the next launch', async () => {
    const app = await openSettings(createNewbornData([]));
    await pressControl('Export CSV');

    await app.relaunch();

    expect(app.services.fileSharer.sharedFileSets).toEqual([]);
  });
});

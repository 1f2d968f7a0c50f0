import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createContraction, createProfile, createSession } from '@test/factories';
import { renderApp, type RenderedApp } from '@test/render-app';
import { enterText, findControl, pickDateTime, pressControl } from '@test/user-actions';

async function openSheetFromWelcome(): Promise<RenderedApp> {
  const app = await renderApp();
  await pressControl('Baby is here');
  return app;
}

async function openSheetFromHospital(): Promise<RenderedApp> {
  const app = await renderApp({
    profile: createProfile({ stage: 'labor', dueDate: '2027-01-15' }),
    sessions: [createSession({ status: 'hospital' })],
    entries: [createContraction()],
  });
  await pressControl('Baby is here');
  return app;
}

function getChildren(app: RenderedApp) {
  return app.getRuntime().store.getState().children;
}

describe('"Baby is here" sheet', () => {
  it('saves an unnamed baby born today with no input', async () => {
    const app = await openSheetFromWelcome();

    await pressControl('Save');

    expect(getChildren(app)).toMatchObject([{ name: null, birthDate: '2027-01-11' }]);
  });

  it.each([
    ['Welcome', openSheetFromWelcome],
    ['Hospital', openSheetFromHospital],
  ])('leads from %s to the newborn Home with no screen beneath', async (_, openSheet) => {
    await openSheet();
    await enterText('Name', 'Noa');

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: /^Noa/ })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('relaunches to the newborn Home after a hospital session', async () => {
    const app = await openSheetFromHospital();
    await pressControl('Save');

    await app.relaunch();

    expect(await screen.findByText('No entries yet – tap a button to log.')).toBeOnTheScreen();
  });

  it('gives a twin the birth date of the first baby', async () => {
    const app = await openSheetFromWelcome();
    await enterText('Name', 'Noa');
    await pickDateTime('Birth date', '2027-01-09');
    await pressControl('Add another baby');
    await enterText('Baby 2 name', 'Eli');

    await pressControl('Save');

    expect(getChildren(app)).toMatchObject([
      { name: 'Noa', birthDate: '2027-01-09' },
      { name: 'Eli', birthDate: '2027-01-09' },
    ]);
  });

  it('does not save a removed baby', async () => {
    const app = await openSheetFromWelcome();
    await pressControl('Add another baby');
    await pressControl('Remove baby 2');

    await pressControl('Save');

    expect(getChildren(app)).toHaveLength(1);
  });

  it('rejects a birth date in the future and keeps the name', async () => {
    await openSheetFromWelcome();
    await enterText('Name', 'Noa');
    await pickDateTime('Birth date', '2027-01-12');

    await pressControl('Save');

    expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Noa')).toBeOnTheScreen();
  });

  it('rejects a name of 41 characters', async () => {
    const app = await openSheetFromWelcome();
    await enterText('Name', 'a'.repeat(41));

    await pressControl('Save');

    expect(screen.getByText('Use up to 40 characters.')).toBeOnTheScreen();
    expect(getChildren(app)).toEqual([]);
  });

  it('asks before discarding a typed name', async () => {
    await openSheetFromWelcome();
    await enterText('Name', 'Noa');

    await pressControl('Close');

    expect(await findControl('Keep editing')).toBeOnTheScreen();
  });

  it('stores one child on a retry after the last write failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await openSheetFromHospital();
    await enterText('Name', 'Noa');
    jest
      .spyOn(app.getRuntime().database.profile, 'write')
      .mockRejectedValueOnce(new Error('disk full'));
    await pressControl('Save');
    await screen.findByText(/^Couldn’t save/);
    await app.advanceTime(400);

    await pressControl('Save');

    expect(getChildren(app)).toMatchObject([{ name: 'Noa' }]);
  });
});

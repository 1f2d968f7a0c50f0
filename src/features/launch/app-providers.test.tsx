import { screen } from '@testing-library/react-native';

import { createChild, createDiaper, createProfile } from '@test/factories';
import { renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

const FAMILY = { profile: createProfile({ stage: 'newborn' }), children: [createChild()] };

describe('launch', () => {
  it('opens Home for a stored profile', async () => {
    await renderApp(FAMILY);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps the entries across a relaunch', async () => {
    const diaper = createDiaper();
    const app = await renderApp({ ...FAMILY, entries: [diaper] });

    await app.relaunch();

    expect(await app.readEntries()).toEqual([diaper]);
  });

  it('opens the stored entries on a retry after the database failed to open', async () => {
    const diaper = createDiaper();
    const app = await renderApp({
      ...FAMILY,
      entries: [diaper],
      configureServices: ({ sqliteDriver }) => (sqliteDriver.faults.failOpen = true),
    });
    await screen.findByText('Couldn’t open your entries');
    app.services.sqliteDriver.faults.failOpen = false;

    await pressControl('Try again');

    await screen.findByRole('tab', { name: 'Home' });
    expect(await app.readEntries()).toEqual([diaper]);
  });
});

import { screen } from '@testing-library/react-native';

import { createProfile } from '@test/factories';
import { renderApp } from '@test/render-app';
import { findControl, pressControl } from '@test/user-actions';

describe('Welcome', () => {
  it('shows the medical device notice on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText(/It is not a medical device/)).toBeOnTheScreen();
  });

  it('is shown again after a path was opened and closed without saving', async () => {
    const app = await renderApp();
    await pressControl('I’m pregnant');
    await pressControl('Close');

    await app.relaunch();

    expect(await findControl('I’m pregnant')).toBeOnTheScreen();
  });

  it('is not reachable once a profile exists', async () => {
    await renderApp({ profile: createProfile({ dueDate: '2027-03-22' }), url: '/welcome' });

    expect(await screen.findByRole('heading', { name: 'Week 30' })).toBeOnTheScreen();
  });
});

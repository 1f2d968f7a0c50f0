import { screen } from '@testing-library/react-native';

import { createNewbornData } from '../newborn-data';
import { renderApp } from '../render-app';
import { pressControl } from '../user-actions';

describe('acceptance check for offline logging', () => {
  it('11: in airplane mode a diaper is logged and edited to both with no error', async () => {
    const app = await renderApp({
      ...createNewbornData(),
      configureServices: ({ storeBilling }) => storeBilling.setOutcome('offline'),
    });

    await pressControl(/Wet/);
    await pressControl('History', 'tab');
    await pressControl(/^Diaper, Wet, /);
    await pressControl('Both', 'radio');
    await pressControl('Save');

    expect(await app.readEntries()).toMatchObject([{ type: 'diaper', kind: 'both' }]);
    expect(screen.getByRole('button', { name: 'Diaper, Both, 2:05 PM' })).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn’t/)).toBeNull();
  });
});

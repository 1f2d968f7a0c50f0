import { screen } from '@testing-library/react-native';

import { createDiaper } from '../factories';
import { createNewbornData } from '../newborn-data';
import { renderApp } from '../render-app';
import { pressControl } from '../user-actions';

describe('acceptance checks for Insights', () => {
  it('10: Insights shows the paywall to a user who is not Pro', async () => {
    await renderApp(createNewbornData([createDiaper()]));

    await pressControl('Insights', 'tab');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Diapers per day')).not.toBeOnTheScreen();
  });

  it('10: Insights shows the charts after a sandbox purchase', async () => {
    await renderApp(createNewbornData([createDiaper()]));
    await pressControl('Insights', 'tab');

    await pressControl('Subscribe');

    expect(await screen.findByLabelText('Diapers per day')).toHaveAccessibilityValue({
      text: 'Today so far: 1 diaper',
    });
    expect(screen.queryByText('Sample data')).not.toBeOnTheScreen();
  });
});

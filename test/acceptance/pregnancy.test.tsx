import { screen } from '@testing-library/react-native';

import { renderApp } from '../render-app';
import { pickDateTime, pressControl } from '../user-actions';

describe('acceptance checks for pregnancy', () => {
  it('1: a due date 70 days ahead shows week 30 and "70 days to go"', async () => {
    await renderApp();

    await pressControl('I’m pregnant');
    await pickDateTime('Due date', '2027-03-22');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Week 30' })).toBeOnTheScreen();
    expect(screen.getByText('70 days to go')).toBeOnTheScreen();
  });
});

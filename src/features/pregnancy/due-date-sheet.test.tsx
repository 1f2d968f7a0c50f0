import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CHILD_ID, createChild, createProfile } from '@test/factories';
import { renderApp } from '@test/render-app';
import { actAndFlush, findControl, pickDateTime, pressControl } from '@test/user-actions';

const WEEK_28_DUE_DATE = '2027-04-02';
const RANGE_MESSAGE = 'Choose a date between December 28, 2026 and November 7, 2027.';

function openDueDateSheet(): Promise<void> {
  return actAndFlush(() => router.push('/due-date'));
}

describe('due date sheet', () => {
  it('states the allowed range when no date is chosen', async () => {
    await renderApp();
    await pressControl('I’m pregnant');

    await pressControl('Save');

    expect(screen.getByText(RANGE_MESSAGE)).toBeOnTheScreen();
  });

  it('keeps a date that is out of range in its field', async () => {
    await renderApp();
    await pressControl('I’m pregnant');
    await pickDateTime('Due date', '2027-11-08');

    await pressControl('Save');

    expect(screen.getByText(RANGE_MESSAGE)).toBeOnTheScreen();
    expect(await findControl('Due date, November 8, 2027')).toBeOnTheScreen();
  });

  it('previews the week of a corrected date', async () => {
    const app = await renderApp();
    await pressControl('I’m pregnant');
    await pickDateTime('Due date', '2028-04-02');
    await app.advanceTime(400);

    await pickDateTime('Due date', WEEK_28_DUE_DATE);

    expect(screen.getByText('28 weeks, 3 days')).toBeOnTheScreen();
  });

  it('leaves no screen beneath Home after the first save', async () => {
    await renderApp();
    await pressControl('I’m pregnant');
    await pickDateTime('Due date', WEEK_28_DUE_DATE);

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Week 28' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('changes the due date', async () => {
    await renderApp({ profile: createProfile({ dueDate: WEEK_28_DUE_DATE }) });
    await openDueDateSheet();
    await pickDateTime('Due date', '2027-03-22');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Week 30' })).toBeOnTheScreen();
  });

  it('accepts an unchanged due date that has left the range', async () => {
    await renderApp({ profile: createProfile({ dueDate: '2026-12-20' }) });
    await openDueDateSheet();

    await pressControl('Save');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('starts a new pregnancy beside an older child', async () => {
    await renderApp({ profile: createProfile({ stage: 'newborn' }), children: [createChild()] });
    await openDueDateSheet();
    await pickDateTime('Due date', '2027-09-06');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Week 6' })).toBeOnTheScreen();
    expect(await findControl('Noa', 'tab')).toBeOnTheScreen();
  });

  it('shows a new pregnancy after a link selected the older child', async () => {
    const profile = createProfile({ stage: 'newborn' });
    const app = await renderApp({ profile, children: [createChild()] });
    await actAndFlush(() => app.getRuntime().showChild(CHILD_ID));
    await openDueDateSheet();
    await pickDateTime('Due date', '2027-09-06');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Week 6' })).toBeOnTheScreen();
  });

  it('saves the same date on a retry after a failed write', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await renderApp();
    await pressControl('I’m pregnant');
    await pickDateTime('Due date', '2027-03-22');
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl('Save');
    await screen.findByText(/^Couldn’t save/);
    app.services.sqliteDriver.faults.failWrites = false;
    await app.advanceTime(400);

    await pressControl('Save');

    expect(app.getRuntime().store.getState().profile?.dueDate).toBe('2027-03-22');
  });
});

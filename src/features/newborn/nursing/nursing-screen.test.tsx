import { screen } from '@testing-library/react-native';
import { Profiler, type ReactElement, type ReactNode } from 'react';

import { deleteEntry } from '@/commands/entries';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import { createNursingFeed, createProfile } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData, createOpenNursing, getMinutesAgo } from '@test/newborn-data';
import { renderApp } from '@test/render-app';
import { actAndFlush, pressControl } from '@test/user-actions';

const RUNNING_DATA = createNewbornData([createOpenNursing('left', getMinutesAgo(8))]);

describe('nursing on Home', () => {
  it('starts in one tap, with a confirmation', async () => {
    const app = await renderApp(createNewbornData());

    await pressControl('Right');

    expect(await app.readEntries()).toMatchObject([{ activeSide: 'right', endAt: null }]);
    expect(screen.getByText('Nursing started')).toBeOnTheScreen();
  });

  it('pauses on a tap on the running side', async () => {
    const app = await renderApp(RUNNING_DATA);

    await pressControl('Left, running');
    await app.advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('Paused · 8:00')).toBeOnTheScreen();
  });

  it('leads to the Nursing screen', async () => {
    await renderApp(RUNNING_DATA);

    await pressControl('Nursing in progress');

    expect(screen.getByText('Started 1:57 PM')).toBeOnTheScreen();
  });

  it('saves 720 s on the left after a force-quit and 12 min', async () => {
    const app = await renderApp(createNewbornData());
    await pressControl('Left');

    await app.relaunch({ afterMs: 12 * MS_PER_MINUTE });
    await pressControl('Done');

    expect(await app.readEntries()).toMatchObject([{ leftSeconds: 720, rightSeconds: 0 }]);
  });

  it('takes the next side from the earlier feed when the latest is deleted', async () => {
    const earlierFeed = createNursingFeed({ startAt: getMinutesAgo(300), lastSide: 'left' });
    const latestFeed = createNursingFeed({ startAt: getMinutesAgo(100), lastSide: 'right' });
    const app = await renderApp(createNewbornData([earlierFeed, latestFeed]));

    await actAndFlush(() =>
      app.getRuntime().runCommand((context) => deleteEntry(context, latestFeed.id)),
    );

    expect(screen.getByRole('button', { name: 'Right, next' })).toBeOnTheScreen();
  });
});

describe('the Nursing screen before a feed', () => {
  it('shows the next side and the last feed', async () => {
    await renderApp({ ...createNewbornData([createNursingFeed()]), url: '/nursing' });

    expect(screen.getByRole('button', { name: 'Left, next' })).toBeOnTheScreen();
    expect(screen.getByText('Last time: left 10 min, then right 8 min')).toBeOnTheScreen();
  });

  it('writes nothing when a link opens it', async () => {
    const app = await renderApp({ ...createNewbornData(), url: '/nursing?childId=unknown' });

    expect(screen.getByText('Tap a side to start')).toBeOnTheScreen();
    expect(await app.readEntries()).toEqual([]);
  });

  it('leads to Home in a family without a child', async () => {
    await renderApp({ profile: createProfile({ dueDate: '2027-03-22' }), url: '/nursing' });

    expect(await screen.findByText('70 days to go')).toBeOnTheScreen();
  });

  it('offers the sheet for a past feed', async () => {
    await renderApp({ ...createNewbornData(), url: '/nursing' });

    await pressControl('Add a past feed');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('the Nursing screen during a feed', () => {
  const options = { ...RUNNING_DATA, url: '/nursing' };

  it('saves 10/10 min over 22 min for left, a 2 min pause and right', async () => {
    const app = await renderApp({ ...createNewbornData(), url: '/nursing' });

    await pressControl('Left');
    await app.advanceTime(10 * MS_PER_MINUTE);
    await pressControl('Left, running');
    await app.advanceTime(2 * MS_PER_MINUTE);
    await pressControl('Right');
    await app.advanceTime(10 * MS_PER_MINUTE);
    await pressControl('Done');

    const span = { startAt: DEFAULT_NOW, endAt: DEFAULT_NOW + 22 * MS_PER_MINUTE };
    expect(await app.readEntries()).toMatchObject([
      { ...span, leftSeconds: 600, rightSeconds: 600 },
    ]);
  });

  it('adds an earlier start to the first side', async () => {
    const app = await renderApp(options);
    await pressControl('Right');
    await app.advanceTime(2 * MS_PER_MINUTE);

    await pressControl(/^Started /);
    await pressControl('5 min earlier');

    expect(screen.getByRole('button', { name: 'Left' })).toHaveTextContent(/13:00/);
  });

  it('keeps the feed running when it is closed', async () => {
    await renderApp(options);

    await pressControl('Close');

    expect(screen.getByText('Nursing · 8:00')).toBeOnTheScreen();
  });

  it('opens the editor from Adjust after Done', async () => {
    await renderApp(options);
    await pressControl('Done');

    await pressControl('Adjust');

    expect(await screen.findByDisplayValue('8')).toBeOnTheScreen();
  });

  it.each(['Done', 'Discard feed'])('runs the feed again when "%s" is undone', async (label) => {
    await renderApp(options);
    await pressControl(label);

    await pressControl('Undo');

    expect(screen.getByText('Nursing · 8:00')).toBeOnTheScreen();
  });

  it('deletes a discarded feed', async () => {
    const app = await renderApp(options);

    await pressControl('Discard feed');

    expect(await app.readEntries()).toEqual([]);
    expect(screen.getByText('Nursing discarded')).toBeOnTheScreen();
  });

  it('saves the time of the tap when a failed Done is retried', async () => {
    const app = await renderApp(options);
    app.services.sqliteDriver.faults.failWrites = true;
    await pressControl('Done');
    app.services.sqliteDriver.faults.failWrites = false;
    await app.advanceTime(3 * MS_PER_MINUTE);

    await pressControl('Try again');

    expect(screen.getByText('Nursing saved · Left 8 min')).toBeOnTheScreen();
  });

  it('can be ended after the clock has moved backward', async () => {
    const app = await renderApp(options);
    await pressControl('Right');
    await app.advanceTime(-MS_PER_HOUR);

    await pressControl('Done');

    expect(screen.getByText('Nursing saved · Left 8 min')).toBeOnTheScreen();
  });
});

describe('a clock tick during a feed', () => {
  const onCommit = jest.fn();

  function CommitProfiler({ children }: { children: ReactNode }): ReactElement {
    return (
      <Profiler id="app" onRender={onCommit}>
        {children}
      </Profiler>
    );
  }

  /** A native element receives a new `props` object whenever its parent renders it. */
  function getNativeProps(): Record<string, unknown>[] {
    return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').map(
      ({ props }) => props,
    );
  }

  it('commits nothing while the shown second is unchanged', async () => {
    const app = await renderApp({ ...RUNNING_DATA, url: '/nursing', wrapper: CommitProfiler });
    onCommit.mockClear();

    await app.advanceTime(MS_PER_SECOND / 2);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it.each([
    ['/', ['Nursing · 8:01', '8:01']],
    ['/nursing', ['Nursing · 8:01', '8:01', '8:01', '8:01']],
  ])('re-renders only the ticking texts on %s, in one commit', async (url, expectedTexts) => {
    const app = await renderApp({ ...RUNNING_DATA, url, wrapper: CommitProfiler });
    const previousProps = new Set(getNativeProps());
    onCommit.mockClear();

    await app.advanceTime(MS_PER_SECOND);

    const changedProps = getNativeProps().filter((props) => !previousProps.has(props));
    expect(changedProps.map(({ children }) => children)).toEqual(expectedTexts);
    expect(onCommit).toHaveBeenCalledTimes(1);
  });
});

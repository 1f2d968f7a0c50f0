import { createSystemClock } from './system-clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createSystemClock', () => {
  it('shares one interval between its listeners', () => {
    const clock = createSystemClock();

    clock.subscribeToTicks(jest.fn());
    clock.subscribeToTicks(jest.fn());

    expect(jest.getTimerCount()).toBe(1);
  });

  it('stops its interval when no listener is left', () => {
    const unsubscribe = createSystemClock().subscribeToTicks(jest.fn());

    unsubscribe();
    jest.advanceTimersByTime(250);

    expect(jest.getTimerCount()).toBe(0);
  });
});

import { act, renderHook } from '@testing-library/react-native';
import { Profiler, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { EnvironmentContext } from '@/components/environment';
import { createFormatter } from '@/domain/format/formatter';
import { createProfile } from '@test/factories';
import { createFakeClock } from '@test/fake-clock';
import { FakeDateTimePicker } from '@test/fake-date-time-picker';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { LABOR_NOW } from '@test/labor-data';

import { useLapProgress } from './use-lap-progress';

// Screen tests use Reanimated's mock, which does not animate. These run the real animations.
jest.unmock('react-native-reanimated');

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function runFrames(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderLapProgress(elapsedMs: number, { prefersReducedMotion = false } = {}) {
  const clock = createFakeClock(LABOR_NOW);
  const formatter = createFormatter(DEFAULT_LOCALE_SETTINGS, createProfile());
  const environment = { clock, formatter, DateTimePicker: FakeDateTimePicker };
  const onCommit = jest.fn();

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <EnvironmentContext value={environment}>
        <Profiler id="ring" onRender={onCommit}>
          {children}
        </Profiler>
      </EnvironmentContext>
    );
  }

  const { result } = renderHook(() => useLapProgress(LABOR_NOW - elapsedMs, prefersReducedMotion), {
    wrapper: Wrapper,
  });
  runFrames(50);
  return { clock, onCommit, laps: result.current };
}

describe('useLapProgress', () => {
  it('starts at the elapsed part of the first lap', () => {
    expect(renderLapProgress(40_000).laps.get()).toBeCloseTo(0.667, 2);
  });

  it('animates into the second lap with no React commit', () => {
    const { laps, onCommit } = renderLapProgress(57_000);
    onCommit.mockClear();

    runFrames(9000);

    expect(laps.get()).toBeCloseTo(1.1, 2);
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('stays at two laps after 2 min', () => {
    expect(renderLapProgress(200_000).laps.get()).toBe(2);
  });

  it.each([
    [30_000, 1],
    [-15_000, 0.25],
  ])('follows a clock jump of %d ms to %d laps', (jumpMs, expectedLaps) => {
    const { clock, laps } = renderLapProgress(30_000);

    clock.advance(jumpMs);
    runFrames(50);

    expect(laps.get()).toBeCloseTo(expectedLaps, 2);
  });

  it('catches up on return to the foreground, before the next tick', () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const { clock, laps } = renderLapProgress(0);
    jest.spyOn(clock, 'getNow').mockReturnValue(LABOR_NOW + 45_000);

    addEventListener.mock.lastCall?.[1]('active');
    runFrames(50);

    expect(laps.get()).toBeCloseTo(0.75, 2);
  });

  it('steps by whole seconds with reduced motion', () => {
    const { clock, laps } = renderLapProgress(29_000, { prefersReducedMotion: true });

    clock.advance(1500);
    runFrames(3000);

    expect(laps.get()).toBe(0.5);
  });
});

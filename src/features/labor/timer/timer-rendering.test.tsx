import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Profiler, type ReactNode, useEffect } from 'react';

import { createContractions } from '@test/contraction-series';
import { createContraction } from '@test/factories';
import { createLaborData, LABOR_NOW } from '@test/labor-data';
import { renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

jest.mock('expo-keep-awake');

const onCommit = jest.fn();

function ProfiledApp({ children }: { children: ReactNode }) {
  return (
    <Profiler id="app" onRender={onCommit}>
      {children}
    </Profiler>
  );
}

function renderRunningTimer() {
  const contractions = [
    ...createContractions({ count: 6, durationSeconds: 65, intervalMinutes: 4 }),
    createContraction({ startAt: LABOR_NOW - 10_000, endAt: null }),
  ];
  return renderApp({ ...createLaborData(contractions), wrapper: ProfiledApp });
}

function findHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

describe('a running timer', () => {
  it('commits nothing for clock ticks within one second', async () => {
    const app = await renderRunningTimer();
    onCommit.mockClear();

    await app.advanceTime(250);
    await app.advanceTime(250);
    await app.advanceTime(250);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('re-renders only the two texts that show the second', async () => {
    const app = await renderRunningTimer();
    // React gives an element a new props object each time that it renders.
    const previousProps = new Set(findHostElements().map(({ props }) => props));

    await app.advanceTime(1000);

    const renderedElements = findHostElements().filter(({ props }) => !previousProps.has(props));
    expect(renderedElements.map(({ props }) => props.children)).toEqual([
      // The live session card, on the Home beneath the timer.
      'Contraction · 0:11',
      '0:11',
    ]);
  });
});

describe('the screen', () => {
  it('stays awake only while the timer is in front', async () => {
    let wakeLockCount = 0;
    jest.mocked(useKeepAwake).mockImplementation(function useCountedWakeLock() {
      useEffect(() => {
        wakeLockCount += 1;
        return () => {
          wakeLockCount -= 1;
        };
      }, []);
    });
    await renderRunningTimer();
    expect(wakeLockCount).toBe(1);

    await pressControl('When to call');

    expect(wakeLockCount).toBe(0);
  });
});

import { getShareOutcome } from './share-outcome';

describe('getShareOutcome', () => {
  it.each([
    [true, 'ios', 'shared'],
    [true, 'android', 'shared'],
    [false, 'ios', 'cancelled'],
    [false, 'android', 'unknown'],
  ] as const)('maps success %s on %s to %s', (isSuccess, platform, expectedOutcome) => {
    expect(getShareOutcome(isSuccess, platform)).toBe(expectedOutcome);
  });
});

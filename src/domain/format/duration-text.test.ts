import fc from 'fast-check';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../duration';
import {
  formatDuration,
  formatShortDuration,
  formatStopwatch,
  formatTimeAgo,
} from './duration-text';

describe('formatDuration', () => {
  it.each([
    [59_999, '0 min'],
    [35 * MS_PER_MINUTE, '35 min'],
    [2 * MS_PER_HOUR, '2 h'],
    [110 * MS_PER_MINUTE, '1 h 50 min'],
    [-MS_PER_HOUR, '0 min'],
  ])('formats %d ms as "%s"', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatShortDuration', () => {
  it.each([
    [45_000, '45 s'],
    [59_999, '59 s'],
    [60_000, '1 min'],
    [-1000, '0 s'],
  ])('formats %d ms as "%s"', (durationMs, expected) => {
    expect(formatShortDuration(durationMs)).toBe(expected);
  });
});

describe('formatStopwatch', () => {
  it.each([
    [42_900, '0:42'],
    [494_000, '8:14'],
    [4_094_000, '1:08:14'],
    [-1000, '0:00'],
  ])('formats %d ms as "%s"', (durationMs, expected) => {
    expect(formatStopwatch(durationMs)).toBe(expected);
  });

  it('reads back as the whole seconds of the duration', () => {
    fc.assert(
      fc.property(fc.nat(), (durationMs) => {
        const parts = formatStopwatch(durationMs).split(':').map(Number);
        const seconds = parts.reduce((total, part) => total * 60 + part);
        expect(seconds).toBe(Math.floor(durationMs / 1000));
      }),
    );
  });
});

describe('formatTimeAgo', () => {
  it.each([
    [59_999, 'just now'],
    [175 * MS_PER_MINUTE, '2 h 55 min ago'],
    [47 * MS_PER_HOUR, '47 h ago'],
    [48 * MS_PER_HOUR, '2 days ago'],
    [-MS_PER_HOUR, 'just now'],
  ])('formats an age of %d ms as "%s"', (elapsedMs, expected) => {
    expect(formatTimeAgo(0, elapsedMs)).toBe(expected);
  });
});

import fc from 'fast-check';

import { contractionsArbitrary, createContractions } from '@test/contraction-series';
import { createContraction } from '@test/factories';
import { parseInstant } from '@test/instants';

import { getPregnancyProgress } from '../pregnancy';
import { findCallNotice, type LaborSnapshot } from './call-notice';

const NOW = parseInstant('2027-01-11T03:35');

function createSnapshot(overrides: Partial<LaborSnapshot>): LaborSnapshot {
  const defaults = { contractions: [], watersBrokeAt: null, pregnancyProgress: null, now: NOW };
  return { ...defaults, pattern: '511', ...overrides };
}

describe('findCallNotice', () => {
  it.each([
    ['2027-02-02', 'preterm'],
    ['2027-02-01', null],
  ])('on 2027-01-11 with the due date %s is %s', (dueDate, expected) => {
    const pregnancyProgress = getPregnancyProgress(dueDate, '2027-01-11');

    expect(findCallNotice(createSnapshot({ pregnancyProgress }))).toBe(expected);
  });

  it.each([
    [{ count: 16, durationSeconds: 50, intervalMinutes: 2 }, 'frequent'],
    [{ count: 6, durationSeconds: 65, intervalMinutes: 2 }, 'frequent'],
    [{ count: 6, durationSeconds: 65, intervalMinutes: 2.05 }, null],
    [{ count: 5, durationSeconds: 30, intervalMinutes: 1 }, null],
    [{ count: 1, durationSeconds: 121, intervalMinutes: 0 }, 'prolonged'],
    [{ count: 1, durationSeconds: 120, intervalMinutes: 0 }, null],
    [{ count: 6, durationSeconds: 59, intervalMinutes: 5 }, 'regular-but-short'],
    [{ count: 6, durationSeconds: 59, intervalMinutes: 6 }, null],
    [{ count: 6, durationSeconds: 60, intervalMinutes: 5 }, null],
  ])('for %j is %s', (series, expected) => {
    const contractions = createContractions(series);

    expect(findCallNotice(createSnapshot({ contractions }))).toBe(expected);
  });

  it('counts the start of an open contraction toward six in 10 min', () => {
    const contractions = [
      ...createContractions({ count: 5, durationSeconds: 60, intervalMinutes: 2 }),
      createContraction({ startAt: parseInstant('2027-01-11T03:10'), endAt: null }),
    ];

    expect(findCallNotice(createSnapshot({ contractions }))).toBe('frequent');
  });

  it.each([
    { count: 6, durationSeconds: 65, intervalMinutes: 2 },
    { count: 1, durationSeconds: 150, intervalMinutes: 0 },
    { count: 6, durationSeconds: 40, intervalMinutes: 4 },
  ])('is null more than an hour after %j', (series) => {
    const now = parseInstant('2027-01-11T04:25');

    expect(
      findCallNotice(createSnapshot({ contractions: createContractions(series), now })),
    ).toBeNull();
  });

  it('puts the early notice before every other', () => {
    const pregnancyProgress = getPregnancyProgress('2027-03-01', '2027-01-11');

    fc.assert(
      fc.property(contractionsArbitrary, (contractions) => {
        const snapshot = createSnapshot({ contractions, pregnancyProgress, watersBrokeAt: NOW });

        expect(findCallNotice(snapshot)).toBe('preterm');
      }),
    );
  });

  it('puts broken waters before every notice about contractions', () => {
    fc.assert(
      fc.property(contractionsArbitrary, (contractions) => {
        const snapshot = createSnapshot({ contractions, watersBrokeAt: NOW });

        expect(findCallNotice(snapshot)).toBe('waters-broke');
      }),
    );
  });
});

import { getLocalDate } from '@/domain/calendar';
import { ENTRY_TYPES, isOpenTimer } from '@/domain/entry';
import { validateEntry } from '@/domain/entry-validation';
import { DEFAULT_NOW } from '@test/instants';

import { generateHistory } from './generate-history';

const OPTIONS = {
  childId: 'child-1',
  entryCount: 5000,
  endAt: DEFAULT_NOW,
  timeZone: 'America/New_York',
  seed: 1,
};
const history = generateHistory(OPTIONS);

function countEntriesPerWholeDay(): number[] {
  const countsByDate = new Map<string, number>();
  for (const { startAt } of history) {
    const date = getLocalDate(startAt, OPTIONS.timeZone);
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  }
  return [...countsByDate.values()].slice(1, -1);
}

describe('generateHistory', () => {
  it('returns the same history for the same seed', () => {
    expect(generateHistory(OPTIONS)).toEqual(history);
  });

  it('gives twins with the same seed distinct ids', () => {
    const twinHistory = generateHistory({ ...OPTIONS, childId: 'child-2' });

    expect(new Set([...history, ...twinHistory].map(({ id }) => id)).size).toBe(10_000);
  });

  it('returns only entries that are valid at endAt', () => {
    expect(history.flatMap((entry) => validateEntry(entry, DEFAULT_NOW))).toEqual([]);
  });

  it('leaves no timer open', () => {
    expect(history.filter(isOpenTimer)).toEqual([]);
  });

  it('includes every type except contractions', () => {
    const expectedTypes = ENTRY_TYPES.filter((type) => type !== 'contraction');

    expect(new Set(history.map(({ type }) => type))).toEqual(new Set(expectedTypes));
  });

  it('logs 25 to 50 entries a day', () => {
    expect(countEntriesPerWholeDay().filter((count) => count < 25 || count > 50)).toEqual([]);
  });
});

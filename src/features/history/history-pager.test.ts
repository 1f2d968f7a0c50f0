import type { IsoDate } from '@/domain/calendar';
import { MS_PER_DAY } from '@/domain/duration';
import { createCommandContext } from '@test/command-context';
import { CHILD_ID, createDiaper } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';

import { createHistoryPager, type HistoryPager } from './history-pager';

/** Returns a pager over one diaper a day for 100 days, so that every page holds seven days. */
async function createLoadedPager(initialLastDate: IsoDate | null = null) {
  const entries = Array.from({ length: 100 }, (_, index) =>
    createDiaper({ startAt: DEFAULT_NOW - index * MS_PER_DAY }),
  );
  const { database, clock } = await createCommandContext({ entries });
  const scope = { childId: CHILD_ID, type: null, timeZone: 'America/New_York' };
  const pager = createHistoryPager(database, clock, scope, initialLastDate);
  await pager.refresh();
  return { pager, database };
}

async function loadOlderPages(pager: HistoryPager, pageCount: number): Promise<void> {
  for (let index = 0; index < pageCount; index += 1) {
    await pager.loadOlderPage();
  }
}

function getLoadedRange(pager: HistoryPager) {
  const days = pager.store.getState().pages.flatMap((page) => page.days);
  return { newestDate: days[0]?.date, oldestDate: days.at(-1)?.date, dayCount: days.length };
}

describe('createHistoryPager', () => {
  it('appends the next older page', async () => {
    const { pager } = await createLoadedPager();

    await pager.loadOlderPage();

    expect(getLoadedRange(pager)).toEqual({
      newestDate: '2027-01-11',
      oldestDate: '2026-12-29',
      dayCount: 14,
    });
  });

  it('keeps only the eight oldest pages after deep scrolling', async () => {
    const { pager } = await createLoadedPager();

    await loadOlderPages(pager, 9);

    expect(getLoadedRange(pager)).toMatchObject({ newestDate: '2026-12-28', dayCount: 56 });
  });

  it('drops a page and appends a page in separate updates', async () => {
    const { pager } = await createLoadedPager();
    await loadOlderPages(pager, 7);
    const pageCounts: number[] = [];
    pager.store.subscribe(({ pages }) => pageCounts.push(pages.length));

    await pager.loadOlderPage();

    expect(pageCounts).toEqual([7, 8]);
  });

  it('refreshes the same days after deep scrolling', async () => {
    const { pager } = await createLoadedPager();
    await loadOlderPages(pager, 9);

    await pager.refresh();

    expect(getLoadedRange(pager)).toMatchObject({ newestDate: '2026-12-28', dayCount: 56 });
  });

  it('prepends the next newer page after a jump', async () => {
    const { pager } = await createLoadedPager('2026-12-01');

    await pager.loadNewerPage();

    expect(getLoadedRange(pager)).toEqual({
      newestDate: '2026-12-08',
      oldestDate: '2026-11-25',
      dayCount: 14,
    });
  });

  it('follows new days again once paging has reached the newest day', async () => {
    const { pager, database } = await createLoadedPager('2027-01-08');
    await pager.loadNewerPage();
    await database.entries.write([createDiaper({ startAt: DEFAULT_NOW + MS_PER_DAY })]);

    await pager.refresh();

    expect(getLoadedRange(pager).newestDate).toBe('2027-01-12');
  });

  it('loads one page for two requests that arrive together', async () => {
    const { pager } = await createLoadedPager();

    await Promise.all([pager.loadOlderPage(), pager.loadOlderPage()]);

    expect(getLoadedRange(pager).dayCount).toBe(14);
  });

  it('keeps its pages and reports the error when a read fails', async () => {
    const { pager, database } = await createLoadedPager();
    const readError = new Error('disk I/O error');
    jest.spyOn(database.entries, 'find').mockRejectedValueOnce(readError);

    await pager.loadOlderPage();

    expect(pager.store.getState().readError).toBe(readError);
    expect(getLoadedRange(pager).dayCount).toBe(7);
  });
});

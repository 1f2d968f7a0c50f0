import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/database';
import {
  type HistoryPage,
  type HistoryScope,
  readHistoryPage,
  readNewerHistoryPage,
} from '@/database/queries/history-page';
import type { IsoDate } from '@/domain/calendar';
import type { Clock } from '@/services/clock';

/**
 * Loading beyond this drops a page at the far end, which bounds memory and each refresh. This many
 * of the shortest pages must be taller than the list plus both of its paging thresholds.
 */
const MAXIMUM_PAGE_COUNT = 8;

/** The consecutive pages that are in memory. */
interface PageWindow {
  /** The `lastDate` of the first page. Null follows the newest day. */
  lastDate: IsoDate | null;
  /** Newest first. Empty until the first read has succeeded. */
  pages: readonly HistoryPage[];
}

export interface HistoryPagerState extends PageWindow {
  /** The error of the latest read, or null. */
  readError: unknown;
}

export interface HistoryPager {
  store: StoreApi<HistoryPagerState>;
  /** Reads the first page or, once there are pages, the same days again. */
  refresh: () => Promise<void>;
  loadOlderPage: () => Promise<void>;
  loadNewerPage: () => Promise<void>;
}

type WindowUpdate = (pageWindow: PageWindow) => Promise<PageWindow>;

export function createHistoryPager(
  database: Database,
  clock: Clock,
  scope: HistoryScope,
  initialLastDate: IsoDate | null,
): HistoryPager {
  const store = createStore<HistoryPagerState>(() => ({
    lastDate: initialLastDate,
    pages: [],
    readError: null,
  }));
  const waitingUpdates = new Set<WindowUpdate>();
  let queueTail = Promise.resolve();

  function readPage(lastDate: IsoDate | null): Promise<HistoryPage> {
    return readHistoryPage(database, { ...scope, now: clock.getNow(), lastDate });
  }

  async function rereadPages({ lastDate, pages }: PageWindow): Promise<PageWindow> {
    const oldestDate = pages.at(-1)?.days.at(-1)?.date;
    let page = await readPage(lastDate);
    const newPages = [page];
    while (
      oldestDate !== undefined &&
      page.olderDate !== null &&
      page.olderDate >= oldestDate &&
      newPages.length < MAXIMUM_PAGE_COUNT
    ) {
      page = await readPage(page.olderDate);
      newPages.push(page);
    }
    return { lastDate, pages: newPages };
  }

  // FlashList 2.0.2 keeps its scroll position only when the item count changes. So the far page is
  // dropped in an update of its own before the read, not exchanged for a page of the same size.
  async function appendOlderPage({ lastDate, pages }: PageWindow): Promise<PageWindow> {
    const olderDate = pages.at(-1)?.olderDate;
    const [newestPage, ...olderPages] = pages;
    if (!olderDate || !newestPage) {
      return { lastDate, pages };
    }
    const keptWindow =
      pages.length < MAXIMUM_PAGE_COUNT
        ? { lastDate, pages }
        : { lastDate: newestPage.olderDate, pages: olderPages };
    store.setState(keptWindow);
    return { ...keptWindow, pages: [...keptWindow.pages, await readPage(olderDate)] };
  }

  async function prependNewerPage({ lastDate, pages }: PageWindow): Promise<PageWindow> {
    const newerDate = pages[0]?.newerDate;
    if (!newerDate) {
      return { lastDate, pages };
    }
    const keptPages = pages.length < MAXIMUM_PAGE_COUNT ? pages : pages.slice(0, -1);
    store.setState({ pages: keptPages });
    const page = await readNewerHistoryPage(database, { ...scope, now: clock.getNow() }, newerDate);
    return {
      lastDate: page.newerDate === null ? null : (page.days[0]?.date ?? lastDate),
      pages: [page, ...keptPages],
    };
  }

  /** Runs updates one at a time. An update that is already waiting is not queued twice. */
  function enqueueUpdate(update: WindowUpdate): Promise<void> {
    if (waitingUpdates.has(update)) {
      return queueTail;
    }
    waitingUpdates.add(update);
    queueTail = queueTail.then(async () => {
      waitingUpdates.delete(update);
      try {
        store.setState({ ...(await update(store.getState())), readError: null });
      } catch (readError) {
        store.setState({ readError });
      }
    });
    return queueTail;
  }

  return {
    store,
    refresh: () => enqueueUpdate(rereadPages),
    loadOlderPage: () => enqueueUpdate(appendOlderPage),
    loadNewerPage: () => enqueueUpdate(prependNewerPage),
  };
}

import { getRectanglePath } from '@/components/charts/rectangle-path';
import { DAYS_PER_WEEK } from '@/domain/duration';
import type { Feed } from '@/domain/entry';
import type { RhythmDay } from '@/domain/insights/daily-rhythm';

/** Valid path data that draws nothing. */
export const EMPTY_PATH = 'M0 0';

const WEEK_ROW = { height: 24, trackHeight: 18, sleepHeight: 14, dotSize: 6.5 };
const MONTH_ROW = { height: 11, trackHeight: 9, sleepHeight: 7, dotSize: 4.6 };
const MINIMUM_SLEEP_WIDTH = 2;

/** The SVG path data of one day. A feed is a tiny segment, which a round cap draws as a dot. */
export type RowPaths = Record<'track' | 'sleeps' | 'nursing' | 'bottles', string>;

export function getRowMetrics(dayCount: number): typeof WEEK_ROW {
  return dayCount <= DAYS_PER_WEEK ? WEEK_ROW : MONTH_ROW;
}

/** Returns one item per item of `days`, from the top row down. */
export function getRhythmPaths(days: readonly RhythmDay[], width: number): RowPaths[] {
  const { height, trackHeight, sleepHeight, dotSize } = getRowMetrics(days.length);

  /** The inset keeps a dot at midnight inside the canvas. */
  function getX(position: number): number {
    return dotSize / 2 + position * (width - dotSize);
  }

  return days.map(({ sleeps, feeds }, index) => {
    const centerY = (index + 0.5) * height;
    const sleepPaths = sleeps.map(({ startPosition, endPosition }) => {
      const sleepWidth = Math.max(MINIMUM_SLEEP_WIDTH, getX(endPosition) - getX(startPosition));
      return getRectanglePath(
        getX(startPosition),
        centerY - sleepHeight / 2,
        sleepWidth,
        sleepHeight,
      );
    });

    function getDotsPath(feedType: Feed['type']): string {
      const dots = feeds.filter(({ type }) => type === feedType);
      return EMPTY_PATH + dots.map(({ position }) => `M${getX(position)} ${centerY}h0.01`).join('');
    }

    return {
      track: getRectanglePath(0, centerY - trackHeight / 2, width, trackHeight),
      sleeps: EMPTY_PATH + sleepPaths.join(''),
      nursing: getDotsPath('nursing'),
      bottles: getDotsPath('bottle'),
    };
  });
}

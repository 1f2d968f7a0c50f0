import { IANAZone, type Zone } from 'luxon';

import { MS_PER_DAY } from './duration';

/**
 * An IANA zone that memoizes its offset per UTC day. Each uncached lookup calls `Intl`, which
 * dominates the time of an export or import on Hermes.
 */
class MemoizedZone extends IANAZone {
  private readonly offsetMinutesByDayIndex = new Map<number, number>();

  override offset(instant: number): number {
    const dayIndex = Math.floor(instant / MS_PER_DAY);
    const offsetMinutes = this.getOffsetAtStartOfDay(dayIndex);
    const hasTransition = offsetMinutes !== this.getOffsetAtStartOfDay(dayIndex + 1);
    return hasTransition ? super.offset(instant) : offsetMinutes;
  }

  private getOffsetAtStartOfDay(dayIndex: number): number {
    let offsetMinutes = this.offsetMinutesByDayIndex.get(dayIndex);
    if (offsetMinutes === undefined) {
      offsetMinutes = super.offset(dayIndex * MS_PER_DAY);
      this.offsetMinutesByDayIndex.set(dayIndex, offsetMinutes);
    }
    return offsetMinutes;
  }
}

const zonesByName = new Map<string, Zone>();

/** Returns the luxon zone for the IANA name `timeZone`. Pass it as `zone` to every luxon call. */
export function getZone(timeZone: string): Zone {
  let zone = zonesByName.get(timeZone);
  if (!zone) {
    zone = new MemoizedZone(timeZone);
    zonesByName.set(timeZone, zone);
  }
  return zone;
}

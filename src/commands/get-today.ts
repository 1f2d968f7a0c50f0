import { getLocalDate, type IsoDate } from '@/domain/calendar';

import type { CommandContext } from './command-runner';

/** Returns the current date in the phone's time zone. */
export function getToday({ clock, localization }: CommandContext): IsoDate {
  return getLocalDate(clock.getNow(), localization.getSettings().timeZone);
}

import type { AppData } from '../app-data';
import { addDays, getLocalDate, getWallClockInstant } from '../calendar';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../duration';
import { filterByType, type MedicineDose } from '../entry';
import { formatDuration } from '../format/duration-text';
import type { Formatter } from '../format/formatter';
import { isSameMedicine } from '../medicine-name';
import { getNextNursingSide } from '../nursing-sides';
import type { MedicineReminder, Profile } from '../profile';
import { formatAppLink } from './app-link';
import { getNamedActivities, type NamedActivity } from './named-activity';

/** iOS discards pending notifications beyond this count. */
const MAXIMUM_PENDING_COUNT = 64;
const SCHEDULED_DAY_COUNT = 30;
/** A dose given this long before midnight can count for a reminder just after midnight. */
const EARLY_DOSE_MS = 3 * MS_PER_HOUR;

export interface Reminder {
  /** Includes `fireAt`, so a reminder that moves has a new id. */
  id: string;
  fireAt: number;
  title: string;
  body: string;
  url: string;
}

export interface ReminderSchedule {
  /** Earliest first. */
  upcoming: Reminder[];
  /** Reminders whose time has passed without a matching entry. They stay on the lock screen. */
  dueIds: string[];
}

/** A daily reminder on one date. */
interface Occurrence {
  reminder: MedicineReminder;
  fireAt: number;
}

function createFeedReminders(
  { childId, childName, lastFeed, lastCompletedNursing, openNursing }: NamedActivity,
  delayMinutes: number | null,
  formatter: Formatter,
): Reminder[] {
  if (delayMinutes === null || lastFeed === null) {
    return [];
  }
  const delayMs = delayMinutes * MS_PER_MINUTE;
  const fireAt = lastFeed.startAt + delayMs;
  const nextSide = openNursing ? null : getNextNursingSide(lastCompletedNursing);
  const startText = `It began at ${formatter.formatTime(lastFeed.startAt)}.`;
  return [
    {
      id: `feed:${childId}:${fireAt}`,
      fireAt,
      title: `${formatDuration(delayMs)} since ${childName}’s last feed`,
      body: nextSide ? `${startText} The ${nextSide} side is next.` : startText,
      url: formatAppLink({ target: 'child', childId }),
    },
  ];
}

/** Returns the occurrence of the dose's medicine that is nearest to it on the day it was given. */
function findMatchingOccurrence(
  dose: MedicineDose,
  occurrences: readonly Occurrence[],
  timeZone: string,
): Occurrence | undefined {
  const doseDate = getLocalDate(dose.startAt, timeZone);
  const getDistanceMs = ({ fireAt }: Occurrence) => Math.abs(fireAt - dose.startAt);
  return occurrences
    .filter(({ reminder }) => isSameMedicine(reminder.medicineName, dose.name))
    .filter(
      ({ fireAt }) =>
        getLocalDate(fireAt, timeZone) === doseDate ||
        (fireAt > dose.startAt && fireAt - dose.startAt <= EARLY_DOSE_MS),
    )
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

function createMedicineReminders(
  { childId, childName, recentEntries }: NamedActivity,
  reminders: readonly MedicineReminder[],
  timeZone: string,
  now: number,
): Reminder[] {
  const yesterday = addDays(getLocalDate(now, timeZone), -1);
  let occurrences = reminders
    .filter((reminder) => reminder.childId === childId)
    .flatMap((reminder) =>
      Array.from({ length: SCHEDULED_DAY_COUNT + 2 }, (_, dayIndex) => ({
        reminder,
        fireAt: getWallClockInstant(addDays(yesterday, dayIndex), reminder.minuteOfDay, timeZone),
      })),
    );
  // Each dose removes one occurrence, so a morning dose leaves the evening reminder in place.
  for (const dose of filterByType(recentEntries, 'medicine')) {
    const matchingOccurrence = findMatchingOccurrence(dose, occurrences, timeZone);
    occurrences = occurrences.filter((occurrence) => occurrence !== matchingOccurrence);
  }
  return occurrences.map(({ reminder: { id, medicineName }, fireAt }) => ({
    id: `medicine:${id}:${fireAt}`,
    fireAt,
    title: `${medicineName} for ${childName}`,
    body: 'Your daily reminder. Tap to log it.',
    url: formatAppLink({ target: 'medicine', childId, medicineName }),
  }));
}

export function deriveReminderSchedule(
  data: AppData,
  { feedReminderMinutes, medicineReminders }: Profile,
  formatter: Formatter,
  now: number,
): ReminderSchedule {
  const reminders = getNamedActivities(data)
    .flatMap((activity) => [
      ...createFeedReminders(activity, feedReminderMinutes, formatter),
      ...createMedicineReminders(activity, medicineReminders, formatter.timeZone, now),
    ])
    .sort((first, second) => first.fireAt - second.fireAt);
  return {
    upcoming: reminders.filter(({ fireAt }) => fireAt > now).slice(0, MAXIMUM_PENDING_COUNT),
    dueIds: reminders.filter(({ fireAt }) => fireAt <= now).map(({ id }) => id),
  };
}

import { getLocalDate } from '../calendar';
import { type Child, getDistinguishingName } from '../child';
import { MS_PER_SECOND } from '../duration';
import type {
  BottleContents,
  DiaperKind,
  Entry,
  EntryType,
  NursingFeed,
  NursingSide,
  Sleep,
  StoolColor,
} from '../entry';
import { getOppositeSide } from '../nursing-sides';
import { formatShortDuration, formatStopwatch } from './duration-text';
import type { Formatter } from './formatter';

export const ENTRY_TYPE_LABELS: Record<EntryType, string> = {
  contraction: 'Contraction',
  nursing: 'Nursing',
  bottle: 'Bottle',
  pump: 'Pump',
  sleep: 'Sleep',
  diaper: 'Diaper',
  growth: 'Growth',
  medicine: 'Medicine',
  temperature: 'Temperature',
};

export const NURSING_SIDE_LABELS: Record<NursingSide, string> = { left: 'Left', right: 'Right' };

export const BOTTLE_CONTENTS_LABELS: Record<BottleContents, string> = {
  breastmilk: 'Breast milk',
  formula: 'Formula',
  mixed: 'Mixed',
};

export const DIAPER_KIND_LABELS: Record<DiaperKind, string> = {
  wet: 'Wet',
  dirty: 'Dirty',
  both: 'Both',
};

export const STOOL_COLOR_LABELS: Record<StoolColor, string> = {
  black: 'Black',
  green: 'Green',
  yellow: 'Yellow',
  brown: 'Brown',
  red: 'Red',
  pale: 'Pale',
};

const IN_PROGRESS_TEXT = 'In progress';

/** Joins the non-null `parts` with a middle dot. */
export function joinTextParts(parts: readonly (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}

/** Returns "Bottle saved", or "Bottle saved for Noa" when the family has several `children`. */
export function describeEntryWrite(entry: Entry, verb: string, children: readonly Child[]): string {
  const name = getDistinguishingName(entry.childId, children);
  return `${ENTRY_TYPE_LABELS[entry.type]} ${verb}${name === null ? '' : ` for ${name}`}`;
}

function describeNursing(feed: NursingFeed): string {
  if (feed.endAt === null) {
    return IN_PROGRESS_TEXT;
  }
  const firstSide = feed.firstSide ?? 'left';
  const sideTexts = [firstSide, getOppositeSide(firstSide)].map((side) => {
    const seconds = side === 'left' ? feed.leftSeconds : feed.rightSeconds;
    const duration = formatShortDuration(seconds * MS_PER_SECOND);
    return seconds > 0 ? `${NURSING_SIDE_LABELS[side]} ${duration}` : null;
  });
  return joinTextParts(sideTexts) || 'No duration';
}

function describeSleep({ startAt, endAt }: Sleep, formatter: Formatter): string {
  if (endAt === null) {
    return IN_PROGRESS_TEXT;
  }
  const { timeZone } = formatter;
  const crossesMidnight = getLocalDate(startAt, timeZone) !== getLocalDate(endAt, timeZone);
  return joinTextParts([
    formatShortDuration(endAt - startAt),
    crossesMidnight ? `until ${formatter.formatTime(endAt)}` : null,
  ]);
}

function describeVolume(amountMl: number | null, formatter: Formatter): string {
  return amountMl === null ? 'No amount' : formatter.formatVolume(amountMl);
}

/** Returns the values of `entry` on one line, such as "Left 10 min · Right 8 min". */
export function describeEntry(entry: Entry, formatter: Formatter): string {
  switch (entry.type) {
    case 'contraction':
      return entry.endAt === null
        ? IN_PROGRESS_TEXT
        : `${formatStopwatch(entry.endAt - entry.startAt)} long`;
    case 'nursing':
      return describeNursing(entry);
    case 'bottle':
      return joinTextParts([
        describeVolume(entry.amountMl, formatter),
        entry.contents && BOTTLE_CONTENTS_LABELS[entry.contents],
      ]);
    case 'pump':
      return joinTextParts([
        describeVolume(entry.totalMl, formatter),
        entry.durationMinutes === null ? null : `${entry.durationMinutes} min`,
      ]);
    case 'sleep':
      return describeSleep(entry, formatter);
    case 'diaper':
      return joinTextParts([
        DIAPER_KIND_LABELS[entry.kind],
        entry.stoolColor && STOOL_COLOR_LABELS[entry.stoolColor],
      ]);
    case 'growth':
      return joinTextParts([
        entry.weightGrams === null ? null : formatter.formatWeight(entry.weightGrams),
        entry.lengthCm === null ? null : formatter.formatLength(entry.lengthCm),
        entry.headCircumferenceCm === null
          ? null
          : `Head ${formatter.formatLength(entry.headCircumferenceCm)}`,
      ]);
    case 'medicine':
      return joinTextParts([entry.name, entry.dose]);
    case 'temperature':
      return formatter.formatTemperature(entry.temperatureCelsius);
  }
}

import type { BottleContents, DiaperKind, NursingSide, StoolColor } from '../entry';

/**
 * The fields that the user has touched in an entry form, in storage units. An absent field keeps
 * its stored value exactly. In a number, null represents blank text and NaN unparsable text.
 */
export interface EntryChanges {
  childId?: string;
  startAt?: number;
  /** Null leaves a timer running. */
  endAt?: number | null;
  note?: string;
  /** The second within the minute at which a contraction started. */
  startSecond?: number | null;
  /** The length of a contraction. */
  durationMs?: number | null;
  leftSeconds?: number | null;
  rightSeconds?: number | null;
  lastSide?: NursingSide;
  amountMl?: number | null;
  contents?: BottleContents;
  leftMl?: number | null;
  rightMl?: number | null;
  totalMl?: number | null;
  durationMinutes?: number | null;
  kind?: DiaperKind;
  stoolColor?: StoolColor | null;
  weightGrams?: number | null;
  lengthCm?: number | null;
  headCircumferenceCm?: number | null;
  name?: string;
  dose?: string;
  temperatureCelsius?: number | null;
}

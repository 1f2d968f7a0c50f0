import type { ImportFormat } from '../import-format';
import { babyBuddyFormat } from './baby-buddy';
import { babyTrackerFormat } from './baby-tracker';
import { glowFormat } from './glow';
import { huckleberryFormat } from './huckleberry';
import { naraFormat } from './nara';
import { newbornFormat } from './newborn';

/** A header belongs to the first format that recognizes it. */
export const IMPORT_FORMATS: readonly ImportFormat[] = [
  newbornFormat,
  huckleberryFormat,
  naraFormat,
  babyBuddyFormat,
  babyTrackerFormat,
  glowFormat,
];

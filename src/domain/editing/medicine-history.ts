import type { MedicineDose } from '../entry';
import { isSameMedicine } from '../medicine-name';

export interface MedicineHistory {
  /** One child's latest doses, newest first. */
  doses: readonly MedicineDose[];
  /** The start of the oldest of `doses` when still older ones were not read, or null. */
  truncatedAt: number | null;
}

/** Returns the latest dose of each name and dose pair in `doses`, which must be newest first. */
export function getDistinctDoses(
  doses: readonly MedicineDose[],
  maximumCount: number,
): MedicineDose[] {
  const distinctDoses: MedicineDose[] = [];
  for (const candidate of doses) {
    if (distinctDoses.length === maximumCount) {
      break;
    }
    const isRepeat = distinctDoses.some(
      ({ name, dose }) =>
        dose?.toLowerCase() === candidate.dose?.toLowerCase() &&
        isSameMedicine(name, candidate.name),
    );
    if (!isRepeat) {
      distinctDoses.push(candidate);
    }
  }
  return distinctDoses;
}

/** Returns the first of `doses` that is named `medicineName`, in any letter case. */
export function findLastDose(
  doses: readonly MedicineDose[],
  medicineName: string,
): MedicineDose | null {
  return doses.find(({ name }) => isSameMedicine(name, medicineName)) ?? null;
}

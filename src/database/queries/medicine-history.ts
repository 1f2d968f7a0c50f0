import type { MedicineHistory } from '@/domain/editing/medicine-history';
import { filterByType } from '@/domain/entry';

import type { Database } from '../database';

/** Keeps the cost of opening the Medicine form independent of the history's size. */
const MAXIMUM_DOSE_COUNT = 300;

export async function readMedicineHistory(
  database: Database,
  childId: string,
): Promise<MedicineHistory> {
  const entries = await database.entries.find({
    types: ['medicine'],
    childIds: [childId],
    order: 'newest-first',
    limit: MAXIMUM_DOSE_COUNT,
  });
  return {
    doses: filterByType(entries, 'medicine'),
    truncatedAt: entries[MAXIMUM_DOSE_COUNT - 1]?.startAt ?? null,
  };
}

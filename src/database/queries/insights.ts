import type { Child } from '@/domain/child';
import type { EntryType } from '@/domain/entry';
import {
  calculateInsights,
  getInsightsRange,
  type Insights,
  type InsightsOptions,
} from '@/domain/insights/insights';

import type { Database } from '../database';

const CHARTED_TYPES: readonly EntryType[] = ['nursing', 'bottle', 'sleep', 'diaper', 'pump'];

export interface InsightsQuery extends Omit<InsightsOptions, 'birthDate'> {
  child: Pick<Child, 'id' | 'birthDate'>;
}

/** Reads only the entries of the period and of the one before it, whatever the history's size. */
export async function readInsights(database: Database, query: InsightsQuery): Promise<Insights> {
  const { child, ...period } = query;
  const options = { ...period, birthDate: child.birthDate };
  const entries = await database.entries.findOverlapping(getInsightsRange(options), {
    types: CHARTED_TYPES,
    childIds: [child.id, null],
  });
  return calculateInsights(entries, options);
}

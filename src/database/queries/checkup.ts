import {
  createReport,
  getReportEntryRange,
  type Report,
  type ReportRequest,
} from '@/domain/checkup/report';
import { filterByType, type GrowthMeasurement } from '@/domain/entry';

import type { Database } from '../database';

/** Returns all of the child's measurements, oldest first. */
export async function readGrowthMeasurements(
  database: Database,
  childId: string,
): Promise<GrowthMeasurement[]> {
  const entries = await database.entries.find({
    types: ['growth'],
    childIds: [childId],
    order: 'oldest-first',
  });
  return filterByType(entries, 'growth');
}

export async function readReport(database: Database, request: ReportRequest): Promise<Report> {
  const childId = request.child.id;
  const entries = await database.entries.findOverlapping(getReportEntryRange(request), {
    childIds: [childId],
  });
  return createReport(request, entries, await readGrowthMeasurements(database, childId));
}

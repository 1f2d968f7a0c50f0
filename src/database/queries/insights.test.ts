import type { Entry } from '@/domain/entry';
import { createCommandContext } from '@test/command-context';
import { createChild, createDiaper, createPumpSession, createSleep } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { readInsights } from './insights';

async function readWeek(entries: Entry[]) {
  const { database } = await createCommandContext({ entries });
  const query = { child: createChild(), now: DEFAULT_NOW, timeZone: 'America/New_York' };
  return readInsights(database, { ...query, dayCount: 7 });
}

describe('readInsights', () => {
  it("leaves out another child's entries", async () => {
    const { days } = await readWeek([createDiaper(), createDiaper({ childId: 'child-2' })]);

    expect(days.at(-1)?.diaperCount).toBe(1);
  });

  it("includes the parent's pumping", async () => {
    const { days } = await readWeek([createPumpSession({ totalMl: 120 })]);

    expect(days.at(-1)?.pumpMl).toBe(120);
  });

  it('includes a sleep that runs into the previous period', async () => {
    const startAt = parseInstant('2026-12-28T22:00');
    const { trends } = await readWeek([
      createSleep({ startAt, endAt: parseInstant('2026-12-29T01:00') }),
    ]);

    expect(trends.sleepMs.previousAverage).toBe(3_600_000);
  });
});

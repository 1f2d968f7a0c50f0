import { MS_PER_HOUR } from '@/domain/duration';
import { createCommandContext } from '@test/command-context';
import { CHILD_ID, createMedicineDose } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';

import { readMedicineHistory } from './medicine-history';

describe('readMedicineHistory', () => {
  it("returns only the child's own doses, newest first", async () => {
    const earlierDose = createMedicineDose({ startAt: DEFAULT_NOW - MS_PER_HOUR });
    const laterDose = createMedicineDose({ startAt: DEFAULT_NOW });
    const entries = [earlierDose, laterDose, createMedicineDose({ childId: 'child-2' })];
    const { database } = await createCommandContext({ entries });

    const history = await readMedicineHistory(database, CHILD_ID);

    expect(history).toEqual({ doses: [laterDose, earlierDose], truncatedAt: null });
  });

  it('reports where it stopped after 300 doses', async () => {
    const entries = Array.from({ length: 400 }, (_, index) =>
      createMedicineDose({ startAt: DEFAULT_NOW - index * MS_PER_HOUR }),
    );
    const { database } = await createCommandContext({ entries });

    const { truncatedAt } = await readMedicineHistory(database, CHILD_ID);

    expect(truncatedAt).toBe(DEFAULT_NOW - 299 * MS_PER_HOUR);
  });
});

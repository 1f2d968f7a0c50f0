import { createCommandContext } from '@test/command-context';
import { CHILD_ID, createBottleFeed, createPumpSession } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData } from '@test/newborn-data';

import { logBottleFeed, logDiaper, logPumpSession } from './quick-log';

describe('logBottleFeed', () => {
  it('stores the amount and contents of an earlier bottle at the current time', async () => {
    const context = await createCommandContext(createNewbornData());

    await logBottleFeed(context, CHILD_ID, createBottleFeed({ amountMl: 75, contents: 'formula' }));

    expect(await context.database.entries.findAll()).toMatchObject([
      {
        type: 'bottle',
        childId: CHILD_ID,
        startAt: DEFAULT_NOW,
        amountMl: 75,
        contents: 'formula',
      },
    ]);
  });

  it('copies neither the note nor the import of the earlier bottle', async () => {
    const context = await createCommandContext(createNewbornData());
    const earlierBottle = createBottleFeed({ note: 'Spat up', importId: 'import-1' });

    const bottle = await logBottleFeed(context, CHILD_ID, earlierBottle);

    expect([bottle.note, bottle.importId]).toEqual([null, undefined]);
  });

  it('rejects an amount above 500 ml', async () => {
    const context = await createCommandContext(createNewbornData());

    await expect(
      logBottleFeed(context, CHILD_ID, { amountMl: 620, contents: null }),
    ).rejects.toThrow('amountMl must be between 0 and 500, received 620');
  });
});

describe('logPumpSession', () => {
  it('stores the values of an earlier session for the parent', async () => {
    const context = await createCommandContext(createNewbornData());
    const values = { leftMl: 70, rightMl: 50, totalMl: 120, durationMinutes: 15 };

    await logPumpSession(context, createPumpSession(values));

    expect(await context.database.entries.findAll()).toMatchObject([
      { type: 'pump', childId: null, startAt: DEFAULT_NOW, ...values },
    ]);
  });
});

describe('logDiaper', () => {
  it('stores the kind at the current time', async () => {
    const context = await createCommandContext(createNewbornData());

    await logDiaper(context, CHILD_ID, 'both');

    expect(await context.database.entries.findAll()).toMatchObject([
      { type: 'diaper', childId: CHILD_ID, startAt: DEFAULT_NOW, kind: 'both' },
    ]);
  });
});

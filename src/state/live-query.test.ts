import { createChild, createDiaper } from '@test/factories';
import { openTemporaryDatabase } from '@test/temporary-database';

import { observeQuery } from './live-query';

/** Observes `entries` with a read that resolves with the number of reads so far. */
async function startObserving() {
  const database = await openTemporaryDatabase();
  const read: jest.Mock<Promise<number>, []> = jest.fn(async () => read.mock.calls.length);
  const observer = { onResult: jest.fn(), onError: jest.fn() };
  const query = observeQuery(database, ['entries'], read, observer);
  await query.waitUntilCurrent();

  /** Starts a read that stays pending until the returned function is called. */
  function startPendingRead(): (result: number) => void {
    const resolvers: ((result: number) => void)[] = [];
    read.mockImplementationOnce(() => new Promise((resolve) => resolvers.push(resolve)));
    void query.refresh();
    return (result) => resolvers[0]?.(result);
  }

  return { database, read, query, startPendingRead, ...observer };
}

describe('observeQuery', () => {
  it('reads once at the start', async () => {
    const { onResult } = await startObserving();

    expect(onResult.mock.calls).toEqual([[1]]);
  });

  it('reads again after a write to an observed collection', async () => {
    const { database, query, onResult } = await startObserving();

    await database.entries.write([createDiaper()]);
    await query.waitUntilCurrent();

    expect(onResult.mock.calls).toEqual([[1], [2]]);
  });

  it('ignores a write to another collection', async () => {
    const { database, read } = await startObserving();

    await database.children.write([createChild()]);

    expect(read).toHaveBeenCalledTimes(1);
  });

  it('follows all the writes during a read with one further read', async () => {
    const { database, query, onResult, startPendingRead } = await startObserving();
    const finishRead = startPendingRead();

    await database.entries.write([createDiaper()]);
    await database.entries.write([createDiaper()]);
    finishRead(2);
    await query.waitUntilCurrent();

    expect(onResult.mock.calls).toEqual([[1], [2], [3]]);
  });

  it('reports a failed read to onError', async () => {
    const { read, query, onError } = await startObserving();
    const error = new Error('read failed');
    read.mockRejectedValueOnce(error);

    await query.refresh();

    expect(onError.mock.calls).toEqual([[error]]);
  });

  it('recovers from a failed read on refresh', async () => {
    const { read, query, onResult } = await startObserving();
    read.mockRejectedValueOnce(new Error('read failed'));
    await query.refresh();

    await query.refresh();

    expect(onResult).toHaveBeenLastCalledWith(3);
  });

  it('discards a read that finishes after stop', async () => {
    const { query, onResult, startPendingRead } = await startObserving();
    const finishRead = startPendingRead();

    query.stop();
    finishRead(2);
    await query.waitUntilCurrent();

    expect(onResult.mock.calls).toEqual([[1]]);
  });

  it('does not read after stop', async () => {
    const { database, query, read } = await startObserving();

    query.stop();
    await database.entries.write([createDiaper()]);

    expect(read).toHaveBeenCalledTimes(1);
  });
});

import { logDiaper } from '@/commands/newborn/quick-log';
import { updateProfile } from '@/commands/update-profile';
import { MS_PER_DAY } from '@/domain/duration';
import { CHILD_ID, createChild, createDiaper, createProfile } from '@test/factories';
import { createRuntimeServices, startTemporaryRuntime } from '@test/temporary-runtime';

const DIAPER = createDiaper();
const FAMILY = {
  profile: createProfile({ stage: 'newborn', selectedChildId: CHILD_ID }),
  children: [createChild(), createChild({ id: 'child-2' })],
  entries: [DIAPER],
};

async function startFamilyRuntime() {
  const services = await createRuntimeServices(FAMILY);
  return { services, runtime: await startTemporaryRuntime(services) };
}

describe('startAppRuntime', () => {
  it('resolves with the store hydrated', async () => {
    const { runtime } = await startFamilyRuntime();

    expect(runtime.store.getState()).toMatchObject({
      profile: FAMILY.profile,
      children: FAMILY.children,
      selectedChildId: CHILD_ID,
      activities: [{ lastDiaper: DIAPER }, { lastDiaper: null }],
    });
  });

  it('rejects when the stored data cannot be read', async () => {
    const services = await createRuntimeServices(FAMILY);
    services.sqliteDriver.faults.failReads = true;

    await expect(startTemporaryRuntime(services)).rejects.toThrow('injected read failure');
  });
});

describe('runCommand', () => {
  it('resolves after the store reflects the write', async () => {
    const { runtime } = await startFamilyRuntime();

    const diaper = await runtime.runCommand((context) => logDiaper(context, CHILD_ID, 'dirty'));

    expect(runtime.store.getState().activities[0]?.lastDiaper).toEqual(diaper);
  });
});

describe('refreshState', () => {
  it('reads the locale settings again', async () => {
    const { services, runtime } = await startFamilyRuntime();
    services.localization.updateSettings({ timeZone: 'Asia/Tokyo' });

    await runtime.refreshState();

    expect(runtime.store.getState().localeSettings.timeZone).toBe('Asia/Tokyo');
  });

  it('drops the entries that are no longer recent', async () => {
    const { services, runtime } = await startFamilyRuntime();
    services.clock.advance(2 * MS_PER_DAY);

    await runtime.refreshState();

    expect(runtime.store.getState().activities[0]?.recentEntries).toEqual([]);
  });
});

describe('showChild', () => {
  it('keeps its selection across an unrelated write', async () => {
    const { runtime } = await startFamilyRuntime();

    runtime.showChild('child-2');
    await runtime.runCommand((context) => updateProfile(context, { theme: 'dark' }));

    expect(runtime.store.getState().selectedChildId).toBe('child-2');
  });

  it('yields to a change of the stored selection', async () => {
    const { runtime } = await startFamilyRuntime();

    runtime.showChild(null);
    await runtime.runCommand((context) => updateProfile(context, { selectedChildId: 'child-2' }));

    expect(runtime.store.getState().selectedChildId).toBe('child-2');
  });
});

describe('close', () => {
  it('lets a queued command commit first', async () => {
    const { services, runtime } = await startFamilyRuntime();

    const [diaper] = await Promise.all([
      runtime.runCommand((context) => logDiaper(context, CHILD_ID, 'dirty')),
      runtime.close(),
    ]);

    const { database } = await startTemporaryRuntime(services);
    expect(await database.entries.findById(diaper.id)).toEqual(diaper);
  });
});

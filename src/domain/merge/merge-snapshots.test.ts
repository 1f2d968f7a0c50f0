import {
  createChild,
  createContraction,
  createDiaper,
  createProfile,
  createSession,
} from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';
import { createOpenNursing, createOpenSleep, getMinutesAgo } from '@test/newborn-data';
import { createSnapshot } from '@test/snapshots';

import { getChildQuestions } from './child-identity';
import type { Snapshot } from './history';
import { type MergeChoices, mergeSnapshots } from './merge-snapshots';

function openBackup(local: Snapshot, incoming: Snapshot, choices: Partial<MergeChoices> = {}) {
  return mergeSnapshots(local, incoming, {
    childMatches: [],
    revivesDeletedRecords: false,
    ...choices,
  });
}

const diaper = createDiaper();
const editedDiaper = { ...diaper, kind: 'both' as const, updatedAt: diaper.updatedAt + 1000 };
const deletion = { id: diaper.id, deletedAt: diaper.updatedAt + 500 };
const partnerChild = createChild({ id: 'child-9' });
const SAME_CHILD = { childMatches: [['child-1', 'child-9']] } as const;

describe('records', () => {
  it('keeps the later change', () => {
    const merged = openBackup(
      createSnapshot({ entries: [editedDiaper] }),
      createSnapshot({ entries: [diaper] }),
    );

    expect(merged.entries.records).toEqual([editedDiaper]);
  });

  it('carries a deletion over', () => {
    const merged = openBackup(
      createSnapshot({ entries: [diaper] }),
      createSnapshot({ entryTombstones: [deletion] }),
    );

    expect(merged.entries).toEqual({ records: [], tombstones: [deletion] });
  });

  it('keeps a record that was edited after its deletion elsewhere', () => {
    const merged = openBackup(
      createSnapshot({ entries: [editedDiaper] }),
      createSnapshot({ entryTombstones: [deletion] }),
    );

    expect(merged.entries).toEqual({ records: [editedDiaper], tombstones: [] });
  });

  it('brings a deleted record back as a change later than the deletion', () => {
    const local = createSnapshot({ entryTombstones: [deletion] });

    const merged = openBackup(local, createSnapshot({ entries: [diaper] }), {
      revivesDeletedRecords: true,
    });

    expect(merged.entries.records).toEqual([{ ...diaper, updatedAt: deletion.deletedAt + 1 }]);
  });
});

describe('children', () => {
  it('keeps a removed child for an entry that the other phone never saw', () => {
    const incoming = createSnapshot({
      children: [],
      childTombstones: [{ id: 'child-1', deletedAt: DEFAULT_NOW }],
    });

    const merged = openBackup(createSnapshot({ entries: [diaper] }), incoming);

    expect(merged.children.records).toMatchObject([{ name: 'Noa' }]);
  });

  it('joins the entries of matched children', () => {
    const incoming = createSnapshot({
      children: [partnerChild],
      entries: [createDiaper({ childId: 'child-9' })],
    });

    const merged = openBackup(createSnapshot({ entries: [diaper] }), incoming, SAME_CHILD);

    expect(merged.children.records).toMatchObject([{ id: 'child-1', mergedIds: ['child-9'] }]);
    expect(merged.entries.records).toMatchObject([{ childId: 'child-1' }, { childId: 'child-1' }]);
  });

  it('moves the selection and reminders to the joined child', () => {
    const reminder = {
      id: 'reminder-1',
      childId: 'child-9',
      medicineName: 'Iron',
      minuteOfDay: 540,
    };
    const profile = createProfile({ selectedChildId: 'child-9', medicineReminders: [reminder] });

    const merged = openBackup(
      createSnapshot({ profile, children: [partnerChild] }),
      createSnapshot(),
      SAME_CHILD,
    );

    expect(merged.profile).toMatchObject({
      selectedChildId: 'child-1',
      medicineReminders: [{ childId: 'child-1' }],
    });
  });

  it('suggests the child with the same name and birth date', () => {
    const local = createSnapshot({
      children: [createChild({ id: 'child-2', name: 'Eli' }), createChild()],
    });

    const questions = getChildQuestions(local, createSnapshot({ children: [partnerChild] }));

    expect(questions).toMatchObject([{ suggestedChildId: 'child-1' }]);
  });

  it('asks about a removed child that was added again', () => {
    const local = createSnapshot({
      children: [partnerChild],
      childTombstones: [{ id: 'child-1', deletedAt: DEFAULT_NOW }],
    });

    expect(getChildQuestions(local, createSnapshot())).toMatchObject([
      { incomingChild: { id: 'child-1' }, suggestedChildId: 'child-9' },
    ]);
  });

  it('brings the entries of a removed child back to the child that was added again', () => {
    const local = createSnapshot({
      children: [{ ...partnerChild, updatedAt: DEFAULT_NOW + 1000 }],
      childTombstones: [{ id: 'child-1', deletedAt: DEFAULT_NOW }],
      entryTombstones: [deletion],
    });

    const merged = openBackup(local, createSnapshot({ entries: [diaper] }), {
      ...SAME_CHILD,
      revivesDeletedRecords: true,
    });

    expect(merged).toMatchObject({
      children: { records: [{ id: 'child-1', mergedIds: ['child-9'] }] },
      entries: { records: [{ id: diaper.id, childId: 'child-1' }] },
    });
  });

  it('suggests nothing for unnamed twins', () => {
    const createTwins = (ids: string[]) =>
      createSnapshot({ children: ids.map((id) => createChild({ id, name: null })) });

    const questions = getChildQuestions(createTwins(['a', 'b']), createTwins(['c', 'd']));

    expect(questions).toMatchObject([{ suggestedChildId: null }, { suggestedChildId: null }]);
  });

  it('does not ask the other parent about a match that is already confirmed', () => {
    const partnerPhone = createSnapshot({ children: [partnerChild] });
    const merged = openBackup(createSnapshot(), partnerPhone, SAME_CHILD);

    expect(getChildQuestions(partnerPhone, merged)).toEqual([]);
  });
});

describe('timers', () => {
  it('ends the earlier of two open sleeps at the start of the later', () => {
    const local = createSnapshot({ entries: [createOpenSleep(getMinutesAgo(60))] });
    const incoming = createSnapshot({ entries: [createOpenSleep(getMinutesAgo(20))] });

    expect(openBackup(local, incoming).entries.records).toMatchObject([
      { endAt: getMinutesAgo(20) },
      { endAt: null },
    ]);
  });

  it('keeps the minutes of the earlier of two open feeds', () => {
    const local = createSnapshot({ entries: [createOpenNursing('left', getMinutesAgo(15))] });
    const incoming = createSnapshot({ entries: [createOpenNursing('right', getMinutesAgo(5))] });

    expect(openBackup(local, incoming).entries.records[0]).toMatchObject({
      leftSeconds: 600,
      activeSide: 'none',
    });
  });

  it('ends the earlier of two active sessions', () => {
    const createLabor = (id: string, startAt: number) =>
      createSnapshot({
        children: [],
        sessions: [createSession({ id, startedAt: startAt })],
        entries: [createContraction({ sessionId: id, startAt })],
      });

    const merged = openBackup(
      createLabor('a', getMinutesAgo(30)),
      createLabor('b', getMinutesAgo(10)),
    );

    expect(merged.sessions.records).toMatchObject([{ status: 'ended' }, { status: 'active' }]);
  });
});

describe('profile', () => {
  it('moves a phone in labor to the newborn stage when the backup has the birth', () => {
    const local = createSnapshot({
      profile: createProfile({ stage: 'labor', dueDate: '2027-01-14' }),
      children: [],
      sessions: [createSession()],
      entries: [createContraction()],
    });
    const baby = createChild({ birthDate: '2027-01-11', createdAt: DEFAULT_NOW });

    const merged = openBackup(local, createSnapshot({ children: [baby] }));

    expect(merged).toMatchObject({
      profile: { stage: 'newborn' },
      sessions: { records: [{ status: 'ended' }] },
    });
  });

  it('selects the baby, not an older child, when the backup has the birth', () => {
    const olderChild = createChild({ birthDate: '2024-05-01' });
    const baby = createChild({ id: 'child-2', birthDate: '2027-01-11', createdAt: DEFAULT_NOW });
    const profile = createProfile({ dueDate: '2027-01-14' });

    const merged = openBackup(
      createSnapshot({ profile, children: [olderChild] }),
      createSnapshot({ children: [olderChild, baby] }),
    );

    expect(merged.profile?.selectedChildId).toBe('child-2');
  });

  it('deselects an older child when the backup starts the labor stage', () => {
    const children = [createChild({ birthDate: '2024-05-01' })];
    const profile = createProfile({ dueDate: '2027-01-14', selectedChildId: 'child-1' });

    const merged = openBackup(
      createSnapshot({ profile, children }),
      createSnapshot({ children, sessions: [createSession()], entries: [createContraction()] }),
    );

    expect(merged.profile).toMatchObject({ stage: 'labor', selectedChildId: null });
  });

  it('does not restart pregnancy updates that were stopped', () => {
    const local = createSnapshot({ profile: createProfile(), children: [] });
    const profile = createProfile({ dueDate: '2027-03-22', updatedAt: DEFAULT_NOW });

    expect(
      openBackup(local, createSnapshot({ profile, children: [] })).profile?.dueDate,
    ).toBeNull();
  });
});

import type { EntryDraft } from '@/domain/entry';
import { SESSION_IDLE_TIMEOUT_MS } from '@/domain/labor/session-rules';
import type { ImportRecord, ImportSource } from '@/file-formats/import/import-result';
import { runBatches } from '@/file-formats/run-batches';

import type { ChildTarget } from './child-choices';
import { getPortableEventKey } from './event-keys';
import { deriveSessionId } from './import-ids';
import type { EventGroup } from './select-new-entries';

interface GroupOptions {
  source: ImportSource;
  timeZone: string;
  /** Keyed by `SourceChild.key`. */
  targetsByKey: ReadonlyMap<string, ChildTarget>;
}

/**
 * Returns session ids by start time, for contractions that name no session. A new one starts
 * wherever the timer would have offered to end the previous one.
 */
function deriveSessionIds(records: readonly ImportRecord[]): Map<number, string> {
  const startTimes = records
    .filter(({ draft }) => draft.type === 'contraction')
    .map(({ draft }) => draft.startAt)
    .sort((first, second) => first - second);
  const sessionIdsByStart = new Map<number, string>();
  let sessionId = '';
  let previousStartAt = -Infinity;
  for (const startAt of startTimes) {
    if (startAt - previousStartAt >= SESSION_IDLE_TIMEOUT_MS) {
      sessionId = deriveSessionId(startAt);
    }
    sessionIdsByStart.set(startAt, sessionId);
    previousStartAt = startAt;
  }
  return sessionIdsByStart;
}

/** Replaces the source child's key with the target's id, and gives a contraction its session. */
function assignOwner(
  draft: EntryDraft,
  target: ChildTarget | null,
  sessionIdsByStart: ReadonlyMap<number, string>,
): EntryDraft {
  if (draft.type === 'contraction' && draft.sessionId === '') {
    return { ...draft, sessionId: sessionIdsByStart.get(draft.startAt) ?? '' };
  }
  return draft.childId === null || !target ? draft : { ...draft, childId: target.child.id };
}

/**
 * Makes each `entryId` unique. In another file it is the same entry, exported again, and is
 * dropped. In the same file it is a row copied in a spreadsheet, which becomes a new entry.
 */
function removeRepeatedIds(records: readonly ImportRecord[]): ImportRecord[] {
  const fileNamesByEntryId = new Map<string, string>();
  return records.flatMap((record) => {
    if (record.entryId === null) {
      return [record];
    }
    const fileName = fileNamesByEntryId.get(record.entryId);
    if (fileName === undefined) {
      fileNamesByEntryId.set(record.entryId, record.fileName);
      return [record];
    }
    return fileName === record.fileName ? [{ ...record, entryId: null }] : [];
  });
}

/** Groups `records` by portable event key, in order of first appearance. */
export async function groupRecords(
  records: readonly ImportRecord[],
  { source, timeZone, targetsByKey }: GroupOptions,
): Promise<EventGroup[]> {
  const sessionIdsByStart = deriveSessionIds(records);
  const groupsByKey = new Map<string, EventGroup>();

  function addRecord(record: ImportRecord): void {
    const { draft } = record;
    const target = draft.childId === null ? null : (targetsByKey.get(draft.childId) ?? null);
    const childIdentity = target?.identity ?? '';
    const eventKey = getPortableEventKey(draft, { source, childIdentity, timeZone });
    const group = groupsByKey.get(eventKey) ?? { eventKey, target, records: [] };
    group.records.push({ ...record, draft: assignOwner(draft, target, sessionIdsByStart) });
    groupsByKey.set(eventKey, group);
  }

  await runBatches(removeRepeatedIds(records), (batch) => batch.forEach(addRecord));
  return [...groupsByKey.values()];
}

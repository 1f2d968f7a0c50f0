import { MS_PER_MINUTE } from '@/domain/duration';
import type { EntryDraft } from '@/domain/entry';
import { getZone } from '@/domain/time-zone';
import type { ImportSource } from '@/file-formats/import/import-result';

/** The other sources write local times, whose instants depend on the phone's zone at the import. */
const SOURCES_WITH_INSTANTS: readonly ImportSource[] = ['nara', 'newborn'];

/** Separates entries of one type that an app exports to different files or logs together. */
function getVariant(draft: EntryDraft): string {
  switch (draft.type) {
    case 'bottle':
      return draft.contents ?? '';
    case 'medicine':
      return draft.name.toLowerCase();
    case 'growth':
      if (draft.weightGrams !== null) {
        return 'weight';
      }
      return draft.lengthCm === null ? 'head' : 'length';
    default:
      return '';
  }
}

function joinKey(owner: string, draft: EntryDraft, timeMs: number): string {
  return `${owner}|${draft.type}|${getVariant(draft)}|${Math.floor(timeMs / MS_PER_MINUTE)}`;
}

/**
 * Returns a key that is equal for entries of the same event on this phone: same child, type and
 * start minute. Amounts and notes are excluded, since they are corrected between two exports.
 */
export function getLocalEventKey(draft: EntryDraft): string {
  return joinKey(draft.childId ?? '', draft, draft.startAt);
}

/** Like `getLocalEventKey`, but equal on every phone and in every time zone. */
export function getPortableEventKey(
  draft: EntryDraft,
  {
    source,
    childIdentity,
    timeZone,
  }: { source: ImportSource; childIdentity: string; timeZone: string },
): string {
  const offsetMinutes = SOURCES_WITH_INSTANTS.includes(source)
    ? 0
    : getZone(timeZone).offset(draft.startAt);
  return joinKey(
    `${source}|${childIdentity}`,
    draft,
    draft.startAt + offsetMinutes * MS_PER_MINUTE,
  );
}

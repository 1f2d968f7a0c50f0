import type { Child } from '../child';
import type { ContractionSession } from '../contraction-session';
import type { Entry } from '../entry';
import type { Profile } from '../profile';
import type { RecordSet } from './record-set';

/** The records that two phones have in common after they exchange backups. */
export interface History {
  children: RecordSet<Child>;
  sessions: RecordSet<ContractionSession>;
  entries: RecordSet<Entry>;
}

/** Everything in a database except the entitlement. */
export interface Snapshot extends History {
  profile: Profile | null;
}

/** States that a child on this phone and a child in a backup are the same person. */
export type ChildMatch = readonly [localChildId: string, incomingChildId: string];

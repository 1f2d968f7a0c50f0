import type { Child } from './child';
import type { ChildActivity } from './child-activity';
import type { ContractionSession } from './contraction-session';
import type { Contraction } from './entry';
import type { Profile } from './profile';

/** The part of the database that stays in memory. Its size does not depend on the history's. */
export interface AppData {
  /** Null until Welcome is completed. */
  profile: Profile | null;
  /** In display order. */
  children: readonly Child[];
  /** One item per child, in the order of `children`. */
  activities: readonly ChildActivity[];
  /** The session whose status is `active` or `hospital`. */
  currentSession: ContractionSession | null;
  /** The contractions of `currentSession`, oldest first. */
  contractions: readonly Contraction[];
}

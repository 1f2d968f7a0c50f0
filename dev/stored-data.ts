import type { Database } from '@/database/database';
import type { Child } from '@/domain/child';
import type { ContractionSession } from '@/domain/contraction-session';
import type { Entitlement } from '@/domain/entitlement';
import type { Entry } from '@/domain/entry';
import type { Profile } from '@/domain/profile';

/** The initial contents of a database in a preview scenario, a test or a benchmark. */
export interface StoredData {
  profile?: Profile;
  children?: readonly Child[];
  sessions?: readonly ContractionSession[];
  entries?: readonly Entry[];
  entitlement?: Entitlement;
}

export async function writeStoredData(database: Database, data: StoredData): Promise<void> {
  await database.children.write(data.children ?? []);
  await database.sessions.write(data.sessions ?? []);
  await database.entries.write(data.entries ?? []);
  await database.entitlement.write(data.entitlement ? [data.entitlement] : []);
  await database.profile.write(data.profile ? [data.profile] : []);
}

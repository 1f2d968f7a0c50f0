import type { StoredRecord } from './stored-record';

export const ENTITLEMENT_ID = 'entitlement';

/** The cached result of the latest successful store check. */
export interface Entitlement extends StoredRecord {
  pro: boolean;
  checkedAt: number;
}

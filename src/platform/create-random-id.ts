import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto`, so uuid receives its random bytes from expo-crypto. */
export function createRandomId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}

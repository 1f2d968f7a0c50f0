import 'expo-sqlite/localStorage/install';

import { Platform } from 'react-native';
import { z } from 'zod';

import type { StoreBilling } from '@/services/store-billing';

import { createFakeStoreBilling, STORE_OUTCOMES } from './fakes/fake-store-billing';

const SUBSCRIPTION_STORAGE_KEY = 'fake-store-subscription';

function readOutcomeName(): string | undefined {
  const queryParameter =
    Platform.OS === 'web' ? new URLSearchParams(window.location.search).get('store') : null;
  return queryParameter ?? process.env.EXPO_PUBLIC_STORE_OUTCOME;
}

/** Returns a fake store whose subscription, like a real one, outlives a reload and the app's data. */
export function createDevelopmentStoreBilling(): StoreBilling {
  return createFakeStoreBilling({
    outcome: z.enum(STORE_OUTCOMES).optional().parse(readOutcomeName()),
    isSubscribed: localStorage.getItem(SUBSCRIPTION_STORAGE_KEY) === 'true',
    onSubscriptionChange: (isSubscribed) =>
      localStorage.setItem(SUBSCRIPTION_STORAGE_KEY, String(isSubscribed)),
  });
}

import 'expo-sqlite/localStorage/install';

import { z } from 'zod';

import type { StoreBilling } from '@/services/store-billing';

import { createFakeStoreBilling, STORE_OUTCOMES } from './fakes/fake-store-billing';
import { getPreviewOption } from './preview-options';

const SUBSCRIPTION_STORAGE_KEY = 'fake-store-subscription';

/** Returns a fake store whose subscription, like a real one, outlives a reload and the app's data. */
export function createDevelopmentStoreBilling(): StoreBilling {
  const outcomeName = getPreviewOption('store') ?? process.env.EXPO_PUBLIC_STORE_OUTCOME;
  return createFakeStoreBilling({
    outcome: z.enum(STORE_OUTCOMES).optional().parse(outcomeName),
    isSubscribed: localStorage.getItem(SUBSCRIPTION_STORAGE_KEY) === 'true',
    onSubscriptionChange: (isSubscribed) =>
      localStorage.setItem(SUBSCRIPTION_STORAGE_KEY, String(isSubscribed)),
  });
}

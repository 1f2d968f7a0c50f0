import { Platform } from 'react-native';

export const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Google Play';
export const STORE_FAILURE_MESSAGE = 'Couldn’t reach the store – try again';
export const PURCHASE_PENDING_MESSAGE =
  'Your purchase is waiting for approval or payment. Insights unlocks as soon as it goes through.';

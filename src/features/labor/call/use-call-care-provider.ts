import { router } from 'expo-router';
import { Linking } from 'react-native';

import { usePerformAction } from '@/components/use-perform-action';
import { getDialUrl } from '@/domain/labor/phone-number';
import { useProfile } from '@/state/app-state-hooks';

/** Returns the function that dials the saved number or, without one, asks for it. */
export function useCallCareProvider(): () => void {
  const phoneNumber = useProfile().careProviderPhoneNumber;
  const performAction = usePerformAction();
  return function callCareProvider() {
    if (phoneNumber === null) {
      router.push('/care-provider-number');
      return;
    }
    performAction(async () => {
      await Linking.openURL(getDialUrl(phoneNumber));
    }, `The call didn’t start. The number is ${phoneNumber}.`);
  };
}

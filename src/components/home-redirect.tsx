import { useFocusEffect } from 'expo-router';

import { returnToHome } from './navigation';

/** Returns to the Home beneath this screen. `<Redirect href="/" />` would stack a second one. */
export function HomeRedirect(): null {
  useFocusEffect(returnToHome);
  return null;
}

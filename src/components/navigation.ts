import { router } from 'expo-router';

/** Goes back, or to Home when a link opened this screen with nothing beneath it. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Closes every screen and sheet above the tabs and selects Home. */
export function returnToHome(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  // After a restore or import from Welcome, the first screen is not the tabs and must be replaced.
  router.replace('/');
}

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
  // The tab navigator ignores `dismissTo`, so it only works with a screen above the tabs.
  if (router.canDismiss()) {
    router.dismissTo('/');
    // `dismissTo` does not change the tab when the tabs are already in front.
    router.navigate('/');
  } else {
    router.navigate('/');
  }
}

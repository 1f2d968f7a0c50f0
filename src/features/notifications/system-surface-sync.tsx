import { useLinkNavigation } from './use-link-navigation';
import { useSurfaceDelivery } from './use-surface-delivery';

/** Connects the app to its notifications, Live Activities and widgets. Mount it once, at the root. */
export function SystemSurfaceSync(): null {
  useSurfaceDelivery();
  useLinkNavigation();
  return null;
}

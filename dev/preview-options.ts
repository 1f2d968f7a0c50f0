import { Platform } from 'react-native';

export const IS_BROWSER = Platform.OS === 'web';

/** Returns the query parameter `name` and removes it from the address, so that it applies once. */
export function consumePreviewOption(name: string): string | null {
  if (!IS_BROWSER) {
    return null;
  }
  const url = new URL(window.location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
  return value;
}

/** Returns the query parameter `name`, which then stays in effect for the browser tab. */
export function getPreviewOption(name: string): string | null {
  if (!IS_BROWSER) {
    return null;
  }
  const value = consumePreviewOption(name);
  if (value !== null) {
    window.sessionStorage.setItem(name, value);
  }
  return window.sessionStorage.getItem(name);
}

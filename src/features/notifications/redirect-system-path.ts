/**
 * Keeps the router from opening a URL of the operating system by itself, which would make every
 * route reachable from other apps. `useLinkNavigation` receives the same URL and opens it.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const isRoutePath = path.startsWith('/');
  if (isRoutePath) {
    return path;
  }
  return initial ? '/' : null;
}

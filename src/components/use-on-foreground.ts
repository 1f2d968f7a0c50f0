import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground. */
export function useOnForeground(listener: () => void): void {
  // React 19.2 never updates the callback of `useEffectEvent` in a `memo` component.
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  }, [listener]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        listenerRef.current();
      }
    });
    return () => subscription.remove();
  }, []);
}

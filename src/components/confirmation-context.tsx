import { createContext, type ReactElement, type ReactNode, use, useMemo, useState } from 'react';

import type { Tone } from '@/theme/colors';

import { announceMessage } from './announce-message';
import { useEnvironment } from './environment';

export interface ConfirmationAction {
  label: string;
  onPress: () => void;
}

export interface Confirmation {
  message: string;
  /** `failure` stays until it is dismissed; the others expire. Defaults to `success`. */
  kind?: 'success' | 'information' | 'failure';
  tone?: Tone;
  /** Pressing an action also dismisses the confirmation. */
  actions?: readonly ConfirmationAction[];
}

export interface ShownConfirmation extends Confirmation {
  shownAt: number;
}

interface ConfirmationControls {
  /** Replaces the current confirmation. It stays visible across navigation. */
  showConfirmation: (confirmation: Confirmation) => void;
  dismissConfirmation: () => void;
}

const ControlsContext = createContext<ConfirmationControls | null>(null);
const ShownConfirmationContext = createContext<ShownConfirmation | null>(null);

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useEnvironment();
  const [shownConfirmation, setShownConfirmation] = useState<ShownConfirmation | null>(null);
  const controls = useMemo<ConfirmationControls>(
    () => ({
      showConfirmation(confirmation) {
        announceMessage(confirmation.message);
        setShownConfirmation({ ...confirmation, shownAt: clock.getNow() });
      },
      dismissConfirmation: () => setShownConfirmation(null),
    }),
    [clock],
  );
  return (
    <ControlsContext value={controls}>
      <ShownConfirmationContext value={shownConfirmation}>{children}</ShownConfirmationContext>
    </ControlsContext>
  );
}

export function useConfirmation(): ConfirmationControls {
  const controls = use(ControlsContext);
  if (!controls) {
    throw new Error('ConfirmationProvider is missing above this component');
  }
  return controls;
}

export function useShownConfirmation(): ShownConfirmation | null {
  return use(ShownConfirmationContext);
}

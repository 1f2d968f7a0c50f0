import { endSessionAndLeaveLabor } from '@/commands/labor/end-session';
import { arriveAtHospital } from '@/commands/labor/hospital';
import { returnToHome } from '@/components/navigation';
import { usePerformAction } from '@/components/use-perform-action';
import { useRunCommand } from '@/state/app-context';

interface SessionActions {
  /** The timer then redirects to the Hospital screen, because the status has changed. */
  markArrival: () => void;
  endSession: () => void;
}

export function useSessionActions(): SessionActions {
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  return {
    markArrival() {
      performAction(() => runCommand(arriveAtHospital));
    },
    endSession() {
      performAction(async () => {
        await runCommand(endSessionAndLeaveLabor);
        returnToHome();
      });
    },
  };
}

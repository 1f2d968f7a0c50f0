import type { CommandContext } from '@/commands/command-runner';
import { logBottleFeed, logDiaper, logPumpSession } from '@/commands/newborn/quick-log';
import { usePerformAction } from '@/components/use-perform-action';
import type { ChildActivity } from '@/domain/child-activity';
import type { BottleFeed, Diaper, DiaperKind, PumpSession } from '@/domain/entry';
import { useRunCommand, useServices } from '@/state/app-context';

import { openNewEntrySheet } from '../routes';
import { useLogConfirmations } from '../use-log-confirmations';

type LogCommand = (
  context: CommandContext,
  tappedAt: number,
) => Promise<BottleFeed | PumpSession | Diaper>;

interface QuickLogs {
  repeatBottle: () => void;
  repeatPump: () => void;
  addDiaper: (kind: DiaperKind) => void;
}

/** Returns the one-tap logs. Without an earlier amount to repeat, they open the sheet. */
export function useQuickLogs(activity: ChildActivity): QuickLogs {
  const { clock } = useServices();
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const { describeLog } = useLogConfirmations();
  const { childId, lastBottleWithAmount, lastPumpWithAmount } = activity;

  function logEntry(command: LogCommand): void {
    // Read once, so that a retry after a failed write stores the time of the tap.
    const tappedAt = clock.getNow();
    performAction(async () =>
      describeLog(await runCommand((context) => command(context, tappedAt))),
    );
  }

  return {
    repeatBottle() {
      if (!lastBottleWithAmount) {
        openNewEntrySheet('bottle', childId);
        return;
      }
      logEntry((context, tappedAt) =>
        logBottleFeed(context, childId, lastBottleWithAmount, tappedAt),
      );
    },
    repeatPump() {
      if (!lastPumpWithAmount) {
        openNewEntrySheet('pump', childId);
        return;
      }
      logEntry((context, tappedAt) => logPumpSession(context, lastPumpWithAmount, tappedAt));
    },
    addDiaper(kind) {
      logEntry((context, tappedAt) => logDiaper(context, childId, kind, tappedAt));
    },
  };
}

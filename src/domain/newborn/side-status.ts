import type { ChildActivity } from '../child-activity';
import type { NursingSide } from '../entry';
import { NURSING_SIDE_LABELS } from '../format/entry-text';
import { getNextNursingSide } from '../nursing-sides';

/** `next` and `idle` apply without an open feed; `running`, `paused` and `inactive` with one. */
export type SideStatus = 'next' | 'idle' | 'running' | 'paused' | 'inactive';

export function getSideStatus(activity: ChildActivity, side: NursingSide): SideStatus {
  const { openNursing, lastCompletedNursing } = activity;
  if (!openNursing) {
    return getNextNursingSide(lastCompletedNursing) === side ? 'next' : 'idle';
  }
  if (openNursing.lastSide !== side) {
    return 'inactive';
  }
  return openNursing.activeSide === side ? 'running' : 'paused';
}

/** Returns whether the side's button is emphasized. At most one side is. */
export function isSideHighlighted(status: SideStatus): boolean {
  return status !== 'idle' && status !== 'inactive';
}

/** Returns "Left", "Left, next", "Left, running" or "Left, paused". */
export function describeSideStatus(side: NursingSide, status: SideStatus): string {
  const label = NURSING_SIDE_LABELS[side];
  return isSideHighlighted(status) ? `${label}, ${status}` : label;
}

export const SIDE_HINTS: Record<SideStatus, string> = {
  next: 'Next · tap to start',
  idle: 'Tap to start',
  running: 'Tap to pause',
  paused: 'Tap to resume',
  inactive: 'Tap to switch',
};

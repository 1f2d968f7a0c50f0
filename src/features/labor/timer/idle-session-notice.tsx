import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { useClockValue } from '@/components/clock-hooks';
import { Notice } from '@/components/notice';
import { isSessionIdle } from '@/domain/labor/session-rules';
import { useTheme } from '@/theme/theme';

import { useLaborState } from '../use-labor-state';
import { useSessionActions } from './use-session-actions';

/** Offers to end an idle session. It is not a dialog, so a contraction can still start in one tap. */
export function IdleSessionNotice(): ReactElement | null {
  const { colors } = useTheme();
  const { session, contractions } = useLaborState();
  const { endSession } = useSessionActions();
  const isIdle = useClockValue(
    (now) => session !== null && isSessionIdle(session, contractions, now),
  );
  if (!isIdle) {
    return null;
  }
  return (
    <Notice
      tone="contraction"
      title="Nothing timed for over 6 hours"
      message="You can end this session or keep timing. What you timed stays in History."
    >
      <Button
        label="End session"
        variant="neutral"
        size="compact"
        style={{ backgroundColor: colors.background }}
        onPress={endSession}
      />
    </Notice>
  );
}

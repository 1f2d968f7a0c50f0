import { useRef, useState } from 'react';

import { playHaptic } from './haptics';

export type SubmissionResult = 'saved' | 'invalid';
type SubmissionStatus = 'idle' | 'pending' | 'failed' | SubmissionResult;

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save. What you entered is still here – try again.';

interface Submission {
  status: SubmissionStatus;
  /** Runs `save` unless one is in progress. A rejection sets `status` to `failed`. */
  submitSave: (save: () => Promise<SubmissionResult>) => Promise<void>;
}

export function useSubmission(): Submission {
  const [status, setStatus] = useState<SubmissionStatus>('idle');
  const isPendingRef = useRef(false);

  async function submitSave(save: () => Promise<SubmissionResult>): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus('pending');
    const nextStatus = await save().catch((error: unknown) => {
      console.warn(error);
      return 'failed' as const;
    });
    isPendingRef.current = false;
    playHaptic(nextStatus === 'saved' ? 'success' : 'failure');
    setStatus(nextStatus);
  }

  return { status, submitSave };
}

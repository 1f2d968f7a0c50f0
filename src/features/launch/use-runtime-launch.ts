import { useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { type AppRuntime, startAppRuntime } from '@/state/app-runtime';

export type RuntimeLaunch =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'ready'; runtime: AppRuntime };

/** Starts the runtime, and closes it when the app unmounts. */
export function useRuntimeLaunch(services: Services): RuntimeLaunch {
  const [launch, setLaunch] = useState<RuntimeLaunch>({ status: 'starting' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startedRuntime = startAppRuntime(services).then(
      (runtime) => {
        setLaunch({ status: 'ready', runtime });
        return runtime;
      },
      (error: unknown) => {
        console.warn(error);
        setLaunch({ status: 'failed', error, retry: () => setRetryCount(retryCount + 1) });
        return null;
      },
    );
    return () => {
      startedRuntime.then((runtime) => runtime?.close()).catch(console.warn);
    };
  }, [services, retryCount]);

  return launch;
}

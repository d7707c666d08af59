import { useCallback, useRef, useState } from 'react';

import { useErrorHandler } from './useErrorHandler';

interface TaskRunner {
  isRunning: boolean;
  /** Ignores `task` while another one runs, so a double tap acts once. Never rejects. */
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}

/** Runs a user-initiated task, and shows an error toast when it rejects. */
export function useTask(): TaskRunner {
  const handleError = useErrorHandler();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  const runTask = useCallback(
    async (task: () => Promise<unknown>) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      await task().catch(handleError);
      isRunningRef.current = false;
      setIsRunning(false);
    },
    [handleError],
  );

  return { isRunning, runTask };
}

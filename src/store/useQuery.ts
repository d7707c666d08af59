import { useEffect, useReducer, useState } from 'react';

import { useActions, useAppState } from './StoreProvider';

export interface Query<Data> {
  /** null until the first result. The previous result stays while the next one loads. */
  data: Data | null;
  hasFailed: boolean;
  retryQuery: () => void;
}

/** Calls `loadData`, which must be memoized, now and after each change of the stored data. */
export function useQuery<Data>(loadData: () => Promise<Data>): Query<Data> {
  const { logError } = useActions();
  const revision = useAppState((state) => state.revision);
  const [retryCount, retryQuery] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<Omit<Query<Data>, 'retryQuery'>>({
    data: null,
    hasFailed: false,
  });

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (data) => {
        if (isCurrent) setResult({ data, hasFailed: false });
      },
      (error: unknown) => {
        logError('useQuery', error);
        if (isCurrent) setResult({ data: null, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, logError, revision, retryCount]);

  return { ...result, retryQuery };
}

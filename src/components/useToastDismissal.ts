import { useEffect } from 'react';

import { useActions } from '../store/StoreProvider';

/** Hides an earlier toast on mount, for a component whose controls the toast would cover. */
export function useToastDismissal(): void {
  const { hideToast } = useActions();
  useEffect(() => {
    hideToast();
  }, [hideToast]);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from '../components/useConfirmation';

/** Asks before the screen closes with unsaved input. The returned function closes it unasked. */
export function useUnsavedInputGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const { confirmDiscard } = useConfirmation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isExitAllowedRef.current) navigation.dispatch(action);
    else confirmDiscard(() => navigation.dispatch(action));
  });

  return () => {
    isExitAllowedRef.current = true;
    // The user may have left while the save was pending.
    if (navigation.isFocused()) navigation.goBack();
  };
}

import { useEffect, useEffectEvent } from 'react';

import { useNativeControls } from './NativeControlsContext';

/** Replaces the default action of Android's Back button while `isEnabled`. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  const { BackHandler } = useNativeControls();
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [BackHandler, isEnabled]);
}

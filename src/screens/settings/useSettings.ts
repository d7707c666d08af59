import type { Settings } from '../../domain/settings';
import { useActions, useAppState } from '../../store/StoreProvider';
import { useErrorHandler } from '../../store/useErrorHandler';

interface SettingsAccess {
  settings: Settings;
  saveSettings: (changes: Partial<Settings>) => void;
}

/** Unlike `useTask`, it saves every change, because a slider reports many in quick succession. */
export function useSettings(): SettingsAccess {
  const { changeSettings } = useActions();
  const handleError = useErrorHandler();
  const settings = useAppState((state) => state.settings);
  return { settings, saveSettings: (changes) => changeSettings(changes).catch(handleError) };
}

import type { ActionContext } from './appState';
import { refreshNotifications } from './notificationActions';
import { closeConnectionInBackground, refreshSources } from './refreshSources';
import { logRejection, reloadState } from './reloadState';
import type { Timestamp } from '../domain/time';
import { classifyOpenFailure, deleteAllData, prepareStoredData } from '../services/storedData';

export interface LifecycleActions {
  /** Runs at launch and on each return to the foreground. A failure sets `openStatus`. */
  openApp(): Promise<void>;
  /** Runs when the app leaves the foreground. */
  suspendApp(): void;
  /** Updates every status for the current time. */
  updateStatuses(): Promise<void>;
  refreshSources(): Promise<void>;
  completeOnboarding(): Promise<void>;
  deleteAllData(): Promise<void>;
  getNow(): Timestamp;
  logError(operation: string, error: unknown): void;
}

export function createLifecycleActions(context: ActionContext): LifecycleActions {
  const { store, dependencies } = context;
  return {
    openApp: () => {
      store.setState({ isInForeground: true });
      return openApp(context);
    },
    suspendApp: () => {
      store.setState({ isInForeground: false });
      closeConnectionInBackground(context);
    },
    updateStatuses: () => logRejection(context, 'reloadState', reloadState(context)),
    refreshSources: () => refreshSources(context),
    completeOnboarding: async () => {
      await dependencies.flagStore.setFlag('onboardingCompleted');
      store.setState({ isOnboardingCompleted: true });
    },
    deleteAllData: async () => {
      try {
        await deleteAllData(dependencies);
      } catch (error) {
        // The step that failed may have followed the erase of the database.
        await logRejection(context, 'reloadState', reloadState(context));
        throw error;
      }
      store.setState(({ isInForeground }) => ({ ...store.getInitialState(), isInForeground }));
      await openApp(context);
    },
    getNow: () => dependencies.clock.getNow(),
    logError: (operation, error) => dependencies.logger.logError(operation, error),
  };
}

async function openApp(context: ActionContext): Promise<void> {
  const { store, dependencies } = context;
  try {
    await prepareStoredData(dependencies);
    await reloadState(context);
    store.setState({
      openStatus: 'ready',
      locale: dependencies.getDeviceLocale(),
      isOnboardingCompleted: await dependencies.flagStore.getFlag('onboardingCompleted'),
      isExactAlarmOffered: await dependencies.flagStore.getFlag('exactAlarmOffered'),
    });
  } catch (error) {
    dependencies.logger.logError('openApp', error);
    // On a return to the foreground, the mounted screens and their unsaved input stay.
    if (store.getState().openStatus !== 'ready') {
      store.setState({ openStatus: classifyOpenFailure(error) });
    }
    return;
  }
  if (!store.getState().isInForeground) return;
  void logRejection(context, 'refreshNotifications', refreshNotifications(context));
  void logRejection(context, 'refreshSources', refreshSources(context));
}

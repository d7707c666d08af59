import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { defineBackgroundTask, registerBackgroundTask } from './src/platform/expo/backgroundTask';
import { createReleaseDependencies, createReleaseSmartHome } from './src/releaseDependencies';
import { runBackgroundEvaluation } from './src/services/backgroundEvaluation';

const dependencies = createReleaseDependencies();
const { logger } = dependencies;

// A run has its own hub connection, because the user can open the app before the run closes it.
defineBackgroundTask(
  () => runBackgroundEvaluation({ ...dependencies, smartHome: createReleaseSmartHome() }),
  logger,
);
registerBackgroundTask().catch((error) => logger.logError('registerBackgroundTask', error));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));

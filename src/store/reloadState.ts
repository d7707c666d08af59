import { createSettingsState, type ActionContext } from './appState';
import { evaluateRooms } from '../services/evaluateRooms';
import { loadSmartHomeState } from '../services/smartHomeConnection';

/** Evaluates the rooms and publishes the result. */
export async function reloadState(
  { store, dependencies }: ActionContext,
  { shouldNotify } = { shouldNotify: false },
): Promise<void> {
  store.setState({ smartHome: await loadSmartHomeState(dependencies) });
  await evaluateRooms(dependencies, {
    shouldNotify,
    onCommitted: ({ now, settings, outdoor, rooms }) =>
      store.setState(({ revision, pendingSettings }) => ({
        ...createSettingsState(settings, pendingSettings),
        now,
        outdoor,
        rooms,
        revision: revision + 1,
      })),
  });
}

/** Awaits a write, then reloads. It rejects only when the write failed and nothing was stored. */
export async function commitChange<Result>(
  context: ActionContext,
  write: Promise<Result>,
): Promise<Result> {
  const result = await write;
  await logRejection(context, 'reloadState', reloadState(context));
  return result;
}

/** Never rejects. For a `task` whose failure needs no message, because a refresh repeats it. */
export async function logRejection(
  { dependencies }: ActionContext,
  operation: string,
  task: Promise<unknown>,
): Promise<void> {
  try {
    await task;
  } catch (error) {
    dependencies.logger.logError(operation, error);
  }
}

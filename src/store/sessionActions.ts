import type { ActionContext } from './appState';
import { markExactAlarmOffered } from './notificationActions';
import { commitChange, logRejection } from './reloadState';
import { selectRoom } from './selectors';
import type { CompletionResult } from '../domain/sessions/ventilationSession';
import { completeSession } from '../services/completeSession';
import { discardSession, extendSession, startSession, stopSession } from '../services/sessions';

export interface SessionActions {
  /** Without `plannedMin`, the session has the room's suggested length. */
  startSession(roomId: string, plannedMin?: number): Promise<void>;
  extendSession(roomId: string): Promise<void>;
  stopSession(roomId: string): Promise<void>;
  discardSession(roomId: string): Promise<void>;
  completeSession(roomId: string): Promise<CompletionResult>;
}

export function createSessionActions(context: ActionContext): SessionActions {
  const { store, dependencies } = context;
  return {
    startSession: async (roomId, plannedMin) => {
      const room = selectRoom(store.getState(), roomId);
      if (!room) throw new Error(`roomId must identify a loaded room, got ${roomId}`);
      const write = startSession(dependencies, {
        roomId,
        plannedMin: plannedMin ?? room.suggestedMin,
        triggeredByRecommendation: room.status === 'recommended',
      });
      store.setState({ timerAlertStatus: await commitChange(context, write) });
    },
    extendSession: async (roomId) => {
      const write = extendSession(dependencies, roomId);
      store.setState({ timerAlertStatus: await commitChange(context, write) });
    },
    stopSession: (roomId) => commitChange(context, stopSession(dependencies, roomId)),
    discardSession: (roomId) => commitChange(context, discardSession(dependencies, roomId)),
    completeSession: async (roomId) => {
      const result = await commitChange(context, completeSession(dependencies, roomId));
      if (result.outcome === 'completed') {
        const feedback = result.unlockedIds.length > 0 ? 'unlock' : 'completion';
        void logRejection(context, 'playFeedback', dependencies.haptics.playFeedback(feedback));
        void logRejection(context, 'markExactAlarmOffered', markExactAlarmOffered(context));
      }
      return result;
    },
  };
}

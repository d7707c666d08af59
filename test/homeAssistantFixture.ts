import { setTimeout as waitForRealDelay } from 'node:timers/promises';

import { NOW } from './builders';
import { createFakeClock } from './fakeClock';
import type { HubHome } from './homeAssistantBuilders';
import { startHomeAssistantServer } from './homeAssistantServer';
import { memoryCredentialStore as credentialStore } from '../dev/browser/memoryCredentialStore';
import { createHomeAssistant } from '../src/platform/homeAssistant/homeAssistant';

const POLL_INTERVAL_MS = 2;
const MAX_POLL_COUNT = 10_000;

const teardownCallbacks: (() => Promise<void>)[] = [];

// Sockets are real, and timers fire only when a test advances them.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(async () => {
  for (const runTeardown of teardownCallbacks.splice(0)) await runTeardown();
  jest.useRealTimers();
});

/** The real adapter at `NOW`, with the credentials of a new test server already stored. */
export async function createHubFixture(home: Partial<HubHome> = {}) {
  const server = await startHomeAssistantServer(home);
  const clock = createFakeClock(NOW);
  await credentialStore.saveCredentials(server.credentials);
  const smartHome = createHomeAssistant(credentialStore, clock);
  teardownCallbacks.push(() => {
    smartHome.closeConnection();
    return server.stopServer();
  });

  async function advanceTime(durationMs: number) {
    clock.advanceTime(durationMs);
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  return { server, credentialStore, smartHome, advanceTime };
}

/** Waits for socket I/O, which fake timers do not control. */
export async function waitUntil(predicate: () => boolean) {
  for (let pollCount = 0; !predicate(); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`predicate is false after ${MAX_POLL_COUNT} polls: ${predicate}`);
    }
    await waitForRealDelay(POLL_INTERVAL_MS);
  }
}

import type { Flag, FlagStore } from '../src/platform/flagStore';

export function createFakeFlagStore(initialFlags: Flag[] = []): FlagStore {
  const flags = new Set(initialFlags);
  return {
    getFlag: async (flag) => flags.has(flag),
    setFlag: async (flag) => {
      flags.add(flag);
    },
    clearFlags: async () => flags.clear(),
  };
}

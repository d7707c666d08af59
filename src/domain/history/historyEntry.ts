import type { Reading } from '../reading';
import type { CompletedSession } from '../sessions/ventilationSession';
import type { Timestamp } from '../time';

/** `time` is a reading's `takenAt` and a session's `endedAt`. */
export type HistoryEntry =
  | { kind: 'reading'; time: Timestamp; reading: Reading }
  | {
      kind: 'session';
      time: Timestamp;
      session: CompletedSession;
      rhBefore: number | null;
      rhAfter: number | null;
    };

/** `manual` selects manual readings only. */
export const ENTRY_FILTERS = ['all', 'manual', 'sessions'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

export interface EntryPage {
  /** Newest first. Entries with equal `time` are always on the same page. */
  entries: HistoryEntry[];
  /** The `time` of the next page's first entry; null on the last page. */
  nextCursor: Timestamp | null;
}

import { useEffect, useReducer, useState } from 'react';

import type { EntryFilter, EntryPage, HistoryEntry } from '../../domain/history/historyEntry';
import type { Reading } from '../../domain/reading';
import type { Timestamp } from '../../domain/time';
import { useActions } from '../../store/StoreProvider';

interface EntryPages {
  /** null until the first page has loaded. */
  entries: HistoryEntry[] | null;
  hasFailed: boolean;
  loadNextPage: () => void;
  retryPage: () => void;
  removeReading: (reading: Reading) => Promise<void>;
}

/** Accumulates pages. Its component must be mounted again when `roomId` or `filter` changes. */
export function useEntryPages(roomId: string, filter: EntryFilter): EntryPages {
  const { loadEntryPage, logError, removeManualReading } = useActions();
  const [cursor, setCursor] = useState<Timestamp | null>(null);
  const [pages, setPages] = useState<EntryPage[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, retryPage] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    loadEntryPage(roomId, filter, cursor).then(
      (page) => {
        if (isCurrent) setPages((loadedPages) => [...loadedPages, page]);
        setHasFailed(false);
      },
      (error: unknown) => {
        logError('loadEntryPage', error);
        setHasFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadEntryPage, logError, roomId, filter, cursor, retryCount]);

  async function loadPages(startCursor: Timestamp | null, pageCount: number): Promise<EntryPage[]> {
    const page = await loadEntryPage(roomId, filter, startCursor);
    if (pageCount <= 1 || page.nextCursor === null) return [page];
    return [page, ...(await loadPages(page.nextCursor, pageCount - 1))];
  }

  return {
    entries: pages.length > 0 ? pages.flatMap((page) => page.entries) : null,
    hasFailed,
    retryPage,
    loadNextPage: () => setCursor(pages.at(-1)?.nextCursor ?? cursor),
    removeReading: async (reading) => {
      await removeManualReading(reading);
      // Every page loads again, because a session's rhBefore or rhAfter may come from `reading`.
      setPages(await loadPages(null, pages.length));
    },
  };
}

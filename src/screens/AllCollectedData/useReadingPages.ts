import { useEffect, useRef, useState } from 'react';

import { READING_PAGE_SIZE } from '../../constants/readingList';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { selectResults } from '../../store/selectors';
import { toFailure } from '../../store/thunks';
import type { Failure } from '../../types/failure';
import type { ListedReading, ReadingFilter } from '../../types/reading';

interface LoadedPages {
  filter: ReadingFilter;
  readings: ListedReading[];
  totalCount: number;
}

interface ReadingPages {
  /** Null until the first page of the current filter has loaded. */
  pages: LoadedPages | null;
  failure: Failure | null;
  loadNextPage(): Promise<void>;
  retry(): void;
}

export function useReadingPages(filter: ReadingFilter): ReadingPages {
  const { services } = useDependencies();
  // Each update of the stored data replaces `results`, which reloads the list.
  const results = useAppSelector(selectResults);
  const [loaded, setLoaded] = useState<LoadedPages | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const pages = loaded?.filter === filter ? loaded : null;

  const loadedCount = useRef(0);
  useEffect(() => {
    loadedCount.current = pages?.readings.length ?? 0;
  }, [pages]);

  useEffect(() => {
    let isCurrent = true;
    // Reloading as many rows as were loaded keeps the scroll position.
    const limit = Math.max(loadedCount.current, READING_PAGE_SIZE);
    Promise.all([services.listReadings(filter, null, limit), services.countReadings(filter)]).then(
      ([readings, totalCount]) => {
        if (!isCurrent) return;
        setLoaded({ filter, readings, totalCount });
        setFailure(null);
      },
      (error: unknown) => isCurrent && setFailure(toFailure(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [services, filter, results, attemptCount]);

  async function loadNextPage(): Promise<void> {
    const lastReading = pages?.readings.at(-1);
    if (!pages || !lastReading || pages.readings.length >= pages.totalCount) return;
    try {
      const page = await services.listReadings(filter, lastReading, READING_PAGE_SIZE);
      // The page is dropped when a reload, or another request for it, finished first.
      setLoaded((current) =>
        current === pages ? { ...pages, readings: pages.readings.concat(page) } : current,
      );
    } catch (error) {
      setFailure(toFailure(error));
    }
  }

  return { pages, failure, loadNextPage, retry: () => setAttemptCount(attemptCount + 1) };
}

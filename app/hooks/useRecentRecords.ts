import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Records, ResourceName } from '../../domain';
import type { ResourceView } from '../store/resourceView';
import { usePreload } from './useRecords';
import { useSession } from './useSession';

const ROWS_AHEAD = 30;

const isMonth = (shelf: string): boolean => /^\d/.test(shelf);

export interface RecentRecords<T> {
  records: T[];
  /** An earlier month is on its way. */
  isLoading: boolean;
}

/** Reads month after month, from the newest back, until `isEnough`. Keep that function stable. */
export function useRecentRecords<R extends ResourceName>(
  resource: R,
  isEnough: (records: readonly Records[R][]) => boolean,
): RecentRecords<Records[R]> {
  const view = useStore(useSession().store.state, (state): ResourceView<R> => state.views[resource]);
  const { records, missing } = useMemo(() => {
    let read: Records[R][] = [];
    for (const month of view.shelves().filter(isMonth).reverse()) {
      if (isEnough(read)) break;
      if (!view.isWhole([month])) return { records: read, missing: [month] };
      read = read.concat(view.read([month]));
    }
    return { records: read, missing: [] };
  }, [view, isEnough]);
  usePreload(resource, missing);
  return { records, isLoading: missing.length > 0 };
}

/** `useRecentRecords` for a list that asks for more as it scrolls. Keep `countRows` stable. */
export function useScrolledRecords<R extends ResourceName>(
  resource: R,
  countRows: (records: readonly Records[R][]) => number,
): RecentRecords<Records[R]> & { loadMore: () => void } {
  const [wanted, setWanted] = useState(ROWS_AHEAD);
  const isEnough = useCallback((records: readonly Records[R][]) => countRows(records) >= wanted, [countRows, wanted]);
  const recent = useRecentRecords(resource, isEnough);
  return { ...recent, loadMore: () => setWanted(countRows(recent.records) + ROWS_AHEAD) };
}

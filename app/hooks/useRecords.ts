import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Records, ResourceName } from '../../domain';
import type { RecordSync, ResourceView, Shelves } from '../store/resourceView';
import { steady } from '../store/steady';
import { useSession } from './useSession';

export type { RecordSync, Shelves } from '../store/resourceView';

type Read<R extends ResourceName, T> = (view: ResourceView<R>) => T;

/** What `read` finds in the resource's view. It redraws only when that changes. Keep `read` stable. */
function useView<R extends ResourceName, T>(resource: R, read: Read<R, T>): T {
  const { store } = useSession();
  const steadyRead = useMemo(() => steady(read), [read]);
  return useSyncExternalStore(store.state.subscribe, () => steadyRead(store.view(resource)));
}

/** Has react-query load the shelves that `needed` names into the store, which announces them. Keep `needed` stable. */
function useLoading<R extends ResourceName>(resource: R, needed: Read<R, Shelves>): void {
  const { store, saved } = useSession();
  const queries = useQueryClient();
  const unloaded = useView(
    resource,
    useCallback((view) => view.unloaded(needed(view)), [needed]),
  );
  // Not `useQuery`: nearly always there is nothing to load, and its observer would slow down every row.
  useEffect(() => {
    if (unloaded.length === 0) return;
    void queries.prefetchQuery({
      queryKey: ['shelves', saved.id, resource, unloaded],
      queryFn: () => store.load(resource, unloaded).then(() => null),
      gcTime: 0,
    });
  }, [queries, store, saved.id, resource, unloaded]);
}

/** Loads shelves that the user is likely to open next. */
export function usePreload(resource: ResourceName, shelves: Shelves): void {
  const key = JSON.stringify(shelves);
  useLoading(
    resource,
    useCallback(() => JSON.parse(key) as Shelves, [key]),
  );
}

/** The undeleted records on `shelves`, in no order. Undefined while that would be incomplete. */
export function useRecords<R extends ResourceName>(resource: R, shelves: Shelves = 'every'): Records[R][] | undefined {
  usePreload(resource, shelves);
  const key = JSON.stringify(shelves);
  const read = useCallback(
    (view: ResourceView<R>) => {
      const wanted = JSON.parse(key) as Shelves;
      return view.isWhole(wanted) ? view.read(wanted) : undefined;
    },
    [key],
  );
  return useView(resource, read);
}

/** One record, also a deleted one. Null if there is none; undefined while history is searched for it. */
export function useRecord<R extends ResourceName>(resource: R, id: string | undefined): Records[R] | null | undefined {
  const find = useCallback(
    (view: ResourceView<R>) =>
      id === undefined ? null : (view.find(id) ?? (view.isWhole('every') ? null : undefined)),
    [id],
  );
  const record = useView(resource, find);
  usePreload(resource, record === undefined ? 'every' : []);
  return record;
}

const pinnedIn = <R extends ResourceName>(view: ResourceView<R>): Records[R][] => view.pinned();
const shelvesIn: Read<ResourceName, string[]> = (view) => view.shelves();
const shelvesToCountIn: Read<ResourceName, Shelves> = (view) => view.shelvesToCount();
const talliesIn: Read<ResourceName, Record<string, number> | undefined> = (view) => view.tallies();

export const usePinned = <R extends ResourceName>(resource: R): Records[R][] => useView(resource, pinnedIn<R>);

/** Every shelf that holds something, in rising order. */
export const useShelves = (resource: ResourceName): string[] => useView(resource, shelvesIn);

/** The resource's tally by shelf, such as seconds by month, without loading history. */
export function useTallies(resource: ResourceName): Record<string, number> | undefined {
  useLoading(resource, shelvesToCountIn);
  return useView(resource, talliesIn);
}

export function useRecordSync(resource: ResourceName, id: string): RecordSync {
  return useStore(useSession().store.state, (state) => state.views[resource].syncOf(id));
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Records, ResourceName } from '../../domain';
import type { RecordSync, ResourceView, Shelves } from '../store/resourceView';
import { useSession } from './useSession';

export type { RecordSync, Shelves } from '../store/resourceView';

/** The resource's current view, while react-query loads the shelves that `needed` names into the store. */
function useView<R extends ResourceName>(resource: R, needed: (view: ResourceView<R>) => Shelves): ResourceView<R> {
  const { store, saved } = useSession();
  const view = useStore(store.state, (state): ResourceView<R> => state.views[resource]);
  const unloaded = view.unloaded(needed(view));
  useQuery({
    queryKey: ['shelves', saved.id, resource, unloaded],
    queryFn: () => store.load(resource, unloaded).then(() => null),
    enabled: unloaded.length > 0,
    networkMode: 'always',
    gcTime: 0,
    // The store announces what was loaded.
    notifyOnChangeProps: [],
  });
  return view;
}

/** The undeleted records on `shelves`, in no order. Undefined while that would be incomplete. */
export function useRecords<R extends ResourceName>(resource: R, shelves: Shelves = 'every'): Records[R][] | undefined {
  const view = useView(resource, () => shelves);
  const key = JSON.stringify(shelves);
  return useMemo(() => {
    const wanted = JSON.parse(key) as Shelves;
    return view.isWhole(wanted) ? view.read(wanted) : undefined;
  }, [view, key]);
}

/** Loads shelves that the user is likely to open next. */
export function usePreload(resource: ResourceName, shelves: Shelves): void {
  useView(resource, () => shelves);
}

/** One record, also a deleted one. Null if there is none; undefined while history is searched for it. */
export function useRecord<R extends ResourceName>(resource: R, id: string | undefined): Records[R] | null | undefined {
  const view = useView(resource, (current) => (id === undefined || current.find(id) ? [] : 'every'));
  if (id === undefined) return null;
  return view.find(id) ?? (view.isWhole('every') ? null : undefined);
}

export function usePinned<R extends ResourceName>(resource: R): Records[R][] {
  const view = useView(resource, () => []);
  return useMemo(() => view.pinned(), [view]);
}

/** Every shelf that holds something, in rising order. */
export function useShelves(resource: ResourceName): string[] {
  const view = useView(resource, () => []);
  return useMemo(() => view.shelves(), [view]);
}

/** The resource's tally by shelf, such as seconds by month, without loading history. */
export function useTallies(resource: ResourceName): Record<string, number> | undefined {
  const view = useView(resource, (current) => current.shelvesToCount());
  return useMemo(() => view.tallies(), [view]);
}

export function useRecordSync(resource: ResourceName, id: string): RecordSync {
  return useStore(useSession().store.state, (state) => state.views[resource].syncOf(id));
}

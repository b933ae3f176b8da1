import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { SyncState } from '../services/syncLoop';
import { discardChange, dismissConflict, retryChange, takeOtherVersion } from '../services/syncProblems';
import type { Change, Conflict } from '../store/outbox';
import { useSession } from './useSession';

export type { Change, Conflict } from '../store/outbox';

export function useSyncState<T>(select: (state: SyncState) => T): T {
  return useStore(useSession().sync.state, select);
}

/** From 0 to 1. Totals are right only at 1. */
export const useFirstPull = (): number => useStore(useSession().store.state, (state) => state.firstPull);

/** Each unsynced record's latest change. Those with a `refusal` wait for the user. */
export const useUnsynced = (): readonly Change[] => useStore(useSession().store.state, (state) => state.unsynced);

export const useConflicts = (): readonly Conflict[] => useStore(useSession().store.state, (state) => state.conflicts);

export interface SyncControls {
  /** For pull to refresh. Never rejects. */
  syncNow: () => Promise<void>;
  discard: (change: Change) => Promise<void>;
  retry: (change: Change) => Promise<void>;
  takeOther: (conflict: Conflict) => Promise<void>;
  dismiss: (conflict: Conflict) => Promise<void>;
}

export function useSyncControls(): SyncControls {
  const session = useSession();
  return useMemo(
    () => ({
      syncNow: () => session.flush(),
      discard: (change) => discardChange(session, change),
      retry: (change) => retryChange(session, change),
      takeOther: (conflict) => takeOtherVersion(session, conflict),
      dismiss: (conflict) => dismissConflict(session, conflict),
    }),
    [session],
  );
}

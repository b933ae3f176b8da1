import type { Fault } from '../../../domain';
import { useConflicts, useSyncState, useUnsynced, type Change, type Conflict } from '../../hooks/useSync';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

export type RefusedChange = Change & { refusal: Fault };

interface SyncOverview {
  refused: RefusedChange[];
  conflicts: readonly Conflict[];
  /** Refused changes and conflicts, which wait for the user. */
  toDecide: number;
  /** Changes that wait for the server. */
  waiting: number;
  problem: 'unreachable' | 'storage_failed' | null;
  /** How many minutes the phone's clock is off, or 0 while that is too little to matter. */
  clockOffMinutes: number;
}

export function useSyncOverview(): SyncOverview {
  const unsynced = useUnsynced();
  const conflicts = useConflicts();
  const problem = useSyncState((state) => state.problem);
  const clockOffMinutes = useSyncState(({ clockAheadMs }) =>
    Math.abs(clockAheadMs) > CLOCK_TOLERANCE_MS ? Math.round(Math.abs(clockAheadMs) / 60_000) : 0,
  );
  const refused = unsynced.filter((change): change is RefusedChange => change.refusal !== undefined);
  const toDecide = refused.length + conflicts.length;
  return { refused, conflicts, toDecide, waiting: unsynced.length - refused.length, problem, clockOffMinutes };
}

export const useCountToDecide = (): number => useSyncOverview().toDecide;

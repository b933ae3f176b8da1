import type { Fault } from '../../../domain';
import { useUnsentImages, type UnsentImage } from '../../hooks/useReceiptImages';
import { useConflicts, useSyncState, useUnsynced, type Change, type Conflict } from '../../hooks/useSync';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

export type RefusedChange = Change & { refusal: Fault };
export type RefusedPhoto = UnsentImage & { refusal: Fault };

interface SyncOverview {
  refused: RefusedChange[];
  refusedPhotos: RefusedPhoto[];
  conflicts: readonly Conflict[];
  /** Refusals and conflicts, which wait for the user. */
  toDecide: number;
  /** Changes and receipt photos that wait for the server. */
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
  // A receipt that is itself in the queue counts once.
  const photos = useUnsentImages().filter(
    ({ id, status }) => status !== 'unsaved' && !unsynced.some(({ record }) => record.id === id),
  );
  const refusedPhotos = photos.filter((photo): photo is RefusedPhoto => photo.refusal !== undefined);
  const refusals = refused.length + refusedPhotos.length;
  const waiting = unsynced.length + photos.length - refusals;
  return {
    refused,
    refusedPhotos,
    conflicts,
    toDecide: refusals + conflicts.length,
    waiting,
    problem,
    clockOffMinutes,
  };
}

export const useCountToDecide = (): number => useSyncOverview().toDecide;

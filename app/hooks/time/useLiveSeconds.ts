import { elapsedSeconds, isRunning, type EntryDraft } from '../../../domain';
import { useNow } from '../useClock';

const WHILE_RUNNING_MS = 1_000;

/** The sum of `entries` with a running timer's time so far. Call it in the smallest component that shows it. */
export function useLiveSeconds(entries: readonly EntryDraft[]): number {
  const now = useNow(entries.some(isRunning) ? WHILE_RUNNING_MS : undefined);
  return entries.reduce((sum, entry) => sum + elapsedSeconds(entry, now), 0);
}

import { elapsedSeconds, isRunning, type EntryDraft } from '../../../domain';
import { useNow } from '../useClock';

/** Often enough for a figure in minutes to keep up with the stopwatch. */
const TOTALS_MS = 10_000;

/** The sum of `entries` with a running timer's time so far. Call it in the smallest component that shows it. */
export function useLiveSeconds(entries: readonly EntryDraft[], periodMs = TOTALS_MS): number {
  const now = useNow(entries.some(isRunning) ? periodMs : undefined);
  return entries.reduce((sum, entry) => sum + elapsedSeconds(entry, now), 0);
}

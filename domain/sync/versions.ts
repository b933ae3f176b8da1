import { toInstant, type Instant } from '../dates';
import type { Stamps } from '../records';
import type { WriteMeta } from './protocol';

const ADJUSTED = '~';
const MERGED = '+';

const originOf = (version: string): string => (version.endsWith(ADJUSTED) ? version.slice(0, -1) : version);

/** The version of a record that the server had to alter, such as a timer that it ended. */
export const adjustedVersion = (version: string): string => originOf(version) + ADJUSTED;

/** An edit is stamped later than the version it edits, so a slow clock does not lose for ever. */
export const stampAfter = (previous: Instant | undefined, now: number): Instant =>
  toInstant(previous ? Math.max(now, Date.parse(previous) + 1) : now);

export interface Verdict {
  /** Whether the write is later than what is stored. */
  wins: boolean;
  /** The write was made on exactly the stored version. */
  sawStored: boolean;
  /** The stored version holds someone's edit that the sender, by its own account, never saw. */
  missedEdit: boolean;
  /** The stamp to store if it wins: never from the future, always after the stored one. */
  updatedAt: Instant;
}

export function judgeWrite(write: WriteMeta, stored: Stamps | undefined, now: number): Verdict {
  const claimed = write.updatedAt === undefined ? Infinity : Date.parse(write.updatedAt);
  const updatedAt = stampAfter(stored?.updatedAt, Math.min(claimed, now));
  if (!stored) return { wins: true, sawStored: false, missedEdit: false, updatedAt };
  const followsStored = !!write.baseVersion && originOf(write.baseVersion) === originOf(stored.version);
  return {
    wins: followsStored || claimed > Date.parse(stored.updatedAt),
    sawStored: write.baseVersion === stored.version,
    missedEdit: write.baseVersion !== undefined && !followsStored,
    updatedAt,
  };
}

/**
 * The version that a write's record is stored under. One that was merged with someone else's edit is a state that
 * the sender never saw, so the sender's next queued change must not count as following it.
 */
export function versionOfWrite(changeId: string, adjusted: boolean, verdict: Verdict): string {
  if (!adjusted) return changeId;
  return verdict.missedEdit ? changeId + MERGED : adjustedVersion(changeId);
}

/** What the server stores for a write, once the resource's rules have had their say. */
export interface Admission<T> {
  record: T;
  /** The record differs from what was sent, which its version then says. */
  adjusted: boolean;
  /** Records that the write ended. Each keeps its `updatedAt` and gets an `adjustedVersion`. */
  alsoChanged: T[];
}

import { toInstant, type Admission, type Draft, type Instant, type IsoDate, type Verdict } from '../../../../domain';
import type { z } from 'zod';
import type { Tx } from '../../config/writeQueue';
import type { Scope } from '../scope';

export interface Situation<T> {
  tx: Tx;
  writer: Required<Scope>;
  stored: T | undefined;
  verdict: Verdict;
  /** The sender's own stamp, but never from the future. */
  sentAt: Instant;
}

export interface Decision<T> extends Admission<Draft<T>> {
  /** The stored records among `alsoChanged`. Any other is a new part of the record before it. */
  rivals?: T[];
}

/** How one resource's rules, which are the domain's, get what they need from the database. */
export interface Policy<T, Sent = object> {
  schema: z.ZodType<Sent & { id: string }>;
  /** Adds the fields that are the server's to set. */
  complete(sent: Sent, situation: Situation<T>): Draft<T>;
  /** What to store, or null to keep what is stored. */
  admit(sent: Draft<T>, situation: Situation<T>): Promise<Decision<T> | null>;
}

const FURTHEST_AHEAD_MS = 14 * 3_600_000;

/** The date in the zone that is furthest ahead, so that no phone's "a year from today" is refused. */
export const latestToday = (now: number): IsoDate => toInstant(now + FURTHEST_AHEAD_MS).slice(0, 10);

/** A record is created once, whatever later writes say. */
export const createdAtOf = (
  sent: { createdAt?: Instant },
  { stored, sentAt }: Situation<{ createdAt: Instant }>,
): Instant => stored?.createdAt ?? sent.createdAt ?? sentAt;

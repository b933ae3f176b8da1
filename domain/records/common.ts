import { z } from 'zod';
import { toInstant, type Instant } from '../dates';
import { LIMITS } from '../limits';

const inUsableYears = (text: string): boolean => text >= '1900' && text < '3000';
const YEAR_RANGE = 'Expected a year from 1900 to 2999';

export const idSchema = z.string().regex(/^[\w-]{1,100}$/, 'Expected 1 to 100 letters, digits, "-" or "_"');
export const dateSchema = z.iso.date().refine(inUsableYears, YEAR_RANGE);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => toInstant(Date.parse(text)))
  .refine(inUsableYears, YEAR_RANGE);
export const startClockSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');
export const endClockSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected HH:mm');
export const titleSchema = z.string().trim().max(LIMITS.titleLength);
export const textSchema = z.string().max(LIMITS.textLength);

/** The fields that a client chooses on any record. */
export const identitySchema = z.object({ id: idSchema, deleted: z.boolean().default(false) });

/** What the server adds to every record. */
export interface Stamps {
  /** When the record was last edited. The later one wins a conflict. */
  updatedAt: Instant;
  /** Names this state of the record: the `changeId` that made it. */
  version: string;
  /** The server's unique, rising stamp, which `updatedSince` compares with. Empty until it is stored. */
  storedAt: Instant;
  /** Shelves that the record has left, so that a phone drops it there without reading them all. */
  formerShelves?: string[];
}

export interface SyncedRecord extends Stamps {
  id: string;
  deleted: boolean;
}

/** A record as rules and screens make it. Stamps are added when it is stored. */
export type Draft<T> = Omit<T, keyof Stamps>;

import { z } from 'zod';
import { isTimeZone } from '../zone';
import {
  dateSchema,
  endClockSchema,
  idSchema,
  identitySchema,
  instantSchema,
  startClockSchema,
  textSchema,
  type Draft,
  type Stamps,
} from './common';

const reviewFields = {
  needsReview: z.boolean().default(false),
  /** `second_run`: another device began a run meanwhile. `end_unknown`: it ran implausibly long. */
  reviewReason: z.enum(['second_run', 'end_unknown']).nullable().default(null),
};

export const SETTLED = { needsReview: false, reviewReason: null } as const;

export const timeEntrySchema = identitySchema.extend({
  projectId: idSchema,
  taskId: idSchema,
  date: dateSchema,
  seconds: z.int(),
  startedAt: instantSchema.nullable().default(null),
  description: textSchema.default(''),
  billable: z.boolean().default(false),
  startTime: startClockSchema.nullable().default(null),
  endTime: endClockSchema.nullable().default(null),
  /** The latest finished run as it really was, also where `seconds` had to be held within a rule. */
  lastRun: z
    .object({ from: instantSchema, to: instantSchema, secondsBefore: z.int().min(0) })
    .nullable()
    .default(null),
  ...reviewFields,
});
export type TimeEntry = z.output<typeof timeEntrySchema> & Stamps & { userId: string };
export type EntryDraft = Draft<TimeEntry>;

export const presenceSchema = identitySchema.extend({
  date: dateSchema,
  from: startClockSchema,
  to: endClockSchema.nullable().default(null),
  source: z.enum(['app', 'shortcut', 'web']).default('app'),
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone').nullable().default(null),
  /** Whether the time lies in the second pass through an hour that a clock change repeats. */
  fromFold: z.boolean().default(false),
  toFold: z.boolean().default(false),
  ...reviewFields,
});
export type Presence = z.output<typeof presenceSchema> & Stamps & { userId: string };
export type PresenceDraft = Draft<Presence>;

import { z } from 'zod';
import type { Instant } from '../dates';
import {
  dateSchema,
  idSchema,
  identitySchema,
  instantSchema,
  textSchema,
  titleSchema,
  type Stamps,
  type SyncedRecord,
} from './common';

export const absenceSchema = identitySchema.extend({
  type: z.enum(['holiday', 'other']),
  startDate: dateSchema,
  endDate: dateSchema,
  halfDayStart: z.boolean().default(false),
  halfDayEnd: z.boolean().default(false),
  comment: textSchema.default(''),
  status: z.enum(['pending', 'approved', 'declined', 'withdrawn']).default('pending'),
  createdAt: instantSchema.optional(),
});
export type AbsenceRequest = z.output<typeof absenceSchema> &
  Stamps & { userId: string; days: number; createdAt: Instant };

export const holidayAccountSchema = z.object({
  userId: idSchema,
  year: z.int().min(1900).max(2999),
  entitlementDays: z.number().min(0).max(366),
  carriedOverDays: z.number().min(-366).max(366).default(0),
});
export type HolidayAccount = z.output<typeof holidayAccountSchema> & SyncedRecord;

export const publicHolidaySchema = z.object({
  date: dateSchema,
  name: titleSchema.min(1),
  halfDay: z.boolean().default(false),
});
export type PublicHoliday = z.output<typeof publicHolidaySchema> & SyncedRecord & { workspaceId: string };

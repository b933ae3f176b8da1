import { z } from 'zod';
import { dateSchema, identitySchema, textSchema, titleSchema, type SyncedRecord } from './common';

const dayHours = z.number().min(0).max(24);

export const contractSchema = z.object({ from: dateSchema, hoursByWeekday: z.array(dayHours).length(7) });
export type Contract = z.output<typeof contractSchema>;

export const adjustmentSchema = z.object({
  date: dateSchema,
  seconds: z.int().min(-1e9).max(1e9),
  note: textSchema.default(''),
});
export type Adjustment = z.output<typeof adjustmentSchema>;

export interface User extends SyncedRecord {
  workspaceId: string;
  email: string;
  name: string;
  role: 'employee' | 'office';
  weeklyTargetHours: number;
  holidayEntitlementDays: number;
  locale: string;
  contracts: Contract[];
  adjustments: Adjustment[];
  shortcutKey: string;
}

/** The part of their own record that a user may change. An omitted field stays as it is. */
export const profileSchema = z.object({
  name: titleSchema.min(1).optional(),
  locale: z
    .string()
    .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/, 'Expected a language tag such as "de" or "en-GB"')
    .optional(),
  shortcutKey: identitySchema.shape.id.min(16).optional(),
});

/** A deactivated colleague is `deleted`, and keeps the name for old messages. */
export interface Colleague extends SyncedRecord {
  name: string;
}

import { z } from 'zod';
import type { Instant } from '../dates';
import { dateSchema, identitySchema, instantSchema, titleSchema, type Stamps } from './common';

export const amountSchema = z.string().regex(/^-?\d{1,12}(\.\d{1,3})?$/, 'Expected a decimal such as "23.40"');
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as "EUR"');

export const receiptSchema = identitySchema.extend({
  /** The image's file name on the device that scanned it. */
  imageUri: z.string().max(2_000).default(''),
  title: titleSchema.default(''),
  date: dateSchema.nullable().default(null),
  amount: amountSchema.nullable().default(null),
  currency: currencySchema,
  state: z.enum(['draft', 'pending_web', 'submitted']).default('draft'),
  createdAt: instantSchema.optional(),
});
export type Receipt = z.output<typeof receiptSchema> &
  Stamps & {
    userId: string;
    createdAt: Instant;
    remoteImageKey: string | null;
    /** Set on the web, like `note`. */
    projectId: string | null;
    note: string;
  };

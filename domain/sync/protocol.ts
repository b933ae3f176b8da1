import { z } from 'zod';
import type { Instant } from '../dates';
import { idSchema, instantSchema, type User } from '../records';
import type { ResourceName } from './resources';

/** What a write may carry beside the record's own fields. */
export const writeMetaSchema = z.object({
  updatedAt: instantSchema.optional(),
  /** Unique to this write, so that the server knows a repeat whatever the clocks say. */
  changeId: idSchema.optional(),
  /** The `version` that was edited, or null for a new record. Sending it asks for `conflict` in the reply. */
  baseVersion: z.string().max(120).nullable().optional(),
});
export type WriteMeta = z.output<typeof writeMetaSchema>;

/** The write lost to a later one, or it replaced a version that its sender never saw. */
export type WriteConflict<T> = { outcome: 'lost' } | { outcome: 'replaced'; other: T };

export type WriteReply<T> = T & { conflict?: WriteConflict<T> };

export interface Page<T> {
  items: T[];
  cursor: Instant;
  hasMore: boolean;
}

/** The cursor of a resource that holds nothing. */
export const FIRST_CURSOR: Instant = '1970-01-01T00:00:00.000Z';

export interface Changes {
  cursors: Record<ResourceName, Instant>;
  serverTime: Instant;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignInReply extends Tokens {
  user: User;
}

/** Workspace IDs and e-mail addresses ignore case and outer spaces. */
export const loginNameSchema = z.string().trim().toLowerCase().min(1).max(254);

export const signInSchema = z.object({
  workspaceId: loginNameSchema,
  email: loginNameSchema,
  password: z.string().min(1).max(1_000),
});
export type Credentials = z.output<typeof signInSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: signInSchema.shape.password,
  newPassword: signInSchema.shape.password,
});

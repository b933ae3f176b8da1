import { z } from 'zod';
import type { Instant } from '../dates';
import { dateSchema, idSchema, identitySchema, instantSchema, textSchema, titleSchema, type Stamps } from './common';

export const messageSchema = identitySchema.extend({
  threadId: idSchema.optional(),
  toUserId: idSchema,
  body: textSchema.regex(/\S/, 'Expected some text'),
  sentAt: instantSchema.optional(),
  readAt: instantSchema.nullable().default(null),
});
export type Message = z.output<typeof messageSchema> &
  Stamps & { threadId: string; fromUserId: string; sentAt: Instant };

export const todoSchema = identitySchema.extend({
  title: titleSchema.min(1),
  note: textSchema.default(''),
  dueDate: dateSchema.nullable().default(null),
  done: z.boolean().default(false),
  completedAt: instantSchema.nullable().default(null),
});
export type Todo = z.output<typeof todoSchema> & Stamps & { userId: string };

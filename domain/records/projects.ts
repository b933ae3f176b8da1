import { z } from 'zod';
import { idSchema, titleSchema, type SyncedRecord } from './common';

export const projectSchema = z.object({
  name: titleSchema.min(1),
  customerName: titleSchema.default(''),
  active: z.boolean().default(true),
});
export type Project = z.output<typeof projectSchema> & SyncedRecord & { workspaceId: string };

export const taskSchema = z.object({
  projectId: idSchema,
  name: titleSchema.min(1),
  billable: z.boolean().default(false),
  active: z.boolean().default(true),
});
export type Task = z.output<typeof taskSchema> & SyncedRecord;

import { z } from 'zod';
import {
  absenceSchema,
  holidayAccountSchema,
  idSchema,
  messageSchema,
  presenceSchema,
  projectSchema,
  publicHolidaySchema,
  receiptSchema,
  RESOURCE_NAMES,
  taskSchema,
  timeEntrySchema,
  todoSchema,
  type Changes,
  type Fault,
  type Records,
  type ResourceName,
  type SignInReply,
} from '../../../domain';
import { personSchema } from '../services/office/people';

// The shapes of replies, for the OpenAPI document. The type checker holds them to the domain's types.

const instant = z.iso.datetime();
const stamps = {
  id: idSchema,
  deleted: z.boolean(),
  updatedAt: instant,
  version: z.string(),
  storedAt: instant,
  formerShelves: z.array(z.string()).optional(),
};
const owned = { ...stamps, userId: idSchema };
const shared = { ...stamps, workspaceId: z.string() };

/** A user as the office sees them: the shortcut key is theirs alone. */
export const personShape = personSchema.extend(shared).meta({ id: 'Person' });

export const RECORD_SHAPES: { [R in ResourceName]: z.ZodType<Records[R]> } = {
  me: personShape.extend({ shortcutKey: z.string() }).meta({ id: 'User' }),
  users: z.object({ ...stamps, name: z.string() }).meta({ id: 'Colleague' }),
  projects: projectSchema.extend(shared).meta({ id: 'Project' }),
  tasks: taskSchema.extend(stamps).meta({ id: 'Task' }),
  'public-holidays': publicHolidaySchema.extend(shared).meta({ id: 'PublicHoliday' }),
  'holiday-account': holidayAccountSchema.extend(stamps).meta({ id: 'HolidayAccount' }),
  'time-entries': timeEntrySchema.extend(owned).meta({ id: 'TimeEntry' }),
  presence: presenceSchema.extend(owned).meta({ id: 'Presence' }),
  absences: absenceSchema.extend({ ...owned, days: z.number(), createdAt: instant }).meta({ id: 'AbsenceRequest' }),
  receipts: receiptSchema
    .extend({
      ...owned,
      createdAt: instant,
      remoteImageKey: z.string().nullable(),
      projectId: idSchema.nullable(),
      note: z.string(),
    })
    .meta({ id: 'Receipt' }),
  messages: messageSchema
    .extend({ ...stamps, threadId: idSchema, fromUserId: idSchema, sentAt: instant })
    .meta({ id: 'Message' }),
  todos: todoSchema.extend(owned).meta({ id: 'Todo' }),
};

export const emptyShape = z.object({});

export const listShape = (item: z.ZodType): z.ZodObject => z.object({ items: z.array(item) });

export const pageShape = (item: z.ZodType): z.ZodObject =>
  listShape(item).extend({ cursor: instant, hasMore: z.boolean() });

export const writeReplyShape = (record: z.ZodType): z.ZodType =>
  record.and(
    z.object({ conflict: z.object({ outcome: z.enum(['lost', 'replaced']), other: record.optional() }).optional() }),
  );

/** The body of an edit in which a field that is left out stays as it is. */
export const someOf = ({ shape }: z.ZodObject): z.ZodObject =>
  z.object(
    Object.fromEntries(
      Object.entries(shape).map(([name, field]) => [
        name,
        z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
      ]),
    ),
  );

export const signInShape: z.ZodType<SignInReply> = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: RECORD_SHAPES.me })
  .meta({ id: 'SignIn' });

export const changesShape: z.ZodType<Changes> = z.object({
  cursors: z.record(z.enum(RESOURCE_NAMES), instant),
  serverTime: instant,
});

export const faultShape: z.ZodType<Fault> = z
  .object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'Fault' });

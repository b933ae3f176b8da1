import type { z } from 'zod';
import { monthOf } from '../dates';
import {
  absenceSchema,
  messageSchema,
  presenceSchema,
  profileSchema,
  receiptSchema,
  timeEntrySchema,
  todoSchema,
  type AbsenceRequest,
  type Colleague,
  type Draft,
  type HolidayAccount,
  type Message,
  type Presence,
  type Project,
  type PublicHoliday,
  type Receipt,
  type Task,
  type TimeEntry,
  type Todo,
  type User,
} from '../records';

/** Every synced resource, named by its route. */
export interface Records {
  me: User;
  users: Colleague;
  projects: Project;
  tasks: Task;
  'public-holidays': PublicHoliday;
  'holiday-account': HolidayAccount;
  'time-entries': TimeEntry;
  presence: Presence;
  absences: AbsenceRequest;
  receipts: Receipt;
  messages: Message;
  todos: Todo;
}
export type ResourceName = keyof Records;

export interface Resource<T> {
  /** Who reads it: the whole workspace, its owner, or a message's two people. */
  audience: 'workspace' | 'owner' | 'correspondents';
  /** What the app may write. Without one, only the office writes. */
  schema?: z.ZodType;
  /** The part of a phone's store that holds the record, mostly its month. Without one, `SINGLE_SHELF`. */
  shelf?: (record: Draft<T>) => string;
  /** Records that a phone keeps loaded whatever their shelf. */
  pinned?: (record: Draft<T>) => boolean;
  /** A number that a phone sums by shelf, so that a total over all history reads no history. */
  tally?: (record: Draft<T>, userId: string) => number;
}

export const SINGLE_SHELF = 'all';
export const OPEN_TODOS_SHELF = 'open';

export const RESOURCES: { [R in ResourceName]: Resource<Records[R]> } = {
  me: { audience: 'owner', schema: profileSchema },
  users: { audience: 'workspace' },
  projects: { audience: 'workspace' },
  tasks: { audience: 'workspace' },
  'public-holidays': { audience: 'workspace' },
  'holiday-account': { audience: 'owner' },
  'time-entries': {
    audience: 'owner',
    schema: timeEntrySchema,
    shelf: (entry) => monthOf(entry.date),
    pinned: (entry) => entry.startedAt !== null || entry.needsReview,
    tally: (entry) => entry.seconds,
  },
  presence: {
    audience: 'owner',
    schema: presenceSchema,
    shelf: (presence) => monthOf(presence.date),
    pinned: (presence) => presence.to === null || presence.needsReview,
  },
  absences: { audience: 'owner', schema: absenceSchema },
  receipts: {
    audience: 'owner',
    schema: receiptSchema,
    shelf: (receipt) => monthOf(receipt.createdAt),
    pinned: (receipt) => receipt.state === 'draft',
    tally: (receipt) => Number(receipt.state === 'pending_web'),
  },
  messages: {
    audience: 'correspondents',
    schema: messageSchema,
    shelf: (message) => monthOf(message.sentAt),
    tally: (message, userId) => Number(message.toUserId === userId && message.readAt === null),
  },
  todos: {
    audience: 'owner',
    schema: todoSchema,
    shelf: (todo) => (todo.done && todo.completedAt ? monthOf(todo.completedAt) : OPEN_TODOS_SHELF),
  },
};

export const RESOURCE_NAMES = Object.keys(RESOURCES) as ResourceName[];

export const shelfOf = <R extends ResourceName>(resource: R, record: Draft<Records[R]>): string =>
  RESOURCES[resource].shelf?.(record) ?? SINGLE_SHELF;

/** One record that an action writes. */
export type Write = { [R in ResourceName]: { resource: R; record: Draft<Records[R]> } }[ResourceName];

export const writesOf = <R extends ResourceName>(resource: R, records: readonly Draft<Records[R]>[]): Write[] =>
  records.map((record) => ({ resource, record }) as Write);

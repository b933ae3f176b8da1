import type { z } from 'zod';
import {
  absenceSchema,
  admitAbsence,
  admitMessage,
  admitReceipt,
  admitTodo,
  messageSchema,
  receiptSchema,
  RuleError,
  todoSchema,
  toInstant,
  type AbsenceRequest,
  type Message,
  type Receipt,
  type Records,
  type Todo,
} from '../../../../domain';
import type { Database } from '../../config/tables';
import { calendarOf } from '../absenceDays';
import { findAll, lookUp } from '../records/find';
import type { Scope } from '../scope';
import { createdAtOf, type Policy } from './policy';
import { entryPolicy, presencePolicy } from './timePolicies';

const absencePolicy: Policy<AbsenceRequest, z.output<typeof absenceSchema>> = {
  schema: absenceSchema,
  complete: (sent, situation) => ({
    ...sent,
    userId: situation.writer.userId,
    days: situation.stored?.days ?? 0,
    createdAt: createdAtOf(sent, situation),
  }),
  async admit(sent, { tx, writer, stored, verdict }) {
    const others = await findAll(tx.db, writer, 'absences');
    return admitAbsence({ sent, stored, verdict, others, calendar: await calendarOf(tx.db, writer) });
  },
};

const receiptPolicy: Policy<Receipt, z.output<typeof receiptSchema>> = {
  schema: receiptSchema,
  complete: (sent, situation) => ({
    ...sent,
    userId: situation.writer.userId,
    createdAt: createdAtOf(sent, situation),
    remoteImageKey: situation.stored?.remoteImageKey ?? null,
    projectId: situation.stored?.projectId ?? null,
    note: situation.stored?.note ?? '',
  }),
  admit: async (sent, { stored, verdict }) => admitReceipt({ sent, stored, verdict }),
};

export async function checkRecipient(db: Database, scope: Scope, userId: string, field: string): Promise<void> {
  const recipient = await lookUp(db, scope, 'users', userId);
  if (typeof recipient !== 'object' || recipient.deleted) throw new RuleError('unknown_recipient', field);
}

const messagePolicy: Policy<Message, z.output<typeof messageSchema>> = {
  schema: messageSchema,
  complete: (sent, { writer, stored, sentAt }) => ({
    ...sent,
    threadId: sent.threadId ?? stored?.threadId ?? sent.id,
    fromUserId: stored?.fromUserId ?? writer.userId,
    sentAt: stored?.sentAt ?? sent.sentAt ?? sentAt,
  }),
  async admit(sent, { tx, writer, stored, verdict }) {
    if (!stored) await checkRecipient(tx.db, writer, sent.toUserId, 'toUserId');
    return admitMessage({ sent, stored, verdict, writerId: writer.userId, now: toInstant(tx.now) });
  },
};

const todoPolicy: Policy<Todo, z.output<typeof todoSchema>> = {
  schema: todoSchema,
  complete: (sent, { writer }) => ({ ...sent, userId: writer.userId }),
  admit: async (sent, { stored, verdict }) => admitTodo({ sent, stored, verdict }),
};

export type WritableResource = 'time-entries' | 'presence' | 'absences' | 'receipts' | 'messages' | 'todos';

export const POLICIES: { [R in WritableResource]: Policy<Records[R]> } = {
  'time-entries': entryPolicy,
  presence: presencePolicy,
  absences: absencePolicy,
  receipts: receiptPolicy,
  messages: messagePolicy,
  todos: todoPolicy,
};

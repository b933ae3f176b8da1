import type { z } from 'zod';
import {
  admitEntry,
  admitPresence,
  isOpen,
  isRunning,
  presenceSchema,
  RuleError,
  timeEntrySchema,
  type EntryDraft,
  type Presence,
  type TimeEntry,
} from '../../../../domain';
import { checkProjectExists } from '../office/projects';
import { findByDay, findUnfinished, lookUp } from '../records/find';
import { latestToday, type Policy, type Situation } from './policy';

/** Archived projects and tasks still count: a timer may have been running on them. */
async function checkWork({ projectId, taskId }: EntryDraft, { tx, writer, stored }: Situation<TimeEntry>) {
  if (projectId === stored?.projectId && taskId === stored.taskId) return;
  const task = await lookUp(tx.db, writer, 'tasks', taskId);
  if (typeof task === 'object' && task.projectId === projectId) return;
  await checkProjectExists(tx.db, writer, projectId);
  throw new RuleError('unknown_task', 'taskId');
}

export const entryPolicy: Policy<TimeEntry, z.output<typeof timeEntrySchema>> = {
  schema: timeEntrySchema,
  complete: (sent, { writer }) => ({ ...sent, userId: writer.userId }),
  async admit(sent, situation) {
    const { tx, writer, stored, verdict } = situation;
    if (verdict.wins) await checkWork(sent, situation);
    // Only a running timer can collide with one on another day.
    const rivals = isRunning(sent) ? await findUnfinished(tx.db, writer, 'time-entries') : [];
    const neighbours: TimeEntry[] = [];
    for (const day of new Set([sent, stored ?? sent, ...rivals].map(({ date }) => date))) {
      neighbours.push(...(await findByDay(tx.db, writer, 'time-entries', day)));
    }
    const write = { sent, sentAt: situation.sentAt, stored, verdict, neighbours, today: latestToday(tx.now) };
    const admission = admitEntry(write);
    return admission && { ...admission, rivals };
  },
};

export const presencePolicy: Policy<Presence, z.output<typeof presenceSchema>> = {
  schema: presenceSchema,
  complete: (sent, { writer, stored }) => ({
    ...sent,
    userId: writer.userId,
    timeZone: sent.timeZone ?? stored?.timeZone ?? null,
  }),
  async admit(sent, { tx, writer, stored, verdict }) {
    const open = isOpen(sent) ? await findUnfinished(tx.db, writer, 'presence') : [];
    const admission = admitPresence({ sent, stored, verdict, open, today: latestToday(tx.now) });
    return admission && { ...admission, rivals: isOpen(admission.record) ? open : [] };
  },
};

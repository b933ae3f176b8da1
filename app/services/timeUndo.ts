import { checkRoom, isOpen, isRunning, monthOf, recordsIn, roomFor, RuleError, type Write } from '../../domain';
import type { Action, ActionContext, Performed } from './actions';

/** The fields that an undo would overwrite and that the user or the server may have changed since. */
const GUARDED = [
  'date',
  'deleted',
  'projectId',
  'taskId',
  'description',
  'billable',
  'seconds',
  'startedAt',
  'from',
  'to',
];

function isAsWritten({ resource, record }: Write, { view }: ActionContext): boolean {
  const now = view(resource).find(record.id);
  return !!now && GUARDED.every((field) => Reflect.get(now, field) === Reflect.get(record, field));
}

/** The undo of a time action. It refuses where it would lose a later change, or leave two runs or an overfull day. */
export const undoTimeAction =
  ({ writes, undo }: Performed): Action =>
  async (context) => {
    const restored = await undo(context);
    const entries = recordsIn('time-entries', restored);
    const presences = recordsIn('presence', restored);
    const isOther = ({ id }: { id: string }): boolean => !restored.some(({ record }) => record.id === id);
    const secondRun =
      (entries.some(isRunning) && context.view('time-entries').pinned().filter(isOther).some(isRunning)) ||
      (presences.some(isOpen) && context.view('presence').pinned().filter(isOther).some(isOpen));
    if (secondRun || !writes.every((write) => isAsWritten(write, context))) throw new RuleError('changed_meanwhile');

    const others = (
      await context.read(
        'time-entries',
        entries.map(({ date }) => monthOf(date)),
      )
    ).filter(isOther);
    for (const entry of entries) if (!entry.deleted) checkRoom(entry.seconds, roomFor(entry, [...others, ...entries]));
    return restored;
  };

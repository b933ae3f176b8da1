import type { Draft, Todo } from '../records';
import type { Admission, Verdict } from './versions';

export interface TodoWrite {
  sent: Draft<Todo>;
  stored: Draft<Todo> | undefined;
  verdict: Verdict;
}

/** What to store for a to-do, or null to keep what is stored. It has a `completedAt` exactly when it is done. */
export function admitTodo({ sent, stored, verdict }: TodoWrite): Admission<Draft<Todo>> | null {
  if (!verdict.wins) return null;
  const completedAt = sent.done ? (sent.completedAt ?? stored?.completedAt ?? verdict.updatedAt) : null;
  return { record: { ...sent, completedAt }, adjusted: completedAt !== sent.completedAt, alsoChanged: [] };
}

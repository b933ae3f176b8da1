import { findOverlap, RuleError, type AbsenceRequest } from '../../../../domain';
import type { Tx } from '../../config/writeQueue';
import { findAll, getRecord } from '../records/find';
import { saveRecord } from '../records/save';
import type { Scope } from '../scope';

/** Approves or declines a pending request, or takes a decision back with `pending`. A repeat changes nothing. */
export async function decideAbsence(
  tx: Tx,
  workspace: Scope,
  id: string,
  status: 'approved' | 'declined' | 'pending',
): Promise<AbsenceRequest> {
  const stored = await getRecord(tx.db, workspace, 'absences', id);
  const current = stored.deleted ? 'withdrawn' : stored.status;
  if (current === status) return stored;
  if (status !== 'pending' && current !== 'pending') throw new RuleError('absence_not_pending', 'status');
  if (current === 'withdrawn') throw new RuleError('absence_not_decided', 'status');
  // A declined request gave up its dates, and a later one may have taken them.
  if (current === 'declined') {
    const others = await findAll(tx.db, { ...workspace, userId: stored.userId }, 'absences');
    if (findOverlap(stored, others)) throw new RuleError('absence_overlap', 'startDate');
  }
  return saveRecord(tx, workspace, 'absences', { ...stored, status }, stored);
}

import { RuleError } from '../faults';
import type { Draft, Receipt } from '../records';
import type { Admission, Verdict } from './versions';

export interface ReceiptWrite {
  sent: Draft<Receipt>;
  stored: Draft<Receipt> | undefined;
  verdict: Verdict;
}

/** What to store for a receipt, or null to keep what is stored. The app only ever writes drafts. */
export function admitReceipt({ sent, stored, verdict }: ReceiptWrite): Admission<Draft<Receipt>> | null {
  if (stored && stored.state !== 'draft') throw new RuleError('receipt_locked', 'state');
  if (sent.state !== 'draft') throw new RuleError('receipt_web_submits', 'state');
  // Phones drop a deleted draft's image, so only a new image can bring the draft back.
  if (stored?.deleted && !sent.deleted && sent.imageUri === stored.imageUri && verdict.wins) {
    throw new RuleError('receipt_deletion_locked', 'deleted');
  }
  return verdict.wins ? { record: sent, adjusted: false, alsoChanged: [] } : null;
}

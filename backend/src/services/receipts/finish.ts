import { isDeepStrictEqual } from 'node:util';
import { idSchema, receiptSchema, RuleError, textSchema, type Receipt } from '../../../../domain';
import type { Tx } from '../../config/writeQueue';
import { withChanges } from '../office/changes';
import { checkProjectExists } from '../office/projects';
import { getRecord } from '../records/find';
import { saveRecord } from '../records/save';
import type { Scope } from '../scope';

/** What the web side may set on an uploaded receipt. */
export const receiptCorrectionsSchema = receiptSchema
  .pick({ title: true, date: true, amount: true, currency: true })
  .extend({ projectId: idSchema.nullable(), note: textSchema });

const MOVES = { save: {}, submit: { state: 'submitted' }, discard: { deleted: true } } as const;

/** The web side's moves on a waiting receipt, each with the corrections given. A repeat changes nothing. */
export async function finishReceipt(
  tx: Tx,
  scope: Scope,
  id: string,
  move: keyof typeof MOVES,
  corrections: unknown = {},
): Promise<Receipt> {
  const stored = await getRecord(tx.db, scope, 'receipts', id);
  const draft: Receipt = { ...withChanges(stored, receiptCorrectionsSchema, corrections), ...MOVES[move] };
  if (stored.state !== 'draft' && isDeepStrictEqual(draft, stored)) return stored;
  if (stored.state !== 'pending_web' || stored.deleted) throw new RuleError('receipt_not_waiting', 'state');
  if (draft.projectId !== null) await checkProjectExists(tx.db, scope, draft.projectId);
  return saveRecord(tx, scope, 'receipts', draft, stored);
}

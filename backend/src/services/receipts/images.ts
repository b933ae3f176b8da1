import { createHash } from 'node:crypto';
import { RuleError, type Receipt } from '../../../../domain';
import type { Database } from '../../config/tables';
import type { Tx } from '../../config/writeQueue';
import { getRecord } from '../records/find';
import { saveRecord } from '../records/save';
import type { Scope } from '../scope';
import type { ReceiptImages } from './decode';

/** The receipt that an upload is for. A deleted draft takes no image. */
export async function receiptForUpload(db: Database, owner: Required<Scope>, id: string): Promise<Receipt> {
  const receipt = await getRecord(db, owner, 'receipts', id);
  if (receipt.deleted && receipt.remoteImageKey === null) throw new RuleError('not_found');
  return receipt;
}

/** Stores the image and hands the receipt to the web side, in one step. A repeat stores nothing. */
export async function attachImage(tx: Tx, owner: Required<Scope>, id: string, images: ReceiptImages): Promise<Receipt> {
  const stored = await receiptForUpload(tx.db, owner, id);
  if (stored.remoteImageKey !== null) return stored;
  await tx.db
    .insertInto('receipt_images')
    .values({ resource: 'receipts', receipt_id: id, ...images })
    .execute();
  const remoteImageKey = createHash('sha256').update(id).update(images.full).digest('base64url');
  return saveRecord(tx, owner, 'receipts', { ...stored, state: 'pending_web', remoteImageKey }, stored);
}

/** A JPEG. */
export async function readImage(db: Database, scope: Scope, id: string, size: keyof ReceiptImages): Promise<Buffer> {
  await getRecord(db, scope, 'receipts', id);
  const row = await db.selectFrom('receipt_images').select(size).where('receipt_id', '=', id).executeTakeFirst();
  if (!row) throw new RuleError('not_found');
  return row[size];
}

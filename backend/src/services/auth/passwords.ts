import bcrypt from 'bcryptjs';
import { LIMITS, RuleError } from '../../../../domain';
import type { Backend } from '../../config/backend';
import type { Tx } from '../../config/writeQueue';

// Keyboards differ in whether they send "ü" as one character or two.
const normalised = (password: string): string => password.normalize('NFC');

export function checkNewPassword(password: string, field = 'password'): void {
  if (normalised(password).length < LIMITS.passwordMinLength) {
    throw new RuleError('password_too_short', field, { min: LIMITS.passwordMinLength });
  }
  if (Buffer.byteLength(normalised(password)) > LIMITS.passwordMaxBytes) {
    throw new RuleError('password_too_long', field, { max: LIMITS.passwordMaxBytes });
  }
}

/** Slow on purpose, so call it before a write and never inside one. */
export async function hashPassword({ bcryptRounds }: Backend, password: string): Promise<string> {
  checkNewPassword(password);
  return bcrypt.hash(normalised(password), bcryptRounds);
}

export async function passwordMatches(backend: Backend, password: string, hash: string | undefined): Promise<boolean> {
  if (hash !== undefined && !bcrypt.truncates(normalised(password))) return bcrypt.compare(normalised(password), hash);
  // An unknown account takes as long as a wrong password.
  await bcrypt.hash(password, backend.bcryptRounds);
  return false;
}

export async function endSessionsOf({ db }: Tx, userId: string, keptSessionId = ''): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', userId).where('id', '!=', keptSessionId).execute();
}

/** Whoever knew the old password is signed out. */
export async function storePassword(tx: Tx, userId: string, hash: string, keptSessionId?: string): Promise<void> {
  await tx.db.updateTable('accounts').set({ password_hash: hash }).where('id', '=', userId).execute();
  await endSessionsOf(tx, userId, keptSessionId);
}

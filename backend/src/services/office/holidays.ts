import { nanoid } from 'nanoid';
import {
  holidayAccountSchema,
  parseOrRefuse,
  publicHolidaySchema,
  RuleError,
  type HolidayAccount,
  type PublicHoliday,
} from '../../../../domain';
import type { Tx } from '../../config/writeQueue';
import { recountAbsencesOn } from '../absenceDays';
import { getRecord, lookUp } from '../records/find';
import { saveRecord } from '../records/save';
import type { Scope } from '../scope';
import { deletable, withChanges } from './changes';

export const holidayChangesSchema = publicHolidaySchema.extend(deletable);
export const accountChangesSchema = holidayAccountSchema.extend(deletable);

export async function addPublicHoliday(tx: Tx, workspace: Scope, input: unknown): Promise<PublicHoliday> {
  const { workspaceId } = workspace;
  const draft = { id: nanoid(), workspaceId, ...parseOrRefuse(publicHolidaySchema, input), deleted: false };
  const holiday = await saveRecord(tx, workspace, 'public-holidays', draft);
  await recountAbsencesOn(tx, workspace, holiday.date);
  return holiday;
}

export async function revisePublicHoliday(
  tx: Tx,
  workspace: Scope,
  id: string,
  changes: unknown,
): Promise<PublicHoliday> {
  const stored = await getRecord(tx.db, workspace, 'public-holidays', id);
  const draft = withChanges(stored, holidayChangesSchema, changes);
  const holiday = await saveRecord(tx, workspace, 'public-holidays', draft, stored);
  for (const date of new Set([stored.date, holiday.date])) await recountAbsencesOn(tx, workspace, date);
  return holiday;
}

/** A person has one account a year. A carry-over that is left out stays as it is. */
export async function setHolidayAccount(tx: Tx, workspace: Scope, input: unknown): Promise<HolidayAccount> {
  const { userId, year } = parseOrRefuse(holidayAccountSchema, input);
  await getRecord(tx.db, workspace, 'users', userId, () => new RuleError('not_found', 'userId'));
  const id = `${userId}-${year}`;
  const found = await lookUp(tx.db, workspace, 'holiday-account', id);
  const stored = typeof found === 'object' ? found : undefined;
  const draft = withChanges({ id, ...stored, deleted: false }, accountChangesSchema, input);
  return saveRecord(tx, workspace, 'holiday-account', draft, stored);
}

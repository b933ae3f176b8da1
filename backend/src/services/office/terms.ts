import { isDeepStrictEqual } from 'node:util';
import { RuleError, toInstant, yearOf, type Adjustment, type IsoDate } from '../../../../domain';
import type { Tx } from '../../config/writeQueue';
import { findAll, getRecord } from '../records/find';
import type { Scope } from '../scope';
import { setHolidayAccount } from './holidays';
import { changeHours, revisePerson } from './people';

type Person = Required<Scope>;

/** Sets the days a year from `year` on. An earlier year that rested on the old number gets an account that keeps it. */
export async function changeEntitlement(tx: Tx, person: Person, year: number, days: number): Promise<void> {
  const { userId } = person;
  const user = await getRecord(tx.db, person, 'me', userId);
  if (days === user.holidayEntitlementDays) return;
  const accounts = (await findAll(tx.db, person, 'holiday-account')).filter(({ deleted }) => !deleted);
  const used = (await findAll(tx.db, person, 'absences')).map(({ startDate }) => startDate);
  const firstYear = Math.min(...[toInstant(tx.now), ...user.contracts.map(({ from }) => from), ...used].map(yearOf));
  for (let earlier = firstYear; earlier < year; earlier += 1) {
    if (accounts.some((account) => account.year === earlier)) continue;
    await setHolidayAccount(tx, person, { userId, year: earlier, entitlementDays: user.holidayEntitlementDays });
  }
  await revisePerson(tx, person, userId, { holidayEntitlementDays: days });
}

/** Takes out terms that were entered by mistake. The only ones stay, since without any a target runs in every year. */
export async function removeContract(tx: Tx, person: Person, from: IsoDate): Promise<void> {
  const user = await getRecord(tx.db, person, 'me', person.userId);
  const contracts = user.contracts.filter((contract) => contract.from !== from);
  const latest = contracts.at(-1);
  if (!latest) throw new RuleError('not_found');
  await revisePerson(tx, person, user.id, { contracts });
  // The weekly hours follow the latest terms.
  await changeHours(tx, person, user.id, latest);
}

export async function addAdjustment(tx: Tx, person: Person, adjustment: Adjustment): Promise<void> {
  const { adjustments } = await getRecord(tx.db, person, 'me', person.userId);
  await revisePerson(tx, person, person.userId, { adjustments: [...adjustments, adjustment] });
}

export async function removeAdjustment(tx: Tx, person: Person, adjustment: Adjustment): Promise<void> {
  const { adjustments } = await getRecord(tx.db, person, 'me', person.userId);
  const at = adjustments.findIndex((each) => isDeepStrictEqual(each, adjustment));
  if (at < 0) throw new RuleError('not_found');
  await revisePerson(tx, person, person.userId, { adjustments: adjustments.toSpliced(at, 1) });
}

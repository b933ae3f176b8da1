import { customAlphabet } from 'nanoid';
import { toInstant, yearOf, type IsoDate, type User } from '../../../../domain';
import type { Backend } from '../../config/backend';
import type { Scope } from '../scope';
import { setHolidayAccount } from './holidays';
import { addPerson, preparePerson } from './people';

export interface NewPerson extends Pick<User, 'name' | 'email' | 'role'> {
  startDate: IsoDate;
  weeklyHours: number;
  holidayDays: number;
  carriedOver?: number;
  /** Null for a generated one. */
  password: string | null;
}

export interface Hired {
  user: User;
  /** Only a generated one, which is stored nowhere and must be shown now. */
  password: string | null;
}

// No capitals and no look-alikes, since it is read from paper and typed on a phone.
const passwordPart = customAlphabet('abcdefghjkmnpqrstuvwxyz23456789', 4);

export const generatePassword = (): string => [passwordPart(), passwordPart(), passwordPart()].join('-');

/** Adds all of these people or none, each working Monday to Friday from their start date. */
export async function hirePeople(backend: Backend, workspace: Scope, people: readonly NewPerson[]): Promise<Hired[]> {
  const prepare = async (person: NewPerson) => {
    const password = person.password ?? generatePassword();
    const hoursByWeekday = [...Array<number>(5).fill(person.weeklyHours / 5), 0, 0];
    const account = await preparePerson(backend, {
      ...person,
      password,
      weeklyTargetHours: person.weeklyHours,
      holidayEntitlementDays: person.holidayDays,
      contracts: [{ from: person.startDate, hoursByWeekday }],
    });
    return { person, account, password };
  };
  const prepared: Awaited<ReturnType<typeof prepare>>[] = [];
  // One hash at a time leaves the server free to answer phones in between.
  for (const person of people) prepared.push(await prepare(person));

  return backend.write(async (tx) => {
    const hired: Hired[] = [];
    for (const { person, account, password } of prepared) {
      const user = await addPerson(tx, workspace, account);
      if (person.carriedOver) {
        const year = Math.max(yearOf(person.startDate), yearOf(toInstant(tx.now)));
        const days = { entitlementDays: person.holidayDays, carriedOverDays: person.carriedOver };
        await setHolidayAccount(tx, workspace, { userId: user.id, year, ...days });
      }
      hired.push({ user, password: person.password === null ? password : null });
    }
    return hired;
  });
}

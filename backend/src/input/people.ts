import { holidayAccountSchema, type User } from '../../../domain';
import { checkNewPassword } from '../services/auth/passwords';
import { personSchema } from '../services/office/people';
import { InputError } from './InputError';
import { readDays, readHours, required, unlessEmpty } from './values';

const ROLES: Record<User['role'], string[]> = {
  employee: ['', 'employee', 'staff', 'user', 'mitarbeiter', 'mitarbeiterin'],
  office: ['office', 'admin', 'büro', 'verwaltung'],
};

const { entitlementDays } = holidayAccountSchema.shape;
const MOST_DAYS = entitlementDays.maxValue ?? Infinity;
// Spread over five days, more would overfill each of them.
const MOST_WEEKLY_HOURS = 5 * 24;

export function readEmail(typed: string): string {
  const email = personSchema.shape.email.safeParse(required(typed)).data;
  if (!email) throw new InputError(`"${typed}" is not an e-mail address. Write it like name@example.com.`);
  return email;
}

export function readRole(typed: string): User['role'] {
  const role = personSchema.shape.role.unwrap().options.find((each) => ROLES[each].includes(typed.toLowerCase()));
  if (!role) throw new InputError(`"${typed}" is not a role. Write employee or office.`);
  return role;
}

/** Null asks for a generated one. */
export const readPassword = unlessEmpty((typed) => {
  checkNewPassword(typed);
  return typed;
}, null);

export const readWeeklyHours = (typed: string): number => readHours(typed, 0, MOST_WEEKLY_HOURS);

export const readEntitlement = (typed: string): number => readDays(typed, 0, MOST_DAYS);

export const readCarryOver = unlessEmpty((typed) => readDays(typed, -MOST_DAYS, MOST_DAYS), 0);

import type Holidays from 'date-holidays';
import { z } from 'zod';
import {
  addDays,
  DAY_MS,
  holidayAccountSchema,
  parseOrRefuse,
  RuleError,
  type PublicHoliday,
} from '../../../../domain';
import type { Backend } from '../../config/backend';
import { findByDay } from '../records/find';
import type { Scope } from '../scope';
import { addPublicHoliday } from './holidays';

const placeCode = z.string().trim().toUpperCase().max(10);

export const holidayFillSchema = z.object({
  year: holidayAccountSchema.shape.year,
  /** ISO 3166-1, such as "DE". */
  country: placeCode,
  /** A state or province, such as "BY". */
  region: placeCode.default(''),
});

/** The library holds the rules of every country, which the server seldom needs. */
export const loadHolidayRules = async (): Promise<Holidays> => new (await import('date-holidays')).default();

async function holidaysOf({ year, country, region }: z.output<typeof holidayFillSchema>) {
  const rules = await loadHolidayRules();
  if (!Object.hasOwn(rules.getCountries(), country)) throw new RuleError('unknown_region', 'country');
  if (region && !Object.hasOwn(rules.getStates(country) ?? {}, region)) throw new RuleError('unknown_region', 'region');
  rules.init(country, region, { types: ['public'] });
  return rules.getHolidays(year).flatMap(({ date, name, start, end }) => {
    // `date` is local, "2027-12-24 14:00:00". A holiday may last several days, or begin during the day.
    const startHour = Number(date.slice(11, 13));
    const days = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY_MS));
    if (startHour >= 17) return [];
    return Array.from({ length: days }, (_, index) => ({
      date: addDays(date.slice(0, 10), index),
      name,
      halfDay: index === 0 && startHour > 0,
    }));
  });
}

/** Adds a year's public holidays, except on days that have one already, and returns those it added. */
export async function fillPublicHolidays(backend: Backend, workspace: Scope, input: unknown): Promise<PublicHoliday[]> {
  const holidays = await holidaysOf(parseOrRefuse(holidayFillSchema, input));
  return backend.write(async (tx) => {
    const added: PublicHoliday[] = [];
    for (const holiday of holidays) {
      const sameDay = await findByDay(tx.db, workspace, 'public-holidays', holiday.date);
      if (sameDay.length === 0) added.push(await addPublicHoliday(tx, workspace, holiday));
    }
    return added;
  });
}

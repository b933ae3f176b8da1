import { randomUUID } from 'node:crypto';
import { startCompany } from './company';

export const MINUTE = 60_000;
export const HOUR = 3_600;
/** A Monday. */
export const TODAY = '2027-03-01';

/** A company with two projects. `begin` sets its clock, in Berlin's winter time, and hires someone with no data. */
export async function startWorkday() {
  const company = await startCompany();
  const site = await company.addProject('Website', 'Design', { customerName: 'Harbour Foods' });
  const audit = await company.addProject('Audit', 'Interviews', { customerName: 'Müller Bau', billable: false });

  async function begin(time = `${TODAY}T09:00`) {
    await company.setTime(`${time}+01:00`);
    const person = await company.hire();
    const write = (resource, fields) => person.api.must('post', `/${resource}`, { id: randomUUID(), ...fields });
    const kept = async (resource) => (await person.list(resource)).filter(({ deleted }) => !deleted);
    return {
      ...person,
      /** Each writes as the web application would. */
      book: (fields) => write('time-entries', { ...site.work, date: TODAY, seconds: HOUR, ...fields }),
      attend: (from, to, date = TODAY) =>
        write('presence', { date, from, to, source: 'web', timeZone: 'Europe/Berlin' }),
      entries: () => kept('time-entries'),
      presences: () => kept('presence'),
      shifts: async () => (await kept('presence')).map(({ date, from, to }) => `${date} ${from}-${to}`).sort(),
    };
  }
  return { company, site, audit, begin };
}

import { blankEntry, blankPresence, RuleError } from '../..';

export const BERLIN = 'Europe/Berlin';
export const HOUR = 3_600;
export const WORK = { projectId: 'project', taskId: 'task', description: '', billable: true };

/** The moment of an ISO time with its offset, on a phone in `zone`. */
export const at = (time, zone = BERLIN) => ({ now: Date.parse(time), zone });

let made = 0;
export const newId = () => `id${++made}`;
export const owner = () => ({ id: newId(), userId: 'user' });

export const entry = (date, seconds, more = {}) => ({ ...blankEntry(WORK, { ...owner(), date }), seconds, ...more });

export const presence = (date, from, to, more = {}) => ({
  ...blankPresence({ ...owner(), date }, BERLIN),
  from,
  to,
  ...more,
});

export const times = (presences) => presences.map(({ date, from, to }) => `${date} ${from}-${to}`);

/** The code of the rule that `act` breaks, or null. */
export function refusal(act) {
  try {
    act();
    return null;
  } catch (error) {
    if (error instanceof RuleError) return error.code;
    throw error;
  }
}

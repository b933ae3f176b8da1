import { addDays, monthOf, RuleError, unbookedSeconds, type IsoDate, type Work } from '../../domain';
import type { Action } from './actions';
import { addEntry } from './timeActions';

/** Books the unbooked time that the user saw, less whatever a repeated tap or another device has booked since. */
export const bookUnbooked =
  (work: Work, date: IsoDate, seen: number): Action =>
  async (context) => {
    const months = [...new Set([addDays(date, -1), date].map(monthOf))];
    const [presences, entries] = [await context.read('presence', months), await context.read('time-entries', months)];
    const seconds = Math.min(seen, unbookedSeconds(date, presences, entries, context.moment));
    if (seconds === 0) throw new RuleError('changed_meanwhile');
    return addEntry(work, { date, timing: { seconds } })(context);
  };

import { addDays, type IsoDate } from '../dates';
import { RuleError } from '../faults';
import { SETTLED, type PresenceDraft } from '../records';
import { dateAt, type ClockTime, type Moment } from '../zone';
import { checkDateInReach } from './entries';
import { closePresence, isOpen, LONGEST_SHIFT_SECONDS, zoneOf } from './presence';
import { typedMoment } from './typed';

/** Only what the user changed. A `to` of null leaves the user clocked in. */
export type PresenceChange = Partial<{ date: IsoDate; from: ClockTime; to: ClockTime | null }>;

export const blankPresence = (owner: Pick<PresenceDraft, 'id' | 'userId' | 'date'>, zone: string): PresenceDraft => ({
  ...owner,
  from: '00:00',
  to: null,
  fromFold: false,
  toFold: false,
  source: 'app',
  timeZone: zone,
  deleted: false,
  ...SETTLED,
});

/** A shift's later part replaces the one that an earlier split left, unless the user has made something else of that. */
export function sparingOthers(
  parts: PresenceDraft[],
  presences: readonly PresenceDraft[],
  newId: () => string,
): PresenceDraft[] {
  const isTaken = (part: PresenceDraft): boolean =>
    presences.some(
      ({ id, date, from, to }) => id === part.id && (date !== part.date || from !== part.from || to === null),
    );
  return parts.map((part, index) => (index > 0 && isTaken(part) ? { ...part, id: newId() } : part));
}

function typedEnd(presence: PresenceDraft, to: ClockTime, start: number, zone: string): number {
  const end = typedMoment(presence.date, to, zone, 'to', presence.toFold);
  if (end > start) return end;
  const nextDay = typedMoment(addDays(presence.date, 1), to, zone, 'to');
  if (nextDay - start > LONGEST_SHIFT_SECONDS * 1000) throw new RuleError('end_before_start', 'to');
  return nextDay;
}

/** The corrected presence, in two parts where its end is read as the next morning. It keeps its own zone. */
export function editPresence(
  presence: PresenceDraft,
  change: PresenceChange,
  presences: readonly PresenceDraft[],
  moment: Moment,
): PresenceDraft[] {
  const edited: PresenceDraft = {
    ...presence,
    ...change,
    fromFold: presence.fromFold && change.from === undefined,
    toFold: presence.toFold && change.to === undefined,
  };
  const zone = zoneOf(edited, moment.zone);
  checkDateInReach(edited.date, dateAt(moment));
  const start = typedMoment(edited.date, edited.from, zone, 'from', edited.fromFold);
  if (edited.to !== null) {
    const parts = closePresence(edited, typedEnd(edited, edited.to, start, zone), zone);
    // Only a typed end answers the question of when it really ended.
    const { needsReview, reviewReason } = change.to === undefined ? presence : SETTLED;
    return parts.map((part) => ({ ...part, needsReview, reviewReason }));
  }
  if (start > moment.now) throw new RuleError('start_in_future', 'from');
  if (presences.some((other) => other.id !== presence.id && isOpen(other)))
    throw new RuleError('already_clocked_in', 'to');
  return [{ ...edited, ...SETTLED }];
}

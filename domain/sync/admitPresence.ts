import { addDays, type IsoDate } from '../dates';
import type { PresenceDraft } from '../records';
import { checkDateInReach } from '../time/entries';
import { checkPresence, endPresence, isOpen, presenceEnd, presenceStart, zoneOf } from '../time/presence';
import { msAt } from '../zone';
import type { Admission, Verdict } from './versions';

export interface PresenceWrite {
  sent: PresenceDraft;
  stored: PresenceDraft | undefined;
  verdict: Verdict;
  /** The owner's open presences. */
  open: readonly PresenceDraft[];
  today: IsoDate;
}

const asSent = (record: PresenceDraft): Admission<PresenceDraft> => ({ record, adjusted: false, alsoChanged: [] });

function asParts(parts: PresenceDraft[], whole: PresenceDraft): Admission<PresenceDraft> {
  const [record = whole, ...alsoChanged] = parts;
  return { record, adjusted: true, alsoChanged };
}

export function withEndOf(presence: PresenceDraft, source: PresenceDraft): PresenceDraft {
  const { to, toFold, deleted, needsReview, reviewReason } = source;
  return { ...presence, to, toFold, deleted, needsReview, reviewReason };
}

/** A clock-out is never refused: an end before the start is read as the next day, and marked. */
function admitClockOut(sent: PresenceDraft): Admission<PresenceDraft> {
  const [start, end] = [presenceStart(sent), presenceEnd(sent)];
  if (sent.to === null || end === null || sent.deleted || end > start) return asSent(sent);
  if (end === start) return sent.needsReview ? asSent(sent) : asParts(endPresence(sent, end), sent);
  const parts = endPresence(sent, msAt(addDays(sent.date, 1), sent.to, zoneOf(sent)));
  return asParts(
    parts.map((part) => ({ ...part, needsReview: true, reviewReason: 'end_unknown' })),
    sent,
  );
}

/** Of two open presences, the earlier ends where the later began. */
function admitOpen(sent: PresenceDraft, open: readonly PresenceDraft[]): Admission<PresenceDraft> {
  const rival = open.find((presence) => presence.id !== sent.id);
  if (!rival) return asSent(sent);
  const sharedZone = zoneOf(sent, zoneOf(rival));
  const startOf = (presence: PresenceDraft): number => presenceStart(presence, zoneOf(presence, sharedZone));
  const endAtStartOf = (earlier: PresenceDraft, later: PresenceDraft): PresenceDraft[] =>
    endPresence(earlier, startOf(later), zoneOf(earlier, sharedZone)).map((part) => ({
      ...part,
      needsReview: true,
      reviewReason: 'second_run',
    }));
  return startOf(sent) < startOf(rival)
    ? asParts(endAtStartOf(sent, rival), sent)
    : { ...asSent(sent), alsoChanged: endAtStartOf(rival, sent) };
}

/** What to store for a presence, or null to keep what is stored. Throws where a rule refuses it. */
export function admitPresence({ sent, stored, verdict, open, today }: PresenceWrite): Admission<PresenceDraft> | null {
  const clocksOut = !!stored && sent.to !== null && (isOpen(stored) || stored.reviewReason === 'second_run');
  if (!verdict.wins) {
    // An edit made while clocked in does not undo a clock-out that merely arrives after it.
    const isLateClockOut =
      clocksOut && !stored.deleted && !sent.deleted && sent.date === stored.date && sent.reviewReason !== 'second_run';
    return isLateClockOut ? { ...admitClockOut(withEndOf(stored, sent)), adjusted: true } : null;
  }
  if (stored && !isOpen(stored) && isOpen(sent) && !verdict.sawStored) {
    const corrected = withEndOf(sent, stored);
    const fits = sent.date === stored.date && presenceStart(corrected) < (presenceEnd(corrected) ?? 0);
    return fits ? { ...asSent(corrected), adjusted: true } : null;
  }
  if (sent.deleted) return asSent(sent);
  if (clocksOut) {
    if (sent.date !== stored.date) checkDateInReach(sent.date, today);
    return admitClockOut(sent);
  }
  checkPresence(sent, today);
  return isOpen(sent) ? admitOpen(sent, open) : asSent(sent);
}

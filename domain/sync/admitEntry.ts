import type { Instant, IsoDate } from '../dates';
import type { EntryDraft } from '../records';
import { checkDateInReach, checkEntry, roomFor } from '../time/entries';
import { holdWithinDay, isRunning, stopTimer } from '../time/timer';
import type { Admission, Verdict } from './versions';

export interface EntryWrite {
  sent: EntryDraft;
  /** The sender's own stamp, which stands in for the moment of a stop that names none. */
  sentAt: Instant;
  stored: EntryDraft | undefined;
  verdict: Verdict;
  /** The owner's running entries, and all entries of their days, of the sent day and of the stored day. */
  neighbours: readonly EntryDraft[];
  today: IsoDate;
}

export function withTimingOf(entry: EntryDraft, source: EntryDraft): EntryDraft {
  const { seconds, startedAt, startTime, endTime, lastRun, needsReview, reviewReason, deleted } = source;
  return { ...entry, seconds, startedAt, startTime, endTime, lastRun, needsReview, reviewReason, deleted };
}

const reportsNewRun = ({ sent, stored }: EntryWrite): boolean =>
  sent.lastRun !== null && sent.lastRun.to !== stored?.lastRun?.to;

/** Records when the run ended, for clients that do not, so that later stale writes can be told. */
function withRunEnd(write: EntryWrite): EntryDraft {
  const { sent, stored, sentAt } = write;
  if (reportsNewRun(write) || !stored) return sent;
  if (stored.startedAt === null || isRunning(sent)) return { ...sent, lastRun: stored.lastRun };
  const lastRun = { from: stored.startedAt, to: sentAt, secondsBefore: stored.seconds };
  return { ...sent, startedAt: null, lastRun };
}

function restartsEndedRun({ sent, stored, verdict }: EntryWrite): boolean {
  if (!stored?.lastRun || !isRunning(sent) || sent.startedAt === null || verdict.sawStored) return false;
  const knowsThatStop = sent.lastRun?.to === stored.lastRun.to && sent.startedAt !== stored.lastRun.from;
  return !knowsThatStop && (sent.startedAt < stored.lastRun.to || sent.startedAt === stored.lastRun.from);
}

/** False where the duration was typed, though the entry still carries an old run. */
function holdsCountedTime({ seconds, lastRun, needsReview }: EntryDraft): boolean {
  if (!lastRun || needsReview) return needsReview;
  const counted = lastRun.secondsBefore + Math.max(0, Date.parse(lastRun.to) - Date.parse(lastRun.from)) / 1000;
  return Math.abs(seconds - counted) <= 1;
}

function isStop(write: EntryWrite): boolean {
  const { sent, stored } = write;
  if (sent.startedAt !== null || sent.deleted) return false;
  if (stored && (isRunning(stored) || stored.reviewReason === 'second_run')) return true;
  return reportsNewRun(write) && holdsCountedTime(sent);
}

/** The run that no user has ended yet: it is still going, or its end is only the server's guess. */
function unendedRun(entry: EntryDraft): { from: Instant; secondsBefore: number } | null {
  if (entry.deleted) return null;
  if (entry.startedAt !== null) return { from: entry.startedAt, secondsBefore: entry.seconds };
  return entry.reviewReason === 'second_run' ? entry.lastRun : null;
}

/** An edit made while the timer ran does not undo a stop that merely reaches the server after it. */
function admitLateStop(write: EntryWrite): Admission<EntryDraft> | null {
  const { stored, neighbours } = write;
  const run = stored && unendedRun(stored);
  if (!run || !isStop(write) || write.sent.reviewReason === 'second_run') return null;
  const sent = withRunEnd(write);
  const endedAt = write.sent.lastRun?.to ?? write.sentAt;
  if (sent.seconds <= run.secondsBefore || endedAt < run.from) return null;
  return { record: holdWithinDay(withTimingOf(stored, sent), neighbours), adjusted: true, alsoChanged: [] };
}

/** Of two timers, the earlier ends where the later began. */
function admitRunning(sent: EntryDraft, neighbours: readonly EntryDraft[]): Admission<EntryDraft> {
  const others = neighbours.filter((entry) => entry.id !== sent.id);
  const rival = others.find(isRunning);
  if (!rival?.startedAt || !sent.startedAt) return { record: sent, adjusted: false, alsoChanged: [] };
  const endAt = (entry: EntryDraft, end: Instant): EntryDraft => {
    const ended = stopTimer(entry, [...others, sent], Date.parse(end));
    return { ...ended, needsReview: true, reviewReason: 'second_run' };
  };
  return sent.startedAt < rival.startedAt
    ? { record: endAt(sent, rival.startedAt), adjusted: true, alsoChanged: [] }
    : { record: sent, adjusted: false, alsoChanged: [endAt(rival, sent.startedAt)] };
}

/** What to store for a time entry, or null to keep what is stored. Throws where a rule refuses it. */
export function admitEntry(write: EntryWrite): Admission<EntryDraft> | null {
  const { stored, verdict, neighbours, today } = write;
  if (!verdict.wins) return admitLateStop(write);
  if (stored && restartsEndedRun(write)) {
    const record = withTimingOf(write.sent, stored);
    return record.seconds <= roomFor(record, neighbours) ? { record, adjusted: true, alsoChanged: [] } : null;
  }
  const sent = withRunEnd(write);
  if (sent.deleted) return { record: { ...sent, startedAt: null }, adjusted: false, alsoChanged: [] };
  if (isStop(write)) {
    if (sent.date !== stored?.date) checkDateInReach(sent.date, today);
    const record = holdWithinDay(sent, neighbours);
    return { record, adjusted: record !== sent, alsoChanged: [] };
  }
  checkEntry(sent, neighbours, today);
  return isRunning(sent) ? admitRunning(sent, neighbours) : { record: sent, adjusted: false, alsoChanged: [] };
}

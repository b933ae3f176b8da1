import {
  formatDuration,
  wallClockAt,
  type ClockTime,
  type IsoDate,
  type Presence,
  type TimeEntry,
} from '../../../domain';
import type { DayShare } from '../../hooks/time/useEndReview';
import { i18n } from '../../locales';
import type { Format } from '../../locales/format';

export const joined = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const clockRange = (format: Format, from: ClockTime, to: ClockTime | null): string =>
  `${format.clock(from)} – ${to === null ? i18n.t('time.working.now') : format.clock(to)}`;

/** A time, with its day unless that is today. */
export const clockOn = (format: Format, date: IsoDate, time: ClockTime, today: IsoDate | null): string =>
  date === today ? format.clock(time) : `${format.date(date, 'weekdayShort')}, ${format.clock(time)}`;

export function momentOn(format: Format, ms: number, { today, zone }: { today: IsoDate | null; zone: string }): string {
  const { date, time } = wallClockAt({ now: ms, zone });
  return clockOn(format, date, time, today);
}

/** Why the app asks for a record's end: it is still going after 10 hours, or it is marked for review. */
export function questionTexts(record: TimeEntry | Presence, format: Format): { title: string; message: string } {
  const kind = 'from' in record ? 'clock' : 'timer';
  const reason = record.needsReview ? (record.reviewReason ?? 'end_unknown') : 'message';
  return {
    title: i18n.t(`time.forgot.${kind}.${record.needsReview ? 'reviewTitle' : 'title'}`),
    message: i18n.t(`time.forgot.${kind}.${reason}`, { date: format.date(record.date, 'weekdayShort') }),
  };
}

const MOST_DAYS_NAMED = 4;

/** How a run that spans days is shared out among them. */
export function splitText(format: Format, shares: readonly DayShare[]): string {
  if (shares.length > MOST_DAYS_NAMED) return i18n.t('time.forgot.splitOverDays', { days: shares.length });
  return shares
    .map(({ date, seconds }) => `${format.date(date, 'weekday')}\u00a0${formatDuration(seconds)}`)
    .join(' + ');
}

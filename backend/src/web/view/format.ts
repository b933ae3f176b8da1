import { format } from 'date-fns';
import { formatDuration, HOUR_SECONDS, toNoon, type IsoDate } from '../../../../domain';

/** The month is a word, so that no reader has to guess its place. */
export const showDate = (date: IsoDate): string => format(toNoon(date), 'd MMM yyyy');

export const showDay = (date: IsoDate): string => format(toNoon(date), 'EEE d MMM yyyy');

export const showHours = (hours: number): string => formatDuration(hours * HOUR_SECONDS);

export const count = (number: number, one: string, many = `${one}s`): string =>
  `${number} ${number === 1 ? one : many}`;

/** The parts that are there, in one line. */
export const joined = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

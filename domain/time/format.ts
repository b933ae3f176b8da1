export const HOUR_SECONDS = 3_600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

const roundedMinutes = (seconds: number): number => Math.round(Math.abs(seconds) / 60);

/** `h:mm`, rounded to the minute. Sum seconds first and call this last. */
export function formatDuration(seconds: number): string {
  const minutes = roundedMinutes(seconds);
  return `${seconds < 0 && minutes > 0 ? '-' : ''}${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** `+1:00`, `-0:30` or `0:00`. */
export const formatDifference = (seconds: number): string =>
  `${seconds > 0 && roundedMinutes(seconds) > 0 ? '+' : ''}${formatDuration(seconds)}`;

/** `h:mm:ss`, for a running timer. */
export const formatStopwatch = (seconds: number): string =>
  `${formatDuration(wholeMinutes(seconds))}:${twoDigits(seconds % 60)}`;

export const wholeMinutes = (seconds: number): number => seconds - (seconds % 60);

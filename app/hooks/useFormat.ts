import { useContext } from 'react';
import { CurrentFormat } from '../context/format';
import type { Format } from '../locales/format';

/** Dates, times, numbers and money in the chosen language, as the device's region writes them. */
export function useFormat(): Format {
  const format = useContext(CurrentFormat);
  if (!format) throw new Error('This part must be inside LocaleFormat.');
  return format;
}

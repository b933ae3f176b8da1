import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { formatIn, type Format } from '../locales/format';

/** Dates, times, numbers and money in the chosen language, as the device's region writes them. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const [{ regionCode }] = useLocales();
  return formatIn(regionCode ? `${language}-${regionCode}` : language);
}

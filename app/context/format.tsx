import { useLocales } from 'expo-localization';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIn, type Format } from '../locales/format';

export const CurrentFormat = createContext<Format | null>(null);

/** For the app's root. `useLocales` asks the system on each mount, which is too slow for every row of a list. */
export function LocaleFormat({ children }: { children: ReactNode }): ReactElement {
  const { language } = useTranslation().i18n;
  const [{ regionCode }] = useLocales();
  return (
    <CurrentFormat value={formatIn(regionCode ? `${language}-${regionCode}` : language)}>{children}</CurrentFormat>
  );
}

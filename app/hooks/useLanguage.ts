import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { firstSpoken, i18n, type Language } from '../locales';

/** For the app's root: speaks the chosen language, or follows the device's. */
export function useLanguage(choice: Language | 'system'): void {
  const deviceTags = useLocales().map(({ languageTag }) => languageTag);
  const language = choice === 'system' ? firstSpoken(deviceTags) : choice;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}

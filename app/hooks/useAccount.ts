import { useLocales } from 'expo-localization';
import { toastError } from '../context/toast';
import { firstSpoken } from '../locales';
import { changeProfile, replacePassword } from '../services/account';
import { useAction } from './useAction';
import { savePreferences, type Preferences } from './usePreferences';
import { useSession } from './useSession';

export { changeProfile, resetShortcutKey } from '../services/account';

/** Needs the server, and rejects with its refusal. */
export function useNewPassword(): (passwords: Parameters<typeof replacePassword>[1]) => Promise<void> {
  const session = useSession();
  return (passwords) => replacePassword(session, passwords);
}

/** The choice belongs to the device. The account is told the language that results. */
export function useLanguageChoice(): (language: Preferences['language']) => Promise<void> {
  const act = useAction();
  const deviceTags = useLocales().map(({ languageTag }) => languageTag);
  return async (language) => {
    try {
      await savePreferences({ language });
      await act(changeProfile({ locale: firstSpoken([language, ...deviceTags]) }));
    } catch (error) {
      toastError(error);
    }
  };
}

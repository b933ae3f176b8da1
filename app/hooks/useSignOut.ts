import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../context/confirm';
import { toastError } from '../context/toast';
import { prepareSignOut, signOut } from './useSession';

/** Tries to sync first, then asks: plainly, or with a warning where something unsynced would be discarded. */
export function useSignOut(): { isSigningOut: boolean; askToSignOut: () => Promise<void> } {
  const { t } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function askToSignOut(): Promise<void> {
    setIsSigningOut(true);
    try {
      const count = await prepareSignOut();
      const question =
        count > 0
          ? { message: t('auth.signOut.unsynced', { count }), confirmLabel: t('auth.signOut.discard') }
          : { message: t('auth.signOut.synced'), confirmLabel: t('auth.signOut.action') };
      if (await confirm({ ...question, title: t('auth.signOut.title'), tone: 'red', icon: 'log-out-outline' }))
        await signOut();
    } catch (error) {
      toastError(error);
    } finally {
      setIsSigningOut(false);
    }
  }

  return { isSigningOut, askToSignOut };
}

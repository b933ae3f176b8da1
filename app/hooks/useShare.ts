import { useTranslation } from 'react-i18next';
import { toast } from '../context/toast';
import { shareText } from '../platform/share';

/** Opens the system's share sheet. The browser build copies the text and says so. */
export function useShare(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    try {
      if ((await shareText(text)) === 'copied') toast({ message: t('common.copied'), tone: 'green' });
    } catch {
      toast({ message: t('common.shareFailed'), tone: 'red' });
    }
  };
}

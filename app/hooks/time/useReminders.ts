import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { onForeground } from '../../platform/appEvents';
import { updateReminders } from '../../services/reminders';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';
import { useOpenPresence, useRunningEntry } from './useRuns';

/** Keeps the "Forgot to stop?" notifications in step with the running records. */
export function useReminders(): void {
  const session = useSession();
  const [entry, presence] = [useRunningEntry(), useOpenPresence()];
  const runs = [entry?.id, entry?.startedAt, presence?.id, presence?.date, presence?.from].join();
  const { language } = useTranslation().i18n;
  const { push } = usePreferences();
  useEffect(() => {
    const update = (): void => void updateReminders(session, true);
    update();
    // The permission may have been given in the system's settings meanwhile.
    return onForeground(update);
  }, [session, runs, language, push]);
}

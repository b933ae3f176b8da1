import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../context/toast';
import { onForeground } from '../../platform/appEvents';
import { notifications } from '../../platform/notifications';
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

const DECLINED = 'reminders/declined';

/** The offer to turn reminders on, or null once the user has answered it or the system's prompt. */
export function useReminderOffer(): { accept: () => void; decline: () => void } | null {
  const session = useSession();
  const { push } = usePreferences();
  const queries = useQueryClient();
  const queryKey = ['reminderOffer', session.saved.id];
  const { data: isOpen } = useQuery({
    queryKey,
    queryFn: async () =>
      (await notifications.permission()) === 'undetermined' && !(await session.storage.read(DECLINED)),
  });
  const answer = (act: () => Promise<unknown>) => (): void => {
    queries.setQueryData(queryKey, false);
    act().catch(toastError);
  };
  if (!isOpen || !push) return null;
  return {
    accept: answer(() => notifications.requestPermission().then(() => updateReminders(session, true))),
    decline: answer(() => session.store.update(() => session.storage.write(DECLINED, true))),
  };
}

import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { askForEndOf } from '../context/endQuestion';
import { toastError } from '../context/toast';
import { onForeground } from '../platform/appEvents';
import { enableBackgroundTask } from '../platform/backgroundTask';
import type { NotificationPermission } from '../platform/notice';
import { notifications } from '../platform/notifications';
import { pushChannelOf } from '../services/push';
import { updateReminders } from '../services/reminders';
import { savePreferences, usePreferences } from './usePreferences';
import { useSession } from './useSession';

export { openSystemSettings } from '../platform/links';

const OFFER_DECLINED = 'push/offerDeclined';

interface Push {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** The user's own choice, whatever the system allows. */
  isWanted: boolean;
  /** Switching on brings up the system's prompt, if it has not been answered. */
  setWanted: (wanted: boolean) => Promise<void>;
  sendTest: () => Promise<void>;
}

export function usePush(): Push {
  const session = useSession();
  const channel = pushChannelOf(session);
  const [permission, setPermission] = useState<NotificationPermission>();
  const refresh = useCallback(() => channel.permission().then(setPermission, toastError), [channel]);
  useFocusEffect(
    useCallback(() => {
      void refresh();
      return onForeground(refresh);
    }, [refresh]),
  );

  return {
    permission,
    isWanted: usePreferences().push,
    async setWanted(push) {
      // A browser shows its prompt only in direct answer to a tap, so that comes first.
      await Promise.all([push && channel.register(), savePreferences({ push })]).catch(toastError);
      await Promise.all([refresh(), updateReminders(session, true)]);
    },
    sendTest: () => channel.sendTest().catch(toastError),
  };
}

/** A "Not now" to the offer of notifications holds until sign-out, and leaves the setting alone. */
export function useOfferDeclined(): [isDeclined: boolean, decline: () => void] {
  const { storage } = useSession();
  const [isDeclined, setIsDeclined] = useState(true);
  useFocusEffect(
    useCallback(() => {
      storage.read(OFFER_DECLINED).then((declined) => setIsDeclined(Boolean(declined)), toastError);
    }, [storage]),
  );
  return [isDeclined, () => storage.write(OFFER_DECLINED, true).then(() => setIsDeclined(true), toastError)];
}

/** For as long as someone is signed in: notifies of new messages, and opens what a tapped notification is about. */
export function useNotifying(): void {
  const session = useSession();
  const navigation = useNavigation();
  const { push } = usePreferences();

  useEffect(() => {
    // Without either, the app still tells of messages from its next sync on.
    void Promise.allSettled([pushChannelOf(session).check(), enableBackgroundTask(push)]);
  }, [session, push]);

  useEffect(
    () =>
      notifications.onTap((payload) => {
        // Pushed, because taking over a thread that is open would drop a reply being typed there.
        if (payload.threadId) return navigation.dispatch(StackActions.push('Thread', { threadId: payload.threadId }));
        navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
        askForEndOf(payload);
      }),
    [navigation],
  );
}

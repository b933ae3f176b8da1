import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notice, NoticePayload, NotificationPermission, Notifier } from './notice';

const CHANNEL_ID = 'default';

// Without a handler nothing shows while the app is in front, which is where a shortcut runs.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later show no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channel = { name: 'Time Tracking Holiday', importance: Notifications.AndroidImportance.HIGH };
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
}

function readPermission(answer: Notifications.NotificationPermissionsStatus): NotificationPermission {
  const isProvisional = answer.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (answer.status === 'granted' || isProvisional) return 'granted';
  // Android reports "denied" before its first prompt, and `granted` where the user switched notifications off.
  return answer.canAskAgain && !answer.granted ? 'undetermined' : 'denied';
}

const permission = async (): Promise<NotificationPermission> =>
  readPermission(await Notifications.getPermissionsAsync());

async function post(notice: Notice, trigger: Notifications.NotificationTriggerInput): Promise<boolean> {
  if ((await permission()) !== 'granted') return false;
  await createChannel();
  const content = { title: notice.title, body: notice.body, data: notice.payload ?? {}, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: notice.id, content, trigger });
  return true;
}

let lastTap: string | undefined;

export const notifications: Notifier = {
  permission,

  async requestPermission() {
    await createChannel();
    return readPermission(await Notifications.requestPermissionsAsync());
  },

  show: (notice) => post(notice, { channelId: CHANNEL_ID }),

  schedule: (notice, at) =>
    post(notice, { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID }),

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { date, request } = response.notification;
      // The tap that starts the app can arrive both as the last response and as an event.
      const tap = `${request.identifier} ${date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      listener((request.content.data ?? {}) as NoticePayload);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

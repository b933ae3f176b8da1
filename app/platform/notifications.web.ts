import type { Notice, NoticePayload, NotificationPermission, Notifier } from './notice';

// Safari on an iPhone has no notifications outside an installed page.
const isSupported = 'Notification' in window;

/** How to take back each notice that is waiting or on show. */
const removers = new Map<string, () => void>();
let tapListener: ((payload: NoticePayload) => void) | undefined;

function readPermission(): NotificationPermission {
  if (!isSupported) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function remove(id: string): void {
  removers.get(id)?.();
  removers.delete(id);
}

function show({ id, title, body, payload = {} }: Notice): boolean {
  if (readPermission() !== 'granted') return false;
  remove(id);
  try {
    const shown = new Notification(title, { body, tag: id });
    shown.onclick = () => (window.focus(), remove(id), tapListener?.(payload));
    removers.set(id, () => shown.close());
    return true;
  } catch {
    // Chrome on Android grants the permission, but shows notifications for service workers only.
    return false;
  }
}

/** A scheduled notice lasts only as long as the page stays open. */
export const notifications: Notifier = {
  permission: async () => readPermission(),

  async requestPermission() {
    if (isSupported) await Notification.requestPermission();
    return readPermission();
  },

  show: async (notice) => show(notice),

  async schedule(notice, at) {
    if (readPermission() !== 'granted') return false;
    remove(notice.id);
    const timer = setTimeout(() => show(notice), at - Date.now());
    removers.set(notice.id, () => clearTimeout(timer));
    return true;
  },

  cancel: async (id) => remove(id),

  cancelAll: async () => [...removers.keys()].forEach(remove),

  onTap(listener) {
    tapListener = listener;
    return () => (tapListener = undefined);
  },
};

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Comes back when the notification is tapped. */
export type NoticePayload = Record<string, string>;

export interface Notice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  payload?: NoticePayload;
}

/** Local notifications. Without permission, `show` and `schedule` do nothing and give false. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if it has not been answered for good. */
  requestPermission(): Promise<NotificationPermission>;
  show(notice: Notice): Promise<boolean>;
  /** `at` is in epoch milliseconds, and must lie ahead. */
  schedule(notice: Notice, at: number): Promise<boolean>;
  /** Removes a notice, whether it is waiting or on show. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap once, also the one that started the app. Meant for one listener. */
  onTap(listener: (payload: NoticePayload) => void): () => void;
}

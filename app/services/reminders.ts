import pLimit from 'p-limit';
import { forgottenAt, isOpen, isRunning, type EntryDraft, type PresenceDraft } from '../../domain';
import { i18n } from '../locales';
import { notifications } from '../platform/notifications';
import { preferences } from '../store/preferences';
import type { Session } from './session';
import type { TimeResource } from './timeActions';

// A cancel must not overtake the scheduling that it follows.
const inTurn = pLimit(1);

async function remind(
  session: Session,
  resource: TimeResource,
  run: EntryDraft | PresenceDraft | undefined,
  isAppOpen: boolean,
): Promise<void> {
  const id = `forgotten-${resource}`;
  if (!run || session.signal.aborted || !preferences.getState().push) return notifications.cancel(id);
  const { now, zone } = session.device.moment();
  const at = forgottenAt(run, zone);
  // One that is on show stays, since a pull in the background may get here before the user has seen it.
  if (at <= now) return isAppOpen ? notifications.cancel(id) : undefined;
  const words = resource === 'presence' ? 'clock' : 'timer';
  const notice = { id, title: i18n.t(`time.forgot.${words}.title`), body: i18n.t(`time.forgot.${words}.message`) };
  await notifications.schedule({ ...notice, payload: { forgotten: resource, id: run.id } }, at);
}

/** Makes the scheduled reminders agree with what runs now, whoever started or ended it. Never rejects. */
export async function updateReminders(session: Session, isAppOpen = false): Promise<void> {
  const { store } = session;
  await inTurn(() =>
    Promise.allSettled([
      remind(session, 'time-entries', store.view('time-entries').pinned().find(isRunning), isAppOpen),
      remind(session, 'presence', store.view('presence').pinned().find(isOpen), isAppOpen),
    ]),
  );
}

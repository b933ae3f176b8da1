import { useEffect, useEffectEvent } from 'react';
import {
  formatDuration,
  readShortcutLink,
  RuleError,
  shortcutPath,
  SINGLE_SHELF,
  type Shortcut,
  type Write,
} from '../../domain';
import { confirm } from '../context/confirm';
import { toast, toastError } from '../context/toast';
import { i18n } from '../locales';
import type { Format } from '../locales/format';
import { copyText } from '../platform/clipboard';
import { haptics } from '../platform/haptics';
import { linkBase, onLink } from '../platform/links';
import { notifications } from '../platform/notifications';
import { perform, type Performed } from '../services/actions';
import type { Session } from '../services/session';
import { catchUp, runShortcut } from '../services/shortcuts';
import { sessions, thisDevice } from '../services/thisDevice';
import { undoTimeAction } from '../services/timeUndo';
import { useFormat } from './useFormat';
import { useUser } from './useSession';

const NOTICE_ID = 'shortcut';

async function titleOf({ store }: Session, shortcut: Shortcut): Promise<string> {
  if (shortcut.action !== 'start-timer') return i18n.t(`shortcuts.actions.${shortcut.action}`);
  await store.load('projects', [SINGLE_SHELF]);
  const project = store.view('projects').find(shortcut.projectId);
  if (!project) throw new RuleError('unknown_project');
  return i18n.t('shortcuts.startTimerFor', { project: project.name });
}

/** Tells what happened by the last record written, since a toggle can do either of two things. */
function outcomeOf({ store }: Session, write: Write | undefined, format: Format): string {
  if (write?.resource !== 'presence' && write?.resource !== 'time-entries') return i18n.t('common.done');
  if (write.record.needsReview) return i18n.t('shortcuts.done.checkEnd');
  if (write.resource === 'presence') {
    const { from, to, deleted } = write.record;
    if (to === null) return i18n.t('shortcuts.done.clockedIn', { time: format.clock(from) });
    return deleted
      ? i18n.t('shortcuts.done.tooShort')
      : i18n.t('shortcuts.done.clockedOut', { time: format.clock(to) });
  }
  const { startedAt, seconds, projectId, taskId } = write.record;
  if (!startedAt) return i18n.t('shortcuts.done.timerStopped', { duration: formatDuration(seconds) });
  const names = [store.view('projects').find(projectId)?.name, store.view('tasks').find(taskId)?.name];
  return i18n.t('shortcuts.done.timerStarted', { work: names.join(' · ') });
}

async function undo(session: Session, performed: Performed): Promise<void> {
  await perform(session, undoTimeAction(performed));
  void Promise.allSettled([notifications.cancel(NOTICE_ID)]);
}

async function open(url: string, format: Format): Promise<void> {
  let openedAt = thisDevice.moment().now;
  const link = readShortcutLink(url);
  if (!link) return;
  const { session } = sessions;
  if (!session) throw new RuleError('shortcut_signed_out');
  await catchUp(session);

  const title = await titleOf(session, link.shortcut);
  if (link.key !== session.user().shortcutKey) {
    const question = { message: i18n.t('shortcuts.ask.message'), confirmLabel: i18n.t('shortcuts.ask.run') };
    if (!(await confirm({ ...question, title, icon: 'flash-outline' }))) return;
    openedAt = thisDevice.moment().now;
  }

  const performed = await runShortcut(session, link.shortcut, openedAt);
  const message = outcomeOf(session, performed.writes.at(-1), format);
  const action = { label: i18n.t('common.undo'), onPress: () => void undo(session, performed).catch(toastError) };
  toast({ message, tone: 'green', action });
  haptics.success();
  // The shortcut has run, and a notification that fails must not suggest otherwise.
  await Promise.allSettled([notifications.show({ id: NOTICE_ID, title, body: message })]);
}

/** For the app's root, so that a link gets an answer also when nobody is signed in. */
export function useIncomingLinks(): void {
  const format = useFormat();
  const openLink = useEffectEvent((url: string) => void open(url, format).catch(toastError));
  useEffect(() => onLink((url) => openLink(url)), []);
}

/** Copies or tries the link of a shortcut, with this user's key in it. */
export function useShortcutLinks(): Record<'copy' | 'test', (shortcut: Shortcut) => Promise<void>> {
  const { shortcutKey } = useUser();
  const format = useFormat();
  const linkOf = (shortcut: Shortcut): string => linkBase + shortcutPath(shortcut, shortcutKey);
  return {
    copy: (shortcut) =>
      copyText(linkOf(shortcut)).then(() => toast({ message: i18n.t('common.copied'), tone: 'green' }), toastError),
    test: (shortcut) => open(linkOf(shortcut), format).catch(toastError),
  };
}

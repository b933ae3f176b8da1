import { isRepeatOf, RuleError, shortcutPath, type Shortcut, type ShortcutRun } from '../../domain';
import { perform, type Action, type Performed } from './actions';
import type { Session } from './session';
import { clockInFrom, clockOutNow, startProject, stopWork, toggleClock } from './timeActions';
import { waitAtMost } from './waitAtMost';

const LAST_RUN = 'shortcuts/lastRun';
const FRESH_FOR_MS = 5_000;
const SYNC_WAIT_MS = 1_500;
const FIRST_PULL_WAIT_MS = 10_000;

function actionOf(shortcut: Shortcut): Action {
  switch (shortcut.action) {
    case 'toggle-clock':
      return toggleClock('shortcut');
    case 'clock-in':
      return clockInFrom('shortcut');
    case 'clock-out':
      return clockOutNow;
    case 'start-timer':
      return startProject(shortcut.projectId, shortcut.taskId);
    case 'stop-timer':
      return stopWork;
  }
}

/** Gives a sync a moment, so that a toggle knows of a clock-in made elsewhere. With no signal that fails at once. */
export async function catchUp({ store, sync, device }: Session): Promise<void> {
  const hasRecords = (): boolean => store.state.getState().firstPull === 1;
  const { lastSyncedAt } = sync.state.getState();
  if (lastSyncedAt !== null && Math.abs(device.moment().now - lastSyncedAt) < FRESH_FOR_MS) return;
  await waitAtMost(device, hasRecords() ? SYNC_WAIT_MS : FIRST_PULL_WAIT_MS, sync.run());
  // Running it whenever the pull ends would record a time at which the user did nothing.
  if (!hasRecords()) throw new RuleError('shortcut_too_early');
}

/** `openedAt` is when the link arrived. The last run is stored, so a restart does not let a repeat through. */
export function runShortcut(session: Session, shortcut: Shortcut, openedAt: number): Promise<Performed> {
  const run = { path: shortcutPath(shortcut), at: openedAt };
  return perform(session, async (context) => {
    const last = await session.storage.read<ShortcutRun>(LAST_RUN).catch(() => undefined);
    if (isRepeatOf(last, run)) throw new RuleError('shortcut_repeated');
    const writes = await actionOf(shortcut)(context);
    await session.storage.write(LAST_RUN, run);
    return writes;
  });
}

import { useMemo } from 'react';
import { formatDuration, isOpen, isRunning, recordsIn, type TimeEntry, type Work } from '../../../domain';
import { askForEnd } from '../../context/endQuestion';
import { hideToast } from '../../context/toast';
import { i18n } from '../../locales';
import { haptics } from '../../platform/haptics';
import { clockInFrom, clockOutNow, continueWork, startWork, stopWork } from '../../services/timeActions';
import type { Action } from '../useAction';
import { useAttempt } from '../useAttempt';
import { useFormat } from '../useFormat';
import { useUndoToast } from './useUndoToast';

export interface TimerControls {
  start: (work: Work) => Promise<void>;
  resume: (entry: TimeEntry) => Promise<void>;
  stop: () => Promise<void>;
}

export function useTimerControls(): TimerControls {
  const attempt = useAttempt();
  const offerUndo = useUndoToast();
  return useMemo(() => {
    async function run(action: Action): Promise<void> {
      haptics.tap();
      const performed = await attempt(action);
      if (!performed) return;
      const entries = recordsIn('time-entries', performed.writes);
      const stopped = entries.find((entry) => !isRunning(entry));
      if (!stopped || stopped.deleted) return hideToast();
      if (!stopped.needsReview)
        return offerUndo(performed, i18n.t('time.timer.stopped', { duration: formatDuration(stopped.seconds) }));
      hideToast();
      // With the next timer going, the question waits in its banner.
      if (!entries.some(isRunning)) askForEnd({ resource: 'time-entries', id: stopped.id });
    }
    return {
      start: (work) => run(startWork(work)),
      resume: (entry) => run(continueWork(entry)),
      stop: () => run(stopWork),
    };
  }, [attempt, offerUndo]);
}

/** Does what the button shows, so that a state that changed under the finger is reported and not reversed. */
export function useClockControl(): (wanted: 'in' | 'out') => Promise<void> {
  const attempt = useAttempt();
  const offerUndo = useUndoToast();
  const format = useFormat();
  return async (wanted) => {
    const performed = await attempt(wanted === 'in' ? clockInFrom('app') : clockOutNow);
    const last = performed && recordsIn('presence', performed.writes).at(-1);
    if (!last) return haptics.failure();
    haptics.success();
    if (last.needsReview) return askForEnd({ resource: 'presence', id: last.id });
    const outcome = last.deleted ? 'nothingRecorded' : isOpen(last) ? 'wentIn' : 'wentOut';
    offerUndo(performed, i18n.t(`time.clock.${outcome}`, { time: format.clock(last.to ?? last.from) }));
  };
}

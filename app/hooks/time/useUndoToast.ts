import { useCallback } from 'react';
import { toast } from '../../context/toast';
import { i18n } from '../../locales';
import { undoTimeAction } from '../../services/timeUndo';
import type { Performed } from '../useAction';
import { useAttempt } from '../useAttempt';

/** Reports a stored time action and offers to take it back. */
export function useUndoToast(): (performed: Performed, message: string) => void {
  const attempt = useAttempt();
  return useCallback(
    (performed, message) => {
      const action = { label: i18n.t('common.undo'), onPress: () => void attempt(undoTimeAction(performed)) };
      toast({ message, tone: 'green', action });
    },
    [attempt],
  );
}

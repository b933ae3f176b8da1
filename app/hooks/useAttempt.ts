import { useCallback } from 'react';
import { toast, toastError } from '../context/toast';
import { i18n } from '../locales';
import { useAction, type Action, type Performed } from './useAction';

interface Report {
  /** Toasted when the action is stored. */
  done?: string;
  /** Adds Undo to that toast. */
  undoable?: boolean;
}

/** `useAction` for buttons: a refusal or a failed storage write is toasted, and the result is then null. */
export function useAttempt(): (action: Action, report?: Report) => Promise<Performed | null> {
  const act = useAction();
  return useCallback(
    async (action, { done, undoable } = {}) => {
      try {
        const performed = await act(action);
        const undo = { label: i18n.t('common.undo'), onPress: () => void act(performed.undo).catch(toastError) };
        if (done) toast({ message: done, tone: 'green', action: undoable ? undo : undefined });
        return performed;
      } catch (error) {
        toastError(error);
        return null;
      }
    },
    [act],
  );
}

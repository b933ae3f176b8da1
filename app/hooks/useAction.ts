import { useCallback } from 'react';
import { perform, type Action, type Performed } from '../services/actions';
import { useSession } from './useSession';

export type { Action, ActionContext, Performed } from '../services/actions';

/** Performs actions. A broken rule or a failed storage write rejects with a `RuleError`, which the caller must show. */
export function useAction(): (action: Action) => Promise<Performed> {
  const session = useSession();
  return useCallback((action) => perform(session, action), [session]);
}

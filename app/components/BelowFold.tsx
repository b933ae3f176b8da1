import { useDeferredValue, type ReactNode } from 'react';

/** For the part of a long screen that starts out of sight. It is drawn just after the rest, which so opens sooner. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

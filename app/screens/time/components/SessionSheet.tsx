import type { ComponentProps, ReactElement } from 'react';
import { Sheet } from '../../../components';
import { SignedInSession, useSession } from '../../../hooks/useSession';

/** A sheet is drawn above the session's provider, so one whose body reads records takes the session along. */
export function SessionSheet({ children, ...sheet }: ComponentProps<typeof Sheet>): ReactElement {
  const session = useSession();
  return (
    <Sheet {...sheet}>
      <SignedInSession value={session}>{children}</SignedInSession>
    </Sheet>
  );
}

import { Fragment, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { DatePicker } from '../components/dates/DatePicker';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { BehindOverlays } from '../components/Overlay';
import { SignedInSession, type useSessionState } from '../hooks/useSession';
import { useIncomingLinks } from '../hooks/useShortcuts';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { UnreadableScreen } from '../screens/auth/UnreadableScreen';
import { SignedIn } from './SignedIn';

export function Root({ state }: { state: ReturnType<typeof useSessionState> }): ReactElement {
  const [startsAtHome, setStartsAtHome] = useState(false);
  if (state.status === 'signedOut' && !startsAtHome) setStartsAtHome(true);
  useIncomingLinks();

  return (
    <ErrorBoundary onRecover={() => setStartsAtHome(true)}>
      {/* The key closes one user's open questions before the next user comes. */}
      <Fragment key={state.status === 'signedIn' ? state.session.saved.id : state.status}>
        <BehindOverlays>
          {state.status === 'unreadable' && <UnreadableScreen />}
          {state.status === 'signedOut' && <SignInScreen expired={state.expired} />}
          {state.status === 'signedIn' && (
            <SignedInSession value={state.session}>
              <SignedIn startsAtHome={startsAtHome} />
            </SignedInSession>
          )}
        </BehindOverlays>
        <DatePicker />
        <ConfirmDialog />
      </Fragment>
    </ErrorBoundary>
  );
}

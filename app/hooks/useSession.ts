import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { User } from '../../domain';
import { onForeground, onNetworkChange } from '../platform/appEvents';
import type { Session } from '../services/session';
import type { SessionState } from '../services/sessionManager';
import { sessions } from '../services/thisDevice';
import { loadPreferences } from '../store/preferences';

export { canChooseServer, defaultServerAddress } from '../platform/serverAddress';
export const { start: retryStart, signIn, prepareSignOut, signOut } = sessions;

/** Wraps the signed-in screens, which so keep their own session while they are being replaced. */
export const SignedInSession = createContext<Session | null>(null);

/** For the app's root: reads what is stored, and syncs on foreground and reconnect. */
export function useSessionState(): SessionState {
  const state = useStore(sessions.state);
  const [hasPreferences, setHasPreferences] = useState(false);
  useEffect(() => {
    void sessions.start();
    void loadPreferences().then(() => setHasPreferences(true));
    const flush = (): void => void sessions.session?.flush();
    const stops = [onForeground(flush), onNetworkChange(flush)];
    return () => stops.forEach((stop) => stop());
  }, []);
  return hasPreferences ? state : { status: 'starting' };
}

export function useSession(): Session {
  const session = useContext(SignedInSession);
  if (!session) throw new Error('This screen needs a signed-in user.');
  return session;
}

export function useUser(): User {
  const session = useSession();
  return useStore(session.store.state, () => session.user());
}

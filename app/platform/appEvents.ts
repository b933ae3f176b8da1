import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** The reported state is unreliable behind portals and on closed networks, so only the change is passed on. */
export function onNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(() => listener());
  return () => subscription.remove();
}

import * as Linking from 'expo-linking';

/** What the links that open this app begin with. */
export const linkBase: string = 'tth://';

export const openSystemSettings: (() => Promise<void>) | null = Linking.openSettings;

/** Reports each link once, also the one that started the app. */
export function onLink(listener: (url: string) => void): () => void {
  const report = (url: string | null): void => {
    // Unlike `getInitialURL`, this copy can be cleared, so a reload of the code does not find the link again.
    Linking.clearInitialURL();
    if (url) listener(url);
  };
  const subscription = Linking.addEventListener('url', ({ url }) => report(url));
  report(Linking.getLinkingURL());
  return () => subscription.remove();
}

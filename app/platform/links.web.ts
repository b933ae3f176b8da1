export const linkBase: string = `${window.location.origin}/app/`;

/** A page cannot open the browser's settings. */
export const openSystemSettings: (() => Promise<void>) | null = null;

// Taken out of the address before the navigator reads it, so that neither a reload nor Back runs it again.
let waiting = /^\/app\/shortcut(\/|$)/i.test(window.location.pathname) ? window.location.href : null;
if (waiting) window.history.replaceState(null, '', linkBase);

/** In a browser, each link loads the page anew. */
export function onLink(listener: (url: string) => void): () => void {
  if (waiting) listener(waiting);
  waiting = null;
  return () => undefined;
}

/** Lets the browser build open with no network. Browsers allow that on HTTPS and loopback only. */
export function keepAppFilesOffline(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/app/service-worker.js').catch(() => undefined);
}

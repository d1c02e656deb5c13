/** Calls `onChange` now and on each change, with undefined while there is no network. */
export function watchNetwork(onChange: (networkType: string | undefined) => void): () => void {
  const controller = new AbortController();
  // A browser closes its own connections when the type of network changes.
  const reportState = (): void => onChange(navigator.onLine ? 'unknown' : undefined);
  window.addEventListener('online', reportState, { signal: controller.signal });
  window.addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

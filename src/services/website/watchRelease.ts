import { updateServiceWorker, watchActivation } from './serviceWorker';

const CHECK_INTERVAL_MS = 60 * 60_000;
const LOAD_FAILURE_EVENT = 'meritfolio:loadfailure';

/** The entry scripts' names hold a hash of all the code, lazy chunks included. */
function getReleaseId(page: Document): string {
  const scripts = page.querySelectorAll('body > script[src^="/_expo/"]');
  return Array.from(scripts, (script) => script.getAttribute('src')).join();
}

/** The release that a reload would start: the service worker's or, without one, the host's. */
async function fetchReleaseId(): Promise<string> {
  const response = await fetch('/', { cache: 'no-cache' });
  return getReleaseId(new DOMParser().parseFromString(await response.text(), 'text/html'));
}

/** Call when a font or a worker fails to load, since a new release may have removed it. */
export function reportLoadFailure(): void {
  window.dispatchEvent(new Event(LOAD_FAILURE_EVENT));
}

/** Reports whether another release has replaced this tab's, until `signal` aborts. */
export function watchRelease(onResult: (isOutdated: boolean) => void, signal: AbortSignal): void {
  const compareReleases = async (): Promise<void> => {
    const releaseId = await fetchReleaseId();
    // A host's error page has no id.
    if (releaseId !== '') onResult(releaseId !== getReleaseId(document));
  };
  // Both fail while offline, and the `online` event repeats them.
  const checkRelease = (): void =>
    void Promise.allSettled([updateServiceWorker(), compareReleases()]);

  const handleVisibilityChange = (): void => {
    if (!document.hidden) checkRelease();
  };
  const handleError = ({ target }: Event): void => {
    if (target instanceof HTMLScriptElement) checkRelease();
  };

  watchActivation(checkRelease, signal);
  document.addEventListener('visibilitychange', handleVisibilityChange, { signal });
  window.addEventListener('online', checkRelease, { signal });
  window.addEventListener(LOAD_FAILURE_EVENT, checkRelease, { signal });
  // A lazy chunk loads through a script element, whose error event does not bubble.
  window.addEventListener('error', handleError, { capture: true, signal });
  const timer = setInterval(checkRelease, CHECK_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
}

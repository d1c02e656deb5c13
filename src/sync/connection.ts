import { watchNetwork } from '../services/device/network';
import { loadDatabase } from '../services/firebase/loadDatabase';
import { useConnectionStore } from '../store/connectionStore';

/** How long the server may stay silent. Under 10 s, so that the banner is up by then. */
const PATIENCE_MS = 9000;
const FIRST_RETRY_MS = 3000;
const SLOWEST_RETRY_MS = 15_000;

let timer: ReturnType<typeof setTimeout> | undefined;

// Each wait is longer, so that a slow connection gets the time to complete.
function keepReconnecting(wait = FIRST_RETRY_MS): void {
  clearTimeout(timer);
  if (!useConnectionStore.getState().hasNetwork) return;
  loadDatabase()
    .then((database) => database.reconnect())
    .catch(() => undefined);
  timer = setTimeout(() => keepReconnecting(Math.min(wait * 1.5, SLOWEST_RETRY_MS)), wait);
}

export function reportServer(serverAnswers: boolean): void {
  const answeredBefore = useConnectionStore.getState().serverAnswers;
  useConnectionStore.setState({ serverAnswers });
  if (serverAnswers) clearTimeout(timer);
  else if (answeredBefore) keepReconnecting();
}

/** The answer, or `undefined` when the server stays silent, which puts the app offline. */
export async function unlessSilent<Answer>(request: Promise<Answer>): Promise<Answer | undefined> {
  let patience: ReturnType<typeof setTimeout> | undefined;
  const silence = new Promise<undefined>((resolve) => {
    patience = setTimeout(() => {
      reportServer(false);
      resolve(undefined);
    }, PATIENCE_MS);
  });
  return Promise.race([request, silence]).finally(() => clearTimeout(patience));
}

/** Follows the connection for as long as someone is signed in. */
export function watchConnection(): () => void {
  useConnectionStore.setState(useConnectionStore.getInitialState());
  timer = setTimeout(() => reportServer(false), PATIENCE_MS);
  const stopWatching = watchNetwork((hasNetwork) => {
    if (hasNetwork === useConnectionStore.getState().hasNetwork) return;
    // A network that has come back counts only once the server has answered over it.
    useConnectionStore.setState({ hasNetwork, serverAnswers: false });
    keepReconnecting();
  });
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo pings Google to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange` with the current network state and on each change. Returns an unsubscribe function. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
  // iOS emits no network events while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo pings Google to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange` now and on each change, with undefined while there is no network. */
export function watchNetwork(onChange: (networkType: string | undefined) => void): () => void {
  const unsubscribe = NetInfo.addEventListener(({ isConnected, type }) =>
    onChange(isConnected === false ? undefined : type),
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

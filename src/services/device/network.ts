import NetInfo from '@react-native-community/netinfo';

// By default NetInfo pings Google to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells at once, and on each change, whether the device has a network at all. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

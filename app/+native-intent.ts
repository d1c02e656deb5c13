import type { NativeIntent } from 'expo-router';
import { Linking } from 'react-native';
import { receiveShare } from '../src/hooks/sharing/receiveShare';

/** expo-sharing opens the app at this address, which is not a route. */
const SHARE_URL = /^[\w+.-]+:\/\/expo-sharing\b/;

/** On Android the router waits only 150 ms for the address that started the app. */
async function receiveLateShare(): Promise<void> {
  if (SHARE_URL.test((await Linking.getInitialURL()) ?? '')) await receiveShare();
}

export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (SHARE_URL.test(path)) {
    void receiveShare();
    return initial ? '/' : null;
  }
  if (initial) void receiveLateShare();
  return path;
};

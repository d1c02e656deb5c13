import type { NativeIntent } from 'expo-router';
import { receiveShare } from '../src/hooks/sharing/receiveShare';

/** expo-sharing opens the app at this address, which is not a route. */
const SHARE_URL = /^[\w+.-]+:\/\/expo-sharing\b/;

export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (!SHARE_URL.test(path)) return path;
  void receiveShare();
  return initial ? '/' : null;
};

import { loadMemberApp } from '@/loadMemberApp';
import { provideBackend } from '@/services/firebase/backend';
import { useFeedbackStore } from '@/store/feedbackStore';
import { setSession } from '@/store/sessionStore';
import { stopEngine } from '@/sync/currentEngine';
import { signOut, startSession } from '@/sync/session';
import type { Change } from '@/types/records.types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { buildAccountChanges, type AccountOptions } from '~/dev/seed/plans';
import { link, server, writeRecords } from './fakeDatabase';
import { MEMBER, setSignedIn, watchSignIn } from './fakeIdentity';
import { useKeyboardState } from './keyboard';

// React Native's Jest mock of TextInput lacks this method of the real one.
TextInput.prototype.setSelection = jest.fn();

interface Options {
  records?: Change[];
  account?: Omit<AccountOptions, 'email'>;
  signedIn?: boolean;
}

/** Lets promises, timers and animations run for a while. The router's tests use fake timers. */
export const advanceTime = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the real routes at a path, on a phone that has just been unlocked. */
export async function openApp(
  path: string,
  { records = [], account, signedIn = true }: Options = {},
) {
  jest.useFakeTimers();
  watchSignIn(undefined);
  await signOut();
  await AsyncStorage.clear();
  useFeedbackStore.setState({}, true);
  useKeyboardState.setState(useKeyboardState.getInitialState());
  server.clearDocuments();
  link.setFault(undefined);
  provideBackend({ logError: console.error });

  await writeRecords(MEMBER.userId, [
    ...buildAccountChanges(MEMBER.userId, { email: MEMBER.email, ...account }),
    ...records,
  ]);
  setSignedIn(signedIn ? MEMBER.userId : undefined);
  await startSession(loadMemberApp);
  await advanceTime(0);
  const app = renderRouter('./app', { initialUrl: path });
  await advanceTime();
  await advanceTime();
  return app;
}

export async function setAirplaneMode(on: boolean) {
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  link.setFault(on ? 'refuse' : undefined);
  await act(async () => report({ isConnected: !on, type: on ? 'none' : 'cellular' }));
  await advanceTime();
}

/** Ends the app's process, and starts it again without a network. */
export async function restartInAirplaneMode(path: string) {
  screen.unmount();
  await stopEngine();
  setSession({ phase: 'starting' });
  link.setFault('refuse');
  await startSession(loadMemberApp);
  renderRouter('./app', { initialUrl: path });
  await setAirplaneMode(true);
}

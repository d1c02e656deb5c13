// Connects the signed-in user's sync engine to the device and to the stores that screens read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { getCollectionKey } from '../domain/records/collections';
import { watchNetwork } from '../services/device/network';
import { newId } from '../services/device/newId';
import { getBackend } from '../services/firebase/backend';
import { createDatabase } from '../services/firebase/database';
import { watchStorage } from '../services/storage/watchStorage';
import { useConnectionStore } from '../store/connectionStore';
import { useRecordsStore } from '../store/recordsStore';
import { useUnsavedStore } from '../store/unsavedStore';
import { SyncEngine } from './engine/syncEngine';

/** After a shorter time in the background, the listeners' stream is still alive. */
const MAX_BACKGROUND_MS = 10_000;

let current: { engine: SyncEngine; unsubscribers: (() => void)[] } | undefined;

/** Undefined while nobody is signed in. */
export function getEngine(): SyncEngine | undefined {
  return current?.engine;
}

function watchAppState(engine: SyncEngine): () => void {
  let backgroundedAt = Date.now();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') {
      backgroundedAt = Date.now();
      engine.sender.flushEdits();
    } else if (Date.now() - backgroundedAt > MAX_BACKGROUND_MS) {
      engine.restartSubscriptions();
    }
  });
  return () => subscription.remove();
}

function watchNetworkChanges(engine: SyncEngine): () => void {
  let previousType: string | undefined;
  return watchNetwork((networkType) => {
    if (previousType && networkType && networkType !== previousType) engine.restartSubscriptions();
    previousType = networkType;
    engine.connection.setNetworkState(networkType !== undefined);
  });
}

export async function startEngine(userId: string): Promise<SyncEngine> {
  const engine = new SyncEngine({
    userId,
    database: createDatabase(userId),
    storage: AsyncStorage,
    createId: newId,
    logError: (message, cause) => getBackend().logError(message, cause),
    onOfflineChange: (isOffline) => useConnectionStore.setState({ isOffline }),
    onCollectionChange: (collection, state) =>
      useRecordsStore.setState({ [getCollectionKey(collection)]: state }),
    onWritesChange: (writes) => useUnsavedStore.setState({ writes }),
    onUnfinishedImportChange: (hasUnfinishedImport) =>
      useUnsavedStore.setState({ hasUnfinishedImport }),
  });
  const unsubscribers = [
    watchNetworkChanges(engine),
    watchAppState(engine),
    watchStorage((key) => void engine.handleStorageChange(key)),
  ];
  current = { engine, unsubscribers };
  await engine.start();
  return engine;
}

/** Resolves once the engine will write no more to the device. */
export async function stopEngine(): Promise<void> {
  if (!current) return;
  const { engine, unsubscribers } = current;
  current = undefined;
  for (const unsubscribe of unsubscribers) unsubscribe();
  const closing = engine.close();
  useRecordsStore.setState({}, true);
  useUnsavedStore.setState(useUnsavedStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await closing;
}

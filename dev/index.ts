// The app as `npm run dev` and the browser tests run it: the real code, on the emulators.
import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { Platform } from 'react-native';
import { connectFirebase } from '../src/services/firebase/backend';
import { startApp } from '../src/startApp';
import { API_KEY, portsFor, PROJECT_ID } from './stack';

// The emulators run on the machine that serves the app.
const served = new URL(
  Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);
const host = served.hostname;
const ports = portsFor(Number(served.port));

const backend = connectFirebase({ apiKey: API_KEY, projectId: PROJECT_ID });
connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });

startApp({
  ...backend,
  logError: console.warn,
  functionsRegionOrUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
  firestoreSettings: { host: `${host}:${ports.firestore}`, ssl: false },
});

import '@expo/metro-runtime';
import { firebaseOptions } from './src/config/firebaseOptions';
import { getFunctionsRegion } from './src/config/functionsRegion';
import { connectFirebase } from './src/services/firebase/backend';
import { startApp } from './src/startApp';

startApp({
  ...connectFirebase(firebaseOptions),
  functionsRegionOrUrl: getFunctionsRegion(),
  logError: console.warn,
});

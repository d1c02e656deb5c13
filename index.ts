import '@expo/metro-runtime';
import { firebaseOptions } from './src/config/firebaseOptions';
import { connectFirebase } from './src/services/firebase/backend';
import { startApp } from './src/startApp';

startApp({ ...connectFirebase(firebaseOptions), logError: console.warn });

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from './routes';
import { provideBackend, type Backend } from './services/firebase/backend';
import { startSession } from './sync/session';

function Root(): ReactElement {
  return <ExpoRoot context={routes} />;
}

/** What every entry point calls, with the Firebase services that it has connected. */
export function startApp(backend: Backend): void {
  provideBackend(backend);
  void startSession();
  registerRootComponent(Root);
}

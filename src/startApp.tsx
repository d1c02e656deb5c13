import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { loadMemberApp } from './loadMemberApp';
import { routes } from './routes';
import { provideBackend, type Backend } from './services/firebase/backend';
import { useSessionStore } from './store/sessionStore';
import { startSession } from './sync/session';

function Root(): ReactNode {
  const isStarting = useSessionStore(({ phase }) => phase === 'starting');
  // The router syncs the URL only if a navigator exists on its first render.
  return isStarting ? null : <ExpoRoot context={routes} />;
}

/** What every entry point calls, with the Firebase services that it has connected. */
export function startApp(backend: Backend): void {
  provideBackend(backend);
  void startSession(loadMemberApp);
  registerRootComponent(Root);
}

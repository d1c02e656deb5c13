import { useEffect, useState } from 'react';
import type { Loadable } from '../types/records.types';
import { reloadApp } from './reloadApp';
import { useOffline } from './useOffline';

const modulesByImporter = new WeakMap<() => Promise<unknown>, unknown>();

/**
 * Loads a code chunk, and retries when the connection returns. A chunk that is already loaded is
 * ready on the first render. `importModule` must be a module-level function.
 */
export function useLazyModule<Module>(importModule: () => Promise<Module>): Loadable<Module> {
  const isOffline = useOffline();
  const [module, setModule] = useState(modulesByImporter.get(importModule) as Module | undefined);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (module) return;
    importModule().then(
      (loadedModule) => {
        modulesByImporter.set(importModule, loadedModule);
        setModule(loadedModule);
      },
      () => setHasFailed(true),
    );
    return () => setHasFailed(false);
  }, [importModule, module, isOffline]);

  if (module) return { state: 'ready', value: module };
  if (!hasFailed) return { state: 'loading' };
  if (isOffline) return { state: 'unavailable' };
  // A newer deployment may have replaced the chunk, so the retry reloads the app.
  return { state: 'failed', retry: () => void reloadApp() };
}

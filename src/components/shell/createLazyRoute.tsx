import type { ComponentType, ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import type { LazyScreens } from './lazyScreens';
import { LoadFailureScreen } from './LoadFailureScreen';

let lazyScreens: LazyScreens | undefined;

/** Call before the session opens. */
export function provideLazyScreens(screens: LazyScreens): void {
  lazyScreens = screens;
}

/** Creates a signed-in route, whose screen is not part of the first load. */
export function createLazyRoute(screenName: keyof LazyScreens): ComponentType {
  return function LazyRoute(): ReactNode {
    const session = useSession();
    if (session.phase === 'member' && session.hasLoadFailed) return <LoadFailureScreen />;
    const LoadedScreen = lazyScreens?.[screenName];
    return LoadedScreen && <LoadedScreen />;
  };
}

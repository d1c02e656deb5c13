import type { ComponentType, ReactElement } from 'react';
import { useLazyModule } from '../../hooks/useLazyModule';
import type { Loadable } from '../../types/records.types';
import { Loaded } from '../layout/Loaded';
import { Screen } from '../layout/Screen';
import type { LazyScreens } from './lazyScreens';

async function importScreens(): Promise<LazyScreens> {
  const { LAZY_SCREENS } = await import('./lazyScreens');
  return LAZY_SCREENS;
}

export function useLazyScreens(): Loadable<LazyScreens> {
  return useLazyModule(importScreens);
}

/** Creates a route whose screen is not part of the first load. */
export function createLazyRoute(screenName: keyof LazyScreens): ComponentType {
  return function LazyRoute(): ReactElement {
    const screens = useLazyScreens();
    if (screens.state === 'ready') {
      const LoadedScreen = screens.value[screenName];
      return <LoadedScreen />;
    }
    return (
      <Screen title="Meritfolio" back="/applications">
        <Loaded from={screens}>{() => null}</Loaded>
      </Screen>
    );
  };
}

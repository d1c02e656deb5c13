import type { ComponentType, ReactElement } from 'react';
import { useLazyModule } from '../../hooks/useLazyModule';
import { Loaded } from '../display/Loaded';
import { Screen } from '../layout/Screen';
import { Spinner } from '../display/Spinner';
import type { LazyScreens } from './lazyScreens';

async function importScreens(): Promise<LazyScreens> {
  const { LAZY_SCREENS } = await import('./lazyScreens');
  return LAZY_SCREENS;
}

/** Creates a route whose screen is not part of the first load. */
export function createLazyRoute(screenName: keyof LazyScreens): ComponentType {
  return function LazyRoute(): ReactElement {
    const screens = useLazyModule(importScreens);
    if (screens.state === 'loading') return <Spinner />;
    if (screens.state === 'ready') {
      const LoadedScreen = screens.value[screenName];
      return <LoadedScreen />;
    }
    return (
      <Screen title="Meritfolio">
        <Loaded from={screens}>{() => null}</Loaded>
      </Screen>
    );
  };
}

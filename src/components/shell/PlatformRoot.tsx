import { useEffect, type ReactElement } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DeviceIntegration } from './DeviceIntegration';
import type { PlatformRootProps } from './PlatformRoot.types';

export function PlatformRoot({ appearance, children }: PlatformRootProps): ReactElement {
  // The keyboard, the date picker and the share sheet follow the app's choice too.
  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
      <DeviceIntegration />
    </GestureHandlerRootView>
  );
}

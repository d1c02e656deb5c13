import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';

/** Members get the app. Anyone else gets the sign-in screen, whatever address they opened. */
export function SessionGate(): ReactElement {
  const { phase } = useSession();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={phase === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={phase !== 'member'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';

/** Members get the app. Anyone else gets the sign-in screen, whatever address they opened. */
export function SessionGate(): ReactNode {
  const { phase } = useSession();
  if (phase === 'starting') return null;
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

import { Stack, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useLinkAfterSignIn } from '../../hooks/auth/useLinkAfterSignIn';
import { useSession } from '../../hooks/useSession';

/** Members get the app. Anyone else gets the sign-in screen, whatever URL they opened. */
export function SessionGate(): ReactElement {
  const isMember = useSession().phase === 'member';
  const navigation = useNavigation();
  // The router leaves the URL unchanged when a guard rejects the initial route.
  // Any navigation state update makes it write the URL of the rendered route.
  useEffect(() => navigation.setParams(undefined), [navigation]);
  useLinkAfterSignIn(isMember);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isMember}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={!isMember}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

import { parse, useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Returns undefined for a link that names no screen of a signed-in user. */
function getLinkedRoute(url: string): string | undefined {
  const { scheme, hostname, path } = parse(url);
  // With the app's own scheme, the first segment of the route is parsed as the host.
  const segments = /^(https?|exps?)$/.test(scheme ?? '') ? [path] : [hostname, path];
  const route = segments.filter(Boolean).join('/');
  // A share has its own way through sign-in.
  return /^(sign-in|expo-sharing|)$/.test(route) ? undefined : `/${route}${new URL(url).search}`;
}

/** After sign-in, opens the link that was opened while signed out. */
export function useLinkAfterSignIn(isMember: boolean): void {
  const url = useLinkingURL();
  const handledUrl = useRef<string | null>(null);
  const pendingRoute = useRef<string>(undefined);

  useEffect(() => {
    if (url && url !== handledUrl.current && !isMember) pendingRoute.current = getLinkedRoute(url);
    handledUrl.current = url;
    if (!isMember || !pendingRoute.current) return;
    router.replace(pendingRoute.current);
    pendingRoute.current = undefined;
  }, [url, isMember]);
}

import { router, type Href } from 'expo-router';

/** Goes back, or to the parent screen when this one was opened from a link or reloaded. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

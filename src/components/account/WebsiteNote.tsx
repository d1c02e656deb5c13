import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';

/** Optional build setting. Without it the note has no link. */
const WEBSITE_URL = process.env.EXPO_PUBLIC_WEBSITE_URL;

export function WebsiteNote(): ReactElement {
  const linkButton =
    WEBSITE_URL && Platform.OS !== 'web' ? (
      <Button icon="open-in-new" onPress={() => void Linking.openURL(WEBSITE_URL)}>
        Open the website
      </Button>
    ) : undefined;
  return (
    <Notice tone="info" icon="web" title="One account for app and website" action={linkButton}>
      Sign in to the Meritfolio website and the phone app with the same e-mail and password. A
      change in one shows in the other straight away.
    </Notice>
  );
}

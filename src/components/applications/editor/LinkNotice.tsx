import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLinkReader } from '@/hooks/adverts/useLinkReader';
import { openWebLink } from '@/hooks/applications/externalActions';
import { Button } from '../../controls/Button';
import { Notice } from '../../display/Notice';
import type { AdvertFormProps } from './roleForm.types';

const PASTE_ADVICE = 'The link is kept. Open the page, copy the posting and paste it here.';

/** Offers to read the advert while the form has only its link. */
export function LinkNotice({ form, reader }: AdvertFormProps): ReactNode {
  const linkReader = useLinkReader(form, reader);
  if (!linkReader) return null;
  const { url, status, readLink } = linkReader;
  const openButton = <Button onPress={() => openWebLink(url)}>Open the page</Button>;

  if (Platform.OS === 'web') {
    return (
      reader.advert?.details.url === url && (
        <Notice tone="info" title="Only the phone app can read a link" announce action={openButton}>
          {PASTE_ADVICE}
        </Notice>
      )
    );
  }
  if (status === 'refused') {
    return (
      <Notice tone="warning" title="This page can’t be read" announce action={openButton}>
        {`It may want you to sign in. ${PASTE_ADVICE}`}
      </Notice>
    );
  }
  if (status === 'unreachable') {
    return (
      <Notice
        tone="warning"
        title="The page didn’t answer"
        announce
        action={<Button onPress={readLink}>Try again</Button>}
      >
        The link is kept. Check your connection, or paste the advert here.
      </Notice>
    );
  }
  const isReading = status === 'reading';
  return (
    <Notice
      tone="info"
      icon="web"
      title={url.split(/[/?#]/)[2]}
      action={
        <Button mode="contained" loading={isReading} disabled={isReading} onPress={readLink}>
          Read the page
        </Button>
      }
    >
      Your phone fetches this one page and fills in the details.
    </Notice>
  );
}

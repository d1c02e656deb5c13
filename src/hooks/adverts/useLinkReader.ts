import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { fetchPage, PageRefusedError } from '../../services/device/fetchPage';
import { loadFileReaders } from '../../services/importing/loadFileReaders';
import { today } from '../../utils/days';
import { completeLink, isWebLink } from '../../utils/links';
import type { AdvertReader, RoleForm } from './useAdvertReader';

export type LinkStatus = 'unread' | 'reading' | 'refused' | 'unreachable';

interface LinkReader {
  url: string;
  status: LinkStatus;
  readLink: () => void;
}

/** Posting text shorter than this is the message that came with a shared link. */
const MIN_ADVERT_LENGTH = 300;

/** Reads the page at the form's link. Returns `undefined` unless there is a link and no advert. */
export function useLinkReader(form: RoleForm, reader: AdvertReader): LinkReader | undefined {
  const getUnreadUrl = ({
    url = '',
    postingText,
  }: {
    url?: string;
    postingText: string;
  }): string => (postingText.length < MIN_ADVERT_LENGTH ? completeLink(url) : '');
  const url = useWatch({ control: form.control, compute: getUnreadUrl });
  const [result, setResult] = useState<{ url: string; status: LinkStatus | 'read' }>();

  const readPage = async (): Promise<LinkStatus | 'read'> => {
    const [html, { readAdvertPage }] = await Promise.all([fetchPage(url), loadFileReaders()]);
    // The user may have changed the link, or pasted the advert, during the download.
    if (getUnreadUrl(form.getValues()) !== url) return 'unread';
    const advert = readAdvertPage(html, today());
    if (!advert) return 'refused';
    await reader.applyAdvert({
      ...advert,
      details: { ...reader.advert?.details, ...advert.details, url },
    });
    return 'read';
  };

  const readLink = (): void => {
    setResult({ url, status: 'reading' });
    void readPage()
      .catch((error: unknown) => (error instanceof PageRefusedError ? 'refused' : 'unreachable'))
      .then((status) => setResult({ url, status }));
  };

  const status = result?.url === url ? result.status : 'unread';
  return isWebLink(url) && status !== 'read' ? { url, status, readLink } : undefined;
}

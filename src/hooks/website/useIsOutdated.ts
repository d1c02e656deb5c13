import { useEffect, useState } from 'react';
import { watchRelease } from '../../services/website/watchRelease';

/** Whether the website has had a release since this tab loaded. */
export function useIsOutdated(): boolean {
  const [isOutdated, setIsOutdated] = useState(false);
  useEffect(() => {
    const controller = new AbortController();
    watchRelease(setIsOutdated, controller.signal);
    return () => controller.abort();
  }, []);
  return isOutdated;
}

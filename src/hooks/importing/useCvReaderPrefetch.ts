import { useEffect } from 'react';
import { prefetchCvReaders } from '../../services/importing/prefetchCvReaders';

export function useCvReaderPrefetch(isImportLikely = true): void {
  useEffect(() => {
    if (isImportLikely) prefetchCvReaders();
  }, [isImportLikely]);
}

import { useEffect } from 'react';
import { collections } from '../../domain/records/collections';
import { allLoaded } from '../../domain/records/loadables';
import { deleteExpiredVersions } from '../../sync/cvVersions';
import type { Cv } from '../../types/cv.types';
import type { CvVersion, VersionSummary } from '../../types/cvVersion.types';
import type { Loadable } from '../../types/records.types';
import { useIsComplete, useRecord, useRecords } from '../useRecords';
import { useCareer, type Career } from './useCareer';
import { useCv } from './useCv';

export interface VersionRecords {
  cv: Cv;
  version: CvVersion;
  summary: VersionSummary;
  career: Career;
}

/** Lists the versions of a CV, and keeps them within their limits. */
export function useVersionSummaries(cvId: string): Loadable<VersionSummary[]> {
  const summaries = useRecords(collections.versionSummaries(cvId));
  const isComplete = useIsComplete(collections.versionSummaries(cvId));
  useEffect(() => {
    if (isComplete && summaries.value) void deleteExpiredVersions(cvId, summaries.value);
  }, [cvId, isComplete, summaries.value]);
  return summaries;
}

/** Once ready, a value of `undefined` means that the CV or the version does not exist. */
export function useVersionRecords(
  cvId: string,
  versionId: string,
): Loadable<VersionRecords | undefined> {
  const loaded = allLoaded({
    cv: useCv(cvId),
    version: useRecord(collections.versions(cvId), versionId),
    summary: useRecord(collections.versionSummaries(cvId), versionId),
    career: useCareer(),
  });
  if (loaded.state !== 'ready') return loaded;
  const { cv, version, summary, career } = loaded.value;
  return { state: 'ready', value: cv && version && summary && { cv, version, summary, career } };
}

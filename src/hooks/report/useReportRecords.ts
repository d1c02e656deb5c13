import { allLoaded } from '../../domain/records/loadables';
import type { Application } from '../../types/application.types';
import type { Profile } from '../../types/profile.types';
import type { Loadable } from '../../types/records.types';
import { useApplications } from '../applications/useApplication';
import { useProfile } from '../evidence/useEvidence';

export interface ReportRecords {
  applications: Application[];
  profile: Profile | undefined;
}

export function useReportRecords(): Loadable<ReportRecords> {
  return allLoaded({
    applications: useApplications(),
    profile: useProfile(),
  });
}

import type { AiFeature } from '@/types/account.types';
import type { AiFailure } from '@/types/ai.types';
import type { Change } from '@/types/records.types';
import type { LeftOut, TailorRun } from '@/types/tailoring.types';
import type { UserRecords } from '../../userRecords';
import type { AskModel } from '../model/askModel';

export type JobResult = { leftOut?: LeftOut[] } & (
  | { failure: AiFailure }
  /** Written together with the charge, or not at all. */
  | { failure?: undefined; changes: Change[] }
);

/** What one run does, apart from how it is paid for. */
export interface Job {
  runId: string;
  feature: AiFeature;
  /** Set where the app follows the run through a stored TailorRun. */
  tailoring?: Pick<TailorRun, 'cvId' | 'mode'>;
  /** Whether the CV or application that the run is for is still there. */
  hasSubject: (records: UserRecords) => Promise<boolean>;
  perform: (records: UserRecords, ask: AskModel) => Promise<JobResult>;
}

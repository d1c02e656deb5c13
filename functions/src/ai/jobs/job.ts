import type { AiFailure } from '@/types/ai.types';
import type { Change } from '@/types/records.types';
import type { LeftOut, TailorRun } from '@/types/tailoring.types';
import type { UserRecords } from '../../userRecords';
import type { AskModel } from '../model/askModel';

export type JobResult = { leftOut?: LeftOut[] } & (
  | { failure: AiFailure }
  /** Called in the transaction that charges for the run, so both are written or neither. */
  | { failure?: undefined; readChanges: (records: UserRecords) => Promise<Change[]> }
);

/** What one run does, apart from how it is recorded and paid for. */
export interface Job {
  run: Pick<TailorRun, 'id' | 'job' | 'mode' | 'cvId' | 'copy'>;
  /** A run is refused while another with the same key is pending. */
  lockKey?: string;
  /** Resolves to `undefined` if what the run is for has been deleted. */
  readApplicationId: (records: UserRecords) => Promise<string | undefined>;
  perform: (records: UserRecords, askModel: AskModel) => Promise<JobResult>;
}

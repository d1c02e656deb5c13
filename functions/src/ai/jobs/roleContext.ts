import { assessFit, type FitRow } from '@/domain/fit/assessFit';
import { collections, MAIN } from '@/domain/records/collections';
import type { Application } from '@/types/application.types';
import type { Evidence } from '@/types/evidence.types';
import type { Profile } from '@/types/profile.types';
import type { UserRecords } from '../../userRecords';
import { RunError } from '../model/aiModel';

/** What every job knows about the user and the role. */
export interface RoleContext {
  application: Pick<Application, 'title' | 'employer' | 'requirements'>;
  postingText: string;
  profile: Profile | undefined;
  evidence: Evidence[];
  fitRows: FitRow[];
}

export async function readRoleContext(
  records: UserRecords,
  applicationId: string,
): Promise<RoleContext> {
  const [application, posting, profile, evidence, answerRecords] = await Promise.all([
    records.readRecord(collections.applications, applicationId),
    records.readRecord(collections.posting(applicationId), MAIN),
    records.readRecord(collections.profile, MAIN),
    records.readCollection(collections.evidence),
    records.readCollection(collections.fitAnswers),
  ]);
  if (!application) throw new RunError('missing');
  const fitRows = assessFit(application, evidence, answerRecords);
  return { application, postingText: posting?.postingText ?? '', profile, evidence, fitRows };
}

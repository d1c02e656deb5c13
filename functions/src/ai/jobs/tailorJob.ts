import { buildSections } from '@/domain/cv/buildSections';
import { getSizeError } from '@/domain/cv/limits';
import { buildTailoredCopyChanges } from '@/domain/cv/tailoredCopy';
import { insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { JobRequest } from '@/types/ai.types';
import type { Cv } from '@/types/cv.types';
import type { Change } from '@/types/records.types';
import type { UserRecords } from '../../userRecords';
import type { Job } from './job';
import { markFormat1Suggestions } from './markFormat1Suggestions';
import { readRoleContext, type RoleContext } from './roleContext';
import { suggestRewrites } from './suggestRewrites';

type TailorRequest = JobRequest<'tailor'>;

/** Suggestions are made only for a tailored CV, and a copy never overwrites a CV. */
async function readApplicationId(
  records: UserRecords,
  { cvId, copy }: TailorRequest,
): Promise<string | undefined> {
  const cv = await records.readRecord(collections.cvs, cvId);
  if (!copy) return cv?.kind === 'tailored' ? cv.applicationId : undefined;
  return cv
    ? undefined
    : (await records.readRecord(collections.applications, copy.applicationId))?.id;
}

/** Builds the copy from what the model saw, and links it to the application as it is now. */
async function readCopyChanges(
  records: UserRecords,
  { cvId, copy }: TailorRequest,
  source: Pick<RoleContext, 'profile' | 'evidence'> & { base: Cv | undefined },
): Promise<Change[]> {
  const application =
    copy && (await records.readRecord(collections.applications, copy.applicationId));
  if (!application) return [];
  const cvs = await records.readCollection(collections.cvSummaries);
  const linkedCvs = await Promise.all(
    cvs
      .filter(({ applicationId }) => applicationId === application.id)
      .map(({ id }) => records.readRecord(collections.cvs, id)),
  );
  const replacedCvs = linkedCvs.filter((cv) => cv !== undefined);
  const { defaultSettings } = copy;
  return buildTailoredCopyChanges({
    ...source,
    id: cvId,
    application,
    cvs,
    replacedCvs,
    defaultSettings,
  });
}

export function createTailorJob(request: TailorRequest): Job {
  const { runId, cvId, mode, copy } = request;
  const sourceCvId = copy ? copy.sourceCvId : cvId;
  return {
    run: { id: runId, job: 'tailor', mode, cvId, copy },
    readApplicationId: (records) => readApplicationId(records, request),

    async perform(records, askModel) {
      const applicationId = await readApplicationId(records, request);
      const sourceCv = sourceCvId
        ? await records.readRecord(collections.cvs, sourceCvId)
        : undefined;
      if (!applicationId || (sourceCvId && !sourceCv)) return { failure: 'missing' };
      const base = sourceCv && (await markFormat1Suggestions(records, sourceCv));
      const context = await readRoleContext(records, applicationId);
      const { profile, evidence } = context;
      const sections =
        base?.sections ?? buildSections(profile, evidence, copy?.defaultSettings.language);
      if (getSizeError(sections)) return { failure: 'tooLong' };

      const { suggestions, leftOut } = await suggestRewrites(askModel, context, sections, mode);
      if (suggestions.length === 0)
        return { leftOut, failure: leftOut.length > 0 ? 'unusable' : 'nothingToSuggest' };
      return {
        leftOut,
        readChanges: async (transaction) => [
          ...(await readCopyChanges(transaction, request, { base, profile, evidence })),
          ...suggestions.map((suggestion) =>
            insertRecord(collections.suggestions(runId), suggestion),
          ),
        ],
      };
    },
  };
}

import type { JobName, JobRequest } from '@/types/ai.types';
import { createHintsJob } from './hintsJob';
import type { Job } from './job';
import { createLetterJob } from './letterJob';
import { createTailorJob } from './tailorJob';

const JOB_FACTORIES: { [Name in JobName]: (request: JobRequest<Name>) => Job } = {
  tailor: createTailorJob,
  refineHints: createHintsJob,
  improveLetter: createLetterJob,
};

export function createJob<Name extends JobName>(name: Name, request: JobRequest<Name>): Job {
  return JOB_FACTORIES[name](request);
}

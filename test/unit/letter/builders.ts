import { assessFit } from '@/domain/fit/assessFit';
import { createAnswers } from '../fit/builders';

export function createDraftContext(evidence, { answers = [], language = 'en-GB', ...role } = {}) {
  const application = {
    id: 'role',
    title: 'Planner',
    employer: 'Fabrikam',
    requirements: [],
    ...role,
  };
  const rows = assessFit(application, evidence, [createAnswers('role', ...answers)]);
  return { application, profile: { name: 'Ada Byron' }, evidence, rows, language };
}

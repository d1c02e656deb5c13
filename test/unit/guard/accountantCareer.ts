import * as v from 'valibot';
import { isDropped } from '@/domain/tailoring/findings';
import { caseEvidenceSchema } from '~/dev/try/fitCases';
import { createGuard } from '~/functions/src/ai/guard/createGuard';

/** Names clients, partners and other people's qualifications beside the writer's own. */
const evidence = v.parse(caseEvidenceSchema, {
  experiences: [
    {
      id: 'oakhaven',
      title: 'Accountant',
      employer: 'Oakhaven Foods',
      startDate: '2021-02',
      current: true,
      summary: '',
    },
    {
      id: 'lumley',
      title: 'Ledger Clerk',
      employer: 'Lumley Freight',
      startDate: '2017-08',
      endDate: '2021-01',
      current: false,
      summary: '',
    },
  ],
  achievements: [
    { id: 'model', experienceId: 'oakhaven', text: 'Built a margin model for Tailspin.' },
    { id: 'audit', experienceId: 'oakhaven', text: 'Answered audit queries from KPMG in 2022.' },
    { id: 'vat', experienceId: 'lumley', text: 'Filed returns with HMRC and the MOD.' },
    {
      id: 'mentoring',
      experienceId: 'oakhaven',
      text: 'Mentored 3 MSc students from Durham University.',
    },
  ],
  education: [
    {
      id: 'degree',
      institution: 'De Montfort University',
      qualification: 'BA (Hons)',
      field: 'Accounting',
      startDate: '2013-09',
      endDate: '2016-06',
      grade: '2:2',
    },
  ],
  courses: [
    { id: 'diploma', name: 'AAT Level 3 Diploma', provider: 'Kaplan', completedDate: '2019-05' },
    { id: 'cima', name: 'CIMA (part-qualified)' },
    { id: 'prince2', name: 'PRINCE2 Foundation', provider: 'Wingtip Training' },
    { id: 'cloud', name: 'Budgeting on AWS', provider: 'Proseware', completedDate: '2023-06' },
    { id: 'prep', name: 'PMP Exam Prep' },
  ],
  skills: [],
  tools: [{ id: 'xero', name: 'Xero' }],
});

const posting = {
  title: 'Controller',
  employer: 'Fabrikam Energy',
  requirements: ['ZTM certification', 'Time at a firm like Adatum'],
};
const checkSummary = createGuard(
  evidence,
  posting,
)({
  kind: 'general',
  ownTexts: [],
});

export function getDroppedKinds(text: string): string[] {
  return [
    ...new Set(
      checkSummary(text)
        .findings.filter(isDropped)
        .map(({ kind }) => kind),
    ),
  ];
}

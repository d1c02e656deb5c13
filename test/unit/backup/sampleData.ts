import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { createRecord } from '@/domain/records/changes';
import { MAIN } from '@/domain/records/collections';

const AT = '2026-03-01T12:00:00.000Z';
const createDatedRecord = (id: string, fields: object, at = AT) => ({
  ...createRecord(id, fields, at),
});

const SECTION = {
  key: 'job',
  kind: 'job',
  heading: 'Experience',
  lines: [
    {
      id: 'line',
      kind: 'bullet',
      text: 'Cut waits',
      sources: [{ evidenceId: 'job', text: 'Ran reports' }],
    },
  ],
};
const PAGE = { name: 'Łucja CV', settings: { ...DEFAULT_SETTINGS, design: 'modern' } };

export const FILE = {
  application: createDatedRecord('role', {
    title: '=HYPERLINK("http://x.example")',
    employer: 'N/A',
    location: '@home',
    url: 'https://jobs.example/1',
    requirements: ['- SQL, "advanced"', 'Excel | Sheets'],
    deadline: '2026-03-20',
    salaryNote: "'+5% bonus",
    status: 'closed',
    statusDate: '2026-04-01',
    previousStatus: 'offer',
    outcome: 'declined',
    appliedDate: '2026-03-02',
    interviewingDate: '2026-03-09',
    offerDate: '2026-03-25',
    followUpDate: '2026-04-10',
    interviews: [
      { id: 'first', date: '2026-03-12', time: '14:30', place: 'Room 2 | Leeds' },
      { id: 'second', date: '2026-03-19', place: 'https://call.example/1' },
    ],
    contacts: [{ id: 'dana', name: 'Dana "D" Reyes |', phone: '+44 113 496 0000' }],
    cvId: 'cv',
    sentCvId: 'copy',
  }),
  posting: [createDatedRecord(MAIN, { postingText: '\t<p>R&amp;D</p>\n\n-  Keep  spaces; 東京 ' })],
  events: [
    { id: 'a', to: 'applied', date: '2026-03-02', at: AT, note: 'By post\n2026-03-03 | Offer' },
    { id: 'b', from: 'applied', to: 'offer', date: '2026-03-25', at: '2026-03-25T12:00:00.000Z' },
    {
      id: 'c',
      from: 'offer',
      to: 'closed',
      outcome: 'declined',
      date: '2026-04-01',
      at: '2026-04-01T12:00:00.000Z',
    },
  ],
  notes: [
    createDatedRecord('one', { text: 'Ask about "hybrid"\n\n=1+1' }),
    createDatedRecord('two', { text: 'null' }, '2026-03-05T12:00:00.000Z'),
  ],
  assessments: [{ id: 'fit', createdAt: AT, rows: [] }],
  aiHints: [{ id: 'hint', requirement: 'SQL', evidenceIds: [], hint: 'Name the database.' }],
  letter: [
    createDatedRecord(MAIN, {
      recipient: 'Dana',
      subject: 'Analyst',
      lines: [{ id: 'line', text: 'Dear Dana,' }],
    }),
  ],
  sent: [
    {
      id: 'copy',
      exportedAt: AT,
      snapshot: {
        kind: 'cv',
        ...PAGE,
        letterhead: { name: 'Łucja', links: [] },
        sections: [SECTION],
      },
    },
  ],
};

export const DATA = {
  account: {
    id: 'user',
    email: 'lucja@example.com',
    planId: 'plus',
    aiConsent: true,
    createdAt: AT,
  },
  usage: [{ id: '2026-03-01', periodStart: '2026-03-01', runs: 2 }],
  profile: createDatedRecord(MAIN, { name: 'Łucja Nguyễn', links: [] }),
  evidence: [
    createDatedRecord('job', {
      kind: 'experience',
      employer: 'Northwind',
      title: 'Analyst',
      startDate: '2020',
      current: true,
      summary: 'Ran reports',
    }),
    createDatedRecord('win', { kind: 'achievement', experienceId: 'job', text: 'Cut waits' }),
  ],
  applications: [FILE],
  cvs: [
    createDatedRecord('cv', {
      ...PAGE,
      kind: 'tailored',
      applicationId: 'role',
      sections: [SECTION],
    }),
  ],
  tailorRuns: [
    {
      run: { id: 'run', job: 'tailor', cvId: 'cv', mode: 'light', state: 'ready', createdAt: AT },
      suggestions: [],
    },
  ],
};

export const BACKUP_JSON = { format: 'meritfolio', version: 2, ...DATA };

// Whatever a user writes has every field here, each text and list at its limit.
const text = (length: number) => 'é'.repeat(length);
const repeatItem = (count: number, item: unknown) => Array.from({ length: count }, () => item);

export const INSTANT = '2027-03-01T09:30:00.000Z';
const DAY = '2027-12-31';
const ID = 'a'.repeat(64);
const LINK = 'https://example.com/'.padEnd(2000, 'a');
const EMAIL = 'ada@example.'.padEnd(254, 'a');
const TIMESTAMPS = { createdAt: INSTANT, updatedAt: INSTANT };
const PERIOD = { startDate: '2020-05', endDate: '2022-01' };

export const ACCOUNT = { email: EMAIL, planId: 'plus', aiConsent: false, createdAt: INSTANT };
export const PLAN = { name: 'Plus', aiFeatures: ['light'], monthlyAiRuns: 5, periodStart: DAY };
export const USAGE = { periodStart: DAY, runs: 5 };
export const AI_HINT = { requirement: 'SQL', evidenceIds: [ID], hint: 'Name the database.' };
export const RUN = { job: 'tailor', cvId: ID, mode: 'guided', state: 'ready', createdAt: INSTANT };
export const SUGGESTION = {
  sectionKey: ID,
  original: 'Made reports',
  suggested: 'Built reports',
  originalLines: [],
  edits: [],
  decision: 'undecided',
};

const LETTERHEAD = {
  name: text(200),
  headline: text(300),
  email: EMAIL,
  phone: text(50),
  location: text(200),
  links: repeatItem(10, LINK),
  extraLine: text(300),
};
export const PROFILE = { ...TIMESTAMPS, ...LETTERHEAD, summary: text(5000) };

export const EVIDENCE = [
  {
    kind: 'experience',
    category: 'volunteering',
    employer: text(200),
    title: text(200),
    location: text(200),
    ...PERIOD,
    current: false,
    summary: text(2000),
  },
  { kind: 'achievement', experienceId: ID, text: text(500), metric: text(200) },
  {
    kind: 'education',
    institution: text(200),
    qualification: text(200),
    field: text(200),
    ...PERIOD,
    grade: text(200),
  },
  { kind: 'course', name: text(200), provider: text(200), completedDate: '2021-12' },
  {
    kind: 'skill',
    name: text(60),
    level: 'advanced',
    group: text(60),
    isLanguage: true,
    proficiency: text(60),
  },
  { kind: 'tool', name: text(60), yearsUsed: 80, group: text(60) },
].map((item) => ({ ...TIMESTAMPS, ...item }));

export const APPLICATION = {
  ...TIMESTAMPS,
  title: text(200),
  employer: text(200),
  location: text(200),
  url: LINK,
  requirements: repeatItem(50, text(300)),
  deadline: DAY,
  salaryNote: text(300),
  desirableRequirements: repeatItem(50, text(300)),
  source: text(60),
  tags: repeatItem(10, text(30)),
  priority: 'high',
  status: 'closed',
  statusDate: DAY,
  previousStatus: 'offer',
  outcome: 'accepted',
  appliedDate: DAY,
  interviewingDate: DAY,
  offerDate: DAY,
  followUpDate: DAY,
  followedUpDate: DAY,
  interviews: repeatItem(12, {
    id: ID,
    date: DAY,
    time: '14:30',
    place: text(2000),
    round: text(60),
    people: text(300),
    questions: text(2000),
    debrief: text(2000),
    isDebriefSkipped: true,
  }),
  offer: { amount: 1e12, currency: 'EUR', period: 'year', terms: text(2000), replyByDate: DAY },
  contacts: repeatItem(12, {
    id: ID,
    name: text(200),
    role: text(200),
    email: EMAIL,
    phone: text(50),
  }),
  cvId: ID,
  sentCvId: ID,
  sentLetterId: ID,
  sentStatementId: ID,
  assumedSentIds: repeatItem(3, ID),
};
export const POSTING = { ...TIMESTAMPS, postingText: text(20_000) };
export const NOTE = { ...TIMESTAMPS, text: text(5000) };
export const EVENT = {
  from: 'offer',
  to: 'closed',
  date: DAY,
  at: INSTANT,
  note: text(1000),
  outcome: 'declined',
};
export const FIT_ANSWERS = {
  ...TIMESTAMPS,
  answers: repeatItem(100, {
    key: text(300),
    verdict: 'gap',
    items: [{ key: ID, decision: 'dismissed' }],
  }),
};
export const ASSESSMENT = {
  createdAt: INSTANT,
  rows: repeatItem(50, {
    requirement: text(300),
    coverage: 'partial',
    evidenceIds: repeatItem(20, ID),
  }),
};

const PAGE = {
  settings: {
    design: 'modern',
    designVersion: 2,
    paper: 'a4',
    language: 'de',
    textSize: 12,
    spacing: 3,
    margins: 3,
    accentColor: '#0B6670',
    maxPages: 3,
    hasRunningHeader: true,
    groupsRolesByEmployer: true,
    inlinesShortSections: true,
  },
};
const SECTIONS = repeatItem(80, {
  key: ID,
  kind: 'job',
  heading: 'Work',
  lines: [{ id: ID, text: text(200) }],
});
const LETTER_TEXT = {
  recipient: text(500),
  subject: text(500),
  lines: repeatItem(500, { id: ID, text: text(20) }),
};

export const CV = {
  ...TIMESTAMPS,
  ...PAGE,
  name: text(200),
  kind: 'tailored',
  applicationId: ID,
  headline: text(300),
  dismissedWarnings: text(3500),
  sections: SECTIONS,
  lastExportedAt: INSTANT,
};
export const CV_VERSION = { ...PAGE, headline: CV.headline, sections: SECTIONS };
export const VERSION_SUMMARY = {
  createdAt: INSTANT,
  sequence: 1,
  reason: 'export',
  fingerprint: ID,
  kilobytes: 1,
};
export const LETTER = {
  ...TIMESTAMPS,
  ...PAGE,
  ...LETTER_TEXT,
  dismissedWarnings: CV.dismissedWarnings,
  earlierNames: repeatItem(30, text(200)),
};
export const FORM_ANSWERS = {
  ...TIMESTAMPS,
  answers: repeatItem(40, {
    id: ID,
    question: text(1000),
    limit: { count: 250, unit: 'words' },
    lines: [{ id: ID, text: 'abc' }],
  }),
};
export const SENT_COPIES = [
  { kind: 'cv', sections: SECTIONS },
  { kind: 'letter', date: DAY, ...LETTER_TEXT },
  { kind: 'statement', date: DAY, ...LETTER_TEXT },
].map((content) => ({
  exportedAt: INSTANT,
  recordedAt: INSTANT,
  snapshot: { name: text(500), ...PAGE, letterhead: LETTERHEAD, ...content },
}));

export const CV_SUMMARY = {
  usageIndex: '',
  ...TIMESTAMPS,
  name: text(200),
  kind: 'tailored',
  applicationId: ID,
  lastExportedAt: INSTANT,
  design: 'modern',
  paper: 'a4',
};

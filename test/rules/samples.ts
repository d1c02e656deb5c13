// Whatever a user writes has every field here, each text and list at its limit.
const createText = (length: number) => 'é'.repeat(length);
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
  name: createText(200),
  headline: createText(300),
  email: EMAIL,
  phone: createText(50),
  location: createText(200),
  links: repeatItem(10, LINK),
  extraLine: createText(300),
};
export const PROFILE = { ...TIMESTAMPS, ...LETTERHEAD, summary: createText(5000) };

export const EVIDENCE = [
  {
    kind: 'experience',
    category: 'volunteering',
    employer: createText(200),
    title: createText(200),
    location: createText(200),
    ...PERIOD,
    current: false,
    summary: createText(2000),
  },
  { kind: 'achievement', experienceId: ID, text: createText(500), metric: createText(200) },
  {
    kind: 'education',
    institution: createText(200),
    qualification: createText(200),
    field: createText(200),
    ...PERIOD,
    grade: createText(200),
  },
  { kind: 'course', name: createText(200), provider: createText(200), completedDate: '2021-12' },
  {
    kind: 'skill',
    name: createText(60),
    level: 'advanced',
    group: createText(60),
    isLanguage: true,
    proficiency: createText(60),
  },
  { kind: 'tool', name: createText(60), yearsUsed: 80, group: createText(60) },
].map((item) => ({ ...TIMESTAMPS, ...item }));

export const APPLICATION = {
  ...TIMESTAMPS,
  title: createText(200),
  employer: createText(200),
  location: createText(200),
  url: LINK,
  requirements: repeatItem(50, createText(300)),
  deadline: DAY,
  salaryNote: createText(300),
  desirableRequirements: repeatItem(50, createText(300)),
  source: createText(60),
  tags: repeatItem(10, createText(30)),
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
    place: createText(2000),
    round: createText(60),
    people: createText(300),
    questions: createText(2000),
    debrief: createText(2000),
    isDebriefSkipped: true,
  }),
  offer: {
    amount: 1e12,
    currency: 'EUR',
    period: 'year',
    terms: createText(2000),
    replyByDate: DAY,
  },
  contacts: repeatItem(12, {
    id: ID,
    name: createText(200),
    role: createText(200),
    email: EMAIL,
    phone: createText(50),
  }),
  cvId: ID,
  sentCvId: ID,
  sentLetterId: ID,
  sentStatementId: ID,
  assumedSentIds: repeatItem(3, ID),
};
export const POSTING = { ...TIMESTAMPS, postingText: createText(20_000) };
export const NOTE = { ...TIMESTAMPS, text: createText(5000) };
export const EVENT = {
  from: 'offer',
  to: 'closed',
  date: DAY,
  at: INSTANT,
  note: createText(1000),
  outcome: 'declined',
};
export const FIT_ANSWERS = {
  ...TIMESTAMPS,
  answers: repeatItem(100, {
    key: createText(300),
    verdict: 'gap',
    items: [{ key: ID, decision: 'dismissed' }],
  }),
};
export const ASSESSMENT = {
  createdAt: INSTANT,
  rows: repeatItem(50, {
    requirement: createText(300),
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
  lines: [{ id: ID, text: createText(200) }],
});
const LETTER_TEXT = {
  recipient: createText(500),
  subject: createText(500),
  lines: repeatItem(500, { id: ID, text: createText(20) }),
};

export const CV = {
  ...TIMESTAMPS,
  ...PAGE,
  name: createText(200),
  kind: 'tailored',
  applicationId: ID,
  headline: createText(300),
  dismissedWarnings: createText(3500),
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
  earlierNames: repeatItem(30, createText(200)),
};
export const FORM_ANSWERS = {
  ...TIMESTAMPS,
  answers: repeatItem(40, {
    id: ID,
    question: createText(1000),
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
  snapshot: { name: createText(500), ...PAGE, letterhead: LETTERHEAD, ...content },
}));

export const CV_SUMMARY = {
  usageIndex: '',
  ...TIMESTAMPS,
  name: createText(200),
  kind: 'tailored',
  applicationId: ID,
  lastExportedAt: INSTANT,
  design: 'modern',
  paper: 'a4',
};

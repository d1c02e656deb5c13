// Builds the sample records with the app's own domain functions, so they match what users store.
import * as v from 'valibot';
import { buildNewApplicationChanges } from '../../src/domain/applications/newApplication';
import { buildMoveChanges } from '../../src/domain/applications/statusMoves';
import { linkCurrentFigures } from '../../src/domain/corrections/quotedFigures';
import { buildSections } from '../../src/domain/cv/buildSections';
import { getDefaultCvName } from '../../src/domain/cv/names';
import { mapLines } from '../../src/domain/cv/outline';
import { indexWordings } from '../../src/domain/cv/wording';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';
import { createCvSnapshot } from '../../src/domain/documents/snapshots';
import { toggleEmphasis } from '../../src/domain/formats/formatCommands';
import { parseBody } from '../../src/domain/lines/lineText';
import { createRecord, insertRecord, updateRecord } from '../../src/domain/records/changes';
import { collections, MAIN } from '../../src/domain/records/collections';
import { applicationSchema, type Application } from '../../src/types/application.types';
import type { Cv } from '../../src/types/cv.types';
import type { FitAnswers } from '../../src/types/fit.types';
import type { Line } from '../../src/types/line.types';
import type { Change } from '../../src/types/records.types';
import { buildFormAnswerChanges } from './analystAnswers';
import { ANALYST_APPLICATIONS, type SampleApplication } from './analystApplications';
import { ANALYST_EVIDENCE, ANALYST_PROFILE } from './analystCareer';
import { buildSuggestionChanges } from './analystSuggestions';
import { buildHistoryChanges, buildTailoredSections } from './analystTailoring';

const SAVING = '£85,000 a year';

function emphasizeSaving(line: Line): Line {
  const start = line.text.indexOf(SAVING);
  return start < 0 ? line : toggleEmphasis(line, 'bold', { start, end: start + SAVING.length });
}

const BASE_CV: Cv = createRecord('base', {
  name: getDefaultCvName(ANALYST_PROFILE),
  kind: 'base',
  settings: { ...DEFAULT_SETTINGS, design: 'modern', maxPages: 1 },
  sections: mapLines(buildSections(ANALYST_PROFILE, ANALYST_EVIDENCE), emphasizeSaving),
});

const NOTE = 'The panel is Tom and the head of data. Bring an example of a forecast that I built.';

const LETTER = {
  recipient: 'Tom Okafor\nFabrikam Energy',
  subject: 'Application for Senior Data Analyst',
  lines: parseBody(
    'letter',
    [
      'Dear Tom,',
      'I would like to join Fabrikam Energy as a Senior Data Analyst. At Northwind Traders I designed the Power BI dashboards that 60 buyers and depot managers use every day, and before that I built a demand forecast that saved Contoso Freight £85,000 a year.',
      'I would be glad to talk about how that work could help your planning team.',
      'Yours sincerely,\nPriya Raman',
    ].join('\n\n'),
  ).map((line) => linkCurrentFigures(line, indexWordings(ANALYST_PROFILE, ANALYST_EVIDENCE))),
};

const FIT_ANSWERS: FitAnswers = createRecord('tailspin', {
  answers: [
    { key: 'Version control with Git', items: [{ key: 'git', decision: 'confirmed' }] },
    { key: 'Experience with Snowflake', verdict: 'gap', items: [] },
  ],
});

function getApplication(changes: Change[], applicationId: string): Application {
  const applicationChanges = changes.filter(
    ({ path, id }) => path === collections.applications.path && id === applicationId,
  );
  return v.parse(applicationSchema, applicationChanges.at(-1)?.record);
}

function buildApplicationChanges({ id, savedDate, moves, ...role }: SampleApplication): Change[] {
  const postingText = [
    `${role.employer} is hiring: ${role.title}.`,
    '',
    'What we are looking for',
    ...role.requirements.map((requirement) => `- ${requirement}`),
  ].join('\n');
  const changes = buildNewApplicationChanges(id, {
    ...role,
    postingText,
    status: 'saved',
    statusDate: savedDate,
  });
  for (const move of moves) {
    changes.push(...buildMoveChanges(getApplication(changes, id), move, move.to));
  }
  return changes;
}

/** A tailored CV, its sent copy, a cover letter and a note. */
function buildDocumentChanges(application: Application): Change[] {
  const { id } = application;
  const exportedAt = `${application.appliedDate}T12:00:00.000Z`;
  const cv: Cv = {
    ...BASE_CV,
    id: `${id}-cv`,
    name: getDefaultCvName(ANALYST_PROFILE, application),
    kind: 'tailored',
    applicationId: id,
    headline: 'Data Analyst: forecasting, SQL and Power BI',
    sections: buildTailoredSections(application),
    lastExportedAt: exportedAt,
  };
  const sentCopy = { id: 'sent-cv', exportedAt, snapshot: createCvSnapshot(cv, ANALYST_PROFILE) };
  return [
    insertRecord(collections.cvs, cv),
    ...buildHistoryChanges({ ...BASE_CV, id: cv.id }, cv, exportedAt),
    insertRecord(collections.sent(id), sentCopy),
    insertRecord(collections.letter(id), createRecord(MAIN, LETTER)),
    insertRecord(collections.notes(id), createRecord('panel', { text: NOTE })),
    updateRecord(collections.applications, application, { cvId: cv.id, sentCvId: sentCopy.id }),
  ];
}

export function buildAnalystChanges(): Change[] {
  const applicationChanges = ANALYST_APPLICATIONS.flatMap(buildApplicationChanges);
  return [
    insertRecord(collections.profile, ANALYST_PROFILE),
    ...ANALYST_EVIDENCE.map((item) => insertRecord(collections.evidence, item)),
    insertRecord(collections.cvs, BASE_CV),
    ...applicationChanges,
    ...buildFormAnswerChanges(),
    insertRecord(collections.fitAnswers, FIT_ANSWERS),
    ...buildDocumentChanges(getApplication(applicationChanges, 'fabrikam')),
  ];
}

/** The same account, with AI suggestions waiting for one application. */
export function buildAnalystChangesWithRun(): Change[] {
  const changes = buildAnalystChanges();
  return [...changes, ...buildSuggestionChanges(getApplication(changes, 'lamna'), BASE_CV)];
}

import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { findBackup } from '../../src/domain/backup/findBackup';
import { decodeJsonFiles } from '../../src/domain/importing/files/decodeJsonFiles';
import type { BackupReading } from '../../src/domain/backup/readBackup';
import {
  getEvidenceSubtitle,
  getEvidenceTitle,
  KIND_LABELS,
} from '../../src/domain/evidence/describe';
import { LINKEDIN_MEMBER } from '../../src/domain/importing/career/linkedin/linkedinTables';
import {
  createCareerPreview,
  type PreviewItem,
} from '../../src/domain/importing/career/preview/careerPreview';
import { isSpreadsheet, readCareer } from '../../src/domain/importing/career/readCareer';
import { fileTypeOf } from '../../src/domain/importing/files/fileType';
import { checkFileSize } from '../../src/domain/importing/files/limits';
import type { PickedFile } from '../../src/domain/importing/files/pickedFile';
import { collections, listDependentCollections } from '../../src/domain/records/collections';
import { loadPdfLibrary } from '../../src/services/importing/pdfLibrary.web';
import { readPdfPages } from '../../src/services/importing/pdfPages';
import { readWordDocument } from '../../src/services/importing/wordDocument';
import type { EvidenceFields, EvidenceKind } from '../../src/types/evidence.types';
import type { ProfileFields } from '../../src/types/profile.types';
import { tryApplications } from './importApplications';

interface ImportResult {
  profile?: ProfileFields;
  evidence?: readonly EvidenceFields[];
  applications?: readonly object[];
  problems: string[];
}

function describeQuestions({ fields, validationMessage, doubts = [] }: PreviewItem): string[] {
  const name = getEvidenceTitle(fields) || getEvidenceSubtitle(fields);
  return [validationMessage ?? [], doubts]
    .flat()
    .map((text) => `${KIND_LABELS[fields.kind].one} “${name}”: ${text}`);
}

async function importCareer(file: PickedFile): Promise<ImportResult> {
  const career = await readCareer([file], {
    readPdfPages: (pdf) => readPdfPages(pdf, loadPdfLibrary),
    readWordDocument,
  });
  const { profile, items, problems, unplaced } = createCareerPreview(career, { evidence: [] });
  return {
    profile: profile?.fields,
    evidence: items.map(({ id, fields }) => ({ id, ...fields })),
    problems: [
      ...problems,
      ...[profile?.validationMessage ?? [], profile?.doubts ?? []]
        .flat()
        .map((text) => `Profile: ${text}`),
      ...items.flatMap(describeQuestions),
      ...unplaced.map((text) => `Not placed: ${text}`),
    ],
  };
}

function flattenBackup({
  backup: { dependents, ...records },
  problems,
}: BackupReading): ImportResult {
  const applications = records.applications.map((application) => {
    const changes = dependents.get(`${collections.applications.path}/${application.id}`) ?? [];
    const { posting, ...nestedLists } = Object.fromEntries(
      listDependentCollections(collections.applications, application.id).map(({ name, path }) => [
        name,
        changes.flatMap((change) => (change.path === path ? (change.record ?? []) : [])),
      ]),
    );
    return { postingText: '', ...posting?.[0], ...application, ...nestedLists };
  });
  return { ...records, applications, problems };
}

/** Runs the importers of both screens, because LinkedIn's ZIP holds data for each. */
async function runImporters(file: PickedFile): Promise<ImportResult[]> {
  const backup = findBackup(decodeJsonFiles([file]));
  if (backup) return [flattenBackup(backup)];

  const career = importCareer(file);
  const tracker = Promise.resolve(file).then(tryApplications);
  const outcomes = await Promise.allSettled([career, tracker]);
  const results = outcomes.flatMap((outcome) =>
    outcome.status === 'fulfilled' ? outcome.value : [],
  );
  // If both importers failed, rethrows the error of the one that matches the file type.
  const isTrackerFile = isSpreadsheet(file) && !LINKEDIN_MEMBER.test(file.name);
  if (results.length === 0) return [await (isTrackerFile ? tracker : career)];
  return fileTypeOf(file) === 'zip' ? results : results.slice(0, 1);
}

/** Returns the initial import preview of the file at `path`, for an empty account. */
export async function tryImport(path: string): Promise<object> {
  const name = basename(path);
  checkFileSize(name, statSync(path).size);
  const results = await runImporters({ name, bytes: new Uint8Array(readFileSync(path)) });
  const getItems = (kind: EvidenceKind): EvidenceFields[] =>
    results.flatMap(({ evidence = [] }) => evidence.filter((item) => item.kind === kind));
  return {
    profile: results[0]?.profile ?? null,
    experiences: getItems('experience'),
    achievements: getItems('achievement'),
    education: getItems('education'),
    courses: getItems('course'),
    skills: getItems('skill'),
    tools: getItems('tool'),
    applications: results.flatMap(({ applications = [] }) => applications),
    problems: results.flatMap(({ problems }) => problems),
  };
}

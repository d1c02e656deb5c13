import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { isBackup } from '../../src/domain/backup/backup';
import { readBackup } from '../../src/domain/backup/readBackup';
import { evidenceSubtitle, evidenceTitle, KIND_LABELS } from '../../src/domain/evidence/describe';
import {
  previewCareer,
  type PreviewItem,
} from '../../src/domain/importing/career/preview/careerPreview';
import { isSpreadsheet, readCareer } from '../../src/domain/importing/career/readCareer';
import { decodeJson } from '../../src/domain/importing/files/decodeText';
import { fileTypeOf } from '../../src/domain/importing/files/fileType';
import type { PickedFile } from '../../src/domain/importing/files/pickedFile';
import { readPdfPages } from '../../src/services/importing/pdfPages.web';
import { readWordDocument } from '../../src/services/importing/wordDocument';
import type { EvidenceFields, EvidenceKind } from '../../src/types/evidence.types';
import type { ProfileFields } from '../../src/types/profile.types';
import { tryApplications } from './importApplications';

interface Found {
  profile?: ProfileFields;
  evidence?: readonly EvidenceFields[];
  applications?: readonly object[];
  problems: string[];
}

function needsOf({ fields, needs }: PreviewItem): string[] {
  const name = evidenceTitle(fields) || evidenceSubtitle(fields);
  return needs ? [`${KIND_LABELS[fields.kind].one} “${name}”: ${needs}`] : [];
}

async function tryCareer(file: PickedFile): Promise<Found> {
  const career = await readCareer([file], { readPdfPages, readWordDocument });
  const { profile, items, problems, unplaced } = previewCareer(career, { evidence: [] });
  return {
    profile: profile?.fields,
    evidence: items.map(({ id, fields }) => ({ id, ...fields })),
    problems: [
      ...problems,
      ...(profile?.needs ? [`Profile: ${profile.needs}`] : []),
      ...items.flatMap(needsOf),
      ...unplaced.map((text) => `Not placed: ${text}`),
    ],
  };
}

function tryBackup(json: unknown): Found {
  const { backup, problems } = readBackup(json);
  const applications = backup.applications.map(({ application, posting, ...under }) => ({
    ...application,
    postingText: posting[0]?.postingText ?? '',
    ...under,
  }));
  return { ...backup, applications, problems };
}

/** A file goes to both screens' importers, since LinkedIn's ZIP has something for each. */
async function find(file: PickedFile): Promise<Found[]> {
  const type = fileTypeOf(file);
  if (type === 'json' && isBackup(decodeJson(file))) return [tryBackup(decodeJson(file))];
  const [career, tracker] = [tryCareer(file), tryApplications(file)];
  const attempts = await Promise.allSettled([career, tracker]);
  const found = attempts.flatMap((attempt) =>
    attempt.status === 'fulfilled' ? attempt.value : [],
  );
  if (found.length === 0) return [await (isSpreadsheet(file) ? tracker : career)];
  return type === 'zip' ? found : found.slice(0, 1);
}

/** What the import preview starts with, in an empty account. */
export async function tryImport(path: string): Promise<object> {
  const found = await find({ name: basename(path), bytes: new Uint8Array(readFileSync(path)) });
  const all = (kind: EvidenceKind): EvidenceFields[] =>
    found.flatMap(({ evidence = [] }) => evidence.filter((item) => item.kind === kind));
  return {
    profile: found[0]?.profile ?? null,
    experiences: all('experience'),
    achievements: all('achievement'),
    education: all('education'),
    courses: all('course'),
    skills: all('skill'),
    tools: all('tool'),
    applications: found.flatMap(({ applications = [] }) => applications),
    problems: found.flatMap(({ problems }) => problems),
  };
}

// A decision on a suggestion is built on the current records, which may be newer than the screen's.
import { createReviewedLetter } from '../domain/letter/letterSections';
import { collections, MAIN } from '../domain/records/collections';
import { createReviewedCv, type ReviewedDocument } from '../domain/tailoring/decisions';
import type { Cv } from '../types/cv.types';
import type { Evidence } from '../types/evidence.types';
import type { Suggestion } from '../types/suggestion.types';
import type { TailorRun } from '../types/tailoring.types';
import { getVersionChanges } from './cvVersions';
import { readCollection, readRecord } from './records';

interface RunRecords {
  run: TailorRun | undefined;
  suggestions: Suggestion[];
  evidence: Evidence[];
}

export function createVersionedDocument(cv: Cv): ReviewedDocument {
  return {
    ...createReviewedCv(cv),
    buildVersionChanges: () => getVersionChanges(cv, 'suggestions'),
  };
}

export async function readReviewedCv(cvId: string): Promise<ReviewedDocument | undefined> {
  const cv = await readRecord(collections.cvs, cvId);
  return cv && createVersionedDocument(cv);
}

export async function readReviewedLetter(
  applicationId: string,
): Promise<ReviewedDocument | undefined> {
  const letter = await readRecord(collections.letter(applicationId), MAIN);
  return letter && createReviewedLetter(applicationId, letter);
}

export async function readRunRecords(runId: string): Promise<RunRecords> {
  const [run, suggestions, evidence] = await Promise.all([
    readRecord(collections.tailorRuns, runId),
    readCollection(collections.suggestions(runId)),
    readCollection(collections.evidence),
  ]);
  return { run, suggestions, evidence };
}

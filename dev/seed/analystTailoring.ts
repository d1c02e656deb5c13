import * as v from 'valibot';
import { buildSections } from '../../src/domain/cv/buildSections';
import { proposeSelection } from '../../src/domain/cv/proposeSelection';
import { createRelevance } from '../../src/domain/cv/relevance';
import { buildVersionChanges } from '../../src/domain/cv/versions';
import { indexWordings } from '../../src/domain/cv/wording';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';
import { assessFit } from '../../src/domain/fit/assessFit';
import type { Application } from '../../src/types/application.types';
import type { Cv, CvSection } from '../../src/types/cv.types';
import { versionSummarySchema } from '../../src/types/cvVersion.types';
import type { Change } from '../../src/types/records.types';
import { ANALYST_EVIDENCE, ANALYST_PROFILE } from './analystCareer';

/** The evidence before one figure was corrected, so that a CV built from it has an update waiting. */
const EARLIER_EVIDENCE = ANALYST_EVIDENCE.map((item) =>
  item.kind === 'achievement'
    ? { ...item, text: item.text.replace('Trained 25', 'Trained 30') }
    : item,
);

export function buildTailoredSections(application: Application): CvSection[] {
  return proposeSelection(
    buildSections(ANALYST_PROFILE, EARLIER_EVIDENCE),
    createRelevance(assessFit(application, EARLIER_EVIDENCE, [])),
    {
      wordings: indexWordings(ANALYST_PROFILE, EARLIER_EVIDENCE),
      language: DEFAULT_SETTINGS.language,
    },
  );
}

/** One version from before the CV was tailored, and one from its export. */
export function buildHistoryChanges(untailoredCv: Cv, cv: Cv, createdAt: string): Change[] {
  const firstChanges = buildVersionChanges(
    untailoredCv,
    { id: 'untailored', reason: 'edit', createdAt },
    [],
  );
  const firstSummary = v.parse(versionSummarySchema, firstChanges.at(-1)?.record);
  return [
    ...firstChanges,
    ...buildVersionChanges(cv, { id: 'exported', reason: 'export', createdAt }, [firstSummary]),
  ];
}

import type { Evidence } from '../../types/evidence.types';
import type { EvidencePassage } from './evidencePassages';
import { isSpecificWord } from './generalWords';
import type { Match } from './matcher';
import { findDemands } from './requirementDemands';

/** Returns a warning about what shared words cannot prove, so "covered" never reads as "qualified". */
export function getDemandCheck(requirement: string): string | undefined {
  const { asksForDuration, asksForQualification, asksForLicence } = findDemands(requirement);
  if (asksForDuration) return 'Check that your dates add up to the time that it asks for.';
  if (asksForQualification) return 'Check that your qualification has this level and subject.';
  return asksForLicence ? 'Check that you hold this, and that it is current.' : undefined;
}

/** A job and its achievements count as one source. Any other item is its own. */
function getSourceId(item: Evidence): string {
  return (item.kind === 'achievement' && item.experienceId) || item.id;
}

function matchesOnlyAcrossSources({ hits }: Match<EvidencePassage>): boolean {
  const keywordBySource = new Map<string, string | undefined>();
  return hits.every(({ passage, keys, isExact }) => {
    const sourceId = getSourceId(passage.item);
    if (!keywordBySource.has(sourceId)) keywordBySource.set(sourceId, keys[0]);
    return !isExact && keys.every((key) => key === keywordBySource.get(sourceId));
  });
}

/** Returns a warning for a covered `match` that rests on general words or on unrelated items. */
export function getWeakMatchCheck(match: Match<EvidencePassage>): string | undefined {
  if (matchesOnlyAcrossSources(match)) {
    return 'The words matched in unrelated items. Check that one of them really shows this.';
  }
  const hasExactName = match.hits.some(({ isExact }) => isExact);
  const missesEverySpecificWord =
    !match.matchedWords.some(isSpecificWord) && match.missingWords.some(isSpecificWord);
  return !hasExactName && missesEverySpecificWord
    ? 'Only general words matched. Check that your evidence really shows this.'
    : undefined;
}

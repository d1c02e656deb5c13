import type { Evidence, EvidenceKind } from '../../types/evidence.types';
import { fold } from '../../utils/text';
import type { EvidencePassage } from './evidencePassages';
import type { Match } from './matcher';
import { isSpecificWord } from './terms';

const DURATION_PATTERN =
  /(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|several|least a))[\s)+-]{0,4}(?:or more |plus )?(?:years?|yrs?|months?|jahren?|ans?|annees|anos?)\b|mehrjahrig/;
const DEGREE_PATTERN =
  /(?<!(?:high|\d|some|good)[ -])\bdegrees?\b(?! of)|\b(?:bachelor|master['’]?s\b|qualifications?\b|apprenticeship|doctorate|diplom|(?:post|under)?graduate(?!s)|[bm]\.?(?:sc|eng|sn)\b|b\.?[as]\.?(?:\/| in\b)|m\.?[as]\.? in\b|ph\.?d|mba\b|pgce|hn[cd]\b|[ns]vq|gcse|ged\b|a[ -]levels?\b(?! of)|licenciatura|grado en|bac ?\+)|studium/;
const LICENCE_PATTERN =
  /\b(?:licen[cs](?:es?|ed|ure|ia)|certifi(?:ed|cat\w*|cado)|registered|registration|accredit\w+|chartered|clearance|permi[st]|(?:cscs|ecs|cpcs|jib) card|(?:nmc|hcpc)(?! (?:code|standards|guid))|dbs|fuhrerschein|zertifi\w+)\b/;

/** What a requirement can ask for that shared words do not prove. Each reads folded text. */
const BEYOND_WORDS: { asked: RegExp; check: string }[] = [
  {
    asked: DURATION_PATTERN,
    check: 'This names a length of time. Check that your dates add up to it.',
  },
  {
    asked: DEGREE_PATTERN,
    check: 'This names a degree or qualification. Check that yours has the level and the subject.',
  },
  {
    asked: LICENCE_PATTERN,
    check: 'This names a licence or certificate. Check that you hold it, and that it is current.',
  },
];

/** A job and its achievements tell one story. Any other item stands alone. */
function storyOf(item: Evidence): string {
  return (item.kind === 'achievement' && item.experienceId) || item.id;
}

function isScattered({ coverage, hits }: Match<EvidencePassage>): boolean {
  const keywordByStory = new Map<string, string | undefined>();
  return (
    coverage === 'covered' &&
    hits.every(({ passage, keys, isExact }) => {
      const story = storyOf(passage.item);
      if (!keywordByStory.has(story)) keywordByStory.set(story, keys[0]);
      return !isExact && keys.every((key) => key === keywordByStory.get(story));
    })
  );
}

function getWeakMatchCheck(match: Match<EvidencePassage>): string | undefined {
  if (isScattered(match)) {
    return 'The words matched in unrelated items. Check that one of them really shows this.';
  }
  const hasExactName = match.hits.some(({ isExact }) => isExact);
  const missesEverySpecificWord =
    !match.matchedWords.some(isSpecificWord) && match.missingWords.some(isSpecificWord);
  return !hasExactName && missesEverySpecificWord
    ? 'Only general words matched. Check that your evidence really shows this.'
    : undefined;
}

/** Returns warnings about what a keyword match cannot prove, so "covered" never reads as "qualified". */
export function getChecks(match: Match<EvidencePassage>): string[] {
  if (match.coverage === 'none') return [];
  const requirement = fold(match.requirement);
  const checks = BEYOND_WORDS.filter(({ asked }) => asked.test(requirement)).map(
    ({ check }) => check,
  );
  const weakMatchCheck = getWeakMatchCheck(match);
  return weakMatchCheck ? [...checks, weakMatchCheck] : checks;
}

/** Returns the kind of evidence that a form for `requirement` starts with. */
export function suggestEvidenceKind(requirement: string): EvidenceKind {
  const text = fold(requirement);
  if (DURATION_PATTERN.test(text)) return 'achievement';
  if (DEGREE_PATTERN.test(text)) return 'education';
  return LICENCE_PATTERN.test(text) ? 'course' : 'achievement';
}

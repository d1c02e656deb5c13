import type { EvidenceKind } from '../../types/evidence.types';
import { memoizeByText } from '../../utils/memoize';
import { fold } from '../../utils/text';
import { findRequiredLevel } from './degreeLevels';

/** What a requirement asks for that shared words cannot prove. */
export interface Demands {
  asksForDuration: boolean;
  asksForQualification: boolean;
  asksForLicence: boolean;
  /** See `findRequiredLevel`. */
  requiredLevel: number | undefined;
  /** It names examples, as in "Tableau or similar", so a comparable product may do. */
  acceptsSimilar: boolean;
  hasAlternatives: boolean;
}

// Each pattern reads folded text.
const DURATION =
  /(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|several|least a|ein|zwei|drei|vier|funf|un|deux|trois|quatre|cinq|plusieurs|dos|tres|cuatro|cinco))[\s)+-]{0,4}(?:or more |plus )?(?:years?|yrs?|months?|jahr(?:en?)?|monate|ans?|annees|mois|anos?|meses)\b(?![ -](?:old|of age|degree|college))|(?:mehr|lang)jahrig/;
const QUALIFICATION = /\b(?:qualifications?|graduation)\b/;
const LICENCE =
  /\b(?:licen[cs](?:es?|ed|ure|ia)|certifi(?:ed|ee?|cat\w*|cado|cacion)|qualified|registered|(?<!post.)registration|accredit(?:ation|ed(?! (?:program|college|universit|school|institution)))|chartered|clearance|permi[st]o?|(?:cscs|ecs|cpcs|jib|handlers?'?s?|cpc|gold) card|ticket(?![a-z ])|(?:nmc|hcpc)(?! (?:code|standards|guid))|dbs|\w+schein|zertifi\w+|habilitation|carnet?)\b/;
const SIMILAR =
  /\b(?:similar\w*|equivalente?|comparable|such as|like|e\.?g|for example|or (?:an)?other|vergleichbar\w*|z\. ?b|similaires?)\b/;

export const findDemands = memoizeByText((requirement): Demands => {
  const text = fold(requirement);
  const requiredLevel = findRequiredLevel(requirement);
  return {
    asksForDuration: DURATION.test(text),
    asksForQualification: requiredLevel !== undefined || QUALIFICATION.test(text),
    asksForLicence: LICENCE.test(text),
    requiredLevel,
    acceptsSimilar: SIMILAR.test(text),
    hasAlternatives: /\/|\b(?:or|oder|ou|o)\b/.test(text),
  };
});

/** Returns the kind of evidence that a form for `requirement` starts with. */
export function suggestEvidenceKind(requirement: string): EvidenceKind {
  const { asksForDuration, asksForQualification, asksForLicence } = findDemands(requirement);
  if (asksForDuration) return 'achievement';
  if (asksForQualification) return 'education';
  return asksForLicence ? 'course' : 'achievement';
}

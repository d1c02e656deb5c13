import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import type { Profile } from '../../types/profile.types';
import { findPhrase } from '../cv/phrases';
import { getWording } from '../cv/wording';
import { getCareerText, LEGAL_FORM } from '../letter/adaptLines';

/** A shorter first word, such as "The", "St" or "New", does not stand for its name. */
const MIN_FIRST_WORD_LENGTH = 5;

function listNameForms(employer: string): string[] {
  const name = employer.replace(LEGAL_FORM, '');
  const [firstWord = ''] = name.split(' ');
  return firstWord.length >= MIN_FIRST_WORD_LENGTH ? [firstWord, name] : [name];
}

/**
 * The employers whose names a CV for `application` may have kept from the CV that it was copied
 * from. Each is in its shortest form that neither the career nor `application` has.
 */
export function listOtherEmployers(
  application: Application,
  applications: readonly Application[],
  { profile, evidence }: { profile: Profile | undefined; evidence: readonly Evidence[] },
): string[] {
  const { title, employer, location, requirements } = application;
  const knownText = [
    ...[title, employer, location, ...requirements],
    ...[profile?.headline, profile?.summary, profile?.location],
    ...evidence.map((item) => getWording(item).entry?.location),
    getCareerText(evidence),
  ]
    .join('\n')
    .toLowerCase();
  const isUnknown = (name: string): boolean => findPhrase(knownText, name.toLowerCase()) < 0;
  const names = applications
    .filter(({ cvId }) => cvId)
    .flatMap((other) => listNameForms(other.employer).find(isUnknown) ?? []);
  return [...new Set(names)];
}

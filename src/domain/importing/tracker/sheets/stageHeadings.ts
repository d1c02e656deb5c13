import type { Field } from '../fields';
import { toPlainWords } from '../plainWords';

/** Words that turn a stage into a question, as in `Did I get an offer?`. */
const AUXILIARY_WORDS = new Set(
  (
    'a an attended booked called cleared complete completed date did done for get got had has have ' +
    'i invitation invite invited is job made n on passed reached received scheduled stage the to was y yet you ' +
    'am datum erhalten de du le obtenu recu recue fecha recibida'
  ).split(' '),
);

const INTERVIEW_QUALIFIER =
  '(?:\\d\\w{0,2}|first|second|third|final|initial|phone|video|hr|recruiter|hiring|manager|tech|technical|coding|online|panel|on ?site|campus|in person|erstes|zweites|premier|deuxieme|rh|technique|telephonique|primera|segunda|tecnica|rrhh)';
const INTERVIEW_NOUN =
  '(?:interview(?:s|ed|ing)?|screen(?:ing)?|round|call|assessment|challenge|test|take home|oa|\\w{0,14}gesprach|telefoninterview|einladung|entretien|entrevista|prueba)';

// Each pattern matches a whole heading, so `Offers sponsorship` and `Interview prep` match none.
const STAGE_PATTERNS: [Field, RegExp][] = [
  [
    'appliedDate',
    /^(?:applied|(?:application |cv |resume )?(?:sent|submitted)|(?:cv )?(?:envoyee?|enviad[oa])|postul(?:e|ado))$/,
  ],
  [
    'interviewDate',
    new RegExp(
      `^(?:${INTERVIEW_QUALIFIER} ){0,3}(?:${INTERVIEW_NOUN} ?){1,2}${INTERVIEW_QUALIFIER}?$`,
    ),
  ],
  ['offerDate', /^(?:offer(?:ed)?|zusage|angebot)$/],
  [
    'rejectedDate',
    /^(?:reject(?:ed|ion)?|denied|unsuccessful|absage|abgelehnt|refuse?|rechazad[oa])$/,
  ],
  [
    'closedDate',
    /^(?:ghosted|no (?:response|reply)|withdr[ae]wn?|hired|closed|(?:offer )?(?:accepted|declined)(?: offer)?)$/,
  ],
];

const LONE_QUALIFIER = /^(?:phone|technical|final|on ?site|campus)$/;

/** For example, `accepted` for `Accepted? (Y/N)`. */
export function getStageWords(heading: string): string {
  return toPlainWords(heading)
    .replace(/ yes no$/, '')
    .split(' ')
    .filter((word) => !AUXILIARY_WORDS.has(word))
    .join(' ');
}

/** Returns the field for a column of ticks or dates whose `heading` names a stage or an outcome. */
export function matchStageHeading(heading: string): Field | undefined {
  const words = getStageWords(heading);
  return STAGE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/**
 * `Phone` and `Onsite` can also describe a contact or a workplace. They name interview rounds only
 * where `allHeadings` has another interview column and no `Remote` or `Hybrid` column.
 */
export function isInterviewRoundHeading(heading: string, allHeadings: readonly string[]): boolean {
  return (
    LONE_QUALIFIER.test(getStageWords(heading)) &&
    allHeadings.some((other) => matchStageHeading(other) === 'interviewDate') &&
    !allHeadings.some((other) => /remote|hybrid/i.test(other))
  );
}

import type { Outcome, Status } from '@/types/application.types';
import { plainWords } from './plainWords';
import type { Standing } from './tracker';

/** Each phrase matches from the start of a word. */
function anyOf(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|')})`);
}

// In each list the first match wins. The last line of an entry is German, French, Spanish and Portuguese.
const ENDINGS: [Outcome | undefined, RegExp][] = [
  [
    'noReply',
    anyOf(
      'ghost|unanswered|ignored|never heard|silence|unresponsive|stale',
      'no ?(?:response|reply|answer|feedback|callback)(?! yet| so far)',
      'keine (?:antwort|ruckmeldung)|sans reponse|pas de reponse|sin respuesta|sem resposta',
    ),
  ],
  [
    'rejected',
    anyOf(
      '(?:application|company|employer|they) (?:declined|passed)|declined by (?!me)',
      'no offer(?! yet)|not offered|offer (?:rescinded|withdrawn|revoked)',
    ),
  ],
  [
    'withdrawn',
    anyOf(
      'declined (?:the |to )?(?:interview|apply)|interview declined|^rejected by me',
      '(?:accepted|took) (?:an)?other|rescinded (?:my )?application',
    ),
  ],
  [
    'declined',
    anyOf(
      'declin|offer (?:rejected|refused|turned down)|i (?:rejected|turned)',
      '(?:rejected|refused|turned down) (?:the )?offer|offer not accepted|(?:did not|didnt) accept',
    ),
  ],
  [
    'withdrawn',
    anyOf(
      'withdr|pulled out|dropped|abandon|gave up|skip|discard|decided (?:not|against)|not for me',
      '(?:not|no longer) (?:interested|pursuing|applying)|(?:did not|didnt|wont|will not) apply',
      'zuruckgezogen|retir[ea]|desist',
    ),
  ],
  [
    'rejected',
    anyOf(
      'reject|denied|refus|unsuccess|turned down|fail|regret|disqualif|passed over|ineligible',
      'not (?:selected|successful|shortlisted|accepted|hired|chosen|considered|retained|a (?:good )?(?:fit|match))',
      'not (?:moving|moved|proceeding|progress)|no longer (?:under |being )?consider',
      'screened out|not (?:qualified|eligible|invited)|(?:did not|didnt) get|(?:an)?other candidate',
      'absage|abgelehnt|abgesagt|non retenu|rechaz|descartad|recusad|rejeitad|reprovad',
    ),
  ],
  [
    'accepted',
    anyOf(
      '^accept(?:ed)?$|offer (?:accepted|signed)|(?:accepted|signed) (?:the )?(?:offer|job|contract)',
      'hired|joined|^signed$|got the job|job accepted|onboard',
      'angenommen|eingestellt|^acceptee?$|embauch|aceptad|contratad',
    ),
  ],
  [
    undefined,
    anyOf(
      'closed|expired|(?:position|role|job|^) ?filled|cancel|archiv|inactive|no longer|missed|dead\\b',
      'removed|deactivated|taken down|not hiring|no vacanc',
      'geschlossen|besetzt|clotur|cerrad|encerrad',
    ),
  ],
];

const STAGES: [Status, RegExp][] = [
  [
    'saved',
    anyOf(
      '(?:to|will|must|should|^) ?apply\\b|(?:not|to be) (?:yet )?(?:applied|submitted|sent|started)',
      '(?:havent|un) ?applied|pending (?:application|submission)|application started',
      '(?:^|ready |need |yet )to (?:submit|send|review)$',
      'noch nicht|a postuler|a envoyer|por (?:aplicar|enviar|postular)',
    ),
  ],
  [
    'applied',
    anyOf(
      '(?:no|without|w o|before|pre|not \\w{1,20} (?:for|to)) (?:an )?interview',
      '(?:cv|resume|ats|application) screen|screened out|(?:an)?other offer',
    ),
  ],
  ['interviewing', anyOf('(?:awaiting|waiting (?:for|on)|no) (?:an )?offer')],
  ['offer', anyOf('offer|negotiat|^selected$', 'angebot|zusage|offre|oferta|proposta')],
  [
    'interviewing',
    anyOf(
      'interview|(?:pre|phone)?screen|round|on ?site|final\\b|panel|technical|hiring manager|superday',
      'assessment|assignment|oa\\b|take ?home|challenge|case study|test\\b|hirevue|coding|psychometric',
      'intro(?:ductory)? chat|group discussion|trial (?:shift|day)',
      'call\\b|phone|meeting|reference|background check|(?:first|second|third|1st|2nd|3rd) stage',
      '\\w{0,20}gesprach|eingeladen|entretien|entrevista',
    ),
  ],
  [
    'applied',
    anyOf(
      '(?:re)?applied|submit|sent\\b|pending|a?wait|review|in progress|process|hold\\b|paused',
      'received|viewed|acknowledg|confirm|follow|consideration|shortlisted|referred|emailed',
      'ongoing|active|responded|replied|^application$|no (?:response|reply|answer|news|update)',
      'not heard|nothing yet|easy apply',
      'beworben|gesendet|verschickt|postul|envoye|en attente|en cours|relanc|enviad|aplicad|pendiente|en proceso',
    ),
  ],
  [
    'saved',
    anyOf(
      'save|bookmark|wish|interest|applying|working on|draft|plan|prepar|research|prospect|considering|shortlist',
      'to ?do|backlog|lead|new\\b|found|discovered|identified|watch|ready|queue|idea|maybe|later|potential',
      'tailor|incomplete',
      'gemerkt|gespeichert|geplant|enregistr|guardad|salv[oa]',
    ),
  ],
];

/** The same for one status word, however it was typed. */
export function statusKey(word: string): string {
  return plainWords(word) || word;
}

/** `Pending` beside `Not submitted` says only that nothing is decided. */
export function isVagueStatus(key: string): boolean {
  return /^(?:pending|a?waiting|active|ongoing|in progress|on hold)$/.test(key);
}

/** What a sheet's status word means, if we know it. */
export function recogniseStatus(word: string): Standing | undefined {
  const words = plainWords(word);
  const stage = STAGES.find(([, pattern]) => pattern.test(words))?.[0];
  const ending = ENDINGS.find(([, pattern]) => pattern.test(words));
  if (ending) return { status: 'closed', outcome: ending[0], previousStatus: stage };
  return stage && { status: stage };
}

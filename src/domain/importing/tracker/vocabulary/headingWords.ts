import { createPhrasePattern } from '@/utils/phrasePatterns';
import type { Field } from '../fields';

// Words that identify an unlisted heading. The lists are English, German, French and Spanish, and
// the first entry that matches wins.

/** For a column of dates. */
export const DATE_HEADING_WORDS: [Field | undefined, RegExp][] = [
  [
    undefined,
    createPhrasePattern(
      'expected, open*, start*, posted, thank*, referral, message, e ?mail, outreach',
    ),
  ],
  [
    'followUpDate',
    createPhrasePattern('follow ?up, remind*', 'nachfass*, nachfrage*', 'relance*', 'seguimiento'),
  ],
  [
    'deadline',
    createPhrasePattern('deadline, closing, expir*, last date', '*frist', 'limite', 'plazo'),
  ],
  ['rejectedDate', createPhrasePattern('reject*', 'absage*', 'refus*', 'rechaz*')],
  ['statusDate', createPhrasePattern('*abschluss')],
  ['interviewDate', createPhrasePattern('interview*', '*gesprae?ch*', 'entretien*', 'entrevista*')],
  [
    'statusDate',
    createPhrasePattern(
      'status, moved, respon*, repl*, heard, decision',
      'antwort*, rue?ckmeldung*',
      'statut, reponse, retour',
      'estado, respuesta',
    ),
  ],
  [
    'updatedDate',
    createPhrasePattern('updat*, modified, last action', 'aktualisier*', 'modifi*', 'actualiz*'),
  ],
  [
    'appliedDate',
    createPhrasePattern(
      'appl*, submi*',
      'bewerbung*, beworben, einreich*, versand*, *geschickt',
      'candidature, envoi, postul*',
      'solicitud, envio, aplica*, inscripcion',
    ),
  ],
  [
    'addedDate',
    createPhrasePattern('added, creat*, saved, found', 'erstell*', 'ajout*', 'registro'),
  ],
];

/** For any other column. */
export const ROLE_HEADING_WORDS: [Field | undefined, RegExp][] = [
  [
    undefined,
    createPhrasePattern(
      'contact, recruiter, manager, why, about, current, previous, resume, cv, e ?mail, type',
    ),
  ],
  [
    'title',
    createPhrasePattern(
      '(title|role|position)( name| applied (for|to))?$',
      '*titel$, stellen?$',
      'intitule',
      'puesto$',
    ),
  ],
  [
    'employer',
    createPhrasePattern(
      '(company|employer|organi[sz]ation)( names?| info| applied( to)?)?$',
      'firma$',
      'entreprises?$',
      'empresas?$',
    ),
  ],
];

/** These two are tested on `getHeadingKey`. */
export const STATUS_HEADING =
  /status|stage|state|progress|response|decision|phase|step$|outcome|result|^list$|^application$|stand$|antwort|ruckmeldung|statut|^etat|etape|reponse|retour|estado|etapa|fase|respuesta/;
export const OTHER_STATUS_HEADING = /next|history|follow|referral|connection|resume|cv|letter|visa/;

import { createExactPattern, createPhrasePattern } from '@/utils/phrasePatterns';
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
      'appl*, submi*, ^sent',
      'bewerbung*, beworben, *reich*, vers[ae]nd*, *geschickt, gesendet',
      'candidature, envo[iy]*, postul*, soumis*, depot',
      'solicitud, envi[oa]*, aplica*, inscripcion, candidatura',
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

// These three are tested on `getStageWords`.
export const APPLIED_HEADING = createExactPattern(
  'applied, (app(lication)? |cv |resume )?(sent|submitted), (application|form) filled( in| out)?',
  'beworben, (bewerbung )?((ab)?gesendet|(ver|abge)schickt|versendet|eingereicht)',
  'postulee?, (cv |candidature )?envoyee?',
  '(postul|aplic)ad[oa], (cv |solicitud )?enviad[oa]',
);
export const NON_STAGE_WORDS = createPhrasePattern(
  'status, result*, outcome, decision, feedback, prep*, follow*, needed, due, expired, selected',
  'references?, background, presentation, process, ^task$, offer (respon*|repl*|rejection)',
);
/** These can also describe a contact or a workplace. */
export const ROUND_OR_DETAIL = createExactPattern(
  '(tele)?phone, tech(nical)?, coding, final, on ?site, campus, hr, hiring manager, meeting, chat',
);

/** These two are tested on `getHeadingKey`. */
export const STATUS_HEADING =
  /status|stage|state|progress|response|(?:reply|heardback|answer|feedback)$|decision|phase|step$|outcome|result|^list$|^application$|stand$|antwort|ruckmeldung|statut|^etat|etape|reponse|retour|estado|etapa|fase|respuesta/;
export const OTHER_STATUS_HEADING =
  /next|prev|history|follow|referral|connection|outreach|contact|resume|cv|letter|visa|sponsor|link|url/;

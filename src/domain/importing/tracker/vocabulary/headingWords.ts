import { anywhere } from '@/utils/phrasePatterns';
import type { Field } from '../fields';

// Words that identify an unlisted heading. The lists are English, German, French and Spanish, and
// the first entry that matches wins.

/** For a column of dates. */
export const DATE_HEADING_WORDS: [Field | undefined, RegExp][] = [
  [
    undefined,
    anywhere('expected, open*, start*, posted, thank*, referral, message, e ?mail, outreach'),
  ],
  [
    'followUpDate',
    anywhere('follow ?up, remind*', 'nachfass*, nachfrage*', 'relance*', 'seguimiento'),
  ],
  ['deadline', anywhere('deadline, closing, expir*, last date', '*frist', 'limite', 'plazo')],
  ['rejectedDate', anywhere('reject*', 'absage*', 'refus*', 'rechaz*')],
  ['interviewDate', anywhere('interview*', '*gesprach*', 'entretien*', 'entrevista*')],
  [
    'statusDate',
    anywhere(
      'status, moved, respon*, repl*, heard, decision',
      'antwort*, ruckmeldung*',
      'statut, reponse, retour',
      'estado, respuesta',
    ),
  ],
  [
    'updatedDate',
    anywhere('updat*, modified, last action', 'aktualisier*', 'modifi*', 'actualiz*'),
  ],
  [
    'appliedDate',
    anywhere(
      'appl*, submi*',
      'bewerbung*, beworben, einreich*, versand*, *geschickt',
      'candidature, envoi, postul*',
      'solicitud, envio, aplica*, inscripcion',
    ),
  ],
  ['addedDate', anywhere('added, creat*, saved, found', 'erstell*', 'ajout*', 'registro')],
];

/** For any other column. */
export const ROLE_HEADING_WORDS: [Field | undefined, RegExp][] = [
  [
    undefined,
    anywhere(
      'contact, recruiter, manager, why, about, current, previous, resume, cv, e ?mail, type',
    ),
  ],
  [
    'title',
    anywhere('(title|role|position)( name| applied (for|to))?$', '*titel$', 'intitule', 'puesto$'),
  ],
  [
    'employer',
    anywhere(
      '(company|employer|organi[sz]ation)( names?| applied( to)?)?$',
      'firma$',
      'entreprises?$',
      'empresas?$',
    ),
  ],
];

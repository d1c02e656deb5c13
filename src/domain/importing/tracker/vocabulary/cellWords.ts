import type { Priority } from '@/types/application.types';
import { createPhrasePattern, createExactPattern } from '@/utils/phrasePatterns';

// The lists are English, German, French and Spanish.

export const YES =
  /^(?:y|yes|true|x|1(?:\.0)?|done|checked|ja|wahr|oui|vrai|s[ií]|verdadero|[✓✔✅☑√]\ufe0f?)\.?$/i;
export const NO = /^(?:n|no|not yet|fals[eo]|0(?:\.0)?|nein|falsch|non|faux|☐)\.?$/i;
export const CROSS = /^[✗✘✖❌×]\ufe0f?$/;

/**
 * Alone in a status cell, these may be said of the posting or of an attempt to send the application.
 * Accents are not folded here, because the French `Candidaté` has one meaning.
 */
export const AMBIGUOUS_STATUS = /^(?:candidate|failed|selected|successful)$/i;

/** Words around a date that add nothing to it. `mar` is absent, as it is also March. */
export const DATE_FILLER = createPhrasePattern(
  '(mon|tue|wed|thu|fri|sat|sun)*, at, on, utc',
  'dienstag, mittwoch, donnerstag, freitag, samstag, sonntag, mo, di, mi, do, fr, sa, so, am, um, den, uhr',
  'lun(di)?, mardi, mer(credi)?, jeu(di)?, ven(dredi)?, sam(edi)?, dim(anche)?, le, a',
  'lunes, martes, mie(rcoles)?, jue(ves)?, vie(rnes)?, sab(ado)?, dom(ingo)?, el, las?',
);

/** Under any stage's heading, these say that the stage was reached. */
export const STAGE_REACHED = createExactPattern(
  'yes .+, received',
  'ja .+, erhalten',
  'oui .+, recue?, obtenue?',
  'si .+, recibid[oa]',
);

export const INTERVIEW_REACHED = createExactPattern(
  '(schedul|book|invit|accept|complet|attend|pass|clear|fail|submitt)ed, complete, [1-9]',
  'geplant, vereinbart, eingeladen, erledigt, bestanden',
  '(prevu|planifie|passe|realise|fait)e?',
  '(programad|agendad|realizad|hech|superad)[oa]',
);

/** Under a stage's heading, `No offer` and `No reply` say only that the stage was not reached. */
export const STAGE_NOT_REACHED = createExactPattern('no *', 'keine? *', '(pas de|sans) *', 'sin *');

export const PRIORITY_NOUN = createPhrasePattern(
  'priority',
  'prio(ritat)?',
  'priorite',
  'prioridad',
);

/** A number is absent, as 1 is the top of some scales and the bottom of others. */
export const PRIORITY_WORDS: Record<Priority, RegExp> = {
  high: createExactPattern(
    '(very )?high(est)?, top, urgent, a',
    '(sehr )?hoch, hohe',
    'haute?, elevee?, forte',
    '(muy )?alt[oa]',
  ),
  medium: createExactPattern(
    'med(ium)?, mid, normal, moderate, b',
    'mittel, mittlere',
    'moyen(ne)?, normale',
    'medi[oa]',
  ),
  low: createExactPattern(
    '(very )?low(est)?, c',
    'niedrige?, geringe?',
    'bas(se)?, faible',
    'baj[oa]',
  ),
};

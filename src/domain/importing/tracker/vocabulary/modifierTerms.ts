import { createPrefixPattern } from '@/utils/phrasePatterns';

/** The status terms that have no meaning alone. */
export const MODIFIER_TERMS = {
  not: createPrefixPattern(
    'no longer, not?, never, nothing, without, w o, (did|do|have|has|was|wo)nt',
    'nichts?, nie, kein(e|en)?, ohne',
    'pas, non, sans, aucune?, jamais',
    'sin, nunca, sem, nao',
  ),
  yet: createPrefixPattern(
    'yet, so far, still',
    'noch, bisher',
    'encore, toujours, pour (le moment|instant)',
    'aun, todavia',
  ),
  before: createPrefixPattern('before, pre', 'vor', 'avant', 'antes'),
  elsewhere: createPrefixPattern(
    'elsewhere, (an)?other',
    'ander(e|es|weitig)',
    'ailleurs, autre',
    'otr[oa]',
  ),
  bySelf: createPrefixPattern(
    'by me, (by )?myself, self',
    'von mir, durch mich, selbst, eigene, meinerseits',
    'par moi, (de )?ma part',
    'por mi',
  ),
  /** Does not say who acted: `I rejected` and `I was rejected` have the same terms. */
  self: createPrefixPattern('i, me, my', 'ich, mir, mich', 'moi, jai', 'yo, mi'),
  employer: createPrefixPattern(
    'company, employer, they, them',
    'firma, unternehmen, arbeitgeber',
    'entreprise, employeur',
    'empresa',
  ),
  then: createPrefixPattern(
    'after, then, but, post, following',
    'nach, dann',
    'apres, puis',
    'tras, despues, luego',
  ),
  filler: createPrefixPattern(
    `an?, the, to, for, of, on, in, at, by, with, from, and, via, is, was, be, been, being, did, have, has, had, will, got,
     took, jobs?, roles?, position, posting, listing, vacancy, req(uisition)?, letter, form, status, stage, step, phase, process,
     next, first, second, third, fourth, one, two, three, last, initial, intro(ductory)?, hr, hm, recruiter, manager, team,
     video, virtual, online, person, behaviou?ral, scheduled, scheduling, booked, arranged, set up, requested, needed, upcoming,
     attended, extended, do, already, now, today, asap, due, successfully, external(ly)?, live, group, client,
     ats, workday, greenhouse, lever, ashby, made, verbal, written, conditional, auto(mated|matic)?, manual(ly)?, (e ?)?mail,
     (web)?site, page, portal, careers?, linked ?in, indeed, referral, outreach, direct(ly)?, cold, only, just,
     (day|week|month)s?, (high|low) priority, [0-9]+(st|nd|rd|th|er|ere|eme|e|a|o)?`,
    `der, die, das, dem, ein(e|em)?, am, im, auf, von, vom, mit, per, durch, uber, habe?, hat, wurde, mehr, leider, stelle, *anzeige,
     (erste|zweite|dritte)[rsn]?, telefonische?s?, mundliche?, schriftliche?, vereinbart, gefuhrt, absolviert, steht an`,
    `en ligne, le, la, un, une, de, du, en, par, avec, au, bien, deja, poste, annonce, recrutement, spontanee, premier, deuxieme, rh,
     telephonique, technique, visio, venir, automatique, (prevu|planifie|programme|obtenu|passe|fixe|realise|effectue)e?`,
    `el, al, del, una, por, con, ya, fui, fue, hubo, puesto, vacante, proceso, correo, primera, segunda, inicial, fase, (telefonic|tecnic|automatic)[oa],
     presencial, rrhh, espontanea, (programad|agendad|realizad)[oa]`,
  ),
};

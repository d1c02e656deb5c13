import { createExactPattern } from '@/utils/phrasePatterns';

// Whole lines of a web page that are not part of its advert. The lists are English, German, French
// and Spanish.

/** Buttons, links and labels. One of them ends a list. */
export const PAGE_CONTROL = createExactPattern(
  `(show|see|read|view|load|learn) (more|less|all)( [a-z]+)?, (easy |quick )?apply( now| here| today| online)?,
   apply (for|to|on|with) ~ [a-z]+, (save|share|report|print|email)( ~ (job|position|vacancy|page|ad|role))?,
   share (on|via|this)( [a-z]+)?, back to ~ [a-z]+, skip to ~ [a-z]+, (sign|log) ?(in|up)( (to|with) ~ ~ [a-z]+)?, am i ~ ~ [a-z]+, (use ai|see) ~ how you ~ [a-z]+, join now, follow us( on)?,
   (create|set)( an?)?( job)? alert, refer a friend, seniority level, job function, industries, (date )?posted( on)?,
   (job|req*) (id|ref*|number|category), terms (of|and) [a-z]+, cookies? ~ (policy|settings|preferences), site ?map`,
  '(mehr|weniger) (anzeigen|lesen|erfahren), (jetzt |online |hier )+bewerben, (job )?(merken|speichern|teilen|drucken|melden), zuruck( ~ [a-z]+)?, anmelden, impressum, datenschutz*, karrierestufe',
  `(voir|afficher|lire|en savoir) (plus|moins|la suite), (je )?postuler?( ~ [a-z]+)?, (partager|sauvegarder|signaler|imprimer)( (cette |l')offre)?,
   retour, se connecter, mentions legales, niveau hierarchique`,
  '(ver|mostrar|leer) (mas|menos), (inscrib|postul|solicitar)*( ahora| (a|en) esta oferta| empleo)?, (compartir|guardar|denunciar)( oferta| empleo)?, volver, iniciar sesion, aviso legal, nivel de antiguedad',
);

/** What follows these is about other jobs, or is the application form or a consent panel. */
export const ADVERT_END = createExactPattern(
  `(similar|related|recommended|other|more|latest|featured) (jobs?|roles|vacancies|positions|openings|searches)( ~ [a-z]+)?,
   people also viewed, you (may|might) also (like|be interested in), jobs you (may|might) like, first name, submit (your )?application,
   privacy preference cent(er|re), manage consent preferences( ~ [a-z]+)?`,
  '(ahnliche|weitere) (jobs|stellen*), diese jobs ~ ~ interessieren, vorname',
  "(offres|emplois|annonces) ~ similaires, (d')?autres offres, ces offres ~ interesser, prenom",
  '(ofertas|empleos|trabajos) ~ (similares|relacionad[oa]s), otras ofertas',
);

import { compileWords } from './patterns';

/** Work that needs a licence. Its course or its job title implies one. */
export const LICENSED_WORK = compileWords`nurse midwife pharmacist *therapist paramedic radiographer dentist physician
  solicitor attorney driver forklift counterbalance carretill*`;

export const CERTIFICATE_NAME =
  /^\w+[A-Z]|\b(?:Associate|Professional|Expert|Specialist|Practitioner)(?:,|$)/;

/** A course with such a title certifies nobody. */
export const INTRODUCTION = compileWords`intro* initiation iniciacion einfuhrung *grundlagen* fundamentals basics bases essentials foundations
  taster awareness`;

/** Says that study is not complete, or only prepares for an examination. */
export const UNFINISHED_STUDY = compileWords`part(ly|ially)?.(qualified|completed|1|i) studying towards? in.progress ongoing
  pursuing finalist expected pending not.(yet|completed|finished) incomplet* unfinished coursework withdrew prep
  preparing.for exam.prep* preparation.(course|au) ohne.abschluss abgebrochen vorbereitungskurs en.cours en.curso
  inacheve* cursando sin.(finalizar|terminar)`;

export const STUDENT = compileWords`stud(?:ent|ies|ied|ium|iere)* candidate completing es?tudi*`;

/** The terms that a record of education holds if its heading has the given form. */
export const EDUCATION_TERMS = Object.entries({
  course: /./,
  qualification: /./,
  graduate: /^(?!A[ -][Ll]evel|GCSE)/,
  degree: /^(?!Cert|Diploma|HN).*(?:Universi|[Hh]ochschule|\b(?:FH|TU)\b)/,
  'associate degree': /^(?:A\.?[AS]\b|Associate)/,
  bachelor: /^(?:B\.?(?!TS|TEC|EP|AC|P\b)[A-Z]|[Ll]icence)/,
  masters: /^M\.?[A-Z]/,
  beng: /^Bachelor of Engineering/,
  meng: /^Master of Engineering/,
  'bac pro': /^Bac [Pp]rofessionnel/,
  'first class': /, (?:First|1st)\b[^,]*$/i,
});

/** Starts a phrase about another event than the words before it. */
export const EVENT_BOUNDARY = compileWords`after before following having then where who whose with nach bevor mit
  apres avant avec tras antes donde con`;

export const MOVE = /\bfrom \D+ (?:in)?to$/;
export const RANGE_END = /^ ?(?:[–—-]|to|until|bis|à|a) ?(?:\p{L}+\.? )?\d/u;
export const BEGINNING = compileWords`enrol* began begann commence empece inicie`;
export const CURRENT_JOB =
  /\b(?:(?:this|current|in) (?:role|post|position)|en poste|puesto actual)\b/;

/** The text between two items of a list. */
export const LIST_LINK =
  /^(?:,|-?,? (?:and|und|sowie|et|y|e)) (?:en |de |d['’]|à l['’]|à la |au )?$/;
export const ITEM_START = /^[”“"]?(?:,|,? (?:and|und|sowie|et|y|e)) /;
export const CLAIM_BOUNDARY = /[,;:] | (?:with|plus|is|are) | \([BM](?:\.?[A-Z]|achelor|aster)/;

/** Makes a qualification of the word before it, as in "dbt (certified)". */
export const SUFFIXED_CUE =
  /^(?:-| \()(?:(?:[cz]erti|quali)fi(?!cat)|licensed|accredited|registered|gepr)/i;

/** A date after one of these is that of a qualification. */
export const ACQUISITION = compileWords`completed finishing earned passed obtained attained undertook 
  absolvier* abgeschlossen* erwarb obtenue? obtuve obtenid[oa] cursado`;

export const PARTICIPLE = compileWords`*ed *ifiee? formee? diplomee? habilitee? *ad[oa] gelernt* ausgebildet* *iert*`;
export const SPECIALISM = compileWords`option parcours specialite minor concentration especialidad mencion fachrichtung nebenfach`;

/** Changes no qualification that it is added to. */
export const FILLER = compileWords`*ally fully newly full valid active additional extra further later formal online
  introductory vocational primary trade holder praxis major status level section class category cat option note mention niveau
  nivel abgeschlossen* absolviert* berufs aufstiegs zusatz grund basis lehre? pre read complementa* suivie? tengo ciclo`;

/** A broad field, and the form of the records that belong to it. */
export const BROAD_FIELDS = [
  [compileWords`engineering`, /Eng|Tech\b/],
  [compileWords`business`, /\b[BM]BA\b|B\.?Com/],
  [compileWords`sciences? life`, /Bio|Chem|Physics/],
  [compileWords`french franz* franc[ae]i?s`, /D[AE]LF|TCF/],
  [compileWords`english englisch anglais ingles`, /TOE|IELTS|Cambridge/],
  [compileWords`kaufmannisch*`, /[Kk]auf(?:mann|frau)/],
] as const;

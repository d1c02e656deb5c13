import { compileLeadIns, compileLeadOuts, compilePhrases, compileWords } from './patterns';

export const BEFORE_CUE = {
  role: compileLeadIns`as an?, als`,
  held: compileLeadIns`(with|my|mit|mein*|avec|mon|con|mi)( an?| eine[mr]?| un[ea]?)?, and an?`,
  notHeld: compileLeadIns`(not|no|without|kein*|pas|sans|sin) …, (willing|plans?|intends?|hopes?|happy) to …,
    (taught|teach|teaches|teaching|tutored|delivered|issued|marked)( an?)?`,
  /** The adjective describes something else, as in "reported to a chartered engineer". */
  otherPerson: compileLeadIns`(to|with|under|by|for|of|at|in|alongside|assist~|support~|shadow~) an?,
    (in|mit|von|fur|bei) eine[mnr]?`,
  listItem: /(?:^ ?|\b(?:and|as well as|plus|und|sowie|et|y))(?: ?an?)?$/,
};

export const HOLDER = compileWords`holder member designated`;
export const FOR_WORKPLACE = compileLeadOuts`(for|de) (site|plant|company|business|agency|firm|etablissement|empresa)`;

export const HOLDING_VERB = compileWords`holds? holding holder earn~ complet(?:ed|ing) pass(?:ed|ing) gained obtain~
  attained achieved awarded attended undertook finished valid pursuing studying absolvier* abgeschlossen* erwarb
  besitze inhaber* titulaire obtenue? detiens detenteur suivi reussi possede poseo obtuve obtenid[oa] complete
  completado cursado curse`;

export const LEARNER = compileWords`students pupils trainees apprentices learners candidates graduates colleagues
  staff classes interns starters auszubildenden? azubis? studierenden? studenten schulern? lehrlingen? alternante?s
  apprentie?s stagiaires eleves etudiante?s alumn[oa]s estudiantes aprendices becari[oa]s`;

/** Describes a person, as "certified", "geprüfte", "diplômée" and "titulado" do. */
export const PARTICIPLE = /..(?:ed|ée?|ad[oa]|(?:iert|lernt|ldet|prüft|kannt)e[mnr]?|ziert)$/;
export const SUBJECT_LINK = compileWords`in of on as als zu[mr] im fur en de du d au sobre`;

/** Stands beside a qualification without being its subject. */
export const NOT_A_SUBJECT = compileWords`.{3,}(?:ed|ly|ful|ous) (?!automot)*ive university college school full clean
  valid formal online short first second dual double trade industry state board national uk us eu class category cat
  grade hours? years? weeks? refresher safety additional further ongoing annual enthusiastic analytical numerate
  reliable diligent *working date holder humanities stem technical vocational staatlich* kaufmannisch* eidg*
  erfolgreich* berufsbegleitend* *jahrig* fach berufs hochschul zusatz klasse poche etat niveau categorie heures nivel
  horas oficial universitari[oa]`;

/** Makes another qualification of the one that it stands beside. */
export const LEVEL =
  /^(?:\d{1,3}|I{2,3}|IV|[B-E]|Foundation|Practitioner|Associate|Professional|Advanced|Expert|Higher|Instructor)$/;

export const LEVEL_NOUN = compileWords`levels? class cat categor* klassen? stufe niveau nivel`;

/** Work that needs a licence. Its course or its job title implies one. */
export const LICENSED_WORK = compileWords`nurse midwife pharmacist *therapist paramedic radiographer dentist physician
  solicitor attorney driver registration forklift counterbalance carretill*`;

/** Says that study is not complete, or only prepares for an examination. */
export const UNFINISHED_STUDY = compilePhrases`part(ly|ially)? (qualified|completed), studying, towards?, in progress,
  ongoing, pursuing, finalist, expected, pending, not (yet|completed|finished), incomplet*, unfinished, coursework,
  withdrew, prep, exam prep*, preparing for, preparat* (course|au), ohne abschluss, abgebrochen, vorbereitungskurs,
  en (cours|curso), inacheve*, cursando, sin (finalizar|terminar)`;

export const STUDENT = compileWords`stud(?:ent|ies|ied|ium|iere)* candidate completing es?tudi*`;

/** The terms that a record of education holds if its heading has the given form. */
export const EDUCATION_TERMS = Object.entries({
  apprenticeship: /./,
  qualification: /./,
  graduate: /^(?!A[ -][Ll]evel|GCSE)/,
  degree: /^(?!Cert|Diploma|HN).*(?:Universi|[Hh]ochschule|\b(?:FH|TU)\b)/,
  'associate degree': /^(?:A\.?[AS]\b|Associate)/,
  bachelor: /^(?:B\.?(?!TS|TEC|EP|AC|P\b)[A-Z]|[Ll]icence|[Gg]rado(?! [MmSs]))/,
  masters: /^(?:M\.?[A-Z]|LL\.?M|[Mm][aá]ster)/,
  msc: /^M\.?S\b/,
  'first class': /, (?:First|1st)\b[^,]*$/i,
});

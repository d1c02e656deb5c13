import { compileWords, joinLists } from './patterns';

/** Can be added to a name without changing it. */
export const LEGAL_FORM = compileWords`ltd limited plc llp llc inc corp corporation co company group pvt private pty gmbh ag
  kg ev sa sas sarl sl groupe grupo`;

export const VENDOR = compileWords`microsoft ms amazon adobe apache`;

/** Work that needs a licence. Its course or its job title implies one. */
export const LICENSED_WORK = compileWords`nurse midwife pharmacist *therapist paramedic radiographer dentist physician
  solicitor attorney driver forklift counterbalance carretill*`;

/** A course with such a title certifies nobody. */
export const INTRODUCTION = compileWords`intro* initiation iniciacion einfuhrung *grundlagen basics bases essentials foundations
  taster awareness`;

/** Says that study is not complete, or only prepares for an examination. */
export const UNFINISHED_STUDY = compileWords`part(ly|ially)?.(qualified|completed) studying towards? in.progress ongoing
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
  'first class': /, (?:First|1st)\b[^,]*$/i,
});

/** Starts a phrase about another event than the words before it. */
export const EVENT_BOUNDARY = compileWords`after before following having then where who whose with nach bevor mit
  apres avant avec tras antes donde con`;

export const CURRENT_JOB =
  /\b(?:(?:this|current|in) (?:role|post|position)|en poste|puesto actual)\b/;
/** Ends the text before an employer's name. */
export const EMPLOYER_LEAD_IN = joinLists(
  /\b(?:work(?:s|ed|ing)|employed|interned|served|years|stint|role) (?:at|for|by) $/,
  /\b(?:formerly|previously|currently|employed|career|service|time) (?:at|with) $/,
  /\b(?:(?:staff|payroll|employee) of(?: the)?|joined|ex-?|my employer) $/,
  /\b(?:(?:mein\w*|beim)(?: \w+)? arbeitgeber|der firma|chez|mon employeur|mi empleador) $/,
);
export const STAFF_MEMBER = compileWords`alum alumna alumnus veteran employee staffer`;
export const THIRD_PARTY_ROLE = compileWords`owned backed funded sponsored operated supplied supplier subcontractor`;
export const HOLDER = compileWords`hold~ holder valid titulaire detent* inhaber* besitze poseo`;
export const EXPERIENCE = compileWords`experien* *erfahrung*`;
export const TOOL_LINK = compileWords`with mit avec con`;

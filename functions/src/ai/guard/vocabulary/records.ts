// Words that announce an employer, a date or a qualification, in English, German, French and Spanish.
import { createWordPattern } from './createWordPattern';

export const LEGAL_FORM = createWordPattern(`
  ltd limited inc llc llp plc corp corporation co private pvt pty gmbh ag kg se sa sas sarl sl`);

/** Can be added to a name without changing it, as in "Microsoft Excel" and "Northwind Ltd". */
export const OPTIONAL_NAME_PART = createWordPattern(`microsoft adobe ltd limited inc gmbh`);

export const ORGANISATION_NOUN = createWordPattern(`
  group holdings partners associates bank hospital infirmary clinic trust council university college
  school academy institute foundation airlines airways consulting company industries technologies
  solutions international foods energy logistics motors insurance capital healthcare pharma* hotel(?:e?s)?
  stores cent(?:re|er) corps army navy regiment ministry authority
  gruppe *klinik(?:um)? *krankenhaus universitat hochschule groupe banque hopital clinique universite ecole
  grupo banco clinica universidad colegio`);

/** Makes the name before it an employer's or a school's, as in "Accenture consultant". */
export const AFFILIATION = createWordPattern(`
  consultant employee intern staff alum* veteran educated trained hired employed recruited
  group chain franchise branch store shop restaurant office plant site account contract`);

/** Capitalised out of habit, and never an employer. */
export const DEPARTMENT = createWordPattern(`
  finance marketing sales operations human resources legal product engineering procurement compliance
  payroll accounts customer services? success support board executive leadership teams? department
  committee head office directors? quarterly business reviews? christmas easter black friday
  english spanish french german degree .{6,}ung(?:en)?`);

/** Matches the folded words before a name, less articles, if they present it as an employer. */
export const EMPLOYER_LEAD_IN = new RegExp(
  `(?:^| )(?:${[
    '(?<!(?:skilled|good|adept|expert|proficient|strong|capable|experienced) )at',
    'ex|former|formerly|joined|joining|rejoined|left|leaving',
    '(?:university|college|institute|bank|universidad|universite) (?:of|de)',
    '(?:experience|background|graduated?|degree|who moved|i moved|came) from',
    '(?:employed|hired|recruited|contracted|engaged) (?:by|with|to)',
    '(?:seconded|secondment|consultant|adviser|advisor) to|on behalf of|partnership with|roles? in',
    '(?:work|works|worked|working|taught|consulted|consulting|interned|freelanced|volunteered) for',
    '(?:career|role|roles|post|internship|placement|stint|tenure|interned|apprenticed|previously|formerly) with',
    '(?:clients|employers|companies|brands|firms|accounts) (?:including|include|like|such as)',
    'chez|au sein (?:de|d|du)|rejoint|ehemalig\\w*',
    '(?:tatig|tatigkeit|zuvor|davor|zuletzt|stationen|praktikum|jahre|jahren|arbeite|arbeitete|ich) beim?',
    '(?:trabaj\\w+|practicas|anteriormente|antes|etapa) (?:en|para)',
  ].join('|')})$`,
);

/** Like `EMPLOYER_LEAD_IN`, for the words that rule out a client, a partner or a school. */
export const WORKPLACE_LEAD_IN = new RegExp(
  `(?:^| )(?:${[
    'ex|former|formerly|joined|rejoint|ehemalig\\w*',
    '(?:work\\w*|taught|experience|career|roles?|previously|formerly|in house|staff) at',
    '(?:employ\\w+|hired) (?:at|by|of|with)',
    '(?:ancien|ancienne|salariee?|\\w*emplead[oa]) (?:de|d|du|del)',
    '(?:\\w*erfahrung|tatig|tatigkeit|stationen|arbeitete?) beim?',
    'trabaj[eo] en',
  ].join('|')})$`,
);

/** Like `EMPLOYER_LEAD_IN`, for the words that present a name as the writer's school. */
export const SCHOOL_LEAD_IN =
  /(?:^| )(?:(?:graduat|alumn)\w+ (?:of|from)|degree from|(?:studied|educated) at|diplomee? (?:de|du)|(?:titul|gradu)ad[oa] por)$/;

/** Matches the folded words before a name in the evidence if the writer may have worked there. */
export const LOCATION_LEAD_IN = new RegExp(
  `^$|(?:^| )(?:${[
    'at|in|within|beim?|im|am|chez|au|dans|en',
    '(?:work|volunteer|contract|placement|intern|second)(?:ed|ing|ment|ship)? (?:for|with|to)',
    '(?:servicio|departamento|area|unidad) de',
  ].join('|')})$`,
);

/** Matches the folded text before a name if it tells a step of a career, as "started out with" does. */
export const CAREER_LEAD_IN = new RegExp(
  `\\b(?:${[
    '(?:years?|months|spell|stint|career|started|began|moved|came|served|contracted|trained|training|\\w+erly|previously)(?: out| up| spent)? (?:with|from|through|under|to)(?: the)?',
    '(?:\\w+erly|previously) of(?: the)?',
    '(?:dienst|wechselte|wechsel) (?:der|des|von|zu)',
    '(?:passee?s?|formee?|debute|carriere|ans) (?:a|au|par)(?: l[ae]| l.)?',
    '(?:paso|incorpor\\w+|uni|unio|formad[oa]) (?:por|a|al)(?: el| la)?',
  ].join('|')}) ?$`,
);

export const START_LEAD_IN = createWordPattern(
  `since joined joining started began seit ab depuis rejoint desde incorpore`,
);

export const END_LEAD_IN = createWordPattern(`until left graduated graduating bis jusqu hasta`);

/** Each entry is one degree level or distinction, however it is written. */
export const AWARD_CLASSES = [
  `phd dphil doctorate doctoral doktor* promoviert* doctorat doctorado`,
  `msc meng mres mphil llm msn masters master(?:abschluss|studium|grad)* mastere maestria`,
  `mba`,
  `jd`,
  `alevels *abitur`,
  `bsc ba bs bsn beng bba llb bachelor* licenciatura licenciad[oa] grado`,
  `postgraduate pgdip pgcert pgce posgrado postgrado`,
  `hons honours honors`,
  `distinction laude valedictorian auszeichnung sobresaliente`,
].map(createWordPattern);

/** Says that the adjacent words name a course of study. */
export const DEGREE_WORD = createWordPattern(`
  degree degrees graduate graduated studied majored minor *abschluss *studium studiert* absolvent* diplomee? diplomad[oa]
  titulad[oa]
  graduad[oa] titulo titulacion`);

/** Says that the adjacent words name a certificate, a licence or a course. */
export const CREDENTIAL_WORD = createWordPattern(`
  certified certificate* certification* licen[sc]e[ds]? licensure registered chartered accredited
  accreditation qualified qualification* credential* diploma? belt ticketed course courses apprenticeship bootcamp
  *zertifi* gepruft(?:e|er|en) examiniert* gelernte* ausgebildete* *fuhrerschein *weiterbildung
  *fortbildung meister* (?!haus)*meister(?:in)?
  certifiee?s? certificat habilitation* habilitee? agreee? brevet permis
  certificad[oa]s? certificacion* colegiad[oa] acreditad[oa] carnet? curso cursos`);

/** Before the writer's own job title, these words need only some qualification. */
export const TRAINED = createWordPattern(
  `qualified licensed registered examiniert* gelernte* ausgebildete*`,
);

/** A claim with one of these words needs a record with a word of the same group. */
export const PROTECTED_TITLES = [
  `chartered`,
  `diploma?`,
  `belt`,
  `*meister*`,
  `licen* regist* permit rn cdl`,
].map(createWordPattern);

/** A course with one of these words supports a claim only if the claim has one too. */
export const INTRODUCTORY_COURSE = createWordPattern(
  `intro* fundamentals basics beginner* courses? *grundlagen initiation cursos?`,
);

/** Like `INTRODUCTORY_COURSE`, for study that is not complete, as in "part-qualified". */
export const UNFINISHED_STUDY = createWordPattern(
  `part partly studying towards? progress ongoing pursuing candidate finalist`,
);

/** People whom the writer teaches. A qualification beside them is theirs. */
export const LEARNER = createWordPattern(`
  students pupils trainees apprentices learners candidates
  auszubildenden? azubis? studierenden? schulern?
  alternante?s? apprentie?s? stagiaires? eleves etudiants
  alumnos estudiantes aprendices`);

/** Credentials that are written without any word that announces them. */
export const CREDENTIAL_NAME = createWordPattern(`
  hnc hnd nvq btec ilm cmi pmp rn lpn cna emt capm prince2 itil csm psm cpa cfa cma acca aca cima aat cipd cips shrm phr cissp cisa cism ccna
  ccnp cka comptia nebosh iosh cscs smsts cdl qts celta tefl bls acls pals ccrn tncc toefl toeic ielts
  ceng ieng pharmd psyd msw lcsw npq.{1,3} [mf]cim
  delf dalf dele caces bts dut dcg dscg`);

import { wordSet } from '../../fit/stopWords';

/** Words that say a person holds a credential, as in `certified welder`. */
export const HOLDER_WORDS = wordSet(`
  certified certificated chartered licensed licenced registered accredited qualified credentialed
  cleared`);

/** Words for the credential itself, as in `forklift licence`. */
export const CREDENTIAL_NOUNS = wordSet(`
  certificate certificates certification certifications cert licence licences license licenses
  licensure registration accreditation qualification qualifications credential credentials diploma
  diplomas belt charter charterholder chartership fellowship designation clearance apprenticeship
  bootcamp nanodegree course permit`);

/** These name a credential only beside a name: `CSCS card`, `member of RICS`. */
export const NAMED_CREDENTIAL_NOUNS = wordSet(`
  card ticket member membership fellow registration clearance belt charter licences licenses award
  endorsement endorsements`);

/** What marks a course as a first taste, which certifies nobody. */
export const INTRODUCTORY_WORDS = wordSet(`
  introduction intro introductory basics beginner beginners awareness prep preparation overview`);

/** Words around a credential that are no part of its name. */
export const CREDENTIAL_FILLER = wordSet(`
  valid current active full fully clean newly relevant recognised recognized professional industry
  formal online short recent holds hold holding held holder earned earning gained gaining obtained
  completed completing achieved awarded received passed took renewed maintained maintains maintain
  keeps kept brings bringing combines combining hons honours honors degree level state status
  training university college date strong solid trade band score exam preparation provider`);

/** Abbreviations that are a credential wherever they stand. Others are known by their context. */
export const CREDENTIAL_ABBREVIATIONS = wordSet(`
  pmp capm prince2 csm psm cspo itil cpa cfa cma acca aca cima aat cipd cips cipfa frm cfp shrm
  phr sphr cissp cism cisa ceh oscp ccna ccnp ccie mcse mcsa rhce cka ckad comptia rn rgn rmn lpn
  lvn cna aprn crna ccrn cen emt acls bls pals atls tncc nrp lcsw qts qtls celta tefl tesol nebosh
  iosh cscs smsts sssts ipaf pasma cdl ceng mrics riba ielts toefl gcse gcses nvq btec ged cpim`);

const SUBJECTS = wordSet(`
  law medicine nursing midwifery pharmacy engineering science sciences chemistry history geography
  philosophy business finance accounting accountancy marketing management administration education
  computing architecture journalism literature music art arts design hospitality health maths math
  biology communication communications commerce studies statistics`);

export function isSubject(key: string): boolean {
  return SUBJECTS.has(key) || /...(?:ics|ology)$/.test(key);
}

/** Verbs whose object, when it is a name, is a qualification. */
export const EARNING_VERBS = wordSet(`
  holds hold holding earned gained obtained completed passed achieved awarded studied`);

/** What a credential lets its holder be called, where its letters do not spell that out. */
export const STANDINGS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    pgce: 'postgraduate certificate education qualified teacher',
    qts: 'qualified teacher status',
    rn: 'registered nurse',
    rgn: 'registered general nurse',
    rmn: 'registered mental health nurse',
    lpn: 'licensed practical nurse',
    cna: 'certified nursing assistant',
    aca: 'chartered accountant',
    acca: 'chartered certified accountant',
    cima: 'chartered management accountant',
    cpa: 'licensed certified public accountant',
    ceng: 'chartered engineer',
    mrics: 'chartered surveyor',
    pmp: 'certified project management professional',
    cdl: 'commercial driving licence',
  }),
);

/** Titles that nobody may take without the qualification. */
export const PROTECTED_TITLES = wordSet(`
  prescriber midwife paramedic pharmacist physician surgeon dentist dietitian radiographer
  psychologist solicitor barrister attorney actuary notary`);

/** A word in the name of a vendor's certificate: `Contoso Desktop Specialist`. */
export const CERTIFICATE_TIERS = wordSet('specialist associate professional practitioner expert');

/** Roles in which `qualified` asserts a credential, and not only experience of the job. */
export const EXAMINED_ROLES = wordSet('accountant auditor surveyor engineer teacher nurse');

/** Words that a list of courses uses in its headings and annotations. */
export const ENTRY_FILLER = wordSet(`
  courses coursework development learning education continuing continuous additional selected key trained
  issued graduated graduate expected progress class`);

/**
 * Credential nouns that also name things handled at work: `software licence`,
 * `lead qualification`.
 */
export const AMBIGUOUS_CREDENTIAL_NOUNS = wordSet(`
  certificate certificates licence license permit course qualification accreditation credentials`);

/** Words that state possession of a credential. */
export const POSSESSION_WORDS = wordSet(`
  with has have hold holds holding held holder earned gained obtained completed completing achieved
  awarded received passed took renewed valid current clean full backed plus`);

import { fold } from '@/utils/text';
import { wordSet } from '@/domain/fit/stopWords';

const TITLES =
  wordSet(`accountant actuary adjuster administrator adviser advisor advocate agent aide
  ambassador analyst animator apprentice architect artist assembler assessor assistant associate asst
  attendant attorney auditor author avp babysitter baker banker barista barrister bartender
  bookkeeper broker builder buyer captain caregiver carer caretaker carpenter cashier ceo cfo chair
  chairman chairperson chef chemist chief cio cleaner clerk clinician cmo cna coach cofounder
  commander concierge consultant contractor contributor controller coo cook coordinator copywriter
  correspondent counsel counsellor counselor courier creator cto curator dba dean dentist designer
  dev developer dietitian director dispatcher doctor driver economist editor educator electrician
  employee engineer estimator examiner executive expert facilitator fellow firefighter fitter foreman founder
  freelancer gardener generalist grader guard guide hairdresser handler head helper host hostess
  housekeeper hygienist illustrator inspector installer instructor intern internship interpreter
  investigator janitor joiner journalist laborer labourer lawyer lead leader lecturer liaison
  librarian lieutenant lifeguard lpn machinist maintainer manager marketer master mechanic member
  mentor merchandiser midwife nanny nurse officer operative operator organiser organizer owner
  packer painter paralegal paramedic partner pharmacist photographer physician physicist picker pilot
  planner plumber porter postdoc practitioner president principal producer professor programmer
  receptionist recruiter registrar rep reporter representative researcher resident rn salesperson
  scientist sde secretary sergeant server solicitor specialist sre statistician steward strategist
  student stylist superintendent supervisor surgeon surveyor svp swe teacher technician teller tester
  trader trainee trainer translator treasurer trustee tutor underwriter volunteer vp waiter waitress
  webmaster welder worker writer archivist barber bellman bricklayer busser butcher caddie canvasser
  caterer conductor crew deckhand dishwasher draughtsman drafter florist geologist greeter groundskeeper
  handyman landscaper mason mover optician optometrist orderly phlebotomist plasterer postman
  proofreader radiographer ranger realtor reviewer roofer runner scribe soldier sonographer stocker
  scholar staff visitor storekeeper tailor typist usher valet videographer warden analista analyste assistante chargee desarrollador developpeur
  admin participant homemaker parent mom mum dad actor actress aesthetician announcer appraiser arborist artisan barback barman barmaid beautician
  biller boilermaker cabinetmaker cadet chaplain chauffeur checker choreographer coder collector
  companion composer constable corporal custodian decorator demonstrator detailer detective
  dispenser doula draftsman emt esthetician expeditor fabricator farmer farmhand finisher fundraiser
  glazier groomer hand hairstylist hca interviewer invigilator keeper lineman loader locksmith lvn
  maid maker masseur minister moderator musician negotiator paraprofessional pastor performer
  pipefitter preceptor preparer presenter processor proctor promoter proprietor referee rigger salesman
  saleswoman scaffolder scheduler seamstress seller shopper sitter sommelier sorter stewardess
  storeman ta telemarketer tiler transcriptionist umpire veterinarian washer waitstaff warehouseman
  directeur gerente ingeniero praktikant praktikum responsable stagiaire werkstudent`);
const TITLE_ENDING =
  /(?:ologist|therapist|strator|ician|ographer|(?:entwickler|berater|leiter|ingenieur|arbeiter|referent)(?:in|e)?)$/;
const RANKS = wordSet('senior junior sr jr deputy acting interim graduate temporary ii iii');

const LEGAL_FORMS = wordSet(`inc incorporated ltd limited llc llp lp plc corp corporation co company
  gmbh ag kg sa sas sarl srl spa bv nv ab oy pte pty pvt bhd`);
const ORGANISATIONS = wordSet(`agency airport alliance bakery federation supermarket takeaway
  airlines airways army associates association authority bank
  bureau cafe capital center centre charity church clinic club commission consultancy consultants
  consulting council county district enterprises foundation government group accountRecords hospital hotel
  industries infotech international lab laboratories laboratory labs library ministry motors museum
  navy nhs partners pharmacy restaurant services society solutions stores studio studios systems
  technologies trust ventures bistro brewery brothers casino diner grill healthcare homes hospice hotels
  inn kitchens lodge market mart nursery pizza pizzeria pub realty resort salon schools tavern
  theater theatre township`);
const SCHOOL =
  /\b(?:univ(?:ersi\w+)?|colleges?|school|institut[eo]?|academy|poly?techni\w+|politecnico|conservato\w+|seminary|\w*schule|ecole|escuela|lycee|gymnasium|vidyalaya|sixth form|secondary$|[in]?iit|nit|mit|uc|ucla?|eth|tu)\b/;
const DEPARTMENTS = wordSet(`accounting accounts analytics audit backend business communications
  compliance customer data design development digital engineering finance frontend growth hr human
  infrastructure it learning legal logistics machine management marketing mobile operations payments
  people planning platform procurement product quality relations research resources risk sales
  science security software strategy success support tax team technology web and
  advisory assurance banking clinical cloud corporate department division emergency financial
  icu industry practice regulatory services unit administration housekeeping maintenance reception retail returns service warehouse entry`);

function wordsIn(text: string): string[] {
  return (
    fold(text)
      .replaceAll('.', '')
      .match(/\p{L}+/gu) ?? []
  );
}

function isTitleWord(word: string): boolean {
  return TITLES.has(word) || TITLE_ENDING.test(word);
}

export function namesJob(text: string): boolean {
  return wordsIn(text).some(isTitleWord);
}

export function namesSchool(text: string): boolean {
  return SCHOOL.test(fold(text));
}

export function namesOrganisation(text: string): boolean {
  const isTelling = (word: string): boolean => LEGAL_FORMS.has(word) || ORGANISATIONS.has(word);
  return wordsIn(text.replace(/\bco-/gi, '')).some(isTelling) || namesSchool(text);
}

export function isLegalForm(text: string): boolean {
  const words = wordsIn(text);
  const isStateCode = /^(CO|NV|AB|SA)$/.test(text);
  return words.length > 0 && !isStateCode && words.every((word) => LEGAL_FORMS.has(word));
}

export function isDepartment(text: string): boolean {
  return wordsIn(text).every((word) => DEPARTMENTS.has(word));
}

/** Returns a positive score if `text` reads as a job title, and a negative one for an employer. */
export function scoreTitle(text: string): number {
  // The last word before a preposition or a bracket decides: "Bank Manager", but "Head Start Trust".
  const [mainPhrase = ''] = text.split(/ (?:of|for|in|[-–—]) |[,(]/i, 1);
  const noun = wordsIn(mainPhrase).at(-1) ?? '';
  const words = wordsIn(text);
  const hasRankOrDepartment = words.some((word) => RANKS.has(word)) || isDepartment(text);
  return (
    3 * (Number(isTitleWord(noun)) - Number(namesOrganisation(noun))) +
    2 * Number(words.some(isTitleWord)) +
    Number(hasRankOrDepartment) -
    Number(namesOrganisation(text))
  );
}

/** True if the main noun of `text` is a known job title. */
export function isJobTitle(text: string): boolean {
  return scoreTitle(text) > 2;
}

import { wordSet } from '../../fit/stopWords';

/** Endings that can come and go without making it another organisation. */
export const LEGAL_SUFFIXES = wordSet(`
  ltd limited inc incorporated llc llp lp plc corp corporation co company gmbh ag kg sa sas sarl
  sl srl spa bv nv ab oy pty pvt private pte sdn bhd ltda cic`);

/** Words that make a capitalised phrase the name of an organisation. */
export const ORGANISATION_WORDS = wordSet(`
  ltd limited inc llc llp plc corp corporation company gmbh group accountRecords partners associates
  consulting bank hospital infirmary clinic hospice trust university college school academy
  institute polytechnic council agency ministry authority foundation society association labs
  laboratories industries technologies enterprises ventures airlines airways motors hotel hotels
  studios army navy police corps`);

/** What a name stands before when it is somebody's workplace: `the Contoso team`. */
export const WORKPLACE_NOUNS = wordSet(`
  team teams office offices store stores branch branches shop ward hospital clinic restaurant hotel
  warehouse depot factory plant site headquarters hq division subsidiary department franchise
  internship placement secondment scheme career tenure role job`);

/** Verbs whose object is an employer. */
export const JOINING_VERBS = wordSet('joined joining join rejoined left leaving founded cofounded');

/** Verbs whose subject is an employer. */
export const HIRING_VERBS = wordSet(`
  hired employed employs recruited promoted appointed headhunted seconded contracted retained`);

export const FORMER_WORDS = wordSet('ex former formerly previously onetime');

/** Words that make a following `at`, `for`, `with`, `by` or `to` introduce an employer. */
export const EMPLOYMENT_WORDS = wordSet(`
  worked work works working employed employment hired recruited seconded secondment interned
  internship placement contracted contracting contract consulted consulting freelanced volunteered
  career tenure stint role roles job position post formerly previously`);

/** Words after which `at` introduces a skill. */
export const ADEPT_WORDS = wordSet(`
  skilled adept good great expert proficient strong excellent excel excels experienced competent
  effective talented capable quick best better aimed look looked looking`);

/** Words after which `including` or `such as` introduces organisations. */
export const ORGANISATION_KINDS = wordSet(`
  clients customers employers companies firms brands businesses organisations organizations
  retailers banks hospitals schools agencies accounts chains firm company employer brand
  agency consultancies startups charities magazines publishers manufacturers restaurants hotels
  suppliers partners contractors names`);

/** What a name stands before when it is a system: `joined Contoso and Fabrikam data`. */
export const DATA_NOUNS = wordSet('data datasets tables records extracts exports queries');

/** Words after which a name is a tool or a method. */
export const USING_WORDS = wordSet(`
  in using use used uses on into across under including like leveraging leveraged adopted
  implemented deployed introduced configured applied applying`);

/** Makers that people put before a product's name, or leave out: `Microsoft Excel`. */
export const PRODUCT_MAKERS = wordSet(`
  microsoft ms google adobe amazon apache atlassian autodesk intuit apple oracle ibm`);

/** Names that the dictionary also lists as words, so that it cannot tell them apart. */
export const WORDLIKE_NAMES = wordSet(`
  amazon apple google oracle uber tesla meta intel cisco dell adobe yahoo twitter facebook stripe
  visa ford honda jaguar siemens shell chevron target boots subway costa kaiser mayo virgin sky
  oxford yale duke imperial caterpillar fidelity vanguard prudential chase delta tableau looker
  workday snowflake slack army navy`);

/** Words after which `from` introduces an employer: `experience from Contoso`. */
export const EXPERIENCE_NOUNS = wordSet('experience background expertise grounding');

/** Words after which `with` or `to` introduces a standard or a tool: `compliant with GDPR`. */
export const CONFORMANCE_WORDS = wordSet(`
  compliance compliant comply complying accordance line aligned adherence adhering according
  familiar familiarity proficient proficiency comfortable confident skilled fluent`);

/** Nouns that follow the name of an employer or of a product: `Contoso experience`. */
export const ENGAGEMENT_NOUNS = wordSet(`
  experience background trained educated consulting project projects account accounts contract contracts client clients
  engagement engagements assignment campaign campaigns`);

/** Words after which `with` introduces an organisation: `in partnership with Contoso`. */
export const COLLABORATION_WORDS = wordSet(`
  collaboration collaborated collaborating partnership partnerships partnered partnering liaised
  negotiated deal deals spell`);

/** Words that mark a requirement as one about previous employers. */
export const BACKGROUND_WORDS = wordSet('background sector industry');

/** Singular nouns that end the name of a process, document or event, and not of a company. */
export const PROCESS_NOUNS = wordSet(`
  act agreement analysis assessment assurance audit close code committee compliance control
  dashboard day delivery development engagement excellence forecast forecasting framework guideline
  improvement leadership level management meeting method methodology model plan planning policy
  prevention procedure process protocol regulation relation report reporting review score standard
  strategy testing therapy training week`);

/** Singular nouns that follow `worked at` or `worked for` without an article, and are not names. */
export const IDIOM_NOUNS = wordSet(`
  level pace speed volume night scale home height time notice capacity reception sea school college
  university desk site depth standard charity government checkout bedside free`);

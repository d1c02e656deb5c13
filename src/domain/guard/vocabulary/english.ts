import dictionary from 'an-array-of-english-words';
import { wordSet } from '../../fit/stopWords';

export const DETERMINERS = wordSet('a an the my our their his her its this that each every');

export const FUNCTION_WORDS = wordSet(`
  a an the my our their his her its this that these those each every all any both some several
  i me we us you he she they it them who whom whose which what where when while whilst how
  and or but nor so yet plus as than then also not no if because whether including such
  at by for from in into of on onto to up out off with within without via per through throughout
  across about above after against along alongside among around before behind below between beyond
  during over under since until till toward towards upon using
  am is are was were be been being has have had having do does did will would can could may must
  now currently previously formerly recently later first more most less least very just only
  nearly almost approximately roughly eg ie etc i'm i've`);

/** Words that people capitalise out of habit: departments, fields and the headings of a CV. */
export const OFFICE_WORDS = wordSet(`
  finance financial sales operations human resources legal data analytics business customer
  customers vendors suppliers stakeholders users colleagues patients residents students guests
  families partners parents pupils budgets contracts client clients service services support product products project projects programme
  program quality safety health care research design digital people talent payroll accounts audit
  tax treasury risk strategy supply chain retail commercial corporate technical technology board
  team teams department unit office division committee staff success growth insight insights
  emergency intensive critical acute surgical medical clinical patient adult primary secondary
  special needs key stage year years level summary profile skills tools experience education
  courses achievements strengths competencies expertise highlights languages results impact present current date full part time
  remote hybrid freelance contract temporary permanent volunteer general junior senior front back
  house end month core cloud web software systems security reports dashboards hons honours honors
  monday tuesday wednesday thursday friday saturday sunday christmas easter black
  spring summer autumn fall winter english tickets licences licenses class`);

/** Abbreviations of working life that name neither an employer nor a credential. */
export const EVERYDAY_ABBREVIATIONS = wordSet(`
  kpi okr roi sla sop crm erp hr it qa qc ux ui api etl elt bi mi ai ml b2b b2c saas seo sem ppc
  pr p&l r&d m&a fp&a h&s l&d f&b a&e ceo cfo cto coo cio cmo vp cv uk us usa eu emea apac vat fte
  sme pos epos sku foh boh yoy mom ytd eod ci cd mvp poc uat faq pdf csv pc tv ppe cpd icu er ed
  mdt ehr emr epr iv gp ecg sen send eal hvac fmcg gbp usd eur gpa am pm ap ar gm id esg cms
  fy csat nps arr mrr cac ctr roas cx iot stem esl lms ats hris hse ehs wms rfp nda dei ngo`);

/** The list is sorted, and searching it spares every cold start from indexing 275,000 words. */
function isListed(key: string): boolean {
  let low = 0;
  let high = dictionary.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((dictionary[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return dictionary[low] === key;
}

/** Common nouns and prefixes that the dictionary lacks. */
export const UNLISTED_WORDS = wordSet(`
  dataset datasets backend frontend fullstack codebase codebases microservice microservices devops
  fintech edtech roadmap roadmaps runbook runbooks chatbot chatbots omnichannel observability hoc
  onboarding offboarding perioperative periop preop postop multi pre non co eco cyber
  ecommerce elearning telehealth lifecycle agritech healthtech martech proptech mlops`);

/** Whether a folded word is ordinary English, which a name usually is not. */
export function isEnglishWord(key: string): boolean {
  return isListed(key) || UNLISTED_WORDS.has(key);
}

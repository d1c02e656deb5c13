import { isEnglishWord } from './english';
import { wordSet } from '../../fit/stopWords';

const ROLES_WITHOUT_SUFFIX = wordSet(`
  analyst nurse midwife chef cook coach architect associate executive lead head chief professional
  employee intern trainee apprentice graduate alumnus alumna alum veteran mechanic paramedic clerk
  representative rep operative aide guard lifeguard pilot surgeon attorney barista secretary agent
  actuary expert principal president superintendent foreman steward notary marshal staffer master
  carpenter barrister paralegal volunteer`);

const NOT_ROLES = wordSet(`
  customer user supplier order number paper water power computer server meter register quarter
  other another after under over former later earlier higher lower larger faster better wider for
  together either senior junior major minor prior sector floor door error vendor behavior labor
  restaurant plant grant relevant important significant compliant list checklist assist her per
  center master deliver cover offer transfer monitor summer winter stakeholder consumer partner`);

/** Whether a folded word names one person by their work: `plumber`, `dietitian`, `nurse`. */
export function isRoleNoun(key: string): boolean {
  if (ROLES_WITHOUT_SUFFIX.has(key)) return true;
  if (!/..(?:er|or|ist|ant|ian)$/.test(key) || NOT_ROLES.has(key) || !isEnglishWord(key))
    return false;
  // A planner plans and a driver drives, but `Rochester` is made from no verb.
  const verbs = [key.slice(0, -1), key.slice(0, -2), key.replace(/(?:(.)\1|[ei])er$/, '$1')];
  return !key.endsWith('er') || verbs.some((verb) => verb !== key && isEnglishWord(verb));
}

export const LEARNERS = wordSet('student graduate undergraduate postgraduate alumnus alumna alum');

/** Words that raise the title that they stand before. */
export const RANK_PREFIXES = wordSet(`
  senior sr lead principal chief head executive deputy charge regional managing vice`);

export const RANK_TITLES = wordSet(`
  manager director supervisor leader president founder cofounder vp svp ceo cfo cto coo cio cmo
  matron superintendent foreman headteacher`);

export const LEADING_VERBS = wordSet(`
  led lead leads leading managed manage manages managing directed directs directing headed heads
  heading spearheaded spearheads spearheading oversaw oversee oversees overseeing owned owns
  supervised supervise supervises supervising ran founded pioneered orchestrated architected
  chaired championed commanded`);

/** Words that make the rest of a sentence a wish, not a claim. */
export const ASPIRATION_WORDS = wordSet(`
  seeking seek seeks looking keen eager hoping hope hopes aiming aim aims objective goal excited ready
  aspiring wants want wishing wish interested targeting pursuing poised`);

/** Words that address a sentence to the prospective employer: `a good fit for Contoso`. */
export const APPLICATION_WORDS = wordSet(`
  applying bring brings bringing offer offers offering contribute suited suits fit fits match matches aligned
  aligns positioned placed prepared equipped motivated drawn attracted inspired admire admires
  enthusiastic passionate candidate applicant application opportunity vacancy next would will can`);

/** Leadership verbs that also describe individual work: `managed a caseload`. */
export const OWNERSHIP_VERBS = wordSet('managed manage manages managing owned owns ran');

/** Words by which evidence states that the user initiated the work or was in charge of it. */
export const INITIATIVE_WORDS = wordSet(`
  started launched created established introduced initiated organised organized set run runs running
  charge responsible`);

/** Words by which evidence states that the user had a supporting role. */
export const SUPPORTING_WORDS = wordSet(`
  help helped helping assist assisted assisting support supported supporting contribute contributed
  participated part member involved shadowed`);

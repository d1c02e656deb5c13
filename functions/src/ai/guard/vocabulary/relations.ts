// The words around a name or a date that say what it is to the writer, less definite articles.
import { compileLeadIns, compileLeadOuts, compilePhrases, compileWords } from './patterns';

export const BEFORE_NAME = {
  employer: compileLeadIns`ex, former, formerly, (re)?join(ed|ing), left, ^at,
    (employ*|hired|recruited)( as …)? (at|by|of|with), (^|i )work at,
    (work(s|ed|ing)|taught|served) (directly )?(at|for), (came|comes?|joined) … from,
    (interned|volunteer~|apprenticed|second(ed|ment)) (at|for|with|to), (staff|payroll) (of|at),
    in house … (at|for|with),
    (career|roles?|posts?|positions?|jobs?|(intern|apprentice)ships?|placements?|stints?|spells?|tenure) (at|with),
    (time|years?|months) at, (experience|background)( gained)? (at|from),
    (*erly|previously|currently|recently|now|while) (at|with|of), (started|began)( out)? (at|with),
    (previously|formerly) an? … (for|with), ehemalig*, ^bei, wechsel* … zu[mr]?,
    (mitarbeiter*|angestellte*) (von|bei),
    (*erfahrung|tatig*|station*|praktikum|jahre?n?|zuvor|davor|zuletzt|arbeitet?e?|war|laufbahn|karriere)( ich)? beim?,
    ^chez, rejoint, ancien(ne)?( [^ ]+)?( de| d| du)?, salariee? (de|d|du),
    (travaille|exerce|ans|debute) (a|au|chez|pour),
    (experience|poste|passage|stage|alternance|carriere|employee?) … (chez|au sein (de|d|du)), passee? par,
    pas(ad)?o por, *emplead[oa] (de|del|en|por), trabaj(e|o|ado|ando) (en|para), anos para, contratad[oa] por,
    (practicas|etapa|carrera) en( empresas como)?`,
  school: compileLeadIns`(graduat*|alumn*) (of|from), (studied|studying|educated) … at, (studium|studierte) … an,
    absolvent*, diplomee? (de|d|du), (titul|gradu|licenci)ad[oa] … por`,
  affiliation: compileLeadIns`(time|years?|months|seasons?) (with|in), (trained|background …) with,
    (career|background|^experience) (spans|spanning|includ~|across), (mov~|went on) (from|to), been with,
    (degree|doctorate|mba) from, jahren in, to join, (anteriormente|antes|anos|como …) en, poste … a`,
  /** Before a tool, a subject or a region. */
  topic: compileLeadIns`in, on, into, onto, via, us(e|es|ed|ing), throughout, responsible for,
    (tools|skills|strengths|technologies|systems|platforms) …, (knowledge|use|command) of,
    (migrat*|switch*|upgrad*) … (from|to),
    (skilled|good|adept|expert|proficient|strong|capable|experienced?|familiar|comfortable|confident) (at|with|of),
    implement~, introduc~, adopt~, integrat~, deploy~, im, als, auf, mit,
    (unterstutz*|mit*|*hilfe|half|berat*|erfahren) … beim?, sous, sur, maitrise( de| d| du)?, utilis*, logiciel,
    outil, (manejo|dominio|uso)( de)?, utiliz*, mediante, (expert[oa]|especiali*) en`,
  location: compileLeadIns`at, beim?, chez, au sein (de|d|du)`,
  /** Before a location only if its name is plainly an organisation's. */
  anyLocation: compileLeadIns`at, in, within, beim?, im, am, chez, sein d[eu]?, aux?, dans, en`,
  client: compileLeadIns`for, (behalf|member) of, used by, suppl(y|ies|ied|ying|ier)( to)?, fur, pour, para,
    (partner*|contract*|negotiat*) (with|to|by), auftrag von, compte (de|d|du),
    (clients?|customers?|accounts|brands|employers|companies|firms|suppliers?|kunden?|clientes?|empresas)( includ~| like| such as| wie| comme| como)?`,
  partner: compileLeadIns`with, alongside, by, from, of, includ~, like, as, and, or, mit, avec, aupres de, que, comme,
    dont, et, con, como, ante, y, (client|customer|suppl)*( to)?`,
  /** A job title in these words is someone else's. */
  otherPerson: /\b(?:with|to|for|by|mit|fur|avec|con) (?!.*\b(?:as|als|comme|como)\b)/,
};

export const AFTER_NAME = {
  employer: compileLeadOuts`employee, veteran, in house, own staff, (hired|employed|recruited) me,
    ([^ ]+ ){0,3}(tatig|beschaftigt|angestellt|gearbeitet)`,
  school: compileLeadOuts`educated, alum*, graduate(?! (scheme|program|assist))`,
  affiliation: compileLeadOuts`trained, (since|until|between|seit|depuis|desde) (\w+ ){0,2}\d{4}`,
  client: compileLeadOuts`accounts?, contract, campaign, branch, stores?, sites?, plant, funded, owned, backed`,
};

/** In a summary with one of these words, the advertiser is where the writer wants to go. */
export const GOAL_WORD = compileWords`bring~ ready next aim~ aspir* needs match~ suit~ align~ offer~ mission *bringen
  apporter mettre aportar`;

/** These read the text itself, with its punctuation. */
export const BEFORE_DATE = {
  since: /\b(?:since|seit|depuis|desde) $/i,
  start: /\b(?:from|ab) $/i,
  end: /\d{4} ?(?:[-–—/]|to|and|und|à|a|et|y) ?$/,
};

export const AFTER_DATE = {
  since: /^ ?(?:[-–—]|to|bis|à) ?(?:present|date|now|heute|aujourd|actual)/i,
  start: /^ ?(?:[-–—/]|to|and|until|bis|und|à|a|et|y) ?(?:\p{L}+\.? (?:de )?)?\d\d/u,
};

export const START_WORD = compileWords`since into join~ start~ began hired promoted appointed became seit begann
  depuis rejoint debute desde incorpore comenzo`;

export const CURRENT_JOB = compilePhrases`(this|current|in) (role|post|position), en poste, puesto actual`;
export const END_WORD = compileWords`until left leaving graduat~ qualifying completing finishing bis jusqu quitte
  hasta`;

/** Starts a phrase about another event than the words before it. */
export const EVENT_BOUNDARY = compileWords`after before following having then where who whose with nach bevor mit
  apres avant avec tras antes donde con`;

/** Makes a date that of a whole career, and not that of the job whose title stands beside it. */
export const CAREER_WORD = compilePhrases`experien*, career, professionally, into, work~(?! as), sector, *erfahrung,
  carri?er[ae]`;

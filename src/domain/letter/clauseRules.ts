// How a CV bullet becomes a first-person clause. A rule adds only a subject and an auxiliary verb,
// and matches only where that is certain: a bullet that matches none is left as it stands.
import type { Language } from '../../types/documentSettings.types';

interface ClauseRule {
  pattern: RegExp;
  /** Absent if a match must not be converted. The first rule that matches decides. */
  convert?: (text: string) => string;
}

const joinWords = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

/** Matches `source` as whole words at the start of a text. */
function matchStart(source: string, flags = 'u'): RegExp {
  return new RegExp(String.raw`^(?:${source})(?=[ ,]|$)`, flags);
}

const lowercaseFirstLetter = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

function addSubject(subject: string): (text: string) => string {
  return (text) => `${subject} ${lowercaseFirstLetter(text)}`;
}

/** "Ich leite" becomes "leite ich", because the clause follows an adverbial. */
function invertSubject(text: string): string {
  return lowercaseFirstLetter(text).replace(/^(\S+) (\p{L}+)/u, '$2 $1');
}

const ENGLISH_ADVERB = '(?:[a-z-]{3,}ly )?';
const ENGLISH_PAST = joinWords(`[a-z-]+[a-df-z]ed agreed freed guaranteed refereed beat became began
  bought broke brought built caught chose cut dealt did drew drove fought found gave got grew held hit
  kept laid led made met outsold overcame oversaw paid put ran rebuilt redid rewrote sat sent set shot sold spent spoke
  shrank shut sped split spun stood struck taught took undertook upheld won wrote
  bent bore bred broadcast came dug fed flew forecast had heard hung knew learnt lent let lit proofread
  rang reset rode sang saw sought swept thought told understood underwent underwrote went withdrew`);
const ENGLISH_PRESENT =
  joinWords(`administer advise analy[sz]e assess assist carry conduct coordinate
  create deliver develop do ensure find handle inspect keep maintain make manage negotiate operate
  organi[sz]e oversee perform prepare produce provide resolve sell serve supervise take teach write
  allocate arrange attend bring collaborate collect compile evaluate explain give greet identify
  implement improve investigate liaise meet participate receive reconcile send verify`);
/** Also nouns, as in "Lead nurse". An article or a number after one shows that it is the verb. */
const ENGLISH_VERB_OR_NOUN =
  joinWords(`answer build chair check coach design drive help install lead
  mentor monitor own plan process repair review run schedule support test train`);
const ENGLISH_PASSIVE = [
  'promoted (?:to|from|twice|after|within)',
  '(?:chosen|selected|nominated|shortlisted|seconded|invited|asked) (?:to|for|as|by)',
  '(?:recogni[sz]ed|commended|praised) (?:for|as|by)',
  '(?:responsible|accountable) for',
  'involved in|tasked with|in charge of|part of (?:a|the) team|elected',
].join('|');
/** Third-person forms that cannot be plural nouns, or that an object shows to be verbs. */
const ENGLISH_THIRD_PERSON = String.raw`(?!coordinates|finds|makes)${ENGLISH_PRESENT}s|teaches|(?:lead|run|chair|coordinate|mentor|support)s (?:an?|the|all|\d+)`;
/** A role that takes "a" before a preposition, as in "Mentor to 6 students". */
const ENGLISH_ROLE = String.raw`${joinWords(`buddy captain coach contributor keyholder member mentor
  preceptor representative speaker trainer trustee tutor volunteer`)} (?:at|for|in|of|on|to \d+)`;
/** As a first word, these are adjectives, or may be either active or passive. */
const ENGLISH_AMBIGUOUS = joinWords(`accepted accredited admitted advanced aged appointed assigned
  awarded based certified chartered cited combined committed credited dedicated delayed detailed
  employed entrusted estimated experienced failed featured granted headhunted hono?u?red licen[sc]ed
  limited listed missed named offered qualified ranked rated recogni[sz]ed registered skilled trusted
  un(?!covered|ified|locked|blocked|loaded)[a-z]+ed voted [a-z]+(?<!co|re|cross|fine|^e)-[a-z]+ed`);
/** A finite verb this early makes the first word part of the subject: "Damaged stock fell by 5%". */
const ENGLISH_OWN_SUBJECT = String.raw`\S+(?<!,)(?: (?!and |that |which |who |when )[\w'’-]+){1,4} ${joinWords(
  String.raw`are came dropped fell grew halved has have is now rose was went were (?:de|in)creased
  improved (?:cut|reduced)\s(?:by|from|to) (?:down|up)\s(?:by\s)?\d\S*`,
)}`;

const ENGLISH_RULES: ClauseRule[] = [
  { pattern: /^I[ '’]/, convert: (text) => text },
  { pattern: matchStart('We|Our|My'), convert: lowercaseFirstLetter },
  // A word in capitals cannot be put in lower case by its first letter.
  { pattern: /^\p{Lu}{2}/u },
  { pattern: matchStart(ENGLISH_PASSIVE, 'i'), convert: addSubject('I was') },
  { pattern: matchStart(ENGLISH_ADVERB + ENGLISH_AMBIGUOUS, 'i') },
  {
    pattern: matchStart(
      String.raw`\w+ by|(?:hired|recruited|brought in) (?:to|as)|(?:trained|published|educated) (?:in|at)`,
      'i',
    ),
  },
  { pattern: matchStart(ENGLISH_OWN_SUBJECT) },
  {
    pattern: matchStart(
      `${ENGLISH_ADVERB}(?:co-|e-|re-)?(?:${ENGLISH_PAST}|${ENGLISH_PRESENT}|was)`,
      'i',
    ),
    convert: addSubject('I'),
  },
  {
    pattern: matchStart(String.raw`${ENGLISH_VERB_OR_NOUN} (?:an?|the|all|\d[\d,]*)`, 'i'),
    convert: addSubject('I'),
  },
  { pattern: /^\S+s .*\b(?:his|her)\b/ },
  {
    // A second verb after a comma or a conjunction would keep its third-person ending.
    pattern: matchStart(
      String.raw`(?!.*(?:[,;&]| and| then| or) (?:\w+ly |also )?[\w-]+[^s\W]s\b)(?:${ENGLISH_THIRD_PERSON})`,
      'i',
    ),
    convert: (text) => addSubject('I')(text.replace(/(?:(?<=ch)e)?s\b/, '')),
  },
  { pattern: matchStart(ENGLISH_ROLE, 'i'), convert: addSubject('I have been a') },
];

/** German and Dutch put the participle at the end of the bullet's first clause. */
function matchFinalParticiple(firstWord: string, participle: string): RegExp {
  const clause = String.raw`(?:(?![,;:] | \().)*`;
  return new RegExp(String.raw`^(?=${firstWord})${clause} ${participle}(?:[.,;:] | \(|\.?$)`, 'u');
}

const GERMAN_PARTICIPLE = String.raw`(?!insgesamt|largest|urgent|\p{L}+ment\b)(?:\p{Ll}*ge\p{Ll}{2,}(?:t|en)|\p{Ll}+iert|(?:auf|mit|nach|vor|weiter)?(?:be|ent|er|über|unter|ver)\p{Ll}{3,}t|übernommen|entworfen|beraten)`;
const GERMAN_LOWER_CASE_WORD = String.raw`${joinWords(`Der Die Das Den Dem Ein(?:e[mnrs]?)? Alle Mehrere
  An Am Auf Bei Beim Durch Für Im In Mit Pro Über Rund Etwa Zwei Drei Vier Fünf Sechs Sieben Acht Neun
  Zehn Elf Zwölf Täglich Wöchentlich Monatlich Jährlich`)} |(?:Neu|Offen|\p{L}+(?:lich|ig|isch|tal|nal|ell|iv|tern))e[mnrs]? \p{Lu}`;
/** A number, or a noun: a word that cannot be an adjective before another noun. */
const GERMAN_UNCHANGED_WORD = String.raw`\d|(?!\p{L}+e[mnrs]? (?:\p{Ll}{5,}e[mnrs]? )?\p{Lu})\p{Lu}`;

const GERMAN_RULES: ClauseRule[] = [
  { pattern: /^Ich \p{Ll}/u, convert: invertSubject },
  // These have a verb of their own, or take "sein" or the passive.
  {
    pattern: new RegExp(
      String.raw`^(?:Als|Zu[mr]|Vo[mn]) |^[^,]* ${joinWords(`hat haben ist sind war waren wurden? gewesen
        geworden (?:auf)?gestiegen gesunken gewachsen beteiligt befördert ausgezeichnet ernannt
        gewählt betraut`)}(?!\p{L})`,
      'u',
    ),
  },
  {
    pattern: matchFinalParticiple(GERMAN_LOWER_CASE_WORD, GERMAN_PARTICIPLE),
    convert: addSubject('habe ich'),
  },
  {
    pattern: matchFinalParticiple(GERMAN_UNCHANGED_WORD, GERMAN_PARTICIPLE),
    convert: (text) => `habe ich ${text}`,
  },
];

const DUTCH_DETERMINER = joinWords('de het een alle twee drie vier vijf zes zeven acht negen tien');
const DUTCH_PARTICIPLE = String.raw`(?:\p{Ll}*ge\p{Ll}{2,}(?:[dt]|en)|(?:be|her|ont|ver)\p{Ll}{3,}[dt])`;
/** A number, or a word that cannot be a name. */
const DUTCH_COMMON_WORD = String.raw`\d|(?:De|Het|Een|Alle|Nieuwe?|Twee|Drie|Vier|Vijf|Zes|Acht|\p{L}+(?:en|ing|tie|tijd|heid|teit)) `;

const DUTCH_RULES: ClauseRule[] = [
  { pattern: /^Ik \p{Ll}/u, convert: invertSubject },
  {
    pattern:
      /^[^,]* (?:is|zijn|was|werd|werden|heeft|geweest|geworden|gestegen|gedaald|gegroeid|gepromoveerd|benoemd|gekozen|geslaagd|afgestudeerd)\b/,
  },
  {
    pattern: matchFinalParticiple(DUTCH_COMMON_WORD, DUTCH_PARTICIPLE),
    convert: addSubject('heb ik'),
  },
  {
    pattern: matchStart(String.raw`(?:\p{Lu}\p{Ll}+[dt]e|Gaf|Schreef) (?:${DUTCH_DETERMINER}|\d+)`),
    convert: (text) => lowercaseFirstLetter(text).replace(' ', ' ik '),
  },
];

const FRENCH_RULES: ClauseRule[] = [
  { pattern: /^(?:Je |J['’]|Nous )/, convert: lowercaseFirstLetter },
  // Nouns, and participles that take "être" or are passive.
  {
    pattern: matchStart(
      joinWords(String.raw`(?!Trait|Facilit|Édit|Exploit)\p{L}+ité Allé Arrivé Attaché Café Certifié
        Chargé Classé Délégué Diplômé Employé Entré Impliqué Marché Nommé Passé Récompensé Resté Santé
        Sélectionné Société Spécialisé`) + String.raw`|\p{L}+ (?:par|comme)|Formée? (?:à|aux?|en)`,
    ),
  },
  {
    pattern: matchStart(
      joinWords(String.raw`\p{Lu}\p{Ll}+é Accru Accueilli Atteint Conclu Conçu Conduit Construit Défini
        Écrit Établi Fait Introduit Maintenu Mis Obtenu Ouvert Pris Réduit Refait Répondu Repris Résolu
        Réussi Saisi Tenu Vendu`),
    ),
    convert: addSubject('j’ai'),
  },
];

const SPANISH_RULES: ClauseRule[] = [
  { pattern: matchStart('Café|Carné|Comité') },
  {
    pattern: matchStart(
      joinWords(String.raw`\p{Lu}\p{Ll}{2,}(?:é|í|aba) \p{L}*(?:duje|[Tt]uve|[Pp]use) He Di Fui Hice
        Atiendo Ayudo Contesto Coordino Dirijo Doy Elaboro Emito Gestiono Hago Imparto Llevo Mantengo
        Organizo Preparo Realizo Soy Superviso`),
    ),
    convert: lowercaseFirstLetter,
  },
];

const ITALIAN_PARTICIPLE = joinWords(String.raw`\p{Lu}\p{Ll}{2,}[aiu]to \p{L}+dotto Aperto Chiuso
  Diretto Raggiunto Redatto Risolto Scritto Svolto Vinto`);

const ITALIAN_RULES: ClauseRule[] = [
  {
    pattern: matchStart('Ho|Sono stat[oa]|Mi occupo|Abbiamo|Coordino|Gestisco|Seguo'),
    convert: lowercaseFirstLetter,
  },
  { pattern: matchStart('Diventato|Fatturato|Laureato|Nominato|Premiato|Risultato|Stato') },
  {
    pattern: new RegExp(
      String.raw`^${ITALIAN_PARTICIPLE} (?:(?:il|l[aeo]|i|gli|un[ao]?|due|tre) |(?:l|un)['’]|\d)`,
      'u',
    ),
    convert: addSubject('ho'),
  },
];

const PORTUGUESE_RULES: ClauseRule[] = [
  { pattern: matchStart('Aqui|Foi|Júri|Lei|Táxi') },
  {
    pattern: matchStart(
      String.raw`\p{Lu}\p{Ll}{2,}[ií]|(?:T|Obt|Mant|Est)ive|Fiz|Fui|Dei|Sou|Faço`,
    ),
    convert: lowercaseFirstLetter,
  },
];

const CLAUSE_RULES: Record<Language, ClauseRule[]> = {
  'en-GB': ENGLISH_RULES,
  'en-US': ENGLISH_RULES,
  de: GERMAN_RULES,
  fr: FRENCH_RULES,
  es: SPANISH_RULES,
  it: ITALIAN_RULES,
  nl: DUTCH_RULES,
  pt: PORTUGUESE_RULES,
};

/** Returns `text` as a clause that can follow "As Analyst at Northwind", or `undefined`. */
export function convertToClause(text: string, language: Language): string | undefined {
  return CLAUSE_RULES[language].find(({ pattern }) => pattern.test(text))?.convert?.(text);
}

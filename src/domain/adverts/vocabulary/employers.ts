import {
  createExactPattern,
  createPhrasePattern,
  createPrefixPattern,
  createSuffixPattern,
} from '@/utils/phrasePatterns';

// The lists are English, German, French and Spanish.

const COPULA = `((is|are) (an?|the|one of|part of|among)(?! plus)|(ist|sind) (eine?[rs]?|der|die|das|seit)|(c')?est (une?|le|la|l')|es (una?|el|la))`;

export const EMPLOYER_CUES = {
  hires: {
    after: createPrefixPattern(
      `(is|are) ([a-z]+ly |now )?(looking|seeking|hiring|recruiting|searching|on the lookout|in search|growing|expanding), ([a-z]+ly )?seeks?,
       (has|have) an? ~ (opportunity|opening|vacancy)`,
      'sucht, suchen, recrute, (re)?cherche, est a la recherche, (esta |estamos )?(busca|selecciona)*, precisa, necesita',
    ),
  },
  isDescribed: { after: createPrefixPattern(COPULA) },
  followsOrganisationNoun: {
    before: createSuffixPattern(
      '(founded|established|since|seit|depuis|creee?|fondee?|fundada) ~ [0-9]+( years| ans| jahren)?',
      "firma, (le|la|l'|du) (groupe|societe|entreprise|cabinet|association|maison|restaurant|marque|enseigne|famille), (el|la) (grupo|empresa)",
    ),
  },
  speaks: {
    before: createSuffixPattern('at, bei, chez, en, desde'),
    after: createPrefixPattern(
      "we('[a-z]+)?, our, you('ll)?, [a-z]+ wir, nous, vous, on, [a-z]+(mos|ras), nos",
    ),
  },
  opensWithAt: { before: createSuffixPattern('(^|: |here |wir |aqui )(at|bei|chez|en|desde)') },
  isIntroduced: {
    before: createSuffixPattern(
      `(^|: )(about|why|who (is|are)), why (join|choose|work (at|for|with)), welcome to, we are, we're, (life|careers?|working) at, logo for`,
      "^uber( die)?, willkommen bei( der)?, wir sind( die| das)?, ^wir die, a propos d[eu'], bienvenue chez, nous sommes, acerca de, ^sobre, somos",
    ),
  },
  headsSection: {
    before: createExactPattern("about, uber, a propos d[e'], acerca de, sobre"),
    after: /^:?$/,
  },
  isJoined: {
    before: createSuffixPattern(
      'join(ing)?, work(ing)? (at|for), (team|us|mission|role|position|job|career|opportunity|employment) (at|with), (wanted|needed|required) (at|by)',
      "teil (der|von), rejoi(gnez|ndre|gnant|ns), integre[rz], au sein d[e'], unete a, (trabajar|dia) en, parte de",
    ),
  },
  followsAt: { before: createSuffixPattern('at, bei( der)?, chez') },
  offers: {
    after: createPrefixPattern(
      'offers, provides, serves, operates, builds, delivers, bietet, entwickelt, accompagne, propose, ofrece, ([a-z]+ly )?believes, develops, gehort, values, has been, helps, speciali[sz]es, employees, team, family',
    ),
  },
  isSubject: {
    after: createPrefixPattern(
      '(is|are)(?! (a plus|a must|required|preferred|essential)), has, have, seeks',
      'ist, sucht, bietet, setzt, gehort',
      "(c')?est, recrute, recherche, accompagne, propose, developpe, leader, filiale, cabinet, s'*",
      'es, busca, selecciona, precisa, empresa',
    ),
  },
  followsPreposition: { before: createSuffixPattern("for, of, von, d[e'], pour, en, que") },
  labelsLogo: { before: /^$/, after: /^logo$/ },
  isPossessive: { after: /^'s/ },
  isSkill: {
    before: createSuffixPattern(
      '(experience|knowledge|proficien*|familiar*|skills|degree|using|such as|including|e.g|*kenntnisse|*erfahrung|maitrise|connaissances?|experiencia|conocimientos?)( .+)?',
    ),
  },
  isPlaceOrUnit: {
    before: createSuffixPattern(
      'in( the)?, our, your, an?, im, unser*, eine*, notre, nos, une?, nuestr*',
      '(department|division|category|location) :( .+)?, (subsidiary|division) of, based at, near, sur',
    ),
  },
};

/** Words that open a sentence or a heading before a name, and are no part of it. */
export const NON_NAME_WORD = createExactPattern(
  `about, join(ing)?, why, who, what, we('[a-z]+)?, our, you(r|'[a-z]+)?, this, that, these, there, here, it, they, if, when, is, are, since,
   welcome, today, now, please, apply, save, description, overview, summary, job, role, position, i, all, do, hello, present, times, least,
   must, need, some, strong, knowledge, my, should, leading, let, interview, posted, looking, experience, using, those, both, brief, location, responsible, based`,
  'wir, sie, du, uber, uns, unser*, dein*, ihr*, diese[rs]?, ansprechpartner*, es, jetzt, merken, willkommen',
  "nous, vous, tu, notre, votre, vos, nos, il, elle, ce(tte)?, je, rattache(.+)?, contexte, integre[rz], qui, l', d', rejoi*, depuis, pourquoi, postuler",
  'desde, se, est[ae], somos, sobre, como, nuestr*, unete, buscamos, requisitos, descripcion',
);

/** Words that link the parts of a name. */
export const NAME_CONNECTOR = createExactPattern(
  "of, and, &, \\+, for, the, upon, foundation, 's, ', et, y, de, du, des, del, d', la, fur",
);

/** Capitalised words that adverts use where an employer's name could stand. */
export const GENERIC_NAME = createExactPattern(
  `(the )?(company|organi[sz]ation|(nhs )?(foundation )?trust|group|firm|practice|hospital|school|university|college|council|
   client|employer|candidates?|applicants?|opportunity|post|project|program(me)?|work|salary|pay|benefits|nhs|ai|us|eeo|equal .+|agency|world|covid(.19)?|fintech|saas|r.d|.+jobs|iii?|cv|ph.?d|.+ degree|bachelor(.+)?|masters?)`,
  '((english|spanish|welsh|french|german|chinese|european)( and |$))+',
  'b corp, rolle, kunden, jahren, stunden, (ruck)?fragen, unternehmen, bedarf, interesse, entreprise, groupe, societe, empresa',
);

export const COMPANY_HEADING =
  /(?:about us|who we are|company(?: \w+)?|über uns|unternehmen|entreprise|société|sommes.nous|somos|descripción)[ :?]*$/i;

export const GROUP_NAME = /^(?:le )?(?:groupe|grupo) | (?:group|recruitment|consulting)$/;

/** One word with the ending of a verb or an abstract noun. */
export const INFLECTED_WORD = /^[a-z]+(?:ing|ed|ly|ions?|ments?|ible|able|ung|ungen|er|ez)$/;

/** The word that makes a name that of a part of the employer. */
export const UNIT_NAME = createPhrasePattern(
  '(team|department|unit|ward|division|directorate|service|program(me)?|act|policy|plan|scheme|statement|values|mission|benefits)$',
  '^(direction|departement|pole|service|equipe|departamento|area|equipo|abteilung|bereich)',
);

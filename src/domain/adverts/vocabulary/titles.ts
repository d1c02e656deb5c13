import {
  createExactPattern,
  createPhrasePattern,
  createPrefixPattern,
  createSuffixPattern,
} from '@/utils/phrasePatterns';

// The lists are English, German, French and Spanish.

const SEEKING = `(looking for|seek(s|ing)?|hiring( for)?|recruit(ing)?( for)?|search(ing)? (for|of)|
  (lookout|hunt|invited|advertise) for|need of|we (need|require)|to (hire|appoint|employ|add|welcome)|
  (opportunit*|openings?|vacanc*|role|position|post|arisen|available|requirement|need) for|calling all|
  suchen( wir)?|sucht|(re)?cherch(ons|e)( d')?|recrut(ons|e|er)|busca(mos|ndo)?( a)?|busqueda de|
  seleccion(a|amos|ando)|precisa(mos)?|necesita(mos)?|incorpora(r|ndo|mos|cion de)( a)?)`;
const ARTICLE = `(an?|eine?n?|un[ea]?|(eine?|un)[^a-z ][^ ]+|son(.sa)?|notre|nuestr[oa])`;
/** Up to six adjectives, as in `an experienced and motivated`. */
const MODIFIERS = String.raw`( (?!(to|who|with|for|in|at|of|on|as|that|de|pour|para|con|en|fur|mit)\b)[^ ]+)`;
const ADJECTIVES = `${MODIFIERS}?`.repeat(6);

export const SEEKING_PHRASE = createPhrasePattern(
  SEEKING,
  '^(the|an?|this) ~ (will|is|role), ^as (an?|the|our), ^l[ea] ~ ~ (est|sera|aura|assure), vacanc*, en tant qu*, (poste|puesto|vacante) de',
);

export const TITLE_CUES = {
  isSought: {
    before: createSuffixPattern(
      `(${SEEKING}|join*( .+)? as|(^|: )(as|als|como)|are you|you are|you're|(you|candidate) will be an?)${ADJECTIVES}`,
      // `suchen wir ab sofort einen`, `recherche pour son client un`.
      `${SEEKING} .+ (${ARTICLE}|als)${MODIFIERS}?${MODIFIERS}?`,
      '(position|post|role|job|opportunity|purpose) (of|as|is)( :)?( an?| the)?, as (an?|the|our)',
      `als, en tant qu[^ ]+, vous etes, (poste|puesto|vacante|posicion|perfil|profil) d[e'], como, eres`,
    ),
  },
  followsArticle: { before: createSuffixPattern(ARTICLE) },
  precedesEmployer: { after: createPrefixPattern('at, chez, bei') },
  isSubject: {
    before: createSuffixPattern(`the( successful)?, this, ^an?, ^(le|la|l'|el|le/la)`),
    after: createPrefixPattern(
      'will, would, is, must, should, (?!as|across)[a-z]+s, est, sera, aura, a pour',
    ),
  },
  namesVacancy: {
    after: createPrefixPattern(
      'roles?, positions?, posts?, job, opportunit*, vacanc*, openings?',
      'to join, who will, (is )?(urgently )?(wanted|needed|required), gesucht, pour (rejoindre|renforcer), para (unirse|incorporar*)',
    ),
  },
  standsAlone: { before: /^$/, after: /^$|^:/ },
  isPastJob: {
    before: createSuffixPattern(
      '(experience|*erfahrung|ausbildung[^ ]?*|experiencia|years) ~ ~ (as( an?)?|als|como|en tant que)',
    ),
  },
};

/** The words before the title of somebody whom the job reports to or works with. */
export const COLLEAGUE_CONTEXT = createSuffixPattern(
  `(report* ~ to|to(?= the)|with|by|from|alongside|support*( to)?|assist*|contact( .+)?|(direction|supervision|guidance|absence) of)( :)?( an?| the| our| other| your)?`,
  `(rattache[^ ]+|rattache|responsabilite|autorite|direction|avec|aupres|appui) ~ (au|du|la|le|l'|les), junto al?, con (el|la|los), des, du, aux?`,
);

/** Words that stand before a title and are no part of it, even when capitalised. */
export const NON_TITLE_WORD = createExactPattern(
  `our, your, this, all, we, is, are, about, now, new, join, one, two, first, other, paid, employed, seek*, hiring, recruiting, calling, needs?, wanted,
   why, you, will, assists?, including, leading, and/or, should, valid, current, opportunity, job, title, role, position, description, summary, overview, (full|part)(-?time)?, time, permanent, remote,
   (?!early|family|supply|assembly)[a-z-]+(ly|ous|ful|minded|oriented|driven|focused|motivated|working), experienced, qualified, enthusiastic, motivated, talented, skilled,
   passionate, dedicated, reliable, dynamic, energetic, exceptional, excellent, great, strong, successful, seasoned,
   innovative, proactive, compassionate, caring, committed, outstanding, exciting, additional, organi[sz]ed, hands-on, capable, brilliant`,
  'stellen*, wir, dein*, ihre?, unser*, such(en|t), erfahrene*, motivierte*, engagierte*',
  'nous, votre, et/ou, tant, que, recherch*, recrut*, son(.sa)?, notre, futur(.+)?, un[^a-z].+',
  'como, y/o, eres, busca*, precisa*, seleccion*, necesita*',
);

/** Words that link the parts of a title. */
export const TITLE_CONNECTOR = createExactPattern(
  "of, and, &, /, de, d', du, des, del, et, ou, y, en",
);

/** In French and Spanish, the words after a title's noun belong to it up to one of these. */
export const TITLE_END = createPrefixPattern(
  `qui, afin, vous, tu, est, sera, aura, ayant, cd[id], base*, passionne*, motive*, experimente*, dynamique, rigoureu*,
   capable, charge$, aupres, lors, si, dont, confirme*, (re)?cherche, poste, temps, rattache*, specialise*, disposant, interim, notre, nos, son, sa, ses`,
  'que, o, sera*, expertos, interesad*, [a-z]+ras, solo, te, tus?, apasionad*, motivad*, cualificad*, experimentad*, especializad*, proactiv*, nuestr*, remoto',
);

/** Nouns that end the title of a trade that the vocabulary may lack. */
export const AGENT_NOUN =
  /^(?!.+mber|october)[a-z-]{3,}(?:er|[ts]or|ist|ian)s?$|^(?:professional|tech|hand|guide|master|principal)$/;

/** A CV may name a job with these, but an advert rarely does. Accents count: `chargé` is a job. */
export const NON_TITLE_NOUN = createExactPattern(
  '(server?|programme|charge|placement|monitor|hand|guide|master|principale?|founder|investor|contributor|contractor)s?',
  '(an|beg|ein)leitung, *ausbildung, tätigkeit, mitglied, (eigenverantwortlich|freiwillig)er?',
  '(emploi|interne|contrôle|salari[eé]|collaborateur|commerciale)s?, (re|part|eng)agent, préparer, lancer, cherche, ta',
  'inform[aá]tica, atención, emplead.+, residente, práctica, técnica',
);

/** These titles often go on after a comma or a dash. */
export const GENERAL_TITLE = createExactPattern(
  '((senior|sr.?|associate|assistant) )?(director|manager|analyst|associate|specialist|lead|vp|rn)',
);

/** These describe a company or a person's qualities as often as a job. */
export const VAGUE_NOUN = /\b(?:expert|leader|partner|professional|member)\b/i;

/** Alone, these name no particular job. */
export const VAGUE_TITLE = createExactPattern(
  `((senior|new|team|hiring|line) )?(manager|head|lead|leader|director|associate|member|employee|partner|expert|specialist|
   staff|professional|owner|student|parent|resident|master|customer|employer|provider|career|principal)s?`,
  '.+ (students?|(?<!team |crew )members?|employees?|staff|customers?|providers?|employers?|cent(er|re))',
  '(.+ )?(candidate|applicant|holder|team player|solver|model)s?, area .+, titulacion*',
  '(employeur|entreprise|persona|liaisons?|leader|bereich|lider|(organis|port)er des) .+, (world|global|market|industry) leader',
  'mitarbeiter*, ausbildung, responsable, chef, emploi, collaborateurs?, membre, lider',
);

import { createPhrasePattern, createPrefixPattern } from '@/utils/phrasePatterns';

/** Phrases that make a heading, or the clause that holds them, optional. */
export const DESIRABLE = createPhrasePattern(
  `desirable, desired, preferred, preferable, advantageous, beneficial, helpful$, optional, pluses, ^plus$, ^assets?$, ^useful,
   (nice|good|great) to haves?, an? ~ (plus|bonus)$, an? (added |distinct |real |big |strong )?(advantage|asset)$,
   (is|are|be) an? ~ (plus|bonus|advantage), ^bonus, extra credit, stand out, sets? you(rself)? apart, an edge, even better,
   (not|n't) (strictly )?(essential|required|mandatory|necessary|a must|a requirement), (be|is|are) (useful|ideal|welcome),
   you might also have, we also value, cherry on top, plusses, is plus$, (be|it's) (great|nice) if`,
  `wunschenswert*, (von|ein) ~ vorteil, vorteilhaft, ein ~ plus(punkt)?, pluspunkte, kein muss, erwunscht,
   nicht (zwingend|erforderlich|notwendig), keine (voraussetzung|bedingung), gerne? (ge)?sehen`,
  `un ~ (plus|atout|avantage), ^les plus$, apprecie(e|s|es)?$, souhaitables?, (est|sont|serait) souhaitee?s?, (connaissances|competences) appreciees,
   (fera|fait|feront) la difference, facultati*, optionnel, pas (exig|requis|obligatoire|indispensable)*`,
  `deseables?, deseados$, valorables?, se valora*, valora(re)?mos, un ~ plus, preferibles?, preferid[oa]s?, opcional*,
   no (es )?(excluyente|imprescindible|indispensable|obligatori[oa])`,
);

/** Adverbs that make a line optional only as its opening; later in it they qualify one detail. */
export const DESIRABLE_OPENING = createPrefixPattern(
  `ideally, prefer(ably|ence)?, (you|you'll|you will) ideally`,
  `(du hast |sie haben )?(idealerweise|bestenfalls), vorzugsweise, optimalerweise, im idealfall`,
  `idealement, de preference`,
  `idealmente, preferiblemente, preferentemente, de preferencia`,
);

export const ESSENTIAL = createPhrasePattern(
  `(?<!not |n't |strictly |not a )(essentials?|required|mandatory|must)`,
  `(?<!nicht |kein |keine |zwingend )(erforderlich|zwingend|voraussetzung|muss)`,
  `(?<!pas )(indispensables?|obligatoires?|exigee?s?|requise?s?|imperati*)`,
  `(?<!no |no es )(imprescindibles?|obligatori[oa]s?|excluyentes?)`,
);

import { wordSet } from './stopWords';

const IRREGULAR = new Map([
  ['children', 'child'],
  ['criteria', 'criterion'],
  ['curricula', 'curriculum'],
  ['foremen', 'foreman'],
  ['formulae', 'formula'],
  ['indices', 'index'],
  ['matrices', 'matrix'],
  ['quizzes', 'quiz'],
  ['teeth', 'tooth'],
  ['women', 'woman'],
]);

// Their last letter is their own, and some would be another word without it: Canva, new, good.
const END_IN_S = wordSet(`
  alias apparatus atlas bias bonus bus campus canvas census focus gas goods https lens news premises
  prospectus series species status surplus syllabus virus`);

// Most words of three letters that end in "s" are acronyms: AWS, NHS, DBS, iOS.
const SHORT_PLURALS = wordSet('ads cvs evs gps ids ots pcs prs rns tas tvs uis vms');

/** The first ending that fits is replaced. */
const ENDINGS: [RegExp, string][] = [
  [/^(cache|niche|creche|tranche|tache|cookie|movie|calorie)s$/, '$1'],
  [/((?:^|head|tooth|back|ear)ache)s$/, '$1'],
  [/(ly|gno|the|cri|synop)ses$/, '$1sis'],
  [/(ss|x|sh|ch)es$/, '$1'],
  [/(hero|cargo|echo|potato|tomato)es$/, '$1'],
  [/(shel|hal|cal)ves$/, '$1f'],
  [/(kni|wi)ves$/, '$1fe'],
  [/(..)ies$/, '$1y'],
  [/(ion|dad|dor)es$/, '$1'],
  [/(ss|sis|ous)$/, '$1'],
  [/s$/, ''],
];

/** A folded word without its plural ending. Nothing else is stemmed. */
export function singular(word: string): string {
  const irregular = IRREGULAR.get(word);
  if (irregular) return irregular;
  if (!word.endsWith('s')) return word.endsWith('eaux') ? word.slice(0, -1) : word;
  if (END_IN_S.has(word) || word.endsWith('js')) return word;
  if (word.length <= 3 && !SHORT_PLURALS.has(word)) return word;
  if (word.endsWith('es') && END_IN_S.has(word.slice(0, -2))) return word.slice(0, -2);
  const ending = ENDINGS.find(([pattern]) => pattern.test(word));
  return ending ? word.replace(...ending) : word;
}

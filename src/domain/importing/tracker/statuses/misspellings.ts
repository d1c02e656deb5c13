const COMMON_WORDS = (
  'applied submitted pending interview interviewing assessment rejected rejection declined ' +
  'withdrawn ghosted beworben absage abgelehnt envoyee entretien refusee enviado entrevista rechazado'
).split(' ');
const MIN_WORD_LENGTH = 6;

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** True if at most one insertion, deletion, substitution or transposition turns `a` into `b`. */
export function isWithinOneEdit(a: string, b: string): boolean {
  let index = 0;
  while (index < a.length && a[index] === b[index]) index += 1;
  const [restA, restB] = [a.slice(index), b.slice(index)];
  const transposedA = restA.charAt(1) + restA.charAt(0) + restA.slice(2);
  return (
    restA.slice(1) === restB.slice(1) ||
    restA.slice(1) === restB ||
    restA === restB.slice(1) ||
    transposedA === restB
  );
}

/** Returns the common status word that the unknown `word` is probably a misspelling of. */
export function correctSpelling(word: string): string | undefined {
  if (word.length < MIN_WORD_LENGTH) return undefined;
  const collapsed = collapseRepeats(word);
  return COMMON_WORDS.find((common) => isWithinOneEdit(collapsed, collapseRepeats(common)));
}

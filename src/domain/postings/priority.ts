import { toPlainWords } from './plainWords';
import { DESIRABLE, DESIRABLE_OPENING, ESSENTIAL } from './priorityVocabulary';
import type { Role } from './roles';
import { splitSentences } from './splitting';

export type Priority = 'essential' | 'desirable';

const PARENTHESIS = /\(([^()]*)\)/g;
const CONJUNCTION = /\b(?:and|or|und|oder|et|ou|y|o)\b/;
const CONTRAST = /^(?:but|though|although|aber|jedoch|mais|pero|aunque)\b/;
const FILLER = /\b(?:highly|strongly|very|but|is|are|would|be)\b| /g;

/** Whether `clause` names something besides its priority: `Scala a plus`, but not `a plus`. */
function hasOwnSubject(clause: string): boolean {
  const rest = toPlainWords(clause).split(DESIRABLE).join(' ').replace(ESSENTIAL, '');
  return rest.replace(FILLER, '') !== '';
}

/** Removes asides about something else: `Degree, master's preferred` still demands a degree. */
function getMainClause(requirement: string): string {
  const [sentence = ''] = splitSentences(requirement);
  const [clause = '', ...laterClauses] = sentence
    .replace(PARENTHESIS, (_, aside: string) => (hasOwnSubject(aside) ? '' : aside))
    .split(/;| [-–—] /);
  const [head = '', tail = '', ...more] = clause.split(', ');
  const isAside =
    more.length === 0 && !CONJUNCTION.test(tail) && !CONTRAST.test(tail) && hasOwnSubject(tail);
  const markers = laterClauses.filter((later) => !hasOwnSubject(later));
  return toPlainWords([isAside ? head : clause, ...markers].join(' '));
}

function findStatedPriority(words: string): Priority | undefined {
  if (ESSENTIAL.test(words)) return 'essential';
  return DESIRABLE.test(words) || DESIRABLE_OPENING.test(words) ? 'desirable' : undefined;
}

/** Returns the priority that the wording of `requirement` states, if any. */
export function findLinePriority(requirement: string): Priority | undefined {
  return findStatedPriority(getMainClause(requirement));
}

/** Returns the priority that each item has from the headings above it. */
export function listHeadingPriorities(items: readonly { text: string; role: Role }[]): Priority[] {
  let inherited: Priority = 'essential';
  let current: Priority = 'essential';
  return items.map(({ text, role }, index) => {
    const nextRole = items[index + 1]?.role;
    if (role === 'requirement') return current;
    if (role === 'other' && nextRole === 'other') return (current = inherited = 'essential');
    const stated = findStatedPriority(toPlainWords(text));
    // A heading with no items of its own governs the subheadings that follow.
    if (stated) inherited = nextRole === 'requirement' ? 'essential' : stated;
    return (current = stated ?? (role === 'other' ? current : inherited));
  });
}

import { toPlainWords } from './plainWords';
import type { Section } from './sections';
import { splitSentences } from './splitting';
import { DESIRABLE, DESIRABLE_OPENING, ESSENTIAL } from './vocabulary/priority';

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

/** Returns the priority that each section's heading, or the heading above it, gives its items. */
export function getSectionPriorities(sections: readonly Section[]): Priority[] {
  let inherited: Priority = 'essential';
  let previous: Priority = 'essential';
  return sections.map(({ heading, topic, items }) => {
    const stated = findStatedPriority(toPlainWords(heading));
    // A heading with no items of its own governs the subheadings that follow.
    if (stated) inherited = items.length === 0 ? stated : 'essential';
    else if (topic === 'duties' || topic === 'aside') inherited = 'essential';
    previous = stated ?? (topic === 'unknown' ? previous : inherited);
    return previous;
  });
}

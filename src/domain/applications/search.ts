import type { Application } from '../../types/application.types';
import { fold } from '../../utils/text';
import { OUTCOME_LABELS } from './statuses';

// A record keeps its identity until it changes, so each is folded once and not at each keystroke.
const searchTexts = new WeakMap<Application, string>();

/** Phone keyboards type a curly apostrophe, and people in a hurry type none. */
function searchable(text: string): string {
  return fold(text.replace(/['‘’]/g, ''));
}

function searchTextOf(application: Application): string {
  let text = searchTexts.get(application);
  if (text === undefined) {
    const { title, employer, location, outcome, contacts = [] } = application;
    const names = contacts.map(({ name }) => name);
    const reason = outcome && OUTCOME_LABELS[outcome];
    text = searchable([title, employer, location, reason, ...names].join('\n'));
    searchTexts.set(application, text);
  }
  return text;
}

/** Those with every word of the query, in any order. */
export function searchApplications(
  applications: readonly Application[],
  query: string,
): readonly Application[] {
  const words = searchable(query).match(/\S+/g);
  if (!words) return applications;
  return applications.filter((application) => {
    const text = searchTextOf(application);
    return words.every((word) => text.includes(word));
  });
}

import type { Finding } from './career';

/** A language keeps its level in the source's words, such as "C1". */
export function createLanguage(name: string, proficiency: string): Finding {
  return { kind: 'skill', name, isLanguage: true, proficiency: proficiency || undefined };
}

import type { SentenceKind, Wording } from '@/domain/postings/wording';
import { listPhrases, type Posting } from './corpus';

export type GetWording = (text: string) => Wording;
export type PoolName =
  | 'requirementHeadings'
  | 'vagueHeadings'
  | 'menuHeadings'
  | 'otherHeadings'
  | 'unfamiliarHeadings'
  | 'requirements'
  | 'demands'
  | 'keywords'
  | 'lowerCaseWords'
  | 'introductions'
  | 'duties'
  | 'typicalDuties'
  | 'others'
  | 'prose'
  | 'controls'
  | 'notices';

const MAX_SENTENCE_LENGTH = 90;
const MAX_CONTROL_LENGTH = 44;
const MAX_KEYWORD_LENGTH = 22;

/** Sorts the short sentences of `postings` by their label and by how they read. */
export function createSentencePools(
  postings: readonly Posting[],
  getWording: GetWording,
): Record<PoolName, string[]> {
  const passages = [listPhrases(), ...postings.map((posting) => posting.passages)].flat();

  function listTexts(
    kind: SentenceKind,
    matches: (wording: Wording) => boolean = () => true,
    maxLength = MAX_SENTENCE_LENGTH,
  ): string[] {
    const texts = passages
      .filter(([text, kinds]) => kinds.join() === kind && text.length <= maxLength)
      .map(([text]) => text);
    return [...new Set(texts)].filter((text) => matches(getWording(text)));
  }

  return {
    requirementHeadings: listTexts(
      'requirementHeading',
      (wording) => wording.kind === 'requirementHeading',
    ),
    vagueHeadings: listTexts('requirementHeading', (wording) => wording.kind === 'otherHeading'),
    menuHeadings: ['Profile', 'Profil', 'Perfil', 'My Profile', 'Capabilities', 'Education'],
    otherHeadings: listTexts('otherHeading', (wording) => wording.kind === 'otherHeading'),
    unfamiliarHeadings: listTexts('otherHeading', (wording) => wording.headingProbability < 0.6),
    requirements: listTexts('requirement', (wording) => wording.otherProbability < 0.7),
    demands: listTexts('requirement', (wording) => wording.requirementProbability > 0.75),
    keywords: listTexts(
      'requirement',
      (wording) => Math.max(wording.requirementProbability, wording.headingProbability) < 0.6,
      MAX_KEYWORD_LENGTH,
    ),
    lowerCaseWords: listTexts('requirement')
      .filter((text) => !text.includes(' '))
      .map((text) => text.toLowerCase()),
    introductions: listTexts('requirement')
      .filter((text) => /^\d.*[a-z]$/.test(text))
      .map((text) => `${text}, including:`),
    duties: listTexts('duty'),
    typicalDuties: listTexts(
      'duty',
      (wording) => wording.kind === 'duty' && wording.letterCase === 'sentence',
    ),
    others: listTexts('other'),
    prose: listTexts('other', (wording) => wording.ending === '.'),
    controls: listTexts('other', (wording) => wording.otherProbability > 0.6, MAX_CONTROL_LENGTH),
    notices: listTexts('other', (wording) => wording.otherProbability > 0.85),
  };
}

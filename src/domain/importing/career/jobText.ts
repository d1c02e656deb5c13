import { EVIDENCE_LIMITS } from '@/types/evidence.types';
import { fold } from '@/utils/text';
import type { Finding } from './career';
import { getLineText, type CvLine } from './lines/cvLine';
import { textLines } from './lines/textLines';
import { LIST_LABEL_WORDS } from './words/labelWords';
import { createAlternation } from './words/wordTable';

interface JobText {
  summary: string;
  bullets: string[];
}

const MIN_WORDS_PER_BULLET = 3;
const LIST_LABEL = new RegExp(`^(?:${createAlternation(LIST_LABEL_WORDS)}\\b[\\s/:;：&-]*){1,5}$`);

/** "Key responsibilities:" says nothing of its own. */
export function isListLabel(text: string): boolean {
  return LIST_LABEL.test(fold(text));
}

/** Text too long for one achievement becomes several, cut between sentences. */
export function splitAchievementText(text: string): string[] {
  const texts: string[] = [];
  for (const sentence of text.split(/(?<=[.;!?]) (?!\p{Ll})/u)) {
    const last = texts.at(-1);
    if (last && last.length + sentence.length < EVIDENCE_LIMITS.achievement)
      texts[texts.length - 1] = `${last} ${sentence}`;
    else if (sentence) texts.push(sentence);
  }
  return texts;
}

export function parseAchievements(text: string): Finding[] {
  return splitAchievementText(text).map((part) => ({ kind: 'achievement', text: part }));
}

/** Splits "Ran the tills • Trained new staff" into bullets, but not a list such as "SQL • Excel". */
function splitInlineBullets(line: CvLine): CvLine[] {
  const parts = line.text.split(/\s[•●▪]\s/);
  const wordsPerPart = parts.join(' ').split(' ').length / parts.length;
  if (parts.length < 2 || wordsPerPart < MIN_WORDS_PER_BULLET) return [line];
  return parts.map((text) => ({ text, bullet: true }));
}

/** Paragraphs above the first bullet form the summary. Several paragraphs and no bullet form a list. */
export function parseJobText(body: readonly CvLine[]): JobText {
  const lines = body.filter(({ text }) => !isListLabel(text)).flatMap(splitInlineBullets);
  const firstBulletIndex = lines.findIndex(({ bullet }) => bullet);
  const texts = lines.map(getLineText);
  const leadingTexts = texts.slice(
    0,
    firstBulletIndex < 0 ? Number(lines.length === 1) : firstBulletIndex,
  );
  const summary = leadingTexts.join('\n').length > EVIDENCE_LIMITS.summary ? [] : leadingTexts;
  return {
    summary: summary.join('\n'),
    bullets: texts.slice(summary.length).flatMap(splitAchievementText),
  };
}

/** A description from a form's text box. LinkedIn exports its line breaks as spaces. */
export function parseJobDescription(description: string): JobText {
  return parseJobText(
    textLines(description.replace(/(?=[•●▪◦➢►✓])|(?<=[\s.:]) (?=[-*–] )/g, '\n')),
  );
}

import { EVIDENCE_LIMITS } from '../../../types/evidence.types';
import type { Finding } from './career';
import { sentenceOf, type CvLine } from './lines/cvLine';
import { textLines } from './lines/textLines';

interface JobText {
  summary: string;
  bullets: string[];
}

const LIST_LABEL =
  /^(?:(?:key|main|major|selected|job|roles?|and|&|responsibilit(?:y|ies)|duties|achievements?|accomplishments?|highlights|description|tasks)\b[\s/:：-]*){1,5}$/i;

/** "Key responsibilities:" says nothing of its own. */
export function isListLabel(text: string): boolean {
  return LIST_LABEL.test(text);
}

/** Text too long for one achievement becomes several, cut between sentences. */
export function achievementTexts(text: string): string[] {
  const texts: string[] = [];
  for (const sentence of text.split(/(?<=[.;!?]) (?!\p{Ll})/u)) {
    const last = texts.at(-1);
    if (last && last.length + sentence.length < EVIDENCE_LIMITS.achievement)
      texts[texts.length - 1] = `${last} ${sentence}`;
    else if (sentence) texts.push(sentence);
  }
  return texts;
}

export function achievementsIn(text: string): Finding[] {
  return achievementTexts(text).map((part) => ({ kind: 'achievement', text: part }));
}

/** Paragraphs above the bullets are the summary. Several with no marks are a list whose marks were lost. */
export function jobText(body: readonly CvLine[]): JobText {
  const lines = body.filter(({ text }) => !isListLabel(text));
  const firstBullet = lines.findIndex(({ bullet }) => bullet);
  const texts = lines.map(sentenceOf);
  const opening = texts.slice(0, firstBullet < 0 ? Number(lines.length === 1) : firstBullet);
  const summary = opening.join('\n').length > EVIDENCE_LIMITS.summary ? [] : opening;
  return {
    summary: summary.join('\n'),
    bullets: texts.slice(summary.length).flatMap(achievementTexts),
  };
}

/** A description from a form's text box. LinkedIn exports its line breaks as spaces. */
export function describedJob(description: string): JobText {
  return jobText(textLines(description.replace(/(?=[•●▪◦➢►✓])|(?<=[\s.:]) (?=[-*–] )/g, '\n')));
}

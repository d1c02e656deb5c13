import type { Evidence } from '../../types/evidence.types';
import type { LetterFields } from '../../types/letter.types';
import { findPhrase } from '../cv/phrases';
import type { FitRow } from '../fit/assessFit';
import {
  buildAchievementParagraphs,
  buildJobSentence,
  buildSkillsSentence,
  endSentence,
  type Paragraph,
} from './evidenceParagraphs';
import { buildLetter, type LetterContext } from './letterFrame';
import { LETTER_PHRASES } from './letterPhrases';
import { listJobs, selectAchievements } from './selectAchievements';

export interface DraftContext extends LetterContext {
  evidence: readonly Evidence[];
  rows: readonly FitRow[];
}

const MAX_SKILL_COUNT = 4;
/** An advert's "(m/w/d)" or "H/F" is not part of the role's name in a sentence. */
const GENDER_MARK = /\s*(?:\([dfhmvwx](?:\/[dfhmvwx])+\)|\b[HF]\/[FH]$)/i;

/**
 * The spelling of a skill or tool inside a sentence. A skill is recorded with a capital whether or
 * not it is a name, so it has one only if its other letters or `requirement` show which it is.
 */
function getSpelling(item: Evidence, requirement: string): string | undefined {
  if (item.kind === 'tool') return item.name;
  if (item.kind !== 'skill' || item.isLanguage || item.level === 'basic') return undefined;
  if (/^\S+\p{Lu}/u.test(item.name)) return item.name;
  const offset = findPhrase(requirement.toLowerCase(), item.name.toLowerCase());
  return offset > 0 ? requirement.slice(offset, offset + item.name.length) : undefined;
}

/** Names the skills and tools that support a requirement, unless `paragraphs` name all but one. */
function buildSkillsParagraphs(
  { rows, language }: DraftContext,
  paragraphs: readonly Paragraph[],
): Paragraph[] {
  const texts = paragraphs.flat().map(({ text }) => text.toLowerCase());
  const namesByItem = new Map<Evidence, string>();
  for (const { requirement, support } of rows) {
    for (const item of support) {
      const name = getSpelling(item, requirement);
      const isNew = name && texts.every((text) => findPhrase(text, name.toLowerCase()) < 0);
      if (isNew && namesByItem.size < MAX_SKILL_COUNT) namesByItem.set(item, name);
    }
  }
  return namesByItem.size > 1 ? [[buildSkillsSentence(namesByItem, language)]] : [];
}

function buildEvidenceParagraphs(context: DraftContext): Paragraph[] {
  const { application, rows, evidence, language } = context;
  const achievements = selectAchievements(application.title, rows, evidence);
  if (achievements.length > 0) return buildAchievementParagraphs(achievements, evidence, language);
  const [latestJob] = listJobs(evidence);
  return [
    ...(latestJob ? [[buildJobSentence(latestJob, language)]] : []),
    [{ text: '', prompt: 'What have you done that suits this role? Give an example.' }],
  ];
}

/** The sentences of a draft that name the role or the employer. */
export function getRoleSentences(
  { title, employer }: LetterContext['application'],
  language: LetterContext['language'],
): Record<'opening' | 'prompt' | 'closing', string> {
  const { formatOpening, formatClosing } = LETTER_PHRASES[language];
  return {
    opening: endSentence(formatOpening(title.replace(GENDER_MARK, ''), employer)),
    prompt: `Why do you want this job at ${employer}? Say it in your own words.`,
    closing: endSentence(formatClosing(employer)),
  };
}

/** The paragraphs between the greeting and the sign-off. Every language has the same number. */
export function buildDraftParagraphs(context: DraftContext): Paragraph[] {
  const { opening, prompt, closing } = getRoleSentences(context.application, context.language);
  const evidenceParagraphs = buildEvidenceParagraphs(context);
  return [
    [{ text: opening }],
    [{ text: '', prompt }],
    ...evidenceParagraphs,
    ...buildSkillsParagraphs(context, evidenceParagraphs),
    [{ text: `${closing} ${LETTER_PHRASES[context.language].thanks}` }],
  ];
}

/** Writes a letter that states only the evidence, and leaves the user's reasons to the user. */
export function draftLetter(context: DraftContext): LetterFields {
  return buildLetter(context, buildDraftParagraphs(context));
}

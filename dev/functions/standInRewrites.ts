import type { SectionInput, TailorInput } from '../../functions/src/ai/model/aiModel';
import { parseBodyLines, formatBulletLine, isNameList } from '../../src/domain/cv/body';
import { listKeywords } from '../../src/domain/fit/keywords';
import { getBody, parseBody } from '../../src/domain/lines/lineText';
import type { EvidenceKind } from '../../src/types/evidence.types';
import { findUnsupportedSkill } from './findUnsupportedSkill';
import { createRelevanceRanker, type RelevanceRanker } from './relevance';
import { rephraseSentence } from './rephraseSentence';

interface RewriteContext extends TailorInput {
  ranker: RelevanceRanker;
}

const BULLET_LIST = /^[•*-] .*(?:\n[•*-] .*)*/gm;
const LINE_PARTS = /^([•*-] )?(.+)$/gm;
/** The sentence that `describeSkills` writes, which a later run replaces. */
const SKILLS_SENTENCE = / ?\b(?:Strengths include|Experienced with) .+?\.(?= |$)/;
const SENTENCE_BOUNDARY = /(?<=\p{L}{3}\.)\s+/u;
const MAX_LISTED_NAMES = 3;
const MAX_ADDED_BULLETS = 2;
const MIN_KEYWORD_OVERLAP = 0.6;
/** A shorter achievement is usually a fragment, which does not read as a sentence. */
const MIN_SENTENCE_WORD_COUNT = 7;

const listFormat = new Intl.ListFormat('en-GB');

function getFirstSentence(body: string): string | undefined {
  return parseBodyLines(body)[0]?.text.split(SENTENCE_BOUNDARY)[0];
}

function endSentence(text: string): string {
  return /[.!?。]$/.test(text) ? text : `${text}.`;
}

/** Whether `body` already holds `text`, as written or rephrased. */
function containsText(body: string, text: string): boolean {
  const bodyKeywords = new Set(listKeywords(body));
  const keywords = listKeywords(text);
  const sharedCount = keywords.filter((keyword) => bodyKeywords.has(keyword)).length;
  return sharedCount >= keywords.length * MIN_KEYWORD_OVERLAP;
}

/** The texts of `kind` that match the role or, if none matches, all of them. */
function selectEvidence({ evidence, ranker }: RewriteContext, kind: EvidenceKind): string[] {
  const texts = evidence.filter((item) => item.kind === kind).map(({ text }) => text);
  const matches = ranker.findMatches(texts);
  return matches.length > 0 ? matches : texts;
}

function describeSkills(context: RewriteContext): string {
  const listNames = (kind: EvidenceKind): string =>
    listFormat.format(selectEvidence(context, kind).slice(0, MAX_LISTED_NAMES));
  const [skills, tools] = [listNames('skill'), listNames('tool')];
  if (!skills) return tools && `Experienced with ${tools}`;
  return tools ? `Strengths include ${skills}, using ${tools}` : `Strengths include ${skills}`;
}

/** The user's summary, then the skills and the achievement that best match the role. */
function rewriteSummary(context: RewriteContext, body: string): string {
  const latestJob = context.sections.find(({ kind }) => kind === 'job');
  const ownSummary = parseBodyLines(body.replace(SKILLS_SENTENCE, ''))
    .map(({ text }) => text)
    .join(' ');
  const opening = ownSummary || latestJob?.title;
  const achievement = selectEvidence(context, 'achievement').find(
    (text) => text.split(' ').length >= MIN_SENTENCE_WORD_COUNT,
  );
  const jobDescription = ownSummary ? undefined : getFirstSentence(latestJob?.body ?? '');
  const closing = achievement ?? jobDescription ?? '';
  return [opening, describeSkills(context), containsText(body, closing) ? '' : closing]
    .flatMap((sentence) => (sentence ? [endSentence(rephraseSentence(sentence))] : []))
    .join(' ');
}

/**
 * Sorts a list by relevance. A skills list also gains one unsupported name from the
 * requirements, a common error of real models, so that the fact guard is visible in development.
 */
function rewriteNameList(context: RewriteContext, { kind, body }: SectionInput): string {
  const lines = parseBody(kind, body, true);
  const sortedTexts = context.ranker.sortTexts(lines.map(({ text }) => text));
  lines.sort((a, b) => sortedTexts.indexOf(a.text) - sortedTexts.indexOf(b.text));
  const text = kind === 'skills' && lines.length > 0 ? findUnsupportedSkill(context) : undefined;
  return getBody(text ? [...lines, { ...lines.at(-1), id: 'added', text }] : lines);
}

/** Rephrases each line, and appends the job's matching achievements that the CV lacks. */
function rewriteGuidedBody(context: RewriteContext, section: SectionInput): string {
  const { evidence, ranker } = context;
  const { kind, title, body } = section;
  if (isNameList(kind)) return rewriteNameList(context, section);

  const rephrasedBody = body.replace(
    LINE_PARTS,
    (_, mark: string | undefined, text: string) => (mark ?? '') + rephraseSentence(text),
  );
  const missingAchievements = evidence
    .filter(({ job, text }) => job === title && !containsText(body, text))
    .map(({ text }) => rephraseSentence(text));
  const addedBullets = ranker.findMatches(missingAchievements).slice(0, MAX_ADDED_BULLETS);
  return [rephrasedBody, ...addedBullets.map(formatBulletLine)].join('\n').trim();
}

function rewriteSection(context: RewriteContext, section: SectionInput): string {
  if (section.kind === 'summary') return rewriteSummary(context, section.body);
  const body = context.task === 'guided' ? rewriteGuidedBody(context, section) : section.body;
  return body.replace(BULLET_LIST, (list) => context.ranker.sortTexts(list.split('\n')).join('\n'));
}

export function generateRewrites(input: TailorInput): Pick<SectionInput, 'ref' | 'body'>[] {
  const { title, requirements, posting } = input.role;
  const ranker = createRelevanceRanker(`${title}\n${requirements.join('\n') || posting}`);
  return input.sections.flatMap((section) => {
    const body = rewriteSection({ ...input, ranker }, section);
    return body === section.body ? [] : [{ ref: section.ref, body }];
  });
}

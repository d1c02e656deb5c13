// A supporting statement: one heading for each requirement, with the text that answers it.
import type { Language } from '../../types/documentSettings.types';
import type { Evidence } from '../../types/evidence.types';
import { STATEMENT_ID, type FormAnswer } from '../../types/formAnswer.types';
import type { Line } from '../../types/line.types';
import { localizeWording } from '../cv/localization';
import { getEntrySources, getLineSources, getWording } from '../cv/wording';
import { isNamedKind } from '../evidence/evidenceForm';
import type { FitRow } from '../fit/assessFit';
import {
  buildAchievementParagraphs,
  buildBullet,
  buildJobSentence,
  buildSkillsSentence,
  joinParagraphs,
  type Paragraph,
} from '../letter/evidenceParagraphs';
import { insertParagraph } from '../letter/insertSentence';
import { replaceParagraphs } from '../letter/localizeLetter';
import { assignStableIds, createLine, type LineFields } from '../lines/lineIds';
import { isHeading, isOpenPrompt } from '../lines/prompts';

export const STATEMENT_LABEL = 'Supporting statement';

interface StatementContext {
  rows: readonly FitRow[];
  evidence: readonly Evidence[];
  language: Language;
}

interface StatementPart {
  heading: Line;
  /** Up to the next heading, without the blank lines at the end. */
  lines: Line[];
}

const PROMPTS = {
  open: 'How do you meet this? Give an example.',
  gap: 'You marked this as a gap. What comes closest, or how would you learn it?',
};

function buildHeading(text: string): LineFields {
  return { text, formats: [{ kind: 'bold', start: 0, text }] };
}

/** States `items`: jobs, then achievements, then skills and tools, then degrees and courses. */
export function describeEvidence(
  items: readonly Evidence[],
  { evidence, language }: Omit<StatementContext, 'rows'>,
): Paragraph {
  const achievements = items.filter((item) => item.kind === 'achievement');
  const otherJobs = items
    .filter((item) => item.kind === 'experience')
    .filter(({ id }) => achievements.every(({ experienceId }) => experienceId !== id));
  const skillNames = new Map(
    items
      .filter(({ kind }) => isNamedKind(kind))
      .flatMap((item) => getLineSources(item).map(({ text }) => [item, text] as const)),
  );
  const qualifications = items.flatMap((item) => {
    if (item.kind === 'education') return getEntrySources(getWording(item));
    return item.kind === 'course' ? getLineSources(item) : [];
  });
  return [
    ...otherJobs.map((job) => buildJobSentence(job, language)),
    ...buildAchievementParagraphs(achievements, evidence, language).flat(),
    ...(skillNames.size > 0 ? [buildSkillsSentence(skillNames, language)] : []),
    ...qualifications.map((source) => ({
      ...buildBullet(source),
      text: localizeWording(source.text, language),
    })),
  ];
}

/** Evidence that is only suggested stays out, because under a heading it would be a claim. */
function buildStatementParagraphs(context: StatementContext): Paragraph[] {
  return context.rows
    .filter(({ answer }) => answer !== 'notApplicable')
    .map(({ requirement, answer, support }) => [
      buildHeading(requirement),
      ...(answer === 'confirmed'
        ? describeEvidence(support, context)
        : [{ text: '', prompt: answer === 'gap' ? PROMPTS.gap : PROMPTS.open }]),
    ]);
}

export function draftStatement(context: StatementContext): FormAnswer {
  const lines = joinParagraphs(buildStatementParagraphs(context));
  return {
    id: STATEMENT_ID,
    question: STATEMENT_LABEL,
    lines: assignStableIds(STATEMENT_ID, lines),
  };
}

/** Translates the parts that are still as the app wrote them in `context.language`. */
export function localizeStatement(
  lines: readonly Line[],
  context: StatementContext,
  language: Language,
): Line[] {
  return replaceParagraphs(
    lines,
    buildStatementParagraphs(context),
    buildStatementParagraphs({ ...context, language }),
  );
}

export function splitStatement(lines: readonly Line[]): StatementPart[] {
  const parts: StatementPart[] = [];
  for (const line of lines) {
    if (isHeading(line)) parts.push({ heading: line, lines: [] });
    else parts.at(-1)?.lines.push(line);
  }
  for (const part of parts) while (part.lines.at(-1)?.text.trim() === '') part.lines.pop();
  return parts;
}

function findStatementPart(lines: readonly Line[], requirement: string): StatementPart | undefined {
  return splitStatement(lines).find(({ heading }) => heading.text.trim() === requirement);
}

/** Adds `addedLines` under the heading `requirement`, in place of its prompt. Adds a missing heading. */
export function insertUnderHeading(
  lines: readonly Line[],
  requirement: string,
  addedLines: readonly Line[],
): Line[] {
  const part = findStatementPart(lines, requirement);
  if (!part) return insertParagraph(lines, [createLine(buildHeading(requirement)), ...addedLines]);
  const index = lines.indexOf(part.lines.at(-1) ?? part.heading) + 1;
  const nextLine = lines[index];
  const replacedCount = nextLine && isOpenPrompt(nextLine) ? 1 : 0;
  return [...lines.slice(0, index), ...addedLines, ...lines.slice(index + replacedCount)];
}

/** The requirements that have confirmed evidence, but nothing under their heading. */
export function findUnstatedRows(lines: readonly Line[], rows: readonly FitRow[]): FitRow[] {
  const emptyHeadings = splitStatement(lines)
    .filter((part) => part.lines.length === 0)
    .map(({ heading }) => heading.text.trim());
  return rows.filter(
    ({ requirement, answer }) => answer === 'confirmed' && emptyHeadings.includes(requirement),
  );
}

export function addConfirmedEvidence(lines: readonly Line[], context: StatementContext): Line[] {
  return findUnstatedRows(lines, context.rows).reduce(
    (result, { requirement, support }) =>
      insertUnderHeading(result, requirement, describeEvidence(support, context).map(createLine)),
    [...lines],
  );
}

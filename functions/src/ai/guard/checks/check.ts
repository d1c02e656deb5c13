import type { Evidence } from '@/types/evidence.types';
import type { Finding } from '@/types/guard.types';
import type { DateMention } from '../mentions/findDates';
import type { ParsedText, Source } from '../sources';
import type { GuardLanguage } from '../vocabulary/grammar';

/** One suggested sentence, compared with its sources. */
export interface Comparison extends ParsedText {
  dates: DateMention[];
  /** What the sentence rests on, best first. */
  sources: Source[];
  /** What it may rest on. Under a job, that is the job's own items and the section's own wording. */
  candidates: Source[];
  /** The sources of all evidence items, and the same by the stems of their words. */
  career: Source[];
  careerByStem: Map<string, Source[]>;
  /** The job or degree that the sentence stands under. */
  entry?: Evidence;
  /** Under a job or degree, in the list of courses, in a letter or a hint, or anywhere else. */
  scopeKind: 'entry' | 'courses' | 'application' | 'general';
  language: GuardLanguage;
  posting: { employer: ParsedText; requirements: ParsedText[] };
}

export type Check = (comparison: Comparison) => Finding[];

export type Range = Pick<Finding, 'start' | 'end'>;

export function isInside({ start }: Range, ranges: Range[]): boolean {
  return ranges.some((range) => range.start <= start && start < range.end);
}

export function getMatchRange({ 0: text, index }: RegExpExecArray): Range {
  return { start: index, end: index + text.length };
}

/** Returns one finding that spans `parts` of `text`, or none if `parts` is empty. */
export function createFinding(text: string, kind: Finding['kind'], parts: Range[]): Finding[] {
  const [start, lastEnd] = [parts[0]?.start, parts.at(-1)?.end];
  if (start === undefined || lastEnd === undefined) return [];
  const closesBracket = /\([^)]*\)$/.test(text.slice(start, lastEnd + 1)) && text[lastEnd] === ')';
  const end = lastEnd + Number(closesBracket);
  return [{ kind, text: text.slice(start, end), start, end }];
}

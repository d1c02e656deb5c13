import type { Figure } from '@/domain/figures/findFigures';
import type { Evidence } from '@/types/evidence.types';
import type { Finding } from '@/types/guard.types';
import type { ParsedText, Source } from '../sources';
import type { GuardLanguage } from '../vocabulary/grammar';
import type { Word } from '../words';

export interface ComparedWord extends Word {
  /** `stated`: a source has it. `related`: it adds no claim of its own. `new`: it may add one. */
  support: 'stated' | 'related' | 'new';
  /** Spelt as a proper name. */
  isName: boolean;
}

/** One suggested sentence, compared with its sources. */
export interface Comparison {
  text: string;
  words: ComparedWord[];
  figures: Figure[];
  /** What the sentence rests on, best first. */
  sources: Source[];
  /** What it may rest on. Under a job, that is the job's own items and the section's own wording. */
  candidates: Source[];
  /** The sources of all evidence items. */
  career: Source[];
  /** The job or degree that the sentence stands under. */
  entry?: Evidence;
  scopeKind: 'entry' | 'courses' | 'application' | 'general';
  language: GuardLanguage;
  posting: { employer: ParsedText; requirements: ParsedText[] };
}

export type Check = (comparison: Comparison) => Finding[];

/** Returns one finding that spans `parts`, or none if `parts` is empty. */
export function createFinding(
  { text }: Pick<Comparison, 'text'>,
  kind: Finding['kind'],
  parts: readonly { start: number; end: number }[],
): Finding[] {
  const [start, lastEnd] = [parts[0]?.start, parts.at(-1)?.end];
  if (start === undefined || lastEnd === undefined) return [];
  const closesBracket = /\([^)]*\)$/.test(text.slice(start, lastEnd + 1)) && text[lastEnd] === ')';
  const end = lastEnd + Number(closesBracket);
  return [{ kind, text: text.slice(start, end), start, end }];
}

export function isNew({ support }: ComparedWord): boolean {
  return support === 'new';
}

export function isUnstated({ support }: ComparedWord): boolean {
  return support !== 'stated';
}

import type { FoundPeriod } from '../cv/periods';
import type { CvLine } from '../lines/cvLine';
import type { Topic } from '../words/headingWords';

export const FIELDS = [
  'name',
  'title',
  'organisation',
  'place',
  'qualification',
  'subject',
  'grade',
] as const;
export type Field = (typeof FIELDS)[number];

/** The fields of each kind of entry. The first two identify it. */
export const ENTRY_FIELDS = {
  person: ['name'],
  job: ['title', 'organisation', 'place'],
  study: ['qualification', 'organisation', 'subject', 'place', 'grade'],
} satisfies Record<string, Field[]>;

/** `other` is any line that is read by the topic of its heading. */
export const LINE_ROLES = [
  'other',
  'heading',
  'contact',
  'summary',
  'jobStart',
  'jobHeader',
  'jobText',
  'studyStart',
  'studyHeader',
  'studyText',
] as const;
export type LineRole = (typeof LINE_ROLES)[number];

/** The suffixes let the transitions learn that an entry has at most one line of dates. */
export const LINE_LABELS = LINE_ROLES.flatMap((role) =>
  /Start|Header/.test(role) ? [role, `${role}:aboveDate`, `${role}:date`] : role,
);

export interface Token {
  kind: 'word' | 'mark' | 'date';
  /** Folded. A mark keeps the spaces around it, and a date is `range` or `date`. */
  word: string;
  /** `word` as a feature. Names and numbers share one key, since a model cannot know them. */
  key: string;
  shape: string;
  classes: readonly string[];
  start: number;
  end: number;
  /** The index, within its line, of its run of words between two marks. */
  clause: number;
  look?: string;
  isBold?: boolean;
  size?: number;
  left?: number;
  /** True if it started a line on the page, before wrapped lines were joined. */
  followsBreak?: boolean;
}

// Each stage of the reader adds to the lines of the stage before it.

export interface PreparedLine extends CvLine {
  /** The whole line, if this is only its start, cut off because it may be a heading. */
  wholeLine?: CvLine;
}

export interface AnalysedLine extends PreparedLine {
  index: number;
  tokens: Token[];
  period?: FoundPeriod;
}

export interface ClassifiedLine extends AnalysedLine {
  role: LineRole;
  /** The topic of the nearest heading at or above it. */
  topic: Topic;
  /** True if it states the dates of its entry. */
  isDateLine: boolean;
  roleProbabilities: Record<LineRole, number>;
  /** How likely it is to hold the name of the CV's owner, as a logit. */
  nameScore: number;
  /** The field that the whole line is, if its layout proves it. */
  provenField?: Field;
}

/** A word or a date, as one row of the network's input. */
export interface Word {
  row: number;
  token: Token;
  /** The index of `token` within its line. */
  position: number;
  lineIndex: number;
}

export interface Entry {
  kind: keyof typeof ENTRY_FIELDS;
  lines: ClassifiedLine[];
}

/** The tokens of `line` from `first` to `last`, both included. */
export interface TokenRange {
  line: ClassifiedLine;
  first: number;
  last: number;
}

/** A possible value of a field. It has no ranges if the field is absent or inherited. */
export interface Candidate {
  ranges: TokenRange[];
  /** True if the field has the value that it has in the entry above. */
  isInherited?: boolean;
}

export interface Choice extends Candidate {
  probability: number;
}

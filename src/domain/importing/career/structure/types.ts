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
  /** Equal for lines that are set alike. */
  style: string;
  /** The features that also describe it to its neighbours. */
  traits: string[];
}

export interface SectionLine extends AnalysedLine {
  isHeading: boolean;
  /** The topic of the nearest heading at or above it. */
  topic: Topic;
  headingProbability: number;
  /** The probability that the nearest heading is one for jobs, given that any may be missed. */
  jobTopicProbability: number;
}

/** Whether a word starts a field, ends one, or both. The tagger's labels are these, then the fields. */
export const EDGE_LABELS = ['inner', 'start', 'end', 'whole'];

/** The probabilities that a token is in each field, and that it starts or ends any field. */
export type Tag = Record<Field | 'start' | 'end', number>;

export interface TaggedLine extends SectionLine {
  /** One for each token. Empty for a line that can hold no field. */
  tags: Tag[];
  /** The highest probability of each field among `tags`. */
  maxTag: Record<Field, number>;
}

export interface ClassifiedLine extends TaggedLine {
  role: LineRole;
  /** True if it states the dates of its entry. */
  isDateLine: boolean;
  roleProbabilities: Record<LineRole, number>;
  /** The field that the whole line is, if its layout proves it. */
  provenField?: Field;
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

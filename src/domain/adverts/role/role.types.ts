import type { Features } from '../../models/model';

export type RoleField = 'title' | 'employer';
export type PhraseLabel = RoleField | 'location';

/** `line` and `paragraph` are the advert's text. The others are parts of its page. */
export type LineSource =
  | 'line'
  | 'paragraph'
  | 'copyright'
  | 'pageTitle'
  | 'sharedTitle'
  | 'siteName'
  | 'summary'
  | 'h1'
  | 'h2'
  | 'logo'
  | 'titleElement'
  | 'employerElement'
  | 'menu'
  | 'url';

export interface SourceLine {
  text: string;
  source: LineSource;
}

/** A part of a line that could be a title, an employer or a location. */
export interface Phrase {
  text: string;
  /** A segment is the text between separators such as ` | `. */
  extent: 'line' | 'segment' | 'words';
  /** True if it starts or ends inside what is written as one word. */
  isAttached: boolean;
  /** The two nearest words on each side, the nearest first. */
  before: readonly string[];
  after: readonly string[];
  /** The mean probability that its words have each label. */
  probabilities: Record<PhraseLabel, number>;
  /** By how much its first and last word are likelier to have each label than their neighbours. */
  margins: Record<PhraseLabel, number>;
}

export interface TaggedText {
  /** What most of the line is, such as `title` or `sentence`. */
  kind: string;
  /** Its first two words, unless it is a sentence. */
  opening?: string;
  /** The field that its label introduces. */
  label: string;
  phrases: readonly Phrase[];
}

export type TaggedLine = SourceLine & TaggedText;

export interface Mention {
  phrase: Phrase;
  line: TaggedLine;
  lineIndex: number;
}

/** All the phrases of an advert that give a field the same value. */
export interface RoleCandidate {
  text: string;
  key: string;
  mentions: readonly Mention[];
  /** A rough measure of the evidence, which decides whether the model sees the candidate. */
  support: number;
}

export type RankedCandidate = RoleCandidate & { probability: number };

/** The rivals for one field. `features` has one more item, for the choice to leave it empty. */
export interface Choice {
  candidates: readonly RoleCandidate[];
  features: readonly Features[];
}

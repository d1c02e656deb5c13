import type { Finding } from '@/types/tailoring.types';
import type { Facts } from '../facts';
import type { PassageIndex } from '../passageIndex';
import type { PostingTerms } from '../postingTerms';
import type { Sentence } from '../reading/sentences';

export interface Knowledge extends Facts, PassageIndex {
  posting: PostingTerms;
  isEnglishCareer: boolean;
  /** What the rewritten section lists; `undefined` for prose. */
  listType?: 'qualifications' | 'skills';
}

export type FindingSpan = Omit<Finding, 'text'>;

export type Check = (sentence: Sentence, known: Knowledge) => FindingSpan[];

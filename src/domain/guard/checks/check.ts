import type { Finding } from '../../../types/tailoring.types';
import type { Facts } from '../facts';
import type { Sentence } from '../reading/sentences';
import type { Terms } from '../reading/terms';

export interface Knowledge extends Facts {
  /** Whether the user has used a word with this stem anywhere. */
  hasStem: (stem: string) => boolean;
  posting: { employer: Terms; organisations: Terms[]; all: Terms; skillStems: ReadonlySet<string> };
}

export type Doubt = Omit<Finding, 'text'>;

export type Check = (sentence: Sentence, known: Knowledge) => Doubt[];

import { ENDING_TERMS } from './endingTerms';
import { MODIFIER_TERMS } from './modifierTerms';
import { STAGE_TERMS } from './stageTerms';

/**
 * The words that status phrases are made of, by meaning. The lists are English, German, French and
 * Spanish (with Portuguese). List a phrase before any word that it starts with.
 */
export const STATUS_TERMS = { ...STAGE_TERMS, ...ENDING_TERMS, ...MODIFIER_TERMS };

export type StatusTerm = keyof typeof STATUS_TERMS;

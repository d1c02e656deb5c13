import { fold } from '@/utils/text';
import {
  DATE_LABELS,
  DETAIL_LABELS,
  EMPLOYER_LABELS,
  LIST_LABEL_WORDS,
  PLACE_LABELS,
  REFEREE_LABELS,
  TITLE_LABELS,
} from '../words/labelWords';
import { createAlternation, createMatcher } from '../words/wordTable';
import { namesRole } from './vocabulary';

const DETAIL_LABEL = new RegExp(
  `^(?:${createAlternation(DETAIL_LABELS)}|${createAlternation(LIST_LABEL_WORDS)})\\b`,
);

const isEmployerLabel = createMatcher(EMPLOYER_LABELS);
const isTitleLabel = createMatcher(TITLE_LABELS);
const isDetailLabel = createMatcher(DETAIL_LABELS);
const isRefereeLabel = createMatcher(REFEREE_LABELS);
export const isDateLabel = createMatcher(DATE_LABELS);
const isPlaceLabel = createMatcher(PLACE_LABELS);

/** Returns the field that `text` labels, such as `title` for "Position held". */
export function getFieldLabel(text: string): 'title' | 'employer' | 'place' | undefined {
  if (isEmployerLabel(text)) return 'employer';
  if (isPlaceLabel(text)) return 'place';
  return isTitleLabel(text) ? 'title' : undefined;
}

/** True if `text` starts with a label such as "Client:" or "Tools used:". */
export function hasDetailLabel(text: string): boolean {
  const [, label, colon] = /^([^:,\t\d]{3,35})(?:\t?(:)|\t)/.exec(text) ?? [];
  if (!label || getFieldLabel(label)) return false;
  if (isDetailLabel(label) || !colon) return isDetailLabel(label);
  if (isRefereeLabel(label)) return !/\b(?:19|20)\d\d\b/.test(text);
  return DETAIL_LABEL.test(fold(label)) && !namesRole(label.replace(/^\S+/, ''));
}

import { mayContainKey } from '@/domain/models/bloomFilter';
import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { namesGrade, namesQualification, namesSubject } from '../cv/degrees';
import {
  isDepartment,
  isLegalForm,
  isSelfEmployed,
  namesJob,
  namesOrganisation,
  namesSchool,
} from '../cv/vocabulary';
import { isFunctionWord } from '../words/functionWords';
import * as labels from '../words/labelWords';
import { CITIES, REGIONS, STATE_CODES } from '../words/placeNames';
import { EMPLOYMENT_TERMS, JOB_TYPES, RANK_WORDS } from '../words/roleWords';
import { STUDY_LABELS } from '../words/studyWords';
import { createMatcher } from '../words/wordTable';
import lexicon from './models/lexicon.model.json';

const CLASS_TESTS = Object.entries<(word: string) => boolean>({
  job: namesJob,
  rank: createMatcher(RANK_WORDS),
  jobType: createMatcher(JOB_TYPES),
  contract: createMatcher(EMPLOYMENT_TERMS),
  freelance: isSelfEmployed,
  organisation: namesOrganisation,
  legalForm: (word) => isLegalForm(word) || word === 'AB',
  school: namesSchool,
  department: isDepartment,
  degree: namesQualification,
  subject: namesSubject,
  grade: namesGrade,
  state: (word) => STATE_CODES.has(word),
  titleLabel: createMatcher(labels.TITLE_LABELS),
  employerLabel: createMatcher(labels.EMPLOYER_LABELS),
  studyLabel: createMatcher(STUDY_LABELS),
  placeLabel: createMatcher(labels.PLACE_LABELS),
  dateLabel: createMatcher(labels.DATE_LABELS),
  detailLabel: createMatcher(labels.DETAIL_LABELS),
  listLabel: createMatcher(labels.LIST_LABEL_WORDS),
  nameLabel: createMatcher(labels.NAME_LABEL_WORDS),
  contactLabel: createMatcher(labels.CONTACT_LABELS),
  documentName: createMatcher(labels.DOCUMENT_NAMES),
  honorific: createMatcher(labels.HONORIFICS),
  inEmployers: (word) => mayContainKey(lexicon.employerWords, fold(word)),
  inTitles: (word) => mayContainKey(lexicon.titleWords, fold(word)),
});

const MAX_WORD_LENGTH = 45;
const MAX_ACRONYM_LENGTH = 4;

function getShape(text: string): string {
  if (/@|\.\w\w/.test(text) && /[a-z]{3}/.test(text) && !/^[A-Z]\w?\./.test(text)) return 'address';
  if (/\d/.test(text)) return /^[\d.]+$/.test(text) ? 'number' : 'code';
  if (text === text.toLowerCase()) return 'lower';
  if (text === text.toUpperCase()) return text.length > MAX_ACRONYM_LENGTH ? 'upper' : 'acronym';
  return text.slice(1) === text.slice(1).toLowerCase() ? 'capital' : 'mixed';
}

function findClasses(text: string, shape: string): string[] {
  if (shape === 'number' || text.length > MAX_WORD_LENGTH) return [];
  if (isFunctionWord(text) && !STATE_CODES.has(text)) return ['function'];
  const classes = CLASS_TESTS.filter(([, test]) => test(text)).map(([name]) => name);
  return classes.length > 0 || mayContainKey(lexicon.commonWords, fold(text))
    ? classes
    : ['uncommon'];
}

/** Returns the folded form of the word `text`, its shape, and the word tables that list it. */
export const describeWord = memoizeByText((text) => {
  const shape = getShape(text);
  const [word, classes] = [fold(text), findClasses(text, shape)];
  return {
    word,
    key: classes[0] === 'uncommon' || shape === 'number' ? '?' : word,
    shape,
    classes,
  };
});

/** Returns the kind of place that the folded `words` name, if any. */
export function findPlaceClass(words: readonly string[]): string | undefined {
  const spellings = [words.join(' '), words.join('-')];
  if (spellings.some((name) => REGIONS.has(name))) return 'region';
  if (spellings.some((name) => CITIES.has(name))) return 'city';
  return mayContainKey(lexicon.towns, words.join(' ')) ? 'town' : undefined;
}

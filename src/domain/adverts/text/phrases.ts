// Tests for the kind of a short phrase, such as a line of an advert's header.
import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { isPlace } from '../../importing/career/cv/places';
import {
  isDepartment,
  isJobTitle,
  isLegalForm,
  namesJob,
  namesOrganisation,
} from '../../importing/career/cv/vocabulary';
import { toPlainWords } from '../../postings/plainWords';
import { ADVERT_END, PAGE_CONTROL } from '../../postings/vocabulary/pageParts';
import { readWording } from '../../postings/wording';
import { CACHE_SIZE, countWords } from '../candidates';
import { isLabelLine } from './labels';

const MAX_TITLE_WORD_COUNT = 14;
const MAX_NAME_WORD_COUNT = 10;
const MAX_LOWERCASE_NAME_WORD_COUNT = 2;
const MAX_LOWERCASE_TITLE_WORD_COUNT = 4;
const MAX_NOUN_INDEX = 3;

/** `(m/w/d)`, `H/F`, `(all genders)`: only job titles carry these. */
export const GENDER_MARKER = /\b[mwfhd] ?[/|] ?[mwfhdx]\b(?: ?[/|] ?[mwfdx]\b)?|\(all genders\)/i;

const SENTENCE_WORD =
  /\b(?:we|you|your|our|are|is|will|has|have|this|who|what|why|how|please|wir|sie|du|dich|ist|sind|unser\w*|ihre?|deine?|nous|vous|notre|votre|est|sera|rejoi\w+|recherche (?:une?|son)|somos|eres|te|como|buscamos|estamos|nuestr[oa]s?)\b/;

/** Part of a sentence or a list, or a phrase such as `Early Stage` whose last word is no job there. */
const NON_TITLE_PHRASE =
  /^[a-zß-ÿ]+ [a-zß-ÿ]|^(?:[Aa]n?|[Tt]he|[Uu]n(?:e|\(e\))?|L[ae]|En|Becom\w+|\d\.) |\d\+? years|(?:\w Stage|emploi|(?:Salary|Hiring) [Gg]uide)$|Log ?[Ii]n\b|^(?:[^,(]+,){3}/;

const EMPLOYMENT_TERMS =
  /(?:full|part)[ -]?time|\b(?:permanent|temporary|fixed[ -]term|contract|freelance|remote|hybrid|on[ -]?site|shifts?|nights|days?|weeks?|months?|hours?|per|band \d[a-d]?|grade \d|(?:entry|senior|mid)[ -]level|vollzeit|teilzeit|(?:un)?befristet|festanstellung|cdi|cdd|temps (?:plein|partiel)|jornada|tiempo completo|indefinido)\b|[$£€]/;

const INTERFACE_TEXT =
  /^(?:apply|easy apply|save|saved|share|show|see|view|back|skip|sign|log ?in|register|menu|search|home$|print|follow|posted|new$|urgent|about|welcome|join|(?:full )?jobs?|careers?|(?:current )?vacanc(?:y|ies)|purpose|working|overview|summary|description|details|specifications|introduction|(?:open )?positions?|role|the (?:role|job|position|team|company|opportunity)|company (?:description|overview|logo|website)|(?:now |actively )?hiring|cookies?|merken|jetzt|bewerben|uber|stellen\w*|postuler|a propos|offre|descripcion|oferta|sobre)\b/;

export function countLowercaseWords(text: string): number {
  return text.match(/ [a-zß-ÿ]{4}/g)?.length ?? 0;
}

export function isInterfaceText(text: string): boolean {
  const words = toPlainWords(text);
  return [INTERFACE_TEXT, PAGE_CONTROL, ADVERT_END].some((pattern) => pattern.test(words));
}

export function isSentence(text: string): boolean {
  const endsInFullStop = /\p{Ll}{2}[.?]$/u.test(text) && !isLegalForm(text.split(' ').at(-1) ?? '');
  return endsInFullStop || SENTENCE_WORD.test(fold(text));
}

export function statesEmploymentTerms(text: string): boolean {
  return EMPLOYMENT_TERMS.test(fold(text));
}

/** True for a short phrase that is not a sentence, link, label, section heading or button. */
export function isHeaderPhrase(text: string): boolean {
  return (
    /\p{L}/u.test(text) &&
    countWords(text) <= MAX_TITLE_WORD_COUNT &&
    !/:$|\w:? ?\/\/\w|\S@\S/.test(text) &&
    !isSentence(text) &&
    !isLabelLine(text) &&
    (isJobTitle(text)
      ? !/^(?:about|join|apply|save|home \/) /i.test(text)
      : !isInterfaceText(text) && !isSectionHeading(text))
  );
}

export function isSectionHeading(text: string): boolean {
  return readWording(text).headingProbability > 0.9 && !namesOrganisation(text);
}

const isJobWord = memoizeByText(namesJob);

export function isTitlePhrase(text: string): boolean {
  if (countLowercaseWords(text) > MAX_LOWERCASE_TITLE_WORD_COUNT) return false;
  // A duty may mention a job too, but further on and in lower case.
  const hasProminentNoun = text
    .split(' ')
    .some(
      (word, index) => (index < MAX_NOUN_INDEX || word !== word.toLowerCase()) && isJobWord(word),
    );
  const isJobName =
    GENDER_MARKER.test(text) ||
    (hasProminentNoun && (isJobTitle(text) || !namesOrganisation(text)));
  return isJobName && isHeaderPhrase(text) && !NON_TITLE_PHRASE.test(text);
}

/** `Role:` labels a title that the vocabulary may lack, but also introduces duties. */
export function couldBeTitle(text: string): boolean {
  return isTitlePhrase(text) || (isHeaderPhrase(text) && countLowercaseWords(text) <= 1);
}

/** The list of places lacks most towns, so this accepts any short, capitalised phrase. */
export function couldBePlace(text: string): boolean {
  return (
    isHeaderPhrase(text) &&
    countLowercaseWords(text) === 0 &&
    !statesEmploymentTerms(text) &&
    !namesJob(text)
  );
}

export function endsInLegalForm(name: string): boolean {
  return (
    isLegalForm(/ ([A-Z]\S+|plc)$/.exec(name)?.[1] ?? '') ||
    / NHS (?:Foundation )?Trust$/i.test(name)
  );
}

/** True if `text` could be the name of an employer. */
export const isNamePhrase = memoizeByText(
  (text) =>
    isHeaderPhrase(text) &&
    countWords(text) <= MAX_NAME_WORD_COUNT &&
    (!/^[a-z]+ /.test(text) || namesOrganisation(text.split(' ').at(-1) ?? '')) &&
    !/^\(|^.\..$|^\d+\. |^.$|[:;*?]|\d{4}/u.test(text) &&
    countLowercaseWords(text) <= MAX_LOWERCASE_NAME_WORD_COUNT &&
    (!statesEmploymentTerms(text) || endsInLegalForm(text)) &&
    !GENDER_MARKER.test(text) &&
    !isJobTitle(text) &&
    !isPlace(text) &&
    (countLowercaseWords(text) === 0 || readWording(text).kind !== 'requirement') &&
    !isLegalForm(text) &&
    text.split(',').length <= 2 &&
    !isDepartment(text),
  CACHE_SIZE,
);

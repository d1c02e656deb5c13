import type { Evidence } from '../../types/evidence.types';
import { readCredentials } from './reading/credentialMentions';
import { readDates } from './reading/dateMentions';
import type { DateMention } from './reading/dateMentions';
import { readDegreeClasses, readDegrees } from './reading/degreeMentions';
import type { DegreeMention } from './reading/degreeMentions';
import { findNamesByUse } from './reading/nameUse';
import { readQuantities } from './reading/quantities';
import type { Quantity } from './reading/quantities';
import { readSentences, wordsIn } from './reading/sentences';
import type { Sentence, Word } from './reading/sentences';
import { buildTerms } from './reading/terms';
import type { Terms } from './reading/terms';
import { TASTER_WORDS } from './vocabulary/credentials';
import { isIn } from './vocabulary/isIn';

export interface HeldCredential {
  terms: Terms;
  isTaster: boolean;
}

/** The time spent at an employer, or on a degree or a course. It has no `end` while it lasts. */
export interface Period {
  names: Terms[];
  record: Terms;
  start: string;
  end?: string;
}

/** What the user has said of themselves, read in the same way as a suggestion is. */
export interface Facts {
  sentences: { words: Word[]; terms: Terms }[];
  /** One for each sentence, and one for the names in each record. */
  passages: Terms[];
  employers: Terms[];
  organisations: Terms[];
  titles: Terms[];
  tools: Terms[];
  credentials: HeldCredential[];
  degrees: (Pick<DegreeMention, 'level' | 'name'> & { terms: Terms })[];
  degreeClasses: string[];
  dates: DateMention[];
  periods: Period[];
  quantities: Quantity[];
}

export function joinFacts(parts: readonly Partial<Facts>[]): Facts {
  const all = <Item>(pick: (part: Partial<Facts>) => Item[] | undefined): Item[] =>
    parts.flatMap((part) => pick(part) ?? []);
  return {
    sentences: all((part) => part.sentences),
    passages: all((part) => part.passages),
    employers: all((part) => part.employers),
    organisations: all((part) => part.organisations),
    titles: all((part) => part.titles),
    tools: all((part) => part.tools),
    credentials: all((part) => part.credentials),
    degrees: all((part) => part.degrees),
    degreeClasses: all((part) => part.degreeClasses),
    dates: all((part) => part.dates),
    periods: all((part) => part.periods),
    quantities: all((part) => part.quantities),
  };
}

function held(words: readonly Word[]): HeldCredential {
  return {
    terms: buildTerms(words),
    isTaster: words.some((word) => isIn(TASTER_WORDS, word)),
  };
}

function extractSentenceFacts(sentence: Sentence): Partial<Facts> {
  const { words } = sentence;
  const terms = buildTerms(words);
  return {
    sentences: [{ words, terms }],
    passages: [terms],
    employers: findNamesByUse(words, 'employer'),
    organisations: findNamesByUse(words, 'employer', 'organisation'),
    credentials: readCredentials(words).map((mention) => ({
      ...held(words),
      terms: buildTerms(mention.words),
    })),
    degrees: readDegrees(words).map(({ level, name }) => ({ level, name, terms })),
    degreeClasses: readDegreeClasses(sentence).map(({ name }) => name),
    dates: readDates(words),
    quantities: readQuantities(sentence),
  };
}

type Field = string | undefined;

export function factsInText(...texts: readonly Field[]): Partial<Facts>[] {
  return texts.flatMap((text) => readSentences(text ?? '')).map(extractSentenceFacts);
}

function factsInRecord(record: Terms, names: Field[], start: Field, end: Field): Partial<Facts> {
  const named = names.map((name) => buildTerms(wordsIn(name)));
  return {
    passages: [record],
    dates: readDates(wordsIn(start, end)),
    periods: start ? [{ names: named, record, start, end }] : [],
  };
}

export function factsInEvidence(item: Evidence): Partial<Facts>[] {
  switch (item.kind) {
    case 'experience': {
      const record = buildTerms(wordsIn(item.employer, item.location, item.title));
      return [
        ...factsInText(item.employer, item.title, item.summary),
        factsInRecord(
          record,
          [item.employer],
          item.startDate,
          item.current ? undefined : item.endDate,
        ),
        { employers: [record], organisations: [record], titles: [buildTerms(wordsIn(item.title))] },
      ];
    }
    case 'education': {
      const award = wordsIn(item.qualification, item.field);
      const words = [...award, ...wordsIn(item.institution, item.grade)];
      const [degree] = readDegrees(wordsIn(`${item.qualification} degree`));
      return [
        ...factsInText(item.qualification, item.field, item.grade && `grade ${item.grade}`),
        factsInRecord(
          buildTerms(words),
          [item.institution, item.qualification],
          item.startDate,
          item.endDate,
        ),
        { organisations: [buildTerms(wordsIn(item.institution))], credentials: [held(words)] },
        {
          degrees:
            degree?.level || /univers/i.test(item.institution)
              ? [{ ...degree, terms: buildTerms(award) }]
              : [],
        },
      ];
    }
    case 'course': {
      const words = wordsIn(item.name, item.provider);
      return [
        ...factsInText(item.name),
        factsInRecord(
          buildTerms(words),
          [item.name, item.provider],
          item.completedDate,
          item.completedDate,
        ),
        { organisations: [buildTerms(wordsIn(item.provider))], credentials: [held(words)] },
      ];
    }
    case 'achievement':
      return factsInText(item.text, item.metric && `${item.metric}: ${item.text}`);
    case 'skill':
    case 'tool': {
      const years = item.kind === 'tool' && item.yearsUsed ? `, ${item.yearsUsed} years` : '';
      return [...factsInText(item.name + years), { tools: [buildTerms(wordsIn(item.name))] }];
    }
  }
}

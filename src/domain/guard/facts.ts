import type { Evidence } from '../../types/evidence.types';
import { readCredentials } from './reading/credentialMentions';
import { readDates } from './reading/dateMentions';
import type { DateMention } from './reading/dateMentions';
import { readDegreeClasses, readDegrees } from './reading/degreeMentions';
import type { DegreeMention } from './reading/degreeMentions';
import { findNamesByUse, readNames } from './reading/nameUse';
import { readQuantities } from './reading/quantities';
import type { Quantity } from './reading/quantities';
import { readSentences, wordsIn } from './reading/sentences';
import type { Sentence, Word } from './reading/sentences';
import { buildTerms } from './reading/terms';
import type { Terms } from './reading/terms';
import { INTRODUCTORY_WORDS } from './vocabulary/credentials';
import { DEGREES } from './vocabulary/degrees';
import { isIn } from './vocabulary/isIn';

export interface HeldCredential {
  terms: Terms;
  isIntroductory: boolean;
  isDegree?: boolean;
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

function createHeldCredential(words: readonly Word[]): HeldCredential {
  return {
    terms: buildTerms(words),
    isIntroductory: words.some((word) => isIn(INTRODUCTORY_WORDS, word)),
  };
}

function extractSentenceFacts(sentence: Sentence): Partial<Facts> {
  const { words } = sentence;
  const terms = buildTerms(words);
  const names = readNames(words);
  return {
    passages: [terms],
    employers: findNamesByUse(names, 'employer'),
    organisations: findNamesByUse(names, 'employer', 'organisation', 'firm'),
    credentials: readCredentials(words).map((mention) => ({
      ...createHeldCredential(words),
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

export function extractEvidenceFacts(item: Evidence): Partial<Facts>[] {
  switch (item.kind) {
    case 'experience': {
      const words = wordsIn(item.employer, item.location, item.title);
      const record = buildTerms(words);
      return [
        ...factsInText(item.employer, item.title, item.summary),
        { credentials: /apprentice/i.test(item.title) ? [createHeldCredential(words)] : [] },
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
      const [, , faculty] = DEGREES.find(([, name]) => name === degree?.name) ?? [];
      const isDegree = /^(?:associate|bachelor|master|doctor)$/.test(degree?.level ?? '');
      return [
        ...factsInText(item.qualification, item.field, item.grade && `grade ${item.grade}`),
        factsInRecord(
          buildTerms(words),
          [item.institution, item.qualification],
          item.startDate,
          item.endDate,
        ),
        {
          organisations: [buildTerms(wordsIn(item.institution))],
          credentials: [{ ...createHeldCredential(words), isDegree }],
        },
        {
          degrees:
            degree?.level || /univers/i.test(item.institution)
              ? [{ ...degree, terms: buildTerms([...award, ...wordsIn(faculty)]) }]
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
        {
          organisations: [buildTerms(wordsIn(item.provider))],
          credentials: [createHeldCredential(words)],
        },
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

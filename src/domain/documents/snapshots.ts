import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import type { DocumentSettings } from '../../types/documentSettings.types';
import type { FormAnswer } from '../../types/formAnswer.types';
import type { Letter } from '../../types/letter.types';
import type { Letterhead, SnapshotOf } from '../../types/snapshot.types';
import type { Profile } from '../../types/profile.types';
import { getLetterLanguage } from '../letter/letterLanguage';
import { LETTER_PHRASES } from '../letter/letterPhrases';
import { getVisibleLines } from '../lines/lineText';
import { LANGUAGE_TABLE } from './languages';

interface ProseContext {
  application: Pick<Application, 'title' | 'employer'>;
  profile: Profile | undefined;
  /** Used if the text has no settings of its own. */
  inheritedSettings: DocumentSettings;
  date: string;
}

function createLetterhead(profile: Profile | undefined): Letterhead {
  if (!profile) return { name: '', links: [] };
  const { name, headline, email, phone, location, links, extraLine } = profile;
  return { name, headline, email, phone, location, links, extraLine };
}

export function createCvSnapshot(
  cv: Pick<Cv, 'name' | 'settings' | 'headline' | 'sections'>,
  profile: Profile | undefined,
): SnapshotOf<'cv'> {
  return {
    kind: 'cv',
    name: cv.name,
    settings: cv.settings,
    letterhead: { ...createLetterhead(profile), headline: cv.headline ?? profile?.headline },
    sections: cv.sections.flatMap(({ hidden, ...section }) =>
      hidden ? [] : { ...section, lines: getVisibleLines(section.lines) },
    ),
  };
}

function formatDocumentName(noun: string, { profile, application }: ProseContext): string {
  return [profile?.name, noun, '-', application.employer].filter(Boolean).join(' ');
}

export function createLetterSnapshot(
  letter: Pick<Letter, 'recipient' | 'subject' | 'lines' | 'settings'>,
  context: ProseContext,
): SnapshotOf<'letter'> {
  return {
    kind: 'letter',
    name: formatDocumentName('Cover Letter', context),
    settings: letter.settings ?? {
      ...context.inheritedSettings,
      language: getLetterLanguage(letter.lines, context.inheritedSettings.language),
    },
    letterhead: createLetterhead(context.profile),
    date: context.date,
    recipient: letter.recipient,
    subject: letter.subject,
    lines: letter.lines,
  };
}

export function createStatementSnapshot(
  { lines, settings }: Pick<FormAnswer, 'lines' | 'settings'>,
  context: ProseContext,
): SnapshotOf<'statement'> {
  const { title, employer: recipient } = context.application;
  const { language } = settings ?? context.inheritedSettings;
  const label = LETTER_PHRASES[language].statementTitle + LANGUAGE_TABLE[language].colon;
  return {
    ...createLetterSnapshot({ recipient, subject: `${label} ${title}`, lines, settings }, context),
    kind: 'statement',
    name: formatDocumentName('Supporting Statement', context),
  };
}

import type { Application, Contact } from '../../types/application.types';
import type { Language } from '../../types/documentSettings.types';
import type { LetterFields } from '../../types/letter.types';
import type { Profile } from '../../types/profile.types';
import { LANGUAGE_TABLE } from '../documents/languages';
import { assignStableIds } from '../lines/lineIds';
import { joinParagraphs, type Paragraph } from './evidenceParagraphs';
import { countContentWords } from './letterParts';
import { LETTER_PHRASES } from './letterPhrases';

export type Addressee = Pick<Application, 'title' | 'employer' | 'contacts'>;

export interface LetterContext {
  application: Addressee;
  profile: Pick<Profile, 'name'> | undefined;
  language: Language;
}

/** What stands around the paragraphs of a letter. */
type LetterFrame = Record<'recipient' | 'subject' | 'greeting' | 'signOff', string>;

const HIRING_ROLE = /hiring|recrui?t|reclut|talent|\b(?:HR|RH|RRHH)\b|personal/i;

/** The blank lines between the sign-off and the name. */
const SIGNATURE_SPACE = [{ text: '' }, { text: '' }];

/** The contact who handles the hiring, or else the first. */
function selectContact({ contacts = [] }: Addressee): Contact | undefined {
  return contacts.find(({ role = '' }) => HIRING_ROLE.test(role)) ?? contacts[0];
}

export function getLetterFrame(application: Addressee, language: Language): LetterFrame {
  const { greeting, signOff, formatSubject } = LANGUAGE_TABLE[language];
  const { formatGreeting, namedSignOff = signOff } = LETTER_PHRASES[language];
  const { title, employer } = application;
  const subject = formatSubject(title);
  const name = selectContact(application)?.name;
  if (!name) return { recipient: employer, subject, greeting, signOff };
  return {
    recipient: `${name}\n${employer}`,
    subject,
    greeting: formatGreeting(name),
    signOff: namedSignOff,
  };
}

/** A letter may be older than the application's contact, so it can have either frame. */
export function listLetterFrames({ application, language }: LetterContext): LetterFrame[] {
  return [application, { ...application, contacts: [] }].map((addressee) =>
    getLetterFrame(addressee, language),
  );
}

/** The recipient and the subject that the user typed into a blank letter, for its first text to keep. */
export function getTypedFrameFields(
  letter: LetterFields,
  context: LetterContext,
): Partial<LetterFields> {
  if (countContentWords(letter.lines, context.profile?.name ?? '') > 0) return {};
  const frames = listLetterFrames(context);
  const isTyped = (field: 'recipient' | 'subject'): boolean =>
    letter[field].trim() !== '' && frames.every((frame) => frame[field] !== letter[field]);
  return {
    ...(isTyped('recipient') && { recipient: letter.recipient }),
    ...(isTyped('subject') && { subject: letter.subject }),
  };
}

/** Without `paragraphs`, the letter has one empty line to write in. */
export function buildLetter(
  { application, profile, language }: LetterContext,
  paragraphs: readonly Paragraph[] = [[{ text: '' }]],
): LetterFields {
  const { recipient, subject, greeting, signOff } = getLetterFrame(application, language);
  const lines = joinParagraphs([
    [{ text: greeting }],
    ...paragraphs,
    [{ text: signOff }, ...SIGNATURE_SPACE, { text: profile?.name ?? '' }],
  ]);
  return { recipient, subject, lines: assignStableIds('letter', lines) };
}

import type { Application } from '../../types/application.types';
import type { LetterFields } from '../../types/letter.types';
import type { Profile } from '../../types/profile.types';

export const LETTER_LABELS = { recipient: 'Recipient', subject: 'Subject', body: 'Letter' };

const GREETING = 'Dear Hiring Manager,';
const GREETING_LINE = /^\s*(?:dear|hello|hi|to whom)\b[^\n,:]{0,60}[,:] *(?=\n|$)/i;
const SIGN_OFF =
  /^(?:yours (?:faithfully|sincerely|truly)|(?:kind|best|warm) (?:regards|wishes)|sincerely|regards|best|many thanks),? *$/im;

/** An address, a subject, a greeting and a sign-off. Every claim is left to the user. */
export function blankLetter(application: Application, profile: Profile | undefined): LetterFields {
  return {
    recipient: application.employer,
    subject: `Application for ${application.title}`,
    body: `${GREETING}\n\n\n\nYours faithfully,\n${profile?.name ?? ''}`,
  };
}

/** Returns the index range of `body` between the greeting line and the sign-off line. */
function getContentRange(body: string): { start: number; end: number } {
  const signOffIndex = body.search(SIGN_OFF);
  return {
    start: GREETING_LINE.exec(body)?.[0].length ?? 0,
    end: signOffIndex < 0 ? body.length : signOffIndex,
  };
}

/** Counts the words of `body`, excluding the greeting and the sign-off. */
export function countContentWords(body: string): number {
  const { start, end } = getContentRange(body);
  return body.slice(start, end).match(/\S+/g)?.length ?? 0;
}

interface Insertion {
  body: string;
  /** The index just after the inserted text. */
  cursor: number;
}

function insertParagraph(body: string, sentence: string, index: number): Insertion {
  const before = body.slice(0, index).trimEnd();
  const after = body.slice(index);
  const prefix = before ? `${before}\n\n${sentence}` : sentence;
  return { body: after ? `${prefix}\n\n${after}` : prefix, cursor: prefix.length };
}

function insertAtWordBoundary(body: string, sentence: string, cursor: number): Insertion {
  const isInWord = /\S/.test(body.charAt(cursor - 1));
  const index = isInWord ? cursor + body.slice(cursor).search(/\s|$/) : cursor;
  const prefix = body.slice(0, index) + (isInWord ? ' ' : '') + sentence;
  const suffix = body.slice(index).replace(/^\S/, ' $&');
  return { body: prefix + suffix, cursor: prefix.length };
}

/**
 * Inserts `text` as a sentence at `cursor`, without replacing anything. If `cursor` is undefined, or
 * is in the greeting or the sign-off, the sentence becomes the last paragraph before the sign-off.
 */
export function insertSentence(body: string, text: string, cursor?: number): Insertion {
  const sentence = /[.!?。]$/.test(text) ? text : `${text}.`;
  const { start, end } = getContentRange(body);
  if (cursor === undefined) return insertParagraph(body, sentence, end);

  const isInGreeting = start > 0 && cursor <= start;
  const isInSignOff = end < body.length && cursor >= end;
  return isInGreeting || isInSignOff
    ? insertParagraph(body, sentence, end)
    : insertAtWordBoundary(body, sentence, Math.min(cursor, body.length));
}

/** Checks whether `body` contains `text`, ignoring case and a final full stop. */
export function containsSentence(body: string, text: string): boolean {
  return body.toLowerCase().includes(text.toLowerCase().replace(/\.$/, ''));
}

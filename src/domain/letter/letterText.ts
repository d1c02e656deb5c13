import type { Application } from '../../types/application.types';
import type { LetterFields } from '../../types/letter.types';
import type { Profile } from '../../types/profile.types';

const GREETING = 'Dear Hiring Manager,';
const SIGN_OFF =
  /^(?:yours (?:faithfully|sincerely|truly)|(?:kind|best|warm) (?:regards|wishes)|sincerely|regards),? *$/im;

/** An address, a subject, a greeting and a sign-off. Every claim is left to the user. */
export function blankLetter(application: Application, profile: Profile | undefined): LetterFields {
  return {
    recipient: application.employer,
    subject: `Application for ${application.title}`,
    body: `${GREETING}\n\n\n\nYours faithfully,\n${profile?.name ?? ''}`,
  };
}

export interface Insertion {
  body: string;
  /** Just after what was inserted. */
  cursor: number;
}

function joined(before: string, after: string): Insertion {
  return { body: before + after, cursor: before.length };
}

/** Adds a sentence at the cursor, or with none as a last paragraph. It never replaces any text. */
export function insertSentence(body: string, wording: string, cursor?: number): Insertion {
  const sentence = /[.!?。]$/.test(wording) ? wording : `${wording}.`;
  const signOff = body.search(SIGN_OFF);
  if (cursor === undefined || (signOff >= 0 && cursor >= signOff)) {
    const end = signOff < 0 ? body.length : signOff;
    const [before, after] = [body.slice(0, end).trimEnd(), body.slice(end)];
    return joined((before && `${before}\n\n`) + sentence, after && `\n\n${after}`);
  }
  const isInWord = /\S/.test(body.charAt(cursor - 1));
  const at = isInWord ? cursor + body.slice(cursor).search(/\s|$/) : cursor;
  const after = body.slice(at);
  return joined(body.slice(0, at) + (isInWord ? ' ' : '') + sentence, after.replace(/^\S/, ' $&'));
}

/** Whether the letter still holds the wording as it was inserted, whatever its capitals. */
export function quotes(body: string, wording: string): boolean {
  return body.toLowerCase().includes(wording.toLowerCase().replace(/\.$/, ''));
}

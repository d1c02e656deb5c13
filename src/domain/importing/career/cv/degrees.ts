import { fold } from '@/utils/text';
import { GRADE_WORDS, QUALIFICATION_WORDS, SUBJECT_WORDS } from '../words/studyWords';
import { createAlternation } from '../words/wordTable';

const QUALIFICATION_WORD = new RegExp(`\\b${createAlternation(QUALIFICATION_WORDS)}`);
const QUALIFICATION_LETTERS =
  /(?:^|[\s(/])(?:[BM] ?(?:A|S|E|S[Cc]|ASc|Eng|Tech|TECH|Com|COM|Ed|BA|FA|CA|SN|SW|PH|PA|Phil|Res|Arch|Des|Math|Chem|Phys|BBS)|Ph ?D|PHD|DPhil|EdD|LL[BM]|JD|AAS?|AS(?= in )|ADN|PGCE|PG(?:Dip|Cert|DM)|HN[CD]|BTEC|NVQ|GED|KC[PS]E|SPM|WAEC|[AF]CCA|[HS]SL?C|PUC|B[Tt][Ss]|[BD]UT|DTS|DEA|DESS|DAEU|BEPC|BEP|CAP|DEUG|CFG[MS]|ESO)(?!\p{L})/u;
const SUBJECT_WORD = new RegExp(`\\b${createAlternation(SUBJECT_WORDS)}`);
const GRADE_WORD = new RegExp(`(?:\\b|\\d)${createAlternation(GRADE_WORDS)}\\b`);
const GRADE_VALUE = /\b2[:.][12i]\b|^first$|^\d[\d.]{0,4} ?(?:%|\/ ?\d)/i;

export function namesQualification(text: string): boolean {
  return (
    QUALIFICATION_WORD.test(fold(text)) || QUALIFICATION_LETTERS.test(text.replaceAll('.', ''))
  );
}

export function namesSubject(text: string): boolean {
  return SUBJECT_WORD.test(fold(text));
}

export function namesGrade(text: string): boolean {
  return GRADE_WORD.test(fold(text)) || GRADE_VALUE.test(text);
}

/** Splits the field of study from "BSc in Physics", "BSc, Physics" or "BSc (Hons) Physics". */
export function splitField(text: string): { qualification: string; field?: string } {
  const separator =
    // LinkedIn writes "Bachelor of Arts - BA, History".
    /,? [Mm]ajor(?:ing in| in|:) | (?:in|IN|In|en|EN) |, | [-–—] (?![A-Z][\w.]{1,5}(?:,|$))|: /.exec(
      text,
    ) ?? /(?<=^\S{2,8}(?: \(Hons\))?) (?!\(|of |degree)/i.exec(text);
  if (!separator) return { qualification: text };
  const qualification = text.slice(0, separator.index);
  const field = text.slice(separator.index + separator[0].length);
  const hasBalancedBrackets = qualification.includes('(') === qualification.includes(')');
  const isQualification =
    separator[0] === ' '
      ? QUALIFICATION_LETTERS.test(qualification.replaceAll('.', ''))
      : namesQualification(qualification);
  return hasBalancedBrackets && isQualification
    ? { qualification, field }
    : { qualification: text };
}

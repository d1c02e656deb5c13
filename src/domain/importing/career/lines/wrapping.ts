import { findPeriod, isOnlyPeriod } from '../cv/periods';
import { isFunctionWord } from '../words/functionWords';
import { getLastWord } from '../words/wordTable';
import type { CvLine } from './cvLine';

const ADDRESS = /^\S{0,64}(?:@|:\/\/|\.[a-z]{2,4}(?:\/|$))/;
const WORD_ENDING =
  /^[a-z]{0,2}(?:tions?|tional|sions?|ments?|ings?|ity|ities|ance|ence|ive|ture|ly)\b/;
const LEGAL_FORM = /^(?:pvt|ltd|llc|gmbh|inc|private limited)\b/i;
const SHORTEST_WRAPPED = 20;
const MIN_FULL_LINE_LENGTH = 60;
/** In points. */
const MAX_FIRST_LINE_INDENT = 40;

/** True if `text` ends in a comma, a hyphen, a conjunction or a preposition. */
export function hasOpenEnding(text: string): boolean {
  const ending = text.slice(-8);
  // "DE" and "IN" after a comma are places.
  const [, lastWord = ''] = /(?:\s(?=\p{Ll})|\p{Lu} (?=\p{Lu}{2}|Y))(\p{L}+)$/u.exec(ending) ?? [];
  return /(?:[,&/(]|\p{L}-)$/u.test(ending) || isFunctionWord(lastWord);
}

/** True if the wording alone shows that `below` continues `above`. */
export function isContinuation(above: string, below: string): boolean {
  if (ADDRESS.test(below)) return false;
  if (/\([^()]*$/.test(above.slice(-40)) && /^[^(]{2,30}\)/.test(below)) return true;
  if (LEGAL_FORM.test(below)) return true;
  if (above.length < SHORTEST_WRAPPED) return / (?:[a-z]+|&)$/.test(above) && hasOpenEnding(above);
  // A lowercase first word continues the line. "iOS Developer" and "eBay" do not.
  return hasOpenEnding(above) || /^(?:[&\0]|\p{Ll}+(?!\p{L}))/u.test(below);
}

/** True if the last word of `text` is a web or an email address. */
export function endsInAddress(text: string): boolean {
  return ADDRESS.test(getLastWord(text));
}

export function endsSentence(text: string): boolean {
  return /[.!?:]/.test(text.slice(-1));
}

/** True if `text` is one range of dates, and not a list of them with the latest first. */
export function isDateRange(text: string): boolean {
  const { start = '', end = start, isRange } = (isOnlyPeriod(text) && findPeriod(text)) || {};
  return isRange === true && start <= end;
}

/** A hyphen at a line's end may be the writer's own, so it goes only before a word's ending. */
export function joinWrapped(above: string, below: string): string {
  // Layout engines insert these two characters, and keyboards lack them.
  if (/[\u00AD\u2010]$/.test(above)) return above.slice(0, -1) + below;
  // A narrow column cuts a long address anywhere.
  if (!above.includes(' ') && endsInAddress(above) && /^\S+(?: \(\w+\))?$/.test(below))
    return above + below;
  if (/\p{Ll}-/u.test(above.slice(-2)) && WORD_ENDING.test(below))
    return above.slice(0, -1) + below;
  return /\p{L}-/u.test(above.slice(-2)) ? above + below : `${above} ${below}`;
}

function isHardWrapped(previous: CvLine, line: CvLine): boolean {
  if (line.bullet || line.text.includes('\t')) return false;
  const { look, left = 0 } = previous.spans?.at(-1) ?? previous;
  // Further left, it continues a label in the margin.
  if (left - (line.left ?? left) > MAX_FIRST_LINE_INDENT) return false;
  const ending = previous.text.slice(-MIN_FULL_LINE_LENGTH);
  const isSameStyle = line.look === previous.look;
  if (isSameStyle && / [a-z]+$/.test(ending) && hasOpenEnding(ending)) return true;
  if (ending.length < MIN_FULL_LINE_LENGTH || ending.includes('\t')) return false;
  if (findPeriod(line.text)?.before === '' || (line.isBold && line.look !== look)) return false;
  if (!/^\p{Ll}/u.test(line.text)) return isSameStyle && previous.bullet && ending.endsWith(',');
  return !endsSentence(ending) && !findPeriod(ending)?.isRange && isContinuation(ending, line.text);
}

/** Joins paragraphs that a page break cuts, or a conversion from PDF that kept its line breaks. */
export function joinHardWrappedLines(lines: readonly CvLine[]): CvLine[] {
  const paragraphs: CvLine[] = [];
  for (const line of lines) {
    const previous = paragraphs.at(-1);
    if (previous && isHardWrapped(previous, line)) {
      previous.text = joinWrapped(previous.text, line.text);
      previous.joinedLines?.push(line.text);
    } else paragraphs.push(line);
  }
  return paragraphs;
}

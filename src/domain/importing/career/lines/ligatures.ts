import { UNREAD } from '../career';

const LIGATURES = ['ffi', 'ffl', 'fi', 'fl', 'ff', 'ti', 'ft', 'tt'];
/** `^` is the start of a word. */
const STEMS = `office offici efficien suffici traffic staff affiliat difficult offline effect effort
  offer differ affair affect certifi profil profici profit financ final first field firm file fiscal
  find fix ^five fintech fire ific ified ifier ifies defin refin config confid benefi fulfil flow fluen
  flex flight fleet floor flask flutter flake conflict reflect tion tive ting soft draft shift
  written better attend quantit activ analytic optim statist afford satisf utili logisti multi
  negoti motiv articul berufl specifi`.split(/\s+/);

/** Windows' PDF printer writes these ligatures' glyph indexes as characters. */
const CALIBRI_LIGATURES: Record<string, string> = { Ɵ: 'ti', Ʃ: 'tt', ƫ: 'tti', Ō: 'ft' };

function restoreWord(word: string): string {
  const at = word.indexOf('\0');
  if (at < 0 || !/\p{L}/u.test(word)) return word;
  const [before, after] = [word.slice(0, at), word.slice(at + 1)];
  const ligature = LIGATURES.find((letters) => {
    const whole = `^${before}${letters}${after}`.toLowerCase();
    return STEMS.some((stem) => {
      const start = whole.lastIndexOf(stem, at + 1);
      return start >= 0 && start + stem.length > at + letters.length;
    });
  });
  return ligature ? restoreWord(before + ligature + after) : word.replaceAll('\0', UNREAD);
}

/**
 * Browsers print a ligature as one glyph with no letters, which pdf.js reads as U+0000
 * (or, in Word's PDFs, U+FFFD).
 * It is put back where a common word shows what it was, and marked where none does.
 */
export function restoreLigatures(text: string): string {
  if (!/[\0\uF001\uF002\uFFFDƟƩƫŌ]/.test(text)) return text;
  return (
    text
      .replace(/(?<=[a-z])\uFFFD(?=[a-z])/g, '\0')
      .replace(/[ƟƩƫ]|(?<=[a-z])Ō/g, (glyph) => CALIBRI_LIGATURES[glyph] ?? glyph)
      // Older fonts have these two in the private use area.
      .replace(/\uF001(?=[a-z])/g, 'fi')
      .replace(/\uF002(?=[a-z])/g, 'fl')
      // Alternate forms of brackets and dashes, as used beside capitals, are unmapped too.
      .replace(/(?<=^| )\0(?=[A-Z\d][^()]{0,80}\))/g, '(')
      .replace(/(?<=\d ?| )\0(?= |\d)/g, '-')
      .replace(/[\p{L}\0]{1,40}/gu, restoreWord)
  );
}

/** XeTeX maps every small capital but I to a capital: "SOFTWARE ENGiNEER". */
export function restoreSmallCapitals(text: string): string {
  return /[A-Z]{2}i[A-Z]|[A-Z]i[A-Z]{5}/.test(text) && /^[^a-hj-z]{7,}$/.test(text)
    ? text.toUpperCase()
    : text;
}

const COMBINING_ACCENTS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¨': '\u0308',
  ˇ: '\u030C',
  '¸': '\u0327',
};

/** TeX draws an accent as a glyph of its own, before the letter: "B¨ackerei". */
export function composeAccents(text: string): string {
  return text
    .replace(/([cC])¸/g, '¸$1')
    .replace(/[`´ˆ¨] ?[aeiouıAEIOU]|˜ ?[anoN]|ˇ ?[cerszCSZ]|¸ ?[cC]/g, (pair) =>
      `${pair.slice(-1).replace('ı', 'i')}${COMBINING_ACCENTS[pair.charAt(0)] ?? ''}`.normalize(),
    );
}

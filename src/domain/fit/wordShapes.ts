// These scripts stand against other words with no space between.
const HIRAGANA = '\u3041-\u309f';
const KATAKANA = '\u30a1-\u30fc';
const HANGUL = '\uac00-\ud7af';
const HAN = '\u3400-\u9fff\u3005';

// In simplified text, all that is not ASCII is a letter. That is far quicker to test than \p{L}.
const LETTER = `[^\\0-/:-@[-\`{-\\x7f${HIRAGANA}${KATAKANA}${HANGUL}${HAN}]`;
const END = `(?!${LETTER}|[+#])`;

const SHAPES = [
  // R&D, FP&A, A/B, CI/CD. "C/R" and "Python/Bash" are lists, and fall apart.
  `(?![cr] ?[&/] ?[cr]${END})(?:[a-z]{1,3}&[a-z]s?|[a-z]&[a-z]{2}|[a-z] & [a-z]|[a-z]/[a-z])${END}`,
  `(?:ci ?[/-] ?cd|tcp/ip)${END}`,
  // B.Sc, Ph.D, .NET, 30,000
  `(?:ph|[a-z])(?:\\.[a-z]{1,3}){1,4}${END}`,
  `\\.net(?![a-z])`,
  `\\d{1,3}(?:,\\d{3}){1,4}(?!\\d)`,
  // Any other word, and e-mail, co-ordinate, Wi-Fi, Node.js, C++, C# and Security+.
  `(?:[ex]-|co-(?=o[rp])|wi-(?=fi))?${LETTER}+` +
    `(?:\\.(?:js|net|io)${END}|\\+\\+|#(?<=\\b[a-z]#)|\\+(?<=[a-z]{4}.|\\ba.)(?! ?\\d)${END})?`,
  // Most words written in Han have two characters.
  `[${HIRAGANA}]+|[${KATAKANA}]+|[${HANGUL}]+|[${HAN}]{1,2}`,
];

/** One word of simplified text, with any possessive or contraction. */
export const WORD = new RegExp(`(?:${SHAPES.join('|')})(?:'(?:s|t|d|m|ll|re|ve)${END})?`, 'gi');

/** Where even a capital C, R or Go is not a programming language. */
const NOT_A_LANGUAGE = new RegExp(
  `\\b(?:${[
    `(?:grades?|class|cat|category|hep|hepatitis|vitamin|series|objective|usb)[ -]c\\b`,
    `(?:a\\*? ?(?:-|to) ?|[45] ?/ ?)c\\b`,
    `c (?:grade|or (?:above|higher|better))`,
    `c(?:[ -](?:suite|level|section|arm)|'e)`,
    `go(?:-to|[ -](?:live|getter|above|beyond|the extra|to market))`,
    `\\([rc]\\)`,
  ].join('|')})`,
  'gi',
);

const ASCII_TWINS: Record<string, string> = {
  '’': "'",
  '‘': "'",
  '´': "'",
  '♯': '#',
  '‑': '-',
  '–': '-',
};

function simplifiedCharacter(character: string): string {
  // A soft hyphen is inside a word, and an emoji's variation selector is not.
  const isInWord = /[\p{L}\p{M}\p{Nd}\u00ad]/u.test(character) && character !== '\ufe0f';
  return isInWord ? character : (ASCII_TWINS[character] ?? ' '.repeat(character.length));
}

/** The text as `WORD` reads it, with every character still in its place. */
export function simplified(text: string): string {
  const simple = text.replace(
    /[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff]/g,
    simplifiedCharacter,
  );
  return /(?:C|R|G[Oo])\b/.test(simple)
    ? simple.replace(NOT_A_LANGUAGE, (phrase) => phrase.toLowerCase())
    : simple;
}

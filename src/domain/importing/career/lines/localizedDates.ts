// LinkedIn writes a profile's dates in the language of the member's interface, whatever the profile's.

const ARABIC_MONTHS =
  'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' ');
const ARABIC_ZERO = 0x0660;
const ARABIC_YEAR = /[\u0660-\u0669]{4}/g;
/** A range with its duration and its brackets, whose parts a PDF stores from left to right. */
const ARABIC_RANGE = /[()\u0600-\u06FF](?: ?[()\u0600-\u06FF\d-]| ?Present)*/g;

function convertArabicRange(text: string): string {
  const months = (text.match(/[\u0621-\u064A]+/g) ?? [])
    .map((word) => ARABIC_MONTHS.indexOf(word) + 1)
    .filter(Boolean);
  const dates = (text.match(ARABIC_YEAR) ?? []).map((digits, index, years) => {
    const year = digits.replace(/./g, (digit) => String(digit.charCodeAt(0) - ARABIC_ZERO));
    return months.length === years.length ? `${months[index]}/${year}` : year;
  });
  if (dates.length === 0) return text;
  return [...dates.reverse(), ...(/Present/.exec(text) ?? [])].join(' - ');
}

/** Rewrites Arabic, Chinese, Japanese and Korean dates in numeric form. */
export function convertLocalizedDates(text: string): string {
  if (/[\u0660-\u0669]/.test(text)) return text.replace(ARABIC_RANGE, convertArabicRange);
  return text.replace(/(\d{4}) ?[年년] ?(\d\d?) ?[月월]/g, '$2/$1');
}

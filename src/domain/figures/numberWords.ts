// English, German, French and Spanish. "One" is omitted because it is also an article or a pronoun,
// and so are French 9 and 16 and Spanish 11, which are ordinary words too ("neuf", "seize", "once").
const CARDINALS: Record<number, string> = {
  2: 'two zwei deux dos',
  3: 'three drei trois tres',
  4: 'four vier quatre cuatro',
  5: 'five fünf cinq cinco',
  6: 'six sechs seis',
  7: 'seven sieben sept siete',
  8: 'eight acht huit ocho',
  9: 'nine neun nueve',
  10: 'ten zehn dix diez decade jahrzehnt décennie década',
  11: 'eleven elf onze',
  12: 'twelve zwölf douze doce dozen dutzend douzaine docena',
  13: 'thirteen dreizehn treize trece',
  14: 'fourteen vierzehn quatorze catorce',
  15: 'fifteen fünfzehn quinze quince',
  16: 'sixteen sechzehn dieciséis',
  17: 'seventeen siebzehn diecisiete',
  18: 'eighteen achtzehn dieciocho',
  19: 'nineteen neunzehn diecinueve',
  20: 'twenty zwanzig vingt veinte',
  24: 'dozens dutzende dizaines decenas',
  30: 'thirty dreißig trente treinta',
  40: 'forty vierzig quarante cuarenta',
  50: 'fifty fünfzig cinquante cincuenta',
  60: 'sixty sechzig soixante sesenta',
  70: 'seventy siebzig setenta',
  80: 'eighty achtzig ochenta',
  90: 'ninety neunzig noventa',
  100: 'hundred hundreds hundert hunderte centaines cien cientos',
  1e3: 'thousand thousands tausend tausende mille milliers',
  1e6: 'million millions millionen millón millones',
};

const SCALES: Record<number, string> = {
  100: 'hundred',
  1e3: 'k thousand tsd tausend mille mil',
  1e6: 'm mm mn mio million millions millionen millón millones',
  1e9: 'b bn billion mrd milliarde milliarden milliard milliards',
};

/** Words that state a change, by its size in per cent. */
const PERCENTAGES: Record<number, string> = {
  50: 'half halved halving halbiert halbierung hälfte moitié mitad',
  100: 'doubled doubling twice verdoppelt verdopplung doublé doublant dupliqué duplicó duplicando',
  200: 'tripled tripling trebled verdreifacht triplé triplant tripliqué triplicó triplicando',
};

function indexByWord(table: Record<number, string>): ReadonlyMap<string, number> {
  return new Map(
    Object.entries(table).flatMap(([value, words]) =>
      words.split(' ').map((word) => [word, Number(value)] as const),
    ),
  );
}

export const CARDINAL_WORDS = indexByWord(CARDINALS);
export const SCALE_WORDS = indexByWord(SCALES);
export const PERCENTAGE_WORDS = indexByWord(PERCENTAGES);

/** Spoken languages, with their examinations. */
export const LANGUAGES = `
foreign language, second language, another language, additional language, other languages,
  european language, bilingual, multilingual, fremdsprache, langue étrangère, bilingue, idioma
  > spanish, french, german, italian, portuguese, dutch, polish, russian, arabic, chinese, japanese,
  turkish, hindi, urdu, punjabi, bengali, welsh, romanian, vietnamese, korean, tagalog, catalan,
  sign language, interpret, translate
english, englisch, anglais, inglés > ielts, toefl, toeic, cambridge
german, deutsch, allemand, alemán > goethe, testdaf, telc
french, französisch, français, francés > delf, dalf
spanish, spanisch, espagnol, español, castellano > DELE
italian, italienisch, italien, italiano
portuguese, portugiesisch, portugais, portugués
dutch, niederländisch, néerlandais, neerlandés
polish, polnisch, polonais, polaco
russian, russisch, russe, ruso
arabic, arabisch, arabe
chinese, mandarin, cantonese, chinesisch, chinois, chino > hsk
japanese, japanisch, japonais, japonés > jlpt
turkish, türkisch, turc, turco
sign language, bsl, asl, gebärdensprache, langue des signes, lengua de signos > makaton
translate, localise, übersetzen, traduire, traduction, traducir, traducción > interpret, trados,
  memoq
`;

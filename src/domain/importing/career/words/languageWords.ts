/** The names of spoken languages. */
export const LANGUAGE_NAMES = {
  en: `afrikaans albanian amharic arabic armenian azerbaijani bangla basque bengali bosnian bulgarian
    cantonese catalan chinese croatian czech danish dutch english estonian farsi filipino finnish french
    gaelic galician georgian german greek gujarati hausa hebrew hindi hungarian igbo indonesian irish
    italian japanese kannada kazakh korean kurdish latin latvian lithuanian malay malayalam mandarin
    marathi nepali norwegian pashto persian polish portuguese punjabi romanian russian serbian sinhala
    slovak slovenian somali spanish (?:ki)?swahili swedish tagalog tamil telugu thai turkish ukrainian urdu
    uzbek vietnamese welsh xhosa yoruba zulu mandarin_chinese (?:british|american)_sign_language`,
  de: `deutsch latein (?:alban|arab|bosn|bulgar|chines|dan|engl|finn|franzos|griech|italien|japan|korean|kroat|kurd|niederland|norweg|pers|poln|portugies|ruman|russ|schwed|serb|slowak|span|tschech|turk|ukrain|ungar|vietnames)isch`,
  fr: `allemand amazigh anglais arabe chinois coreen creole espagnol francais italien japonais kabyle
    neerlandais polonais portugais roumain russe turc wolof`,
  es: `aleman castellano chino coreano espanol euskera frances gallego ingles italiano japones
    portugues rumano ruso valenciano`,
  it: 'inglese francese tedesco spagnolo',
  nl: 'nederlands engels duits frans spaans',
};

export const LEVEL_WORDS = {
  basic: {
    en: 'basics? beginner elementary novice a[12]',
    de: 'grundkenntnisse grundlagen anfanger',
    fr: 'notions? debutante? scolaire elementaire basique',
    es: 'basico principiante elemental',
  },
  working: {
    en: '(?:limited_|professional_)?working intermediate conversational good b[12]',
    de: 'gute? mittelstufe',
    fr: 'intermediaire moyen bien',
    es: 'intermedio medio',
  },
  advanced: {
    en: 'advanced expert master fluent proficient excellent very_good native(?:_or_bilingual)? bilingual mother_tongue full_professional c[12]',
    de: 'muttersprache fliessend verhandlungssicher sehr_gute? fortgeschrittene?',
    fr: '(?:langue_)?maternelle courante? bilingue avancee? (?:langue_)?nati(?:f|ve)',
    es: 'nativ[ao] (?:lengua_)?matern[ao] avanzado alto fluido',
  },
};

/** Words around a level that do not change it. */
export const LEVEL_FILLERS = {
  en: 'proficiency speaker level',
  de: 'kenntnisse in_wort_und_schrift',
  fr: 'niveau',
  es: 'nivel',
};

/** The headings of Europass's grid of language levels. */
export const GRID_HEADINGS = {
  en: 'understanding speaking writing listening reading written spoken(?:_production|_interaction)? level',
  de: 'verstehen (?:zusammenhangendes_)?sprechen schreiben horen lesen an_gesprachen_teilnehmen',
  fr: 'comprendre parler ecrire ecouter lire (?:comprehension|expression|interaction)(?:_\\w+)? niveau',
  es: 'comprender hablar escribir (?:comprension|expresion|interaccion|produccion)(?:_\\w+){0,2} nivel',
};

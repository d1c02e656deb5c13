/** Regional forms of the months' names, and abbreviations that are not prefixes. */
export const MONTH_VARIANTS = {
  janner: 1,
  maerz: 3,
  mrz: 3,
  maj: 5,
  set: 9,
  setiembre: 9,
  spt: 9,
  octb: 10,
  jly: 7,
  agt: 8,
  agto: 8,
  mzo: 3,
  fvr: 2,
  jlt: 7,
  nouv: 11,
};

export const SEASON_WORDS = {
  en: 'spring summers? autumn fall winter early mid late',
  de: 'fruhjahr sommer herbst (?:sommer|winter)semester sose ss ws',
  fr: 'ete automne hiver printemps',
  es: 'verano otono primavera invierno',
};

export const PRESENT_WORDS = {
  en: `present(?:ly)? current(?:ly)? now today date yet ongoing running continu(?:e|ed|ing)
    onwards? pursuing in_progress present_day still_working preset pres this_day
    currently_working recent the_date still still_now on_going on_course pesent prsent
    presnt persent current_date present_date present_time`,
  de: `heute aktuell jetzt laufend andauernd dato derzeit(?:ig)? gegenwart lfd fortlaufend dzt momentan
    gegenwartig zurzeit aktuelle_stelle`,
  fr: `aujourd'hui actuel(?:le(?:ment)?)? maintenant en_cours ce_jour nos_jours en_poste
    poste_actuel ce_moment auj aujourd aujourdhui`,
  es: `presente actual(?:mente)? (?:la_)?actualidad hoy en_curso cursando la_fecha el_presente
    fecha_actual trabajo_actual vigente act ahora continu[ao] cursando_actualmente
    laborando al_presente el_momento`,
  it: 'oggi attuale in_corso',
  nl: 'heden huidig',
  pt: 'atual(?:mente)?',
  sv: 'idag nuvarande pagaende',
};

export const UNTIL_WORDS = {
  en: 'to till? until through thru up_to upto up_till',
  de: 'bis bis_zum',
  fr: "au? jusqu'(?:au?|en)",
  es: 'al? hasta',
};

/** A date after one of these is the start of a period that continues. */
export const SINCE_WORDS = {
  en: 'from since starting',
  de: 'seit ab',
  fr: 'depuis a_partir',
  es: 'desde desde_el',
};

/** These belong to a date without changing its value. */
export const DATE_QUALIFIERS = {
  en: `expected anticipated graduat(?:ed|ing|ion) attended completed issued awarded obtained
    class_of passed between`,
  de: 'voraussichtlich vorauss vsl zwischen',
  fr: 'annee prevu obtenu entre',
  es: 'finalizado previsto',
};

/** Ordinal endings, and the particles of "7 de marzo" and "du 3 mai". */
export const DATE_PARTICLES = {
  en: 'st nd rd th of',
  de: 'vo[mn] dem',
  fr: 'd[eu]? er le',
  es: 'del? ano',
};

export const DURATION_UNITS = {
  en: 'years? yrs? months? mos? weeks? hours',
  de: 'jahre? monate? wochen semester',
  fr: 'ans? mois semaines semaine jours',
  es: 'a[nñ]os? mes(?:es)? semanas horas',
};

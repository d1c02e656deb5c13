export const TITLE_LABELS = {
  en: '(?:job_|occupation_or_)?(?:title|position|role|designation|appointment|post|occupation|rank)(?:_last)?(?:_held)?',
  de: 'funktion beruf(?:_oder_funktion)? rolle stelle',
  fr: '(?:fonction_ou_)?poste(?:_occupe)? fonction',
  es: 'puesto(?:_o_cargo_ocupados)? cargo rol',
};

export const EMPLOYER_LABELS = {
  en: '(?:name_(?:and_address_)?of_(?:the_)?)?(?:company|employer|organi[sz]ation|branch)(?:_name)?',
  de: '(?:name_und_adresse_des_)?arbeitgebers? firma unternehmen',
  fr: "(?:nom_(?:et_adresse_)?de_l')?(?:employeur|entreprise)",
  es: '(?:nombre_(?:y_direccion_)?(?:del|de_la)_)?(?:empresa|empleador)',
};

/** Labels of an entry's dates and place. The value says what it is without them. */
export const REDUNDANT_LABELS = {
  en: 'dates? duration period years? location city country from to',
  de: 'zeitraum dauer ort stadt land',
  fr: 'periode duree annee lieu ville pays',
  es: 'fechas? periodo duracion lugar ciudad poblacion pais',
  pt: 'cidade',
};

/** Words of a label above a job's bullets, such as "Key responsibilities". */
export const LIST_LABEL_WORDS = {
  en: `key main major selected job roles? and responsibilit(?:y|ies) duties achievements?
    accomplishments? highlights description tasks contributions activities`,
  de: '(?:haupt)?aufgaben(?:bereiche?)? tatigkeit(?:en)? schwerpunkte erfolge',
  fr: 'missions? taches principales responsabilites realisations',
  es: 'tareas funciones responsabilidades logros actividades',
};

export const NAME_LABELS = {
  en: '(?:full_|first_|last_|sur)?names?',
  de: '(?:name,_)?vorname (?:vor-_und_)?nachname familienname',
  fr: 'nom(?:_complet|_et_prenoms?)? prenoms?',
  es: 'nombres?(?:_completo|_y_apellidos?)? apellidos?',
};

export const ADDRESS_LABELS = {
  en: '(?:home_|current_|permanent_)?address location home',
  de: 'adresse anschrift wohnort',
  es: 'direccion domicilio ubicacion',
};

export const CONTACT_LABELS = {
  en: `e-?mail(?:_address|_id)? (?:(?:tele)?phone|tel|mobile|cell|contact)(?:_no|_number)? web(?:site)?
    (?:linked-?in|git-?hub)(?:_profile)? portfolio twitter blog homepage whatsapp home work personal other company [emtpw]`,
  de: 'e-mail-adresse telefon(?:nummer)? mobil handy',
  fr: 'courriel portable site_web gsm',
  es: 'correo(?:_electronico)? telefono movil cel(?:ular)? sitio_web',
};

export const DOCUMENT_NAMES = {
  en: 'curriculum(?:_vitae)? currículum(?:_vitae)? r[eé]sum[eé] cv',
  de: 'lebenslauf bewerbung',
  es: 'hoja_de_vida',
};

export const TITLE_LABELS = {
  en: `(?:job_|occupation_or_)?(?:title|position|role|designation|appointment|post|occupation|rank)(?:_last)?(?:_held)?
    (?:role|position)_titt?le`,
  de: 'funktion beruf(?:_oder_funktion)? rolle stelle',
  fr: '(?:fonction_ou_)?poste(?:_occupe)? fonction',
  es: 'puesto(?:_o_cargo_ocupados)? cargo rol (?:puesto|cargo)_(?:desempenado|ocupado)',
};

export const EMPLOYER_LABELS = {
  en: '(?:name_(?:and_address_)?of_(?:the_)?)?(?:company|employer|organi[sz]ation|branch)(?:_name)?',
  de: '(?:name_und_adresse_des_)?arbeitgebers? firma unternehmen',
  fr: "(?:nom_(?:et_adresse_)?de_l')?(?:employeur|entreprise) societe organisme",
  es: `(?:nombre_(?:y_direccion_)?(?:del|de_la)_)?(?:empresa|empleador) institucion entidad
    compania`,
};

export const DATE_LABELS = {
  en: `(?:start_|end_)?dates? duration period(?:_of_\\w+)? tenure years? from to date_of_(?:joining|leaving)
    time`,
  de: 'zeitraum dauer datum',
  fr: 'periode duree annee',
  es: `fechas?(?:_de_(?:inicio|ingreso))? periodo duracion ano tiempo(?:_laborado)?
    fecha_de_(?:fin(?:alizacion)?|termino|retiro|salida|egreso) inicio fin desde hasta`,
};

export const PLACE_LABELS = {
  en: 'location city country address place',
  de: '(?:stand|einsatz)?ort stadt land adresse',
  fr: 'lieu ville pays',
  es: 'lugar ciudad poblacion pais ubicacion direccion localidad',
  pt: 'cidade',
};

/** The first word of a label, before a colon, of a detail that is no title, employer, date or place. */
export const DETAIL_LABELS = {
  en: `awards? born clients? contact courses coursework date_of_birth dissertation domain e-?mail
    environments? frameworks honou?rs hours industry keywords? languages links? minors? modules
    products? projects? reason references? relevant report\\w*_to salary sector skills?
    softwares? stack subjects team_size technolog\\w+ techs? tel thesis tools? web(?:site)?
    (?:tele)?phone`,
  de: `projekte? kunden? branche schlagworte kenntnisse umgebung thema telefon abteilung inhalte?
    geburtsdatum geboren`,
  fr: `competences? acquis outils? environnements? langages? secteur sujet theme projets? contexte
    mots objectifs? lien date_de_naissance`,
  es: `tecnologias? herramientas clientes? proyectos? referencias? telefono contacto rubro motivo
    descripcion fecha_de_nacimiento labor(?:es)?`,
};

/** Labels of a person, which are job titles too. */
export const REFEREE_LABELS = {
  en: '(?:supervisor|advis[eo]r|principal_investigator)s?(?:_name)?',
  de: 'betreuer(?:in)?',
  fr: 'encadrante? maitre_de_stage',
  es: 'jef[ae]_(?:inmediat|direct)[ao]',
};

/** These end a name, and start a remark about it. */
export const REMARK_OPENINGS = {
  en: '(?:supervised|advised)_by under_the affiliated_(?:to|with) majoring',
  de: 'betreut_(?:von|durch)',
  fr: 'encadrée?_par sous_la',
  es: 'bajo_la',
};

/** Words of a label above a job's bullets, such as "Key responsibilities". */
export const LIST_LABEL_WORDS = {
  en: `key main major selected job roles? and responsibilit(?:y|ies) duties achievements?
    accomplishments? highlights description tasks contributions activities work scope`,
  de: '(?:haupt)?aufgaben(?:bereiche?)? tatigkeit(?:en)? schwerpunkte erfolge',
  fr: `missions? taches principales responsabilites realisations realisees effectuees activites et`,
  es: 'tareas funciones responsabilidades logros actividades realizadas desempenadas y',
};

/** The words of a label such as "Nom et prénom(s)". */
export const NAME_LABEL_WORDS = {
  en: '(?:full_|first_|last_|sur)?name',
  de: '(?:vor|nach|zu|familien)name vor-',
  fr: 'nom(?:_complet)? prenom',
  es: 'nombre(?:_completo)? apellido',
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
  en: `currículum(?:_vitae)? r[eé]sum[eé] cv curr?icul[au]m(?:[-_]vit[ae]e)? bio[-_]?data europass
    (?:hi|hello),?_i(?:['’]m|_am)`,
  de: '(?:tabellarischer_)?lebenslauf bewerbung\\w*',
  es: 'hoja_de_vida curr[ií]culo',
};

export const HONORIFICS = {
  en: 'mr mrs ms miss dr prof eng engr er',
  de: 'herr frau',
  fr: 'mme mlle',
  es: 'sr sra lic ing',
};

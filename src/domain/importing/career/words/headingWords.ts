import type { WordTable } from './wordTable';

export type Topic =
  | 'contact'
  | 'summary'
  | 'experience'
  | 'volunteering'
  | 'projects'
  | 'education'
  | 'courses'
  | 'skills'
  | 'languages'
  | 'tools'
  | 'achievements'
  | 'other';

/** The words that name a section, without their inflections. The first in a heading decides. */
export const TOPIC_WORDS: Record<Topic, WordTable> = {
  experience: {
    en: 'exp[ei]{1,2}r[aei]{1,2}nce employe?ment history position appointment internship leadership placement job role',
    de: `erfah?rung werdegang laufbahn praktika praktikum praxis berufstatigkeit tatigkeiten
      stationen beschaftigung nebentatigkeit anstellung nebenjob tatigkeit berufsweg karriere`,
    fr: 'stage emploi carriere postes',
    es: 'experiencia trayectoria practicas historial empleo trabajos pasantias',
    it: 'esperienz[ae]',
    nl: 'ervaring',
  },
  volunteering: {
    en: 'volunteer(?:ing|ism)? voluntary',
    de: 'ehrenamt(?:lich)? engagement freiwilligenarbeit',
    fr: 'benevolat benevole associati(?:f|ve)',
    es: 'voluntariado',
  },
  projects: { en: 'project', de: 'projekt', fr: 'projet', es: 'pro[jy]ecto' },
  education: {
    en: 'education(?:al)? academics degree schooling studies qualification',
    de: '(?:aus)?bildung studium schullaufbahn abschlusse',
    fr: 'formation etudes diplome cursus scolarite',
    es: 'formacion educacion estudios titulacion escolaridad titulos',
    pt: 'educacao formacao',
    it: 'istruzione formazione',
  },
  courses: {
    en: 'certification certificate licen[cs]e licensure course training accreditation credential cpd registration workshop seminar',
    de: 'zertifikat zertifizierung (?:weiter|fort)bildung qualifikation schulung kurs',
    fr: 'certificat cours attestation habilitation',
    es: 'curso certificacion certificado capacitacion licencias',
  },
  skills: {
    en: `skill(?:set)? competenc(?:ies|y) expertise proficiencies strength attribute qualities
      (?:cap)?abilities speciali?ties`,
    de: 'kenntniss fahigkeit kompetenz fertigkeit starken eigenschaften programmiersprache',
    fr: 'compet[ae]nce qualites atout aptitude connaissance langages savoir(?:faire|etre)',
    es: `habilidad competencia conocimiento cualidad destreza lenguaje aptitudes capacidad
      fortaleza`,
  },
  languages: { en: 'language', de: 'sprach(?:e|kenntniss)', fr: 'langue', es: 'idioma lengua' },
  tools: {
    en: 'tool technologies stack libraries',
    de: 'werkzeug technologien',
    fr: 'outil logiciel',
    es: 'herramienta tecnologias',
  },
  achievements: {
    en: 'award honou?r achievement accomplishment publication patent talk presentation scholarship prize',
    de: 'auszeichnung erfolge preise publikation veroffentlichung stipendien',
    fr: 'realisation distinctions recompense',
    es: 'logro premio publicacion reconocimiento',
  },
  summary: {
    en: 'summary profile objective about statement overview synopsis',
    de: 'profil ubermich zusammenfassung',
    fr: 'apropos objectif',
    es: 'perfil resumen extracto objetivo sobremim? acercade',
  },
  contact: {
    en: 'contact detail particular links',
    de: 'kontakt angaben daten personalien',
    fr: 'coordonnee',
    es: 'contact(?:o|ar) datos',
  },
  other: {
    en: `interest hobb(?:y|ies) refe?rence referee activities extracurricular membership affiliation
      declaration miscellaneous coursework involvement information`,
    de: 'interesse referenz sonstiges freizeit aktivitat mitgliedschaft',
    fr: 'interet loisir activite divers passion',
    es: 'interes aficion pasatiempo referencia actividad informacion',
  },
};

/** Whole headings, without spaces, whose topic is not that of their first topic word. */
export const TOPIC_PHRASES: [Topic, WordTable][] = [
  [
    'summary',
    {
      en: `summaryofqualifications qualifications?summary experiencesummary introduction bio
        highlightsofqualifications (?:all)?aboutm(?:e|yself) carr[ie]{1,2}robjectives?
        career(?:goal|aspiration)s?`,
      de: 'zielsetzung berufsziel',
      fr: 'quisuisje presentation marecherche resumeprofessionnel',
      es: 'presentacion quiensoy',
    },
  ],
  [
    'volunteering',
    {
      en: 'communityservice',
      fr: 'experiences?(?:associatives?|benevoles?|debenevolat)',
      es: 'experiencia(?:de|en)voluntariado trabajos?voluntarios?',
    },
  ],
  [
    'experience',
    {
      en: `(?:my|other|previous)?(?:work|career|employers) wherei(?:ve|have)?worked
        (?:military|army|national)service academic(?:experience|appointments|positions)
        (?:teaching|leadership|activities)[a-z]{3,15}experience
        volunteer(?:ing)?(?:and)?(?:work|professional)experience
        (?:professional|work|career)(?:background|journey|progression|record|timeline|exposure|path)
        professional(?:work|career|practice) positionsheld prioremployers
        (?:data|analytics|total|most|present)[a-z]{0,11}experience
        (?:sales|legal|accounting|technology|design|freelance|prof+es+ional)experience`,
      de: `beruf zivildienst wehrdienst arbeit(?:sstellen)?
        berufliche[rs]?(?:hintergrund|entwicklung|lebenslauf|weg)?`,
      fr: `(?:mon)?parcours
        (?:mon|ma|mes)?(?:parcours|activites?|vie|cursus|historique|situation)pro(?:fessionnel(?:le)?s?)?
        experiences?(?:pros?|derecherche)`,
      es: `(?:historia|antecedentes|actividad|vida|datos|informacion|desempeno)(?:laboral|profesional)(?:es)?
        exper[a-z]{1,6}cia(?:laboral|profesional)?`,
    },
  ],
  [
    'education',
    {
      en: `(?:academic|scholastic)(?:s|background|history|records?|profile|details|credentials|information|journey|career|training)?`,
      de: `schule(?:und)?(?:studium|ausbildung)? aus(?:und)?(?:weiter|fort)bildung(?:en)?
        allgemeineundberuflichebildung besuchteschulen
        (?:schulischer?|akademischer?)(?:werdegang|laufbahn|hintergrund)[a-z]*`,
      fr: '(?:mon)?parcours(?:scolaire|academique|universitaire|educatif|detudes|deformation)',
      es: `(?:datos|historial|antecedentes|trayectoria|nivel|informacion|preparacion|perfil)(?:(?:academic|educativ)[ao]s?|escolar(?:es)?|educacional(?:es)?)
        instruccion(?:formal)? formacionescolar`,
    },
  ],
  [
    'courses',
    {
      en: '(?:continuing)?professional(?:development|qualifications?) continuingeducation',
      fr: 'formations?(?:complementaires?|continues?)',
      es: 'formacion(?:complementaria|adicional|continua)',
    },
  ],
  [
    'contact',
    {
      en: 'personal(?:information|info|data|dossier)? profiles passportdetails',
      de: 'personliche(?:s|informationen) (?:angaben)?zurperson',
      fr: 'info(?:rmation)?s?personnelles? etatcivil reseauxsociaux',
      es: 'informacion(?:personal|decontacto) antecedentespersonales',
    },
  ],
  [
    'achievements',
    { en: '(?:career|professional|key)highlights academic(?:achievements|awards|honou?rs)' },
  ],
  [
    'other',
    {
      en: 'others? extras',
      es: '(?:otros)?datos(?:deinteres|adicionales) otros(?:datos|antecedentes)? masinformacion',
      de: 'zusatzliches weiteres verschiedenes',
    },
  ],
  [
    'languages',
    { fr: '(?:competence|connaissance)s?linguistiques?', es: 'competenciaslinguisticas' },
  ],
  [
    'skills',
    {
      en: `(?:technical|computer|software)(?:summary|profile|knowledge|proficiency) highlights
        corequalifications [a-z]*(?:leadership|training)skills (?:programming|coding|computer)languages?
        languages(?:and)?(?:technologies|tools|frameworks) (?:special|technological)skills`,
      de: 'edv',
      fr: 'domainesdecompetences?',
    },
  ],
  [
    'projects',
    {
      en: '(?:data|group|individual|mini)projects projects(?:handled|undertaken)',
      fr: 'projetsrealises',
    },
  ],
  ['tools', { en: 'software computerliteracy' }],
];

/** Words that a heading may contain besides its topic words. */
export const HEADING_QUALIFIERS = {
  en: `academic additional and area attainment attended background business campus career clinical
    co commercial community completed computer conference continued core corporate current
    curricular development digital earlier early engineering entrepreneurial executive extra
    featured field foreign frameworks further hard higher highlights in industrial industry
    info international interpersonal invited it key known main major management me military my
    notable nursing of on organi[sz]ation(?:al)? other past personal platforms practical
    previous prior professional proficiency programming public recent record related relevant
    research responsibility select selected service set side significant social soft software
    spoken teaching tech technical top work working`,
  de: `akademisch arbeit ausgewahlt beruf(?:lich)? besonder bisherig edv erwerb fach(?:lich)?
    ferial ferien fremd fruher gang hintergrund hochschul kern kurz meine personlich praktisch privat
    relevant schul(?:isch)? sonstig sozial stamm studentisch studienbegleitend technisch und
    weg weiter wissenschaftlich zusatz(?:lich)?`,
  fr: `academique autre centre cles complementaire d de effectue en entreprise et ete etudiant
    informatique initial mes moi mon obtenu personnel(?:le)? pertinent principal
    profess?ion+el(?:le)? programmation saisonnier scolaire significati(?:f|ve) technique
    travail universitaire vie`,
  es: `academic[ao] adicional anterior blanda complementari[ao] cursado destacado docente e
    educativa formal informatic[ao] laboral mi mis obtenido otr[ao] personal preprofesional
    previa profesional programacion realizado reciente reglada relevante superior tecnic[ao]
    trabajo y`,
  nl: 'werk',
  pt: 'profissional',
};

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
    de: 'erfah?rung werdegang laufbahn praktika praktikum praxis berufstatigkeit tatigkeiten stationen beschaftigung nebentatigkeit',
    fr: 'stage emploi',
    es: 'experiencia trayectoria practicas historial',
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
    es: 'formacion educacion estudios titulacion',
    pt: 'educacao formacao',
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
    es: 'habilidad competencia conocimiento cualidad destreza lenguaje',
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
    fr: 'interet loisir activite divers',
    es: 'interes aficion pasatiempo referencia actividad informacion',
  },
};

/** Whole headings, without spaces, whose topic is not that of their first topic word. */
export const TOPIC_PHRASES: [Topic, WordTable][] = [
  [
    'summary',
    {
      en: 'summaryofqualifications qualifications?summary experiencesummary introduction bio',
      fr: 'quisuisje',
    },
  ],
  [
    'volunteering',
    {
      en: 'communityservice',
      fr: 'experiences?(?:associatives?|benevoles?|debenevolat)',
      es: 'experiencia(?:de|en)voluntariado',
    },
  ],
  [
    'experience',
    {
      en: `(?:my|other|previous)?(?:work|career|employers) wherei(?:ve|have)?worked militaryservice
        (?:professional|work|career)(?:background|journey|progression|record|timeline)
        academic(?:experience|appointments|positions) (?:teaching|leadership|activities)[a-z]{3,15}experience
        volunteer(?:ing)?(?:and)?(?:work|professional)experience`,
      de: 'beruf zivildienst wehrdienst',
      fr: 'parcours(?:professionnel)?',
      es: '(?:historia|antecedentes)laboral(?:es)?',
    },
  ],
  [
    'education',
    {
      en: 'academic(?:background|history|record|profile|details|credentials)',
      de: '(?:schulischer?|akademischer?)(?:werdegang|laufbahn)(?:und[a-z]+)? schule(?:und)?(?:studium|ausbildung)?',
      fr: 'parcours(?:scolaire|academique|universitaire)',
      es: '(?:datos|historial|antecedentes|trayectoria)academic[ao]s?',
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
      en: 'personal(?:information|info|data)? profiles',
      de: 'personliche(?:s|informationen) zurperson',
      fr: 'info(?:rmation)?s?personnelles? etatcivil',
      es: 'informacion(?:personal|decontacto)',
    },
  ],
  [
    'achievements',
    { en: '(?:career|professional|key)highlights academic(?:achievements|awards|honou?rs)' },
  ],
  ['other', { en: 'others? extras', es: '(?:otros)?datos(?:deinteres|adicionales) otrosdatos' }],
  ['languages', { fr: 'competences?linguistiques?', es: 'competenciaslinguisticas' }],
  [
    'skills',
    {
      en: `(?:technical|computer|software)(?:summary|profile|knowledge|proficiency) highlights
        corequalifications [a-z]*(?:leadership|training)skills (?:programming|coding|computer)languages?
        languages(?:and)?(?:technologies|tools|frameworks)`,
      de: 'edv',
    },
  ],
  ['tools', { en: 'software' }],
];

/** Words that a heading may contain besides its topic words. */
export const HEADING_QUALIFIERS = {
  en: `and of in my me other additional further relevant related selected select recent previous prior
    earlier early past current key core main top major notable professional work working career
    technical tech personal academic research teaching clinical industry industrial computer it soft
    hard digital area set extra curricular co community military service field software programming
    frameworks platforms executive nursing business management engineering development side attended
    completed background proficiency known campus on responsibility invited public conference foreign
    interpersonal practical higher info social record spoken`,
  de: `und meine beruf(?:lich)? arbeit praktisch schul(?:isch)? hochschul akademisch personlich sozial
    technisch fach(?:lich)? besonder sonstig weiter zusatz(?:lich)? fremd kurz stamm privat edv weg gang`,
  fr: `et de d mes mon moi profess?ion+el(?:le)? personnel(?:le)? academique technique informatique
    principal centre complementaire autre programmation scolaire universitaire vie cles`,
  es: `y mi laboral profesional academic[ao] tecnic[ao] informatic[ao] blanda destacado adicional
    otr[ao] programacion`,
  nl: 'werk',
  pt: 'profissional',
};

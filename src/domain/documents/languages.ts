import type { Language } from '../../types/documentSettings.types';
import { MONTH_ABBREVIATIONS } from '../../utils/days';

export type HeadingKey =
  | 'summary'
  | 'job'
  | 'volunteering'
  | 'projects'
  | 'achievements'
  | 'education'
  | 'courses'
  | 'skills'
  | 'tools'
  | 'languages';

/** The words that the app itself puts into a document. */
interface LanguageSpec {
  /** The language's name in the app's interface. */
  label: string;
  /** The tag with a region, which Word needs to choose a dictionary. */
  locale: string;
  headings: Record<HeadingKey, string>;
  monthNames: string[];
  monthAbbreviations: string[];
  /** A CV in this language writes `10/2022` rather than a month's abbreviation. */
  usesNumericMonths?: boolean;
  present: string;
  grade: string;
  /** Follows a label, such as "Grade". */
  colon: string;
  greeting: string;
  signOff: string;
  formatLongDate: (day: number, monthName: string, year: string) => string;
  formatPageNumber: (pageNumber: string, pageCount: string) => string;
  formatSubject: (jobTitle: string) => string;
}

const splitWords = (words: string): string[] => words.split(' ');

const BRITISH_ENGLISH: LanguageSpec = {
  label: 'British English',
  locale: 'en-GB',
  headings: {
    summary: 'Summary',
    job: 'Experience',
    volunteering: 'Volunteering',
    projects: 'Projects',
    achievements: 'Achievements',
    education: 'Education',
    courses: 'Courses and certificates',
    skills: 'Skills',
    tools: 'Tools',
    languages: 'Languages',
  },
  monthNames: splitWords(
    'January February March April May June July August September October November December',
  ),
  monthAbbreviations: MONTH_ABBREVIATIONS,
  present: 'Present',
  grade: 'Grade',
  colon: ':',
  greeting: 'Dear Hiring Manager,',
  signOff: 'Yours faithfully,',
  formatLongDate: (day, monthName, year) => `${day} ${monthName} ${year}`,
  formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
  formatSubject: (jobTitle) => `Application for ${jobTitle}`,
};

/** A table rather than `Intl`, whose output differs between devices and would change a sent copy. */
export const LANGUAGE_TABLE: Record<Language, LanguageSpec> = {
  'en-GB': BRITISH_ENGLISH,
  'en-US': {
    ...BRITISH_ENGLISH,
    label: 'American English',
    locale: 'en-US',
    headings: { ...BRITISH_ENGLISH.headings, volunteering: 'Volunteer experience' },
    signOff: 'Sincerely,',
    formatLongDate: (day, monthName, year) => `${monthName} ${day}, ${year}`,
  },
  de: {
    label: 'German',
    locale: 'de-DE',
    headings: {
      summary: 'Profil',
      job: 'Berufserfahrung',
      volunteering: 'Ehrenamt',
      projects: 'Projekte',
      achievements: 'Erfolge',
      education: 'Ausbildung',
      courses: 'Kurse und Zertifikate',
      skills: 'Kenntnisse',
      tools: 'Software und Werkzeuge',
      languages: 'Sprachen',
    },
    monthNames: splitWords(
      'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
    ),
    monthAbbreviations: splitWords('Jan. Feb. März Apr. Mai Juni Juli Aug. Sept. Okt. Nov. Dez.'),
    usesNumericMonths: true,
    present: 'heute',
    grade: 'Note',
    colon: ':',
    greeting: 'Sehr geehrte Damen und Herren,',
    signOff: 'Mit freundlichen Grüßen',
    formatLongDate: (day, monthName, year) => `${day}. ${monthName} ${year}`,
    formatPageNumber: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
    formatSubject: (jobTitle) => `Bewerbung als ${jobTitle}`,
  },
  fr: {
    label: 'French',
    locale: 'fr-FR',
    headings: {
      summary: 'Profil',
      job: 'Expérience professionnelle',
      volunteering: 'Bénévolat',
      projects: 'Projets',
      achievements: 'Réalisations',
      education: 'Formation',
      courses: 'Cours et certifications',
      skills: 'Compétences',
      tools: 'Outils',
      languages: 'Langues',
    },
    monthNames: splitWords(
      'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
    ),
    monthAbbreviations: splitWords(
      'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.',
    ),
    present: 'aujourd’hui',
    grade: 'Mention',
    colon: '\u00A0:',
    greeting: 'Madame, Monsieur,',
    signOff: 'Veuillez agréer mes salutations distinguées.',
    formatLongDate: (day, monthName, year) => `${day === 1 ? '1er' : day} ${monthName} ${year}`,
    formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} sur ${pageCount}`,
    formatSubject: (jobTitle) => `Candidature\u00A0: ${jobTitle}`,
  },
  es: {
    label: 'Spanish',
    locale: 'es-ES',
    headings: {
      summary: 'Perfil',
      job: 'Experiencia profesional',
      volunteering: 'Voluntariado',
      projects: 'Proyectos',
      achievements: 'Logros',
      education: 'Formación académica',
      courses: 'Cursos y certificados',
      skills: 'Competencias',
      tools: 'Herramientas',
      languages: 'Idiomas',
    },
    monthNames: splitWords(
      'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
    ),
    monthAbbreviations: splitWords('ene. feb. mar. abr. may. jun. jul. ago. sept. oct. nov. dic.'),
    present: 'actualidad',
    grade: 'Nota',
    colon: ':',
    greeting: 'Estimado equipo de selección:',
    signOff: 'Atentamente,',
    formatLongDate: (day, monthName, year) => `${day} de ${monthName} de ${year}`,
    formatPageNumber: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
    formatSubject: (jobTitle) => `Candidatura al puesto de ${jobTitle}`,
  },
  it: {
    label: 'Italian',
    locale: 'it-IT',
    headings: {
      summary: 'Profilo',
      job: 'Esperienza professionale',
      volunteering: 'Volontariato',
      projects: 'Progetti',
      achievements: 'Risultati',
      education: 'Istruzione',
      courses: 'Corsi e certificazioni',
      skills: 'Competenze',
      tools: 'Strumenti',
      languages: 'Lingue',
    },
    monthNames: splitWords(
      'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
    ),
    monthAbbreviations: splitWords('gen feb mar apr mag giu lug ago set ott nov dic'),
    present: 'oggi',
    grade: 'Voto',
    colon: ':',
    greeting: 'Gentile responsabile della selezione,',
    signOff: 'Cordiali saluti,',
    formatLongDate: (day, monthName, year) => `${day === 1 ? '1º' : day} ${monthName} ${year}`,
    formatPageNumber: (pageNumber, pageCount) => `Pagina ${pageNumber} di ${pageCount}`,
    formatSubject: (jobTitle) => `Candidatura per la posizione di ${jobTitle}`,
  },
  nl: {
    label: 'Dutch',
    locale: 'nl-NL',
    headings: {
      summary: 'Profiel',
      job: 'Werkervaring',
      volunteering: 'Vrijwilligerswerk',
      projects: 'Projecten',
      achievements: 'Prestaties',
      education: 'Opleiding',
      courses: 'Cursussen en certificaten',
      skills: 'Vaardigheden',
      tools: 'Software en hulpmiddelen',
      languages: 'Talen',
    },
    monthNames: splitWords(
      'januari februari maart april mei juni juli augustus september oktober november december',
    ),
    monthAbbreviations: splitWords('jan. feb. mrt. apr. mei jun. jul. aug. sep. okt. nov. dec.'),
    present: 'heden',
    grade: 'Cijfer',
    colon: ':',
    greeting: 'Geachte heer, mevrouw,',
    signOff: 'Met vriendelijke groet,',
    formatLongDate: (day, monthName, year) => `${day} ${monthName} ${year}`,
    formatPageNumber: (pageNumber, pageCount) => `Pagina ${pageNumber} van ${pageCount}`,
    formatSubject: (jobTitle) => `Sollicitatie naar de functie van ${jobTitle}`,
  },
  pt: {
    label: 'Portuguese',
    locale: 'pt-PT',
    headings: {
      summary: 'Perfil',
      job: 'Experiência profissional',
      volunteering: 'Voluntariado',
      projects: 'Projetos',
      achievements: 'Realizações',
      education: 'Formação',
      courses: 'Cursos e certificados',
      skills: 'Competências',
      tools: 'Ferramentas',
      languages: 'Idiomas',
    },
    monthNames: splitWords(
      'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
    ),
    monthAbbreviations: splitWords('jan. fev. mar. abr. mai. jun. jul. ago. set. out. nov. dez.'),
    present: 'atualmente',
    grade: 'Nota',
    colon: ':',
    greeting: 'Prezados Senhores,',
    signOff: 'Atenciosamente,',
    formatLongDate: (day, monthName, year) => `${day} de ${monthName} de ${year}`,
    formatPageNumber: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
    formatSubject: (jobTitle) => `Candidatura à vaga de ${jobTitle}`,
  },
};

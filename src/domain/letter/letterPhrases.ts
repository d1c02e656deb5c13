import type { Language } from '../../types/documentSettings.types';

/**
 * The words around the user's evidence. None states a figure, a quality or the gender of the writer
 * or the reader. A formatted sentence has no final full stop, because a name may end with its own.
 */
export interface LetterPhrases {
  formatGreeting: (name: string) => string;
  /** Replaces the language's sign-off in a letter to a named person. */
  namedSignOff?: string;
  formatOpening: (title: string, employer: string) => string;
  formatClosing: (employer: string) => string;
  thanks: string;
  /** These three say where something was done. */
  formatJob: (title: string, employer: string) => string;
  formatVolunteering: (organisation: string) => string;
  formatProject: (title: string) => string;
  /** Each stands before one of the three phrases above. */
  leadIns: Record<
    'currentJob' | 'worksNow' | 'hasWorked' | 'example' | 'examples' | 'laterExamples',
    string
  >;
  /** Stands between such a phrase and a clause. */
  clauseSeparator: string;
  /** Stands before a clause that would otherwise start its sentence with the verb. */
  clauseOpener?: string;
  formatSecondClause: (clause: string) => string;
  formatThirdClause: (clause: string) => string;
  conjunction: string;
  formatSkills: (names: string) => string;
  statementTitle: string;
}

const ENGLISH: LetterPhrases = {
  formatGreeting: (name) => `Dear ${name},`,
  formatOpening: (title, employer) =>
    `I am writing to apply for the position of ${title} at ${employer}`,
  formatClosing: (employer) =>
    `I would welcome the chance to talk about what I could bring to ${employer}`,
  thanks: 'Thank you for considering my application.',
  formatJob: (title, employer) => `as ${title} at ${employer}`,
  formatVolunteering: (organisation) => `as a volunteer with ${organisation}`,
  formatProject: (title) => `on the project “${title}”`,
  leadIns: {
    currentJob: 'In my current role',
    worksNow: 'I currently work',
    hasWorked: 'I have worked',
    example: 'Here is an example of my work',
    examples: 'Here are some examples of my work',
    laterExamples: 'I can also point to my work',
  },
  clauseSeparator: ', ',
  formatSecondClause: (clause) =>
    clause.replace(/^I (?:(?:am|was|have|can) )?(?!also )/, '$&also '),
  formatThirdClause: (clause) => `In addition, ${clause}`,
  conjunction: 'and',
  formatSkills: (names) => `My skills include ${names}`,
  statementTitle: 'Supporting statement',
};

/** Joins French `de` or `que` to `noun`. */
function elideBefore(word: string, noun: string): string {
  return /^[aeiouéèêîô]/i.test(noun) ? `${word.slice(0, -1)}’${noun}` : `${word} ${noun}`;
}

const FRENCH_INSTITUTIONS: [RegExp, string][] = [
  [/^(?:Agence|Association|[ÉE]cole|EHPAD|Hôpital|Hôtel|Institut|Office|Université) /, 'à l’'],
  [/^(?:Banque|Caisse|Clinique|Fondation|Mairie|Maison|Pharmacie|Résidence|Ville) /, 'à la '],
  [/^(?:Cabinet|Centre|CHU|Collège|Conseil|Groupe|Lycée|Ministère|Musée|Restaurant) /, 'au '],
];

/** A name that starts with a common noun takes "à" and an article in place of `preposition`. */
function formatFrenchEmployer(name: string, preposition = 'chez'): string {
  const prefix = FRENCH_INSTITUTIONS.find(([pattern]) => pattern.test(name))?.[1];
  return (prefix ?? `${preposition} `) + name;
}

const MASCULINE_PORTUGUESE_NAME =
  /^(?:Agrupamento|Banco|Centro|Colégio|Grupo|Hospital|Hotel|Instituto|Ministério|Município|Restaurante) /;

function formatPortugueseEmployer(name: string): string {
  return `${MASCULINE_PORTUGUESE_NAME.test(name) ? 'no' : 'na'} ${name}`;
}

export const LETTER_PHRASES: Record<Language, LetterPhrases> = {
  'en-GB': { ...ENGLISH, namedSignOff: 'Yours sincerely,' },
  'en-US': ENGLISH,
  de: {
    formatGreeting: (name) => `Guten Tag ${name},`,
    formatOpening: (title, employer) => `hiermit bewerbe ich mich als ${title} bei ${employer}`,
    formatClosing: (employer) =>
      `Gern würde ich in einem persönlichen Gespräch erläutern, was ich bei ${employer} einbringen kann`,
    thanks: 'Ich freue mich auf Ihre Rückmeldung.',
    formatJob: (title, employer) => `als ${title} bei ${employer}`,
    formatVolunteering: (organisation) => `im Ehrenamt bei ${organisation}`,
    formatProject: (title) => `im Projekt „${title}“`,
    leadIns: {
      currentJob: 'In meiner aktuellen Position',
      worksNow: 'Derzeit arbeite ich',
      hasWorked: 'Erfahrung sammelte ich',
      example: 'Ein Beispiel aus meiner Tätigkeit',
      examples: 'Einige Beispiele aus meiner Tätigkeit',
      laterExamples: 'Hinzu kommt meine Tätigkeit',
    },
    clauseSeparator: ' ',
    clauseOpener: 'Unter anderem ',
    formatSecondClause: (clause) => `Außerdem ${clause}`,
    formatThirdClause: (clause) => `Darüber hinaus ${clause}`,
    conjunction: 'und',
    formatSkills: (names) => `Ich bringe Kenntnisse in ${names} mit`,
    statementTitle: 'Angaben zum Anforderungsprofil',
  },
  fr: {
    formatGreeting: (name) => `Bonjour ${name},`,
    formatOpening: (title, employer) =>
      `Je vous adresse ma candidature au poste ${elideBefore('de', title)} ${formatFrenchEmployer(employer)}`,
    formatClosing: (employer) =>
      `Je me tiens à votre disposition pour échanger sur ce que je pourrais apporter ${formatFrenchEmployer(employer, 'à')}`,
    thanks: 'Je vous remercie de l’attention portée à ma candidature.',
    formatJob: (title, employer) =>
      `en tant ${elideBefore('que', title)} ${formatFrenchEmployer(employer)}`,
    formatVolunteering: (organisation) => `en tant que bénévole pour ${organisation}`,
    formatProject: (title) => `sur le projet «\u00A0${title}\u00A0»`,
    leadIns: {
      currentJob: 'Actuellement en poste',
      worksNow: 'Je travaille actuellement',
      hasWorked: 'J’ai travaillé',
      example: 'Voici un exemple de mon travail',
      examples: 'Voici quelques exemples de mon travail',
      laterExamples: 'S’y ajoute mon expérience',
    },
    clauseSeparator: ', ',
    formatSecondClause: (clause) => `Par ailleurs, ${clause}`,
    formatThirdClause: (clause) => `De plus, ${clause}`,
    conjunction: 'et',
    formatSkills: (names) => `Parmi mes compétences\u00A0: ${names}`,
    statementTitle: 'Réponse aux critères du poste',
  },
  es: {
    formatGreeting: (name) => `Buenos días, ${name}:`,
    formatOpening: (title, employer) =>
      `Escribo para presentar mi candidatura al puesto de ${title} en ${employer}`,
    formatClosing: (employer) =>
      `Me gustaría conversar en una entrevista sobre lo que podría aportar a ${employer}`,
    thanks: 'Gracias por su tiempo y su atención.',
    formatJob: (title, employer) => `como ${title} en ${employer}`,
    formatVolunteering: (organisation) => `en un voluntariado con ${organisation}`,
    formatProject: (title) => `en el proyecto «${title}»`,
    leadIns: {
      currentJob: 'En mi puesto actual',
      worksNow: 'Actualmente trabajo',
      hasWorked: 'He trabajado',
      example: 'Este es un ejemplo de mi trabajo',
      examples: 'Estos son algunos ejemplos de mi trabajo',
      laterExamples: 'A ello se suma mi trabajo',
    },
    clauseSeparator: ', ',
    formatSecondClause: (clause) => `Además, ${clause}`,
    formatThirdClause: (clause) => `También ${clause}`,
    conjunction: 'y',
    formatSkills: (names) => `Cuento con conocimientos de ${names}`,
    statementTitle: 'Adecuación a los requisitos del puesto',
  },
  it: {
    formatGreeting: (name) => `Gentile ${name},`,
    formatOpening: (title, employer) =>
      `desidero presentare la mia candidatura per la posizione di ${title} presso ${employer}`,
    formatClosing: (employer) =>
      `Vorrei approfondire in un colloquio il contributo che potrei dare a ${employer}`,
    thanks: 'Ringrazio per l’attenzione.',
    formatJob: (title, employer) => `come ${title} presso ${employer}`,
    formatVolunteering: (organisation) => `nel volontariato con ${organisation}`,
    formatProject: (title) => `nel progetto «${title}»`,
    leadIns: {
      currentJob: 'Nel mio ruolo attuale',
      worksNow: 'Attualmente lavoro',
      hasWorked: 'Ho lavorato',
      example: 'Ecco un esempio del mio lavoro',
      examples: 'Ecco alcuni esempi del mio lavoro',
      laterExamples: 'A questo si aggiunge il mio lavoro',
    },
    clauseSeparator: ' ',
    formatSecondClause: (clause) => `Inoltre ${clause}`,
    formatThirdClause: (clause) => `In più ${clause}`,
    conjunction: 'e',
    formatSkills: (names) => `Le mie competenze comprendono ${names}`,
    statementTitle: 'Rispondenza ai requisiti della posizione',
  },
  nl: {
    formatGreeting: (name) => `Beste ${name},`,
    formatOpening: (title, employer) =>
      `Hierbij solliciteer ik naar de functie van ${title} bij ${employer}`,
    formatClosing: (employer) =>
      `In een gesprek licht ik graag toe wat ik voor ${employer} kan betekenen`,
    thanks: 'Ik zie uw reactie met belangstelling tegemoet.',
    formatJob: (title, employer) => `als ${title} bij ${employer}`,
    formatVolunteering: (organisation) => `als vrijwilliger bij ${organisation}`,
    formatProject: (title) => `in het project ‘${title}’`,
    leadIns: {
      currentJob: 'In mijn huidige functie',
      worksNow: 'Momenteel werk ik',
      hasWorked: 'Ik heb gewerkt',
      example: 'Een voorbeeld uit mijn werk',
      examples: 'Enkele voorbeelden uit mijn werk',
      laterExamples: 'Verder noem ik mijn werk',
    },
    clauseSeparator: ' ',
    clauseOpener: 'Zo ',
    formatSecondClause: (clause) => `Daarnaast ${clause}`,
    formatThirdClause: (clause) => `Ook ${clause}`,
    conjunction: 'en',
    formatSkills: (names) => `Ik heb kennis van ${names}`,
    statementTitle: 'Toelichting op de functie-eisen',
  },
  pt: {
    formatGreeting: (name) => `Bom dia, ${name},`,
    formatOpening: (title, employer) =>
      `Venho apresentar a minha candidatura à vaga de ${title} ${formatPortugueseEmployer(employer)}`,
    formatClosing: (employer) =>
      `Gostaria de conversar, numa entrevista, sobre como poderia ser útil ${formatPortugueseEmployer(employer)}`,
    thanks: 'Agradeço desde já a atenção.',
    formatJob: (title, employer) => `como ${title} ${formatPortugueseEmployer(employer)}`,
    formatVolunteering: (organisation) =>
      `em regime de voluntariado ${formatPortugueseEmployer(organisation)}`,
    formatProject: (title) => `no projeto «${title}»`,
    leadIns: {
      currentJob: 'Na minha função atual',
      worksNow: 'Atualmente trabalho',
      hasWorked: 'Trabalhei',
      example: 'Eis um exemplo do meu trabalho',
      examples: 'Eis alguns exemplos do meu trabalho',
      laterExamples: 'A isto junta-se o meu trabalho',
    },
    clauseSeparator: ', ',
    formatSecondClause: (clause) => `Além disso, ${clause}`,
    formatThirdClause: (clause) => `Também ${clause}`,
    conjunction: 'e',
    formatSkills: (names) => `Tenho conhecimentos de ${names}`,
    statementTitle: 'Adequação aos requisitos da vaga',
  },
};

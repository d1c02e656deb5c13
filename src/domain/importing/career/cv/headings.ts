import { fold } from '@/utils/text';

export type Topic =
  | 'contact'
  | 'summary'
  | 'experience'
  | 'education'
  | 'courses'
  | 'skills'
  | 'tools'
  | 'achievements'
  | 'other';

/** The words that name a section. Where a heading has several, the first in it decides. */
const TOPIC_WORDS: [Topic, string][] = [
  [
    'experience',
    `experience experiance expierience expereince employment employement history positions appointments internships volunteering volunteer
     voluntary leadership placements jobs roles berufserfahrung werdegang praktika experiencia
     esperienza werkervaring`,
  ],
  [
    'education',
    `education educational academics degrees schooling studies qualifications ausbildung
     bildungsweg studium formation formacion educacion formacao istruzione opleiding`,
  ],
  [
    'courses',
    `certifications certificates licences licenses licensure courses trainings accreditations
     credentials cpd registrations workshops zertifikate weiterbildung cursos certificaciones`,
  ],
  [
    'skills',
    `skills skillset competencies competency competences expertise proficiencies
     languages strengths attributes qualities abilities capabilities specialties specialities kenntnisse fahigkeiten
     sprachen langues habilidades competencias idiomas`,
  ],
  ['tools', 'tools technologies stack libraries'],
  [
    'achievements',
    `projects awards honours honors achievements accomplishments publications patents talks
     presentations scholarships prizes projekte projets proyectos`,
  ],
  ['summary', 'summary profile objectives about statement overview synopsis profil perfil resumen'],
  ['contact', 'contacts details particulars links kontakt contacto'],
  [
    'other',
    `interests hobbies references referees activities extracurriculars memberships affiliations
     declaration miscellaneous coursework involvement information interessen hobbys intereses`,
  ],
];

/** Headings whose meaning is not that of their first telling word. */
const PHRASES: [Topic, RegExp][] = [
  ['summary', /^(summaryofqualifications|qualifications?summary|introduction|bio)$/],
  [
    'experience',
    /^((my|other|previous|voluntary)?(work|career|employers)|wherei(ve|have)?worked|(professional|work|career)(background|journey|progression|record|timeline)|militaryservice|academic(experience|appointments|positions))$/,
  ],
  ['education', /^academic(background|history|record|profile|details|credentials)$/],
  ['courses', /^((continuing)?professional(development|qualifications?)|continuingeducation)$/],
  ['contact', /^(personal(information|info|data)?|profiles|personlichedaten)$/],
  [
    'achievements',
    /^((career|professional|key)highlights|projects?experience|academic(projects?|achievements|awards|honou?rs))$/,
  ],
  ['other', /^others?$/],
  [
    'skills',
    /^((technical|computer|software)(summary|profile|knowledge|proficiency)|highlights|corequalifications)$/,
  ],
  ['skills', /(leadership|training)skills$/],
  ['summary', /^experiencesummary$/],
  ['tools', /^software$/],
  ['experience', /^(teaching|leadership|activities|volunteer(ing)?)[a-z]{3,15}experience$/],
];

const QUALIFIERS = `and of in my me other additional further relevant related selected select recent
  previous prior earlier early past current key core main top major notable professional work
  working career technical tech personal academic research teaching clinical industry industrial
  computer it soft hard digital areas area set extra curricular co community military service
  field software programming frameworks platforms executive nursing business management engineering development side
  attended completed background proficiency known campus on responsibility invited public conference foreign interpersonal practical higher info social record
  professionnelles professionnelle beruflicher laboral profesional profissional academica`;

const TOPIC_BY_WORD = new Map(
  TOPIC_WORDS.flatMap(([topic, words]) =>
    words.split(/\s+/).map((word): [string, Topic] => [word.replace(/s$/, ''), topic]),
  ),
);

// Longest first, and with no spaces, because l e t t e r - s p a c e d headings lose theirs.
const HEADING_WORD = new RegExp(
  `(${[...TOPIC_BY_WORD.keys(), ...QUALIFIERS.split(/\s+/)].sort((a, b) => b.length - a.length).join('|')})|s`,
  'g',
);
/** Alone, these label one line of an entry. */
const FIELD_LABEL = /^(position|role|job|degree|course|project|internship|volunteer|tool|link)$/;
const LONGEST_HEADING = 70;

/** What a heading of the writer's own, such as "Corporate Experience", is about. */
export function looseTopicOf(text: string): Topic | undefined {
  const words: string[] = fold(text).match(/\p{L}+/gu) ?? [];
  if (words.includes('experience') && !words.includes('project')) return 'experience';
  return words.flatMap((word) => TOPIC_BY_WORD.get(word.replace(/s$/, '')) ?? [])[0];
}

/** What a section is about, if the text is made only of the words that headings are made of. */
export function topicOf(text: string): Topic | undefined {
  if (text.length > LONGEST_HEADING || /\d\d|@|\.$/.test(text)) return undefined;
  const letters = fold(text).replace(/\P{L}/gu, '');
  const phrase = PHRASES.find(([, pattern]) => pattern.test(letters));
  if (phrase) return phrase[0];
  if (FIELD_LABEL.test(letters) || letters.replace(HEADING_WORD, '')) return undefined;
  return (letters.match(HEADING_WORD) ?? []).flatMap((word) => TOPIC_BY_WORD.get(word) ?? [])[0];
}

import { join } from 'node:path';
import { LANGUAGE_TABLE } from '@/domain/documents/languages';
import { expandTemplate, readGrammar, type Grammar } from '../grammar';
import { pickItem, shuffleItems } from '../random';
import { LANGUAGES, type LabelledCv } from './corpus';
import { parseTaggedCv } from './taggedCvs';

/** The share of generated CVs that have each section. */
const SECTION_SHARES = {
  experience: 0.85,
  education: 0.35,
  skills: 0.2,
  volunteering: 0.06,
  courses: 0.1,
  summary: 0.06,
  languages: 0.05,
};
const TOPICS = Object.keys(SECTION_SHARES) as (keyof typeof SECTION_SHARES)[];
const STRAY_TOPICS: Partial<Record<string, (typeof TOPICS)[number]>> = {
  experience: 'education',
  courses: 'experience',
};

function generateText(grammar: Grammar, random: () => number): string {
  const expand = (template: string): string => expandTemplate(template, grammar, random);
  const repeatLayout = (template: string): string => {
    const layout = expand(template).replace(/\$(\w+)/g, '{$1}');
    return Array.from({ length: pickItem([1, 1, 1, 2, 2, 3], random) }, () => expand(layout)).join(
      '\n',
    );
  };
  const roleLayout = expand('¶[role ]{roleLayout}{jobEnding}');
  const bodies = {
    experience:
      random() < 0.12
        ? `[job ]{groupLayout}${roleLayout}<${roleLayout}|${roleLayout}|${roleLayout}|¶[job ]$freelanceJob{dateAtEnd}>`
        : '[job ]{jobLayout}{jobEnding}',
    volunteering: '[job ]{jobLayout}{jobEnding}',
    education: '[study ]{studyLayout}{studyEnding}',
    skills: '$skillLine',
    courses: '<|• >$course',
    summary: '$summaryText',
    languages: '$languageLine',
  };
  const { headings } = pickItem(Object.values(LANGUAGE_TABLE), random);
  const [usesAppHeadings, usesCapitals, space] = [random() < 0.15, random() < 0.3, expand('<||¶>')];
  const sections = TOPICS.filter((topic) => random() < SECTION_SHARES[topic]).map((topic) => {
    const heading = usesAppHeadings
      ? headings[topic === 'experience' ? 'job' : topic]
      : expand(`{${topic}}<|||:>`);
    // Jobs must be found under no heading too.
    if (topic === 'experience' && random() < 0.1) return repeatLayout(bodies[topic] + space);
    // An entry can stand under the wrong heading.
    const strayTopic = STRAY_TOPICS[topic];
    const strayEntries =
      strayTopic && random() < (topic === 'courses' ? 0.25 : 0.05)
        ? repeatLayout(bodies[strayTopic])
        : [];
    return [
      `[${topic} ${usesCapitals ? heading.toUpperCase() : heading}]`,
      repeatLayout(bodies[topic] + space),
      strayEntries,
    ]
      .flat()
      .join('\n');
  });
  return [
    expand('<{nameBlock}||>') + space,
    ...shuffleItems(sections, random),
    random() < 0.12 ? expand('[signature {signature}]') : '',
  ].join('\n');
}

/** Generates short CVs. Public ones are mostly from IT, and few are as brief as pasted text can be. */
export function generateCvs(count: number, random: () => number): LabelledCv[] {
  const grammars = LANGUAGES.map((language) => ({
    language,
    grammar: readGrammar(
      ['layouts', 'en', language].map((name) => join(__dirname, 'grammar', `${name}.txt`)),
    ),
  }));
  return Array.from({ length: count }, () => {
    const { language, grammar } = pickItem(grammars, random);
    return parseTaggedCv({ language, text: generateText(grammar, random) }, random) ?? [];
  }).flat();
}

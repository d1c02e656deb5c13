// Puts evidence into running text. Every line records the evidence that it states.
import type { Language } from '../../types/documentSettings.types';
import type { Evidence, EvidenceOf } from '../../types/evidence.types';
import type { LineSource } from '../../types/line.types';
import { groupItems } from '../../utils/arrays';
import { splitSentences } from '../../utils/sentences';
import { capitalizeText, joinWithConjunction } from '../../utils/text';
import { getEntrySources, getLineSources, getWording } from '../cv/wording';
import { LANGUAGE_TABLE } from '../documents/languages';
import type { LineFields } from '../lines/lineIds';
import { convertToClause } from './clauseRules';
import { LETTER_PHRASES, type LetterPhrases } from './letterPhrases';
import { isWholeSentence } from './wholeSentences';

type Job = EvidenceOf<'experience'>;

/** Lines with no blank line between them. */
export type Paragraph = LineFields[];

export function endSentence(text: string): string {
  return /[.!?。…]$/.test(text) ? text : `${text.replace(/[,;]$/, '')}.`;
}

function formatSentence(text: string): string {
  return endSentence(capitalizeText(text));
}

export function joinParagraphs(paragraphs: readonly Paragraph[]): LineFields[] {
  return paragraphs.flatMap((lines, index) => (index === 0 ? lines : [{ text: '' }, ...lines]));
}

/** Returns the wording of an evidence item as sentences, in the first person where that is certain. */
export function convertToSentences(text: string, language: Language): string {
  const { clauseOpener = '' } = LETTER_PHRASES[language];
  return splitSentences(text)
    .map((sentence) => {
      const clause = convertToClause(sentence, language);
      return clause ? formatSentence(clauseOpener + clause) : endSentence(sentence);
    })
    .join(' ');
}

/** Converts the first sentence of `text` to a clause, and the others to sentences. */
function convertAchievement(text: string, language: Language): string | undefined {
  const [firstSentence = '', ...otherSentences] = splitSentences(text);
  const clause = convertToClause(firstSentence, language);
  const continuation = otherSentences.map((sentence) => convertToSentences(sentence, language));
  return clause && [clause, ...continuation].join(' ');
}

function formatWorkplace({ category, title, employer }: Job, phrases: LetterPhrases): string {
  if (category === 'project') return phrases.formatProject(title);
  if (category === 'volunteering') return phrases.formatVolunteering(employer);
  return phrases.formatJob(title, employer);
}

export function isPaidWork({ category = 'work' }: Job): boolean {
  return category === 'work';
}

function formatFirstClause(clause: string, job: Job | undefined, phrases: LetterPhrases): string {
  if (!job) return (phrases.clauseOpener ?? '') + clause;
  const leadIn = job.current && isPaidWork(job) ? `${phrases.leadIns.currentJob} ` : '';
  return leadIn + formatWorkplace(job, phrases) + phrases.clauseSeparator + clause;
}

function getJobSources(job: Job | undefined): LineSource[] {
  return job ? getEntrySources(getWording(job)) : [];
}

function buildJobList(
  sources: readonly LineSource[],
  job: Job | undefined,
  language: Language,
  isFirstParagraph: boolean,
): Paragraph {
  const phrases = LETTER_PHRASES[language];
  const firstLeadIn = sources.length > 1 ? 'examples' : 'example';
  const leadIn = phrases.leadIns[isFirstParagraph ? firstLeadIn : 'laterExamples'];
  const text = job ? `${leadIn} ${formatWorkplace(job, phrases)}` : leadIn;
  return [
    { text: text + LANGUAGE_TABLE[language].colon, sources: getJobSources(job) },
    ...sources.map(buildBullet),
  ];
}

/** A fragment such as `Buyer of the year` reads badly in prose, so its job becomes a list. */
function buildJobParagraph(
  sources: readonly LineSource[],
  job: Job | undefined,
  language: Language,
  isFirstParagraph: boolean,
): Paragraph {
  const phrases = LETTER_PHRASES[language];
  const texts = sources.map(({ text }) => text);
  const clauses = texts.flatMap((text) => convertAchievement(text, language) ?? []);
  const unconvertedTexts = texts.filter((text) => !convertAchievement(text, language));
  if (!unconvertedTexts.every((text) => isWholeSentence(text, language)))
    return buildJobList(sources, job, language, isFirstParagraph);

  const sentences = clauses.map((clause, index) => {
    if (index === 0 && (job ?? isFirstParagraph)) return formatFirstClause(clause, job, phrases);
    return index % 2 === 1 ? phrases.formatSecondClause(clause) : phrases.formatThirdClause(clause);
  });
  if (job && clauses.length === 0) sentences.push(buildJobSentence(job, language).text);
  return [
    {
      text: [...sentences, ...unconvertedTexts].map(formatSentence).join(' '),
      sources: [...sources, ...getJobSources(job)],
    },
  ];
}

export function buildBullet(source: LineSource): LineFields {
  return { kind: 'bullet', text: source.text, sources: [source] };
}

/** Builds one paragraph for each job, so that no achievement seems to belong to another. */
export function buildAchievementParagraphs(
  achievements: readonly EvidenceOf<'achievement'>[],
  evidence: readonly Evidence[],
  language: Language,
): Paragraph[] {
  const jobs = evidence.filter((item) => item.kind === 'experience');
  const achievementsByJob = groupItems(achievements, ({ experienceId }) =>
    jobs.find(({ id }) => id === experienceId),
  );
  return Array.from(achievementsByJob, ([job, items], index) =>
    buildJobParagraph(items.flatMap(getLineSources), job, language, index === 0),
  );
}

export function buildJobSentence(job: Job, language: Language): LineFields {
  const phrases = LETTER_PHRASES[language];
  const leadIn = phrases.leadIns[job.current ? 'worksNow' : 'hasWorked'];
  return {
    text: endSentence(`${leadIn} ${formatWorkplace(job, phrases)}`),
    sources: getJobSources(job),
  };
}

/** `namesByItem` holds at least one skill or tool, with the spelling to use for it. */
export function buildSkillsSentence(
  namesByItem: ReadonlyMap<Evidence, string>,
  language: Language,
): LineFields {
  const { conjunction, formatSkills } = LETTER_PHRASES[language];
  const names = [...namesByItem.values()];
  return {
    text: endSentence(formatSkills(joinWithConjunction(names, conjunction))),
    sources: [...namesByItem.keys()].flatMap(getLineSources),
  };
}

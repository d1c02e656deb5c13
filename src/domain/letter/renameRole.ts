// Carries a new job title or employer name into the application's letter and form answers.
import * as v from 'valibot';
import { LANGUAGES } from '../../types/documentSettings.types';
import type { FormAnswers } from '../../types/formAnswer.types';
import { letterSchema, type Letter } from '../../types/letter.types';
import { MAX_EARLIER_NAME_COUNT } from '../../types/line.types';
import type { Change } from '../../types/records.types';
import { sameJson } from '../../utils/sameJson';
import { findPhrase } from '../cv/phrases';
import { getBody } from '../lines/lineText';
import { setLineText } from '../lines/textEdits';
import { updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { findEarlierNames, type Adaptation } from './adaptLines';
import { getRoleSentences } from './draftLetter';
import { getLetterFrame } from './letterFrame';

interface ApplicationTexts {
  applicationId: string;
  letter: Letter | undefined;
  formAnswers: FormAnswers | undefined;
}

/** Rewrites only what is still as the app wrote it, in whichever language. */
function renameStandardText(letter: Letter, { from, to }: Adaptation): Letter {
  let { subject } = letter;
  const newSentences = new Map<string, string>();
  for (const language of LANGUAGES) {
    if (letter.subject === getLetterFrame(from, language).subject)
      subject = getLetterFrame(to, language).subject;
    const [before, after] = [getRoleSentences(from, language), getRoleSentences(to, language)];
    for (const name of ['opening', 'prompt', 'closing'] as const)
      newSentences.set(before[name], after[name]);
  }
  const replaceSentences = (text: string): string =>
    [...newSentences].reduce((result, [before, after]) => result.split(before).join(after), text);
  const lines = letter.lines.map((line) => ({
    ...setLineText(line, replaceSentences(line.text)),
    ...(line.prompt && { prompt: replaceSentences(line.prompt) }),
  }));
  const recipient = letter.recipient
    .split('\n')
    .map((row) => (row === from.employer ? to.employer : row))
    .join('\n');
  const renamed = { ...letter, recipient, subject, lines };
  // A longer name can take the letter over its length limit.
  return v.safeParse(letterSchema, renamed).success ? renamed : letter;
}

function addEarlierNames<Item extends Pick<Letter, 'earlierNames'>>(
  item: Item,
  text: string,
  renaming: Adaptation,
): Item {
  const newNames = `${renaming.to.title}\n${renaming.to.employer}`;
  const names = [...new Set([...findEarlierNames(text, renaming), ...(item.earlierNames ?? [])])]
    .filter((name) => findPhrase(newNames, name) < 0)
    .slice(0, MAX_EARLIER_NAME_COUNT);
  return { ...item, earlierNames: names.length > 0 ? names : undefined };
}

/** The user's own words stay. An old name among them is recorded, for the check before sending. */
export function buildRenameChanges(
  { applicationId, letter, formAnswers }: ApplicationTexts,
  renaming: Adaptation,
): Change[] {
  const { from, to } = renaming;
  if (from.title === to.title && from.employer === to.employer) return [];

  const changes: Change[] = [];
  if (letter) {
    const renamed = renameStandardText(letter, renaming);
    const text = [renamed.recipient, renamed.subject, getBody(renamed.lines)].join('\n');
    const fields = addEarlierNames(renamed, text, renaming);
    if (!sameJson(fields, letter))
      changes.push(updateRecord(collections.letter(applicationId), letter, fields));
  }
  if (formAnswers) {
    const answers = formAnswers.answers.map((answer) =>
      addEarlierNames(answer, getBody(answer.lines), renaming),
    );
    if (!sameJson(answers, formAnswers.answers))
      changes.push(updateRecord(collections.formAnswers, formAnswers, { answers }));
  }
  return changes;
}

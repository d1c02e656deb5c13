import { join } from 'node:path';
import { expandTemplate, readGrammar, type Grammar } from '../grammar';
import { pickItem } from '../random';

export interface StatusExample {
  phrase: string;
  label: string;
}

/** How many phrases each of a file's plain alternatives gives. */
const SAMPLE_COUNTS = { english: 16, german: 14, french: 14, spanish: 14, other: 16 };
const MISSPELLING_RATE = 0.1;

/** People add details to a status, and keep the earlier one in front of it. */
const FRAMES = [
  '{phrase}',
  '{phrase}',
  '{phrase}',
  '{phrase}<| {detail}|{separator} {detail}| ({detail})>',
  '<{phrase}{separator} {words} {words?}|{words}{separator} {phrase}>',
  '<{date}|{detail}{separator}|{earlier}{separator}|{earlier}{separator}> {phrase}',
];
const EARLIER_LABELS: Record<string, string> = {
  saved: '{saved}',
  applied: '{applied}',
  interviewing: '{applied}',
  none: '{none}',
};

function misspellPhrase(phrase: string, random: () => number): string {
  const index = Math.floor(random() * phrase.length);
  const [first = '', second = ''] = phrase.slice(index, index + 2);
  if (!/[a-z]{6}/.test(phrase) || !/[a-z]/i.test(first)) return phrase;
  const vowel = pickItem([...'aeiou'], random);
  const typed = pickItem([second, second + first, first + first + second, vowel + second], random);
  return phrase.slice(0, index) + typed + phrase.slice(index + 2);
}

/** A template with more choices needs more samples to show each of them. */
function countChoices(template: string): number {
  return template.split('|').length + 4 * (template.split('{').length - 1);
}

function generatePhrase(
  template: string,
  label: string,
  grammar: Grammar,
  random: () => number,
): string {
  const expand = (text: string): string => expandTemplate(text, grammar, random);
  const phrase = expand(template);
  const slots = {
    phrase: random() < MISSPELLING_RATE ? misspellPhrase(phrase, random) : phrase,
    earlier: () => expand(EARLIER_LABELS[label] ?? '<{applied}|{interviewing}>'),
  };
  return expandTemplate(pickItem(FRAMES, random), grammar, random, slots)
    .replace(/ +/g, ' ')
    .trim();
}

/** Each grammar has a rule for each of the `labels` that it teaches. */
export function generateExamples(labels: readonly string[], random: () => number): StatusExample[] {
  return Object.entries(SAMPLE_COUNTS).flatMap(([language, sampleCount]) => {
    const grammar = readGrammar(
      ['shared', language].map((name) => join(__dirname, 'grammar', `${name}.txt`)),
    );
    return labels.flatMap((label) =>
      (grammar.get(label) ?? []).flatMap((template) =>
        Array.from({ length: sampleCount * countChoices(template) }, () => ({
          phrase: generatePhrase(template, label, grammar, random),
          label,
        })),
      ),
    );
  });
}

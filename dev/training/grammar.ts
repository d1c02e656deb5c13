// A grammar file lists the alternatives of each rule under "# name", separated by lines or " ; ".
// {name} expands a rule, {Name} does so in title case, {name?} half the time, and {name*} on several
// lines. <a|b> is a choice, ¦ is a literal bar, ⇥ is a tab, and ¶ ends a line.
import { readFileSync } from 'node:fs';
import { pickItem } from './random';

export type Grammar = ReadonlyMap<string, readonly string[]>;

/** Values that a grammar can name like rules. A function gives a new value each time. */
export type Slots = Record<string, string | (() => string)>;

const INNERMOST_CHOICE = /<([^<>]*\|[^<>]*)>/g;
const TITLE_WORD_START = /(?<=^| )(?!(?:and|of|at|the|de|des|du|la|et|en|y|e|al) )\p{Ll}/gu;
const MIN_REPEAT_COUNT = 2;
const MAX_REPEAT_COUNT = 7;

/** A rule replaces one of the same name in an earlier file. */
export function readGrammar(paths: readonly string[]): Grammar {
  const rules = paths
    .flatMap((path) => readFileSync(path, 'utf8').split(/^# /m).slice(1))
    .map((rule) => rule.trim().split(/\n| ; /));
  return new Map(rules.map(([name = '', ...alternatives]) => [name, alternatives]));
}

/** Returns one of the texts that `template` describes. */
export function expandTemplate(
  template: string,
  grammar: Grammar,
  random: () => number,
  slots: Slots = {},
): string {
  function expandRule(name: string): string {
    const slot = slots[name];
    if (slot !== undefined) return typeof slot === 'string' ? slot : slot();
    const ruleName = name.replace(/^./, (letter) => letter.toLowerCase());
    if (ruleName !== name)
      return expandRule(ruleName).replace(TITLE_WORD_START, (start) => start.toUpperCase());
    const alternatives = grammar.get(name);
    if (!alternatives) throw new Error(`grammar has no rule named ${name}`);
    return expandTemplate(pickItem(alternatives, random), grammar, random, slots);
  }

  function countRepeats(quantifier: string): number {
    if (quantifier === '') return 1;
    if (quantifier === '?') return Math.round(random());
    return MIN_REPEAT_COUNT + Math.round(random() * (MAX_REPEAT_COUNT - MIN_REPEAT_COUNT));
  }

  let text = template;
  while (text.match(INNERMOST_CHOICE))
    text = text.replace(INNERMOST_CHOICE, (_match, choices: string) =>
      pickItem(choices.split('|'), random),
    );
  return text
    .replaceAll('¦', '|')
    .replaceAll('⇥', '\t')
    .replaceAll('¶', '\n')
    .replace(/\{(\w+)([?*]?)\}/g, (_match, name: string, quantifier: string) =>
      Array.from({ length: countRepeats(quantifier) }, () => expandRule(name)).join('\n'),
    );
}

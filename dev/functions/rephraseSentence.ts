// Rule-based English rewrites that change the wording of a sentence and none of its facts.

import { capitalizeText } from '../../src/utils/text';

const REGULAR_VERB_STEMS = `
  analys answer assess automat check coach consolidat coordinat creat deliver design develop doubl
  eliminat halv handl implement improv increas install introduc launch lift lower maintain manag
  mentor migrat monitor mov negotiat organis plann prepar present process produc rais redesign reduc
  releas remov reorganis repair replac resolv review sav schedul shorten standardis
  supervis support test trac train updat`
  .trim()
  .split(/\s+/);

const GERUND_BY_PAST = new Map([
  ...REGULAR_VERB_STEMS.map((stem): [string, string] => [`${stem}ed`, `${stem}ing`]),
  ...Object.entries({
    brought: 'bringing',
    built: 'building',
    cut: 'cutting',
    grew: 'growing',
    led: 'leading',
    made: 'making',
    ran: 'running',
    rebuilt: 'rebuilding',
    rewrote: 'rewriting',
    set: 'setting',
    taught: 'teaching',
    wrote: 'writing',
  }),
]);
const PAST_BY_GERUND = new Map([...GERUND_BY_PAST].map(([past, gerund]) => [gerund, past]));

const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  [/\bin order to\b/g, 'to'],
  [/\butili[sz]ed\b/g, 'used'],
  [/\bUtili[sz]ed\b/g, 'Used'],
  [/ successfully\b/g, ''],
  [/\ba number of\b/g, 'several'],
  [/\bon an? (daily|weekly|monthly) basis\b/g, '$1'],
  [/\bprior to\b/g, 'before'],
  [/\bas well as\b/g, 'and'],
];

/** The first word of a clause, and each word that follows "and". */
const VERB_POSITIONS = /(?<=^| and )\p{L}+/gu;

const ACTION_THEN_RESULT =
  /^(.+), (?:which )?((?:cut|doubl|halv|improv|increas|lift|lower|rais|reduc|sav|shorten).+?)(\.?)$/;

const UNINFLECTED_VERB = / and \p{L}+ed\b/u;
/** A result clause with a pronoun cannot move in front of the noun that it refers to. */
const PRONOUN = /\b(?:its?|their|them)\b/;

/** Maps the clause's verbs through `forms`. Returns `undefined` if its first word is not a key. */
function inflectClause(clause: string, forms: ReadonlyMap<string, string>): string | undefined {
  const [firstWord = ''] = clause.toLowerCase().split(' ');
  if (!forms.has(firstWord)) return undefined;
  return clause.replace(VERB_POSITIONS, (word) => forms.get(word.toLowerCase()) ?? word);
}

/** "Responsible for training staff" becomes "Trained staff". */
function startWithVerb(sentence: string): string {
  const [, duty = ''] = /^(?:responsible for|in charge of|tasked with) (.+)/i.exec(sentence) ?? [];
  const [, action] = /^Successfully (.+)/.exec(sentence) ?? [];
  const clause = inflectClause(duty, PAST_BY_GERUND) ?? action;
  return clause ? capitalizeText(clause) : sentence;
}

/** "Moved reports to SQL, saving a day" becomes "Saved a day by moving reports to SQL". */
function startWithResult(sentence: string): string {
  const [, action = '', result = '', fullStop = ''] = ACTION_THEN_RESULT.exec(sentence) ?? [];
  const method = inflectClause(action, GERUND_BY_PAST);
  const outcome = inflectClause(inflectClause(result, GERUND_BY_PAST) ?? result, PAST_BY_GERUND);
  if (!method || !outcome || UNINFLECTED_VERB.test(method) || PRONOUN.test(outcome))
    return sentence;
  return `${capitalizeText(outcome)} by ${method}${fullStop}`;
}

export function rephraseSentence(sentence: string): string {
  const shortened = PHRASE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    sentence,
  );
  return startWithResult(startWithVerb(shortened));
}

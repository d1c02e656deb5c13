import { join } from 'node:path';
import { getWordId } from '~/functions/src/ai/guard/tagging/wordFeatures';
import { isContent, splitWords } from '~/functions/src/ai/guard/words';
import { readGrammar } from '../grammar';
import { listGrammarFiles } from './writtenExamples';

/** The rules whose words make up each word class. Words of the other rules are `common`. */
const RULE_NAMES = {
  organisation: ['company', 'localCompany', 'vendor', 'famousSchool'],
  tool: ['toolName', 'vendor', 'standardName'],
  place: ['placeName', 'state', 'region'],
  credential: [
    'certificateName',
    'globalCertificate',
    'degreeName',
    'advancedTitle',
    'protectedTitle',
  ],
  cue: ['paperWord', 'courseWord', 'certified', 'licensed'],
  grade: ['grade', 'gradeBefore', 'gradeAfter'],
  title: ['role', 'maleRole'],
  field: ['field'],
  acquisition: ['gained', 'holds', 'earned', 'took'],
  employment: ['stint', 'stints', 'worked'],
};
const SYLLABLE_RULE_NAMES = ['onset', 'middle', 'ending', 'noun', 'adjective'];
const RULE_OR_TAG_NAME = /\{\w+\}|\[\w+/g;

/** Returns the word ids of each class. `lexicon.txt` adds words that no sentence needs to use. */
export function buildLexicon(): Record<string, string> {
  const paths = [
    ...['shared', 'en', 'de', 'fr', 'es'].flatMap(listGrammarFiles),
    join(__dirname, 'grammar/lexicon.txt'),
  ];
  const rules = paths.flatMap((path) => [...readGrammar([path])]);
  const joinWordIds = (isIncluded: (ruleName: string) => boolean): string => {
    const texts = rules.flatMap(([name, alternatives]) => (isIncluded(name) ? alternatives : []));
    const words = texts.flatMap((text) => splitWords(text.replace(RULE_OR_TAG_NAME, ' ')));
    return [...new Set(words.filter(isContent).map(getWordId))].sort().join(' ');
  };
  const listedNames = [...Object.values(RULE_NAMES).flat(), ...SYLLABLE_RULE_NAMES];
  const classes = Object.entries(RULE_NAMES).map(
    ([wordClass, names]) => [wordClass, joinWordIds((name) => names.includes(name))] as const,
  );
  return {
    ...Object.fromEntries(classes),
    common: joinWordIds((name) => !listedNames.includes(name)),
  };
}

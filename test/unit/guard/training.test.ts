import { expect, test } from 'vitest';
import { readGrammar } from '~/dev/training/grammar';
import { buildLexicon } from '~/dev/training/guard/lexicon';
import { generateSentence, listGrammarFiles } from '~/dev/training/guard/writtenExamples';
import { createRandom } from '~/dev/training/random';
import { TAGS } from '~/functions/src/ai/guard/tagging/tags';
import storedModel from '~/functions/src/ai/guard/tagging/tags.model.json';

test('the stored tagger has the labels of TAGS, in order', () => {
  expect(storedModel.labels).toEqual(TAGS);
});

test('the stored lexicon is that of the grammar and the stemmer', () => {
  expect(storedModel.lexicon).toEqual(buildLexicon());
});

test.each(['en', 'de', 'fr', 'es'])('the %s grammar leaves no markup but known spans', (name) => {
  const grammar = readGrammar(['shared', name].flatMap(listGrammarFiles));
  const random = createRandom();
  const span = new RegExp(String.raw`\[(?:${TAGS.join('|')}) [^[\]<>{}|]*\]`, 'g');
  const sentences = Array.from({ length: 500 }, () => generateSentence(grammar, name, random));
  expect(sentences.filter((text) => /[[\]<>{}|]/.test(text.replace(span, '')))).toEqual([]);
});

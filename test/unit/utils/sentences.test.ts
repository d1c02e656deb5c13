import { expect, test } from 'vitest';
import { splitSentences } from '@/utils/sentences';

test.each([
  'Ich bin Treuhänderin mit eidg. Fachausweis.',
  'Eidg. dipl. Wirtschaftsprüfer mit eigener Kanzlei.',
  'Ich bin staatl. gepr. Techniker.',
  'Ich habe die staatl. Prüfung bestanden.',
  'Ich bin staatl. anerk. Erzieherin.',
  'Ich bin Dipl. Pflegefachfrau.',
  'Ich bin Dipl.-Ing. Maschinenbau.',
  'I studied under Prof. Okafor.',
])('does not split at the abbreviation in “%s”', (sentence) => {
  expect(splitSentences(`${sentence} Next sentence.`)).toEqual([sentence, 'Next sentence.']);
});

test.each(['I work in banking.', 'Ich bin Dipl.-Ingenieur.', 'Ich gab ein Konzert.'])(
  'splits after the whole word that ends “%s”',
  (sentence) => expect(splitSentences(`${sentence} Next sentence.`)).toHaveLength(2),
);

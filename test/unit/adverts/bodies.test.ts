import { describe, expect, test } from 'vitest';
import { readAdvert } from '@/domain/adverts/readAdvert';

const DUTIES = 'You will shape loaves and keep the ovens clean.\n'.repeat(10);

const readLines = (...lines: string[]) => readAdvert(lines.join('\n'), '2027-01-09');

describe('an advert without a heading', () => {
  test.each(['Requisitos', 'Ta mission', 'Vorteile'])(
    'does not give its first section heading, %j, as the title',
    (sectionHeading) => {
      expect(readLines(sectionHeading, DUTIES).details.title).toBeUndefined();
    },
  );

  test('gives the employer that is the subject of its first sentence', () => {
    const introduction = 'HLB works across the north to feed schools.\nHLB has ten ovens.';
    expect(readLines(introduction, DUTIES).details.employer).toBe('HLB');
  });

  test('does not give a kind of organisation as the employer', () => {
    const text = 'You will bake for the Foundation Trust.\nThe Foundation Trust has ten ovens.';
    expect(readLines(DUTIES, text).details.employer).toBeUndefined();
  });

  test('does not suggest a colleague’s job as the title', () => {
    const text = 'You will work closely with the Lead Pastry Chef.';
    expect(readLines(text, DUTIES).suggestions.title).toEqual([]);
  });

  test.each([
    ['Position: Night Baker £14.50 per hour', 'Night Baker'],
    ['We are looking for a pastry chef with 2+ years experience.', 'Pastry chef'],
    ['Nous recherchons un Chef de fournil en CDD 6 mois.', 'Chef de fournil'],
    ['Als Bakery Manager:in bist du verantwortlich für den Ofen.', 'Bakery Manager:in'],
  ])('suggests the title in %j without the rest of the sentence', (sentence, expected) => {
    expect(readLines(sentence, DUTIES).suggestions.title).toEqual([expected]);
  });
});

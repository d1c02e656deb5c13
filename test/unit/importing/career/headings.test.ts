import { describe, expect, it } from 'vitest';
import { findTopic } from '@/domain/importing/career/cv/headings';

describe('findTopic', () => {
  it.each([
    ['Data Analytics Experience', 'experience'],
    ['National Service', 'experience'],
    ['Frühere Berufserfahrung', 'experience'],
    ['Experencia laboral', 'experience'],
    ['Allgemeine und berufliche Bildung', 'education'],
    ['Antecedentes personales', 'contact'],
    ['Domaines de compétences', 'skills'],
    ['Group Projects', 'projects'],
  ])('reads %j as %s', (text, expected) => {
    expect(findTopic(text)).toBe(expected);
  });

  it.each(['Customer Experience', 'Data Analytics Internship', 'Project Analyst'])(
    'finds no topic in the title %j',
    (text) => {
      expect(findTopic(text)).toBeUndefined();
    },
  );
});

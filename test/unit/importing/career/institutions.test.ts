import { describe, expect, it } from 'vitest';
import { DOUBTS } from '@/domain/importing/career/cv/doubts';
import { readCv } from '@/domain/importing/career/cv/readCv';
import { parseSection } from './parsing';

const parseEducation = (text: string) => parseSection('Education', text);
const parseInstitutions = (text: string) => parseEducation(text).map((entry) => entry.institution);
const createLine = (text: string, look: string) => ({
  text,
  look,
  bullet: false,
  isBold: look === 'bold',
});

describe('an institution', () => {
  it.each([
    ['Hochschule Hamburg, Deutschland', 'Hochschule Hamburg'],
    ['Université de Lyon, France', 'Université de Lyon'],
  ])('keeps the town that completes its name in %j', (line, expected) => {
    expect(parseInstitutions(`Master\n${line}\n2019 - 2021`)).toEqual([expected]);
  });

  it.each([
    ['Abitur, Lindenau-Gymnasium, Oberfelde', 'Lindenau-Gymnasium'],
    ['B.Sc. Informatik Technische Universität Lindenau', 'Technische Universität Lindenau'],
    ['Baccalauréat au lycée Tilleul à Valdor', 'lycée Tilleul'],
    ['Primaria: Colegio San Brindal', 'Colegio San Brindal'],
    ['Bachelor of Science Wexcombe State University', 'Wexcombe State University'],
    ['BSc Physics, National University of Wexcombe', 'National University of Wexcombe'],
    ['BSc Physics\nUniversity of Maine - Brindlewick', 'University of Maine - Brindlewick'],
    ['Diploma in Catering, Brindlewick', 'Brindlewick'],
    ['Wexcombe University, PhD (Joint PhD with Otley University)', 'Wexcombe University'],
    ['Technikerschule Lindenau. Abschluss: Techniker', 'Technikerschule Lindenau'],
    ['Desarrollo Web\nBrindal', 'Brindal'],
  ])('in %j is %j', (text, expected) => {
    expect(parseInstitutions(`${text}\n2014 - 2017`)).toEqual([expected]);
  });

  it('ends at its address when a note follows', () => {
    const text = 'MSc Statistics\nWexcombe University, Belgium (evening classes)';
    expect(parseInstitutions(text)).toEqual(['Wexcombe University']);
  });

  it('is split from a labelled qualification', () => {
    expect(parseEducation('Abschluss: Master of Arts, Hochschule Lindenau')).toMatchObject([
      { qualification: 'Master of Arts', institution: 'Hochschule Lindenau' },
    ]);
  });

  it('does not supply its town as the field of study', () => {
    expect(parseEducation('Abitur\nLindenau Gymnasium, Oberfelde')).toMatchObject([
      { field: undefined },
    ]);
  });
});

describe('an institution without a word for a school', () => {
  it('is the name that is styled like the other institutions', () => {
    const { findings } = readCv([
      createLine('Education', 'heading'),
      createLine('Master · Génie civil', 'bold'),
      createLine('Valdor | 2021 - 2023', 'regular'),
      createLine('Licence Physique', 'bold'),
      createLine('Université Tilleul | 2018 - 2021', 'regular'),
    ]);
    expect(findings[0]).toMatchObject({ institution: 'Valdor' });
  });

  it('is the name that starts with an acronym', () => {
    const text = 'Bachelor of Technology\nCivil Engineering | WXIT Wexcombe';
    expect(parseInstitutions(text)).toEqual(['WXIT Wexcombe']);
  });

  it('is questioned if its entry has no known qualification either', () => {
    expect(parseEducation('Pottery Basics\t2021')).toMatchObject([
      { doubts: [DOUBTS.institution] },
    ]);
  });
});

describe('an education entry', () => {
  it('has as many lines above its date as the previous entry', () => {
    const text = 'Atelier Tilleul\n2021\nÉcole Valdor\n2022\nLabo Brindal\n2023';
    expect(parseInstitutions(text)).toEqual(['Atelier Tilleul', 'École Valdor', 'Labo Brindal']);
  });

  it('is not created from a dated bullet below a complete entry', () => {
    const text = 'Wexcombe University\nBSc Physics\t2014 - 2017\n• College Choir, 2015 - 2016';
    expect(parseInstitutions(text)).toEqual(['Wexcombe University']);
  });

  it('is not created from an undated certificate without an institution', () => {
    const text = 'BSc Physics, Wexcombe University, 2017\nFirst Aid Certificate';
    expect(parseInstitutions(text)).toEqual(['Wexcombe University']);
  });

  it('is not created from the headings of a table', () => {
    const text = 'Year\tDegree\tBoard/University\n2017\tBSc\tWexcombe University';
    expect(parseInstitutions(text)).toEqual(['Wexcombe University']);
  });

  it('is not created from a lone bold line', () => {
    const { findings } = readCv([
      createLine('Education', 'heading'),
      createLine('Wexcombe University', 'bold'),
      createLine('BSc Physics\t2014 - 2017', 'regular'),
      createLine('Strong Points', 'bold'),
    ]);
    expect(findings).toHaveLength(1);
  });
});

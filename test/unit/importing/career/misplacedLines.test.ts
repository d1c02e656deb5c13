import { describe, expect, it } from 'vitest';
import { DOUBTS } from '@/domain/importing/career/cv/doubts';
import { readPastedCareer } from '@/domain/importing/career/readCareer';
import { parseSection } from './parsing';

it('a degree among jobs becomes an education entry', () => {
  const text = 'Cook\nNorthwind Ltd\n2019 - 2021\nBSc Physics\nWexcombe University\n2015 - 2018';
  expect(parseSection('Experience', text)).toMatchObject([
    { kind: 'experience', title: 'Cook' },
    { kind: 'education', institution: 'Wexcombe University' },
  ]);
});

it('a job below the courses is found and questioned if the CV has no heading for jobs', () => {
  const text = '• First Aid\n2019 - 2021\tCook, Northwind Ltd\n• Planned the menus';
  expect(parseSection('Courses', text)).toMatchObject([
    { kind: 'course', name: 'First Aid' },
    { kind: 'experience', title: 'Cook', doubts: [DOUBTS.kind] },
  ]);
});

describe('contact details', () => {
  it('are taken out of the summary', () => {
    const { profile } = readPastedCareer(
      'Ada Byron\nProfile\n0113 496 0100\nada@example.test\nA careful analyst.\nSkills\nSQL',
    );
    expect(profile).toMatchObject({
      phone: '0113 496 0100',
      email: 'ada@example.test',
      summary: 'A careful analyst.',
    });
  });

  it('are read from a footer', () => {
    const { profile } = readPastedCareer('Ada Byron\nSkills\nSQL\nEmail: ada@example.test');
    expect(profile.email).toBe('ada@example.test');
  });

  it('are not read from the references', () => {
    const { profile } = readPastedCareer('Ada Byron\nSkills\nSQL\nReferences\nmary@example.test');
    expect(profile.email).toBeUndefined();
  });
});

describe('a line among skills', () => {
  it.each(['German', 'German: B2', 'Mother tongue\tGerman'])('is a language in %j', (line) => {
    expect(parseSection('Skills', `SQL\n${line}`)[1]).toMatchObject({
      name: 'German',
      isLanguage: true,
    });
  });

  it('is not a language if it only mentions one', () => {
    expect(parseSection('Skills', 'German law')[0].isLanguage).toBeUndefined();
  });
});

it('an undated job in the style of the headings is no heading', () => {
  const text =
    'Cook, Northwind Ltd\n• Planned the menus\nEducation\nBSc Physics, 2017\nSkills\nSQL';
  expect(parseSection('Experience', text)[0]).toMatchObject({ kind: 'experience', title: 'Cook' });
});

import { describe, expect, it } from 'vitest';
import { readPastedCareer } from '@/domain/importing/career/readCareer';
import { CV_TEXT } from '~/test/fixtures/cvFiles';
import { parseSection } from './parsing';

describe('headings', () => {
  it.each([
    'WORK EXPERIENCE',
    'Employment history:',
    '## Career',
    'E X P E R I E N C E',
    'Volunteering',
    'Berufserfahrung',
    'Praktische Erfahrungen',
    'Parcours professionnel',
    'Historia laboral',
    'WORK EXPERIENCE______________________________________________________________________',
  ])('%j starts a list of jobs', (heading) => {
    expect(parseSection(heading, 'Cellarhand\nNorthwind Ltd\n2019')).toMatchObject([
      { kind: 'experience', employer: 'Northwind Ltd' },
    ]);
  });

  it('a job below an unknown heading is not read as skills', () => {
    const findings = parseSection(
      'Skills',
      'SQL\nWhere I have been:\nAnalyst, Northwind, 2019 - 2021',
    );
    expect(findings.at(-1)).toMatchObject({ title: 'Analyst', employer: 'Northwind' });
  });

  it('a section that matches no kind of evidence is returned as unplaced text', () => {
    const { unplaced } = readPastedCareer(`${CV_TEXT}\n\nHobbies\nFell running`);
    expect(unplaced).toEqual(['Hobbies\nFell running']);
  });

  it.each(['\r\n', '\r', '\n\n'])('the line ending %j gives the same result', (lineEnding) => {
    expect(readPastedCareer(CV_TEXT.replaceAll('\n', lineEnding))).toEqual(
      readPastedCareer(CV_TEXT),
    );
  });
});

describe('the profile', () => {
  const parseProfile = (header: string) => readPastedCareer(`${header}\nSkills\nSQL`).profile;

  it('holds the name, headline and contact details', () => {
    const header =
      'Łucja Nguyễn-Şahin\nStaff Nurse\nLeeds, UK | +44 7700 900123 | l@example.test | example.org/l';
    expect(parseProfile(header)).toEqual({
      name: 'Łucja Nguyễn-Şahin',
      headline: 'Staff Nurse',
      location: 'Leeds, UK',
      phone: '+44 7700 900123',
      email: 'l@example.test',
      links: ['https://example.org/l'],
    });
  });

  it.each([
    'Curriculum Vitae\nAda Byron',
    'LinkedIn\tAda Byron\tPortfolio',
    'AB\tAda Byron',
    'Tabellarischer Lebenslauf\nAda Byron',
    'Vorname: Ada\tNachname: Byron',
    'Nom & Prénom : Ada Byron',
    'Ada Byron (she/her)',
    'Ada Byron B.Sc',
    'Ada Byron ada@example.com',
  ])('takes the name from %j', (header) => {
    expect(parseProfile(header).name).toBe('Ada Byron');
  });

  it('does not take a phone number’s label for the location', () => {
    expect(parseProfile('Ada Byron\nHome: 0113 496 0000').location).toBeUndefined();
  });
});

describe('education', () => {
  it.each([
    'BSc in Physics, University of York, 2014 - 2017',
    'BSc in Physics from the University of York, 2014 - 2017',
    'University of York\nBSc, Physics · (2014 -\n2017)',
    'University of York\t2014 - 2017\nBSc Physics',
    '2014 - 2017\nBSc, Major in Physics\nUniversity of York',
    'University of York\t2014 - 2017\nSchool of Natural Sciences\tBSc Physics',
    'University of York, Leeds, UK - BSc Physics\n2014 - 2017',
    'Qualification: BSc Physics\nInstitution: University of York\nDates: 2014 - 2017',
    'University of York\nBSc Physics\t2014 - 2017\n• College Algebra',
  ])('is read from %j', (text) => {
    expect(parseSection('Education', text)).toMatchObject([
      {
        institution: 'University of York',
        qualification: 'BSc',
        field: 'Physics',
        startDate: '2014',
        endDate: '2017',
      },
    ]);
  });

  it('has no start date when only the graduation date is given', () => {
    expect(parseSection('Education', 'BSc Physics, University of York, May 2017')).toMatchObject([
      { startDate: undefined, endDate: '2017-05' },
    ]);
  });
});

describe('courses', () => {
  it('have a provider and a completion date', () => {
    expect(parseSection('Certificates', 'First Aid, Red Cross, Mar 2022')).toMatchObject([
      { name: 'First Aid', provider: 'Red Cross', completedDate: '2022-03' },
    ]);
  });

  it('are not completed on their expiry date', () => {
    const [course] = parseSection('Certificates', 'First Aid (expires 2029)');
    expect(course.completedDate).toBeUndefined();
  });

  it('are read from both columns of a table', () => {
    expect(parseSection('Certificates', 'First Aid\t2021\tFood Hygiene\t2023')).toMatchObject([
      { name: 'First Aid', completedDate: '2021' },
      { name: 'Food Hygiene', completedDate: '2023' },
    ]);
  });
});

describe('skills', () => {
  it.each([
    'C++, SQL',
    '• C++\n• SQL',
    'Coding: C++; SQL',
    'Coding\tC++, SQL',
    'Skilled in C++ and SQL',
  ])('are read from %j', (text) => {
    expect(parseSection('Skills', text).map(({ name }) => name)).toEqual(['C++', 'SQL']);
  });

  it('keep a stated level', () => {
    expect(parseSection('Skills', 'Welding (expert)')).toMatchObject([
      { kind: 'skill', name: 'Welding', level: 'advanced' },
    ]);
  });

  it('are tools when their label says so', () => {
    expect(parseSection('Skills', 'Software: Excel')).toMatchObject([
      { kind: 'tool', name: 'Excel', group: 'Software' },
    ]);
  });

  it('exclude a sentence, which is returned as unplaced text', () => {
    const sentence = 'I work well under pressure and enjoy leading a large team';
    expect(readPastedCareer(`Skills\nSQL\n${sentence}`).unplaced).toEqual([sentence]);
  });
});

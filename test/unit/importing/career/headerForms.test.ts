import { describe, expect, it } from 'vitest';
import { DOUBTS } from '@/domain/importing/career/cv/doubts';
import { readPastedCareer } from '@/domain/importing/career/readCareer';
import { parseSection } from './parsing';

const parseJobs = (text: string) => parseSection('Experience', text);

describe('a job’s header', () => {
  it.each([
    ['Koch\nbei der Valdor in Oberfelde', 'Koch', 'Valdor'],
    ['Angestellt als Koch, Valdor GmbH', 'Koch', 'Valdor GmbH'],
    ['Praktikum als Koch, Valdor GmbH', 'Praktikum als Koch', 'Valdor GmbH'],
    ['Serveur au restaurant Le Tilleul', 'Serveur', 'restaurant Le Tilleul'],
    ['Stage au sein de l’entreprise Valdor', 'Stage', 'Valdor'],
    ['Stagiaire, Valdor encadré par Anne Tilleul', 'Stagiaire', 'Valdor'],
    ['Técnico en Sistemas en Brindal', 'Técnico en Sistemas', 'Brindal'],
    ['Cajera\nBrindal, C.A.', 'Cajera', 'Brindal, C.A.'],
    ['Empresa: Brindal. Puesto: Camarero', 'Camarero', 'Brindal'],
    ['Company Name - Northwind\nRole - Cook', 'Cook', 'Northwind'],
    ['Worked with Northwind as an Accountant', 'Accountant', 'Northwind'],
    ['Cook → Northwind', 'Cook', 'Northwind'],
    ['Cook – Northwind Kitchens (Otley)', 'Cook', 'Northwind Kitchens'],
    ['Cook - Northwind - Otley', 'Cook', 'Northwind'],
    ['Cook\nNorthwind, India', 'Cook', 'Northwind'],
    ['Cook\nAlder, Finch & Partners', 'Cook', 'Alder, Finch & Partners'],
    ['Développeur web - Valdor\nHTML, CSS, PHP', 'Développeur web', 'Valdor'],
    ['Cook ― Northwind', 'Cook', 'Northwind'],
    ['Cook at Northwind Foods AB, Gothenburg', 'Cook', 'Northwind Foods AB'],
    ['Manager\nFinancial Services\nNorthwind LLP, Leeds', 'Manager', 'Northwind LLP'],
    ['Co-founder\nNorthwind', 'Co-founder', 'Northwind'],
    ['Data Analyst\nNorthwind · Internship', 'Data Analyst', 'Northwind'],
    ['Aushilfe, Valdor\nPrüfung von Rechnungen', 'Aushilfe', 'Valdor'],
    ['Developer, Northwind\nClient\tFabrikam', 'Developer', 'Northwind'],
  ])('%j has the title %j and the employer %j', (header, title, employer) => {
    expect(parseJobs(`2018 - 2020\n${header}`)).toMatchObject([{ title, employer }]);
  });

  it('extends across labelled details to the dates below them', () => {
    const details = 'Funciones: Caja\nJefe inmediato: Ana Brindal\nTeléfono: 555 0100';
    expect(
      parseJobs(`Empresa: Valdor\nCargo: Cajera\n${details}\nFecha: 2018 - 2020`),
    ).toMatchObject([{ title: 'Cajera', employer: 'Valdor', startDate: '2018' }]);
  });

  it('is read from an outline of bullets', () => {
    expect(parseJobs('• Cajera:\n• Empresa: Valdor\n• Período: 2018 - 2020')).toMatchObject([
      { title: 'Cajera', employer: 'Valdor' },
    ]);
  });

  it('keeps a number that ends a title above the dates', () => {
    expect(parseJobs('Northwind Ltd\nAssistant 4\nMay 2018 - June 2020')).toMatchObject([
      { title: 'Assistant 4' },
    ]);
  });

  it('is not read from the date of a signature', () => {
    expect(
      parseJobs('Koch, Valdor GmbH\t2018 - 2020\n• Einkauf\nOberfelde, 10. Juli 2024'),
    ).toHaveLength(1);
  });

  it('is questioned if its employer has a number', () => {
    expect(parseJobs('Carer\nCalle Brindal 12\n2018 - 2020')[0].doubts).toEqual([DOUBTS.fields]);
  });
});

describe('a period', () => {
  it.each([
    '03.18 – 09.20',
    '03|2018 – 09|2020',
    '03-2018 / 09-2020',
    '2018-03-05 | 2020-09-30',
    'Mars 2018 > Septembre 2020',
    'From: March 2018 To: September 2020',
    'Mar 2018 - Septemeber 2020',
    'Marzo 2018\nSetiembre 2020',
  ])('is read from %j', (period) => {
    expect(parseJobs(`Cook, Northwind\n${period}`)).toMatchObject([
      { startDate: '2018-03', endDate: '2020-09' },
    ]);
  });

  it.each(['Mars/Mai 2018', 'Mars et mai 2018', 'March 12 - May 26 (2018)'])(
    'shares its year in %j',
    (period) => {
      expect(parseJobs(`Cook, Northwind\n${period}`)).toMatchObject([
        { startDate: '2018-03', endDate: '2018-05' },
      ]);
    },
  );

  it('has its day first in a CV that is not in English', () => {
    const text =
      'Expérience\nChef de rang chez Valdor\t03/04/2018 - 05/06/2020\n• Accueil et service des clients';
    expect(readPastedCareer(text).findings).toMatchObject([{ startDate: '2018-04' }]);
  });

  it('is questioned if only one of its dates has a month', () => {
    expect(parseJobs('Cook, Northwind Ltd\n2018 - May 2020')[0].doubts).toEqual([DOUBTS.dates]);
  });
});

it.each([
  ['Beruflicher Hintergrund', 'experience'],
  ['Activités professionnelles', 'experience'],
  ['Datos laborales', 'experience'],
  ['II. Work Experience (cont.)', 'experience'],
  ['Academic Information', 'education'],
  ['Preparación académica', 'education'],
])('the heading %j starts entries of the kind %j', (heading, kind) => {
  expect(parseSection(heading, 'Pottery\nBrindlewick\n2019')).toMatchObject([{ kind }]);
});

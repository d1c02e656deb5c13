import { describe, expect, it } from 'vitest';
import { DOUBTS } from '@/domain/importing/career/cv/doubts';
import { parseSection } from './parsing';

const parseJobs = (text: string) => parseSection('Experience', text);

describe('a title', () => {
  it.each(['Technicien de laboratoire', 'Auxiliar de farmacia', 'Responsable d’agence'])(
    'may end in a workplace, as %j does',
    (title) => {
      expect(parseJobs(`Valdor\n${title}\n2019 - 2021`)).toMatchObject([
        { title, employer: 'Valdor' },
      ]);
    },
  );

  it('keeps "IA", which is a state code only after a comma', () => {
    expect(parseJobs('Analista en Datos e IA\t2019 - 2021\nBrindal S.L.')).toMatchObject([
      { title: 'Analista en Datos e IA', location: undefined },
    ]);
  });

  it('ends before an organisation that follows a bare space', () => {
    expect(parseJobs('2019 - 2021\tPraktikum Grünfeld GmbH, Oberfelde')).toMatchObject([
      { title: 'Praktikum', employer: 'Grünfeld GmbH' },
    ]);
  });
});

describe('an employer', () => {
  const BULLETED_EMPLOYER = '2019 - 2021\tHilfskraft\n• Institut für Holzbau\n• Pflege der Geräte';

  it('ends at its legal form', () => {
    const text = 'Analista\t2019 - 2021\nBrindal S.A. — Planta y Almacén — Madrid, España';
    expect(parseJobs(text)).toMatchObject([{ employer: 'Brindal S.A.' }]);
  });

  it('of one word ends before an unlisted town', () => {
    expect(parseJobs('Praktikant\nArbeitsagentur, Bad Lindenau\n2019 - 2021')).toMatchObject([
      { employer: 'Arbeitsagentur', location: 'Bad Lindenau' },
    ]);
  });

  it('excludes the type of contract', () => {
    expect(parseJobs('Vendeuse - Valdor (Apprentissage)\n2019 - 2021')).toMatchObject([
      { employer: 'Valdor' },
    ]);
  });

  it('is read from the first bullet if that starts with a kind of organisation', () => {
    expect(parseJobs(BULLETED_EMPLOYER)).toMatchObject([{ employer: 'Institut für Holzbau' }]);
  });

  it('that is read from a bullet is questioned', () => {
    expect(parseJobs(BULLETED_EMPLOYER)).toMatchObject([{ doubts: [DOUBTS.fields] }]);
  });
});

describe('a job', () => {
  it('is read from each dated bullet of a section that starts with one', () => {
    const text =
      '• Valdor pièces auto : vendeur et livreur 2021 - 2023\n• Tilleul : serveur 2019 - 2021';
    expect(parseJobs(text)).toMatchObject([
      { title: 'vendeur et livreur', employer: 'Valdor pièces auto' },
      { title: 'serveur', employer: 'Tilleul' },
    ]);
  });

  it('is current if an ellipsis follows its start date', () => {
    expect(parseJobs('Directeur | Valdor | 2018 ...')).toMatchObject([
      { startDate: '2018', current: true },
    ]);
  });
});

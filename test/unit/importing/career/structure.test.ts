import { describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { planImport } from '@/domain/importing/career/preview/careerChanges';
import { createCareerPreview } from '@/domain/importing/career/preview/careerPreview';
import { buildFirstCv } from '@/domain/importing/career/preview/firstCv';
import { readPastedCareer } from '@/domain/importing/career/readCareer';
import { parseSection } from './parsing';

describe('projects', () => {
  it('have a name, dates and bullets', () => {
    const text =
      'Rota App\t2022 - 2023\n• Built the shift planner\nSeed Library\n• Catalogued 300 varieties';
    expect(parseSection('Projects', text)).toMatchObject([
      {
        category: 'project',
        title: 'Rota App',
        startDate: '2022',
        bullets: ['Built the shift planner'],
      },
      { category: 'project', title: 'Seed Library', startDate: undefined },
    ]);
  });

  it('take their name from the start of a bullet', () => {
    expect(
      parseSection('Projects', '• Rota App: Built a shift planner for the ward'),
    ).toMatchObject([{ title: 'Rota App', bullets: ['Built a shift planner for the ward'] }]);
  });

  it('are achievements if they have no name', () => {
    expect(parseSection('Projects', '• Built a shift planner for the ward')).toMatchObject([
      { kind: 'achievement' },
    ]);
  });
});

it.each(['Volunteering', 'Ehrenamtliches Engagement', 'Bénévolat', 'Voluntariado'])(
  'a role under %s is volunteering',
  (heading) => {
    expect(parseSection(heading, 'Treasurer, Otley Food Bank\t2019 - 2021')).toMatchObject([
      { category: 'volunteering', title: 'Treasurer' },
    ]);
  },
);

describe('skill groups', () => {
  it.each(['Clinical: Triage, Suturing', 'Clinical:\n• Triage\n• Suturing'])(
    'are read from %j',
    (text) => {
      expect(parseSection('Skills', text)).toMatchObject([
        { name: 'Triage', group: 'Clinical' },
        { name: 'Suturing', group: 'Clinical' },
      ]);
    },
  );

  it('named Languages hold no spoken language if they list programming languages', () => {
    const [skill] = parseSection('Skills', 'Languages: Python, SQL');
    expect(skill).not.toHaveProperty('isLanguage');
  });
});

describe('languages', () => {
  it.each([
    ['Languages', 'Polish (native), German - B2', 'native'],
    ['Skills', 'Languages: Polish (native), German (B2)', 'native'],
    ['Sprachkenntnisse', 'Polnisch\tMuttersprache\nDeutsch\tB2', 'Muttersprache'],
    ['Langues', 'Polonais\nLangue maternelle\nAllemand\nB2', 'Langue maternelle'],
    ['Idiomas', 'Quechua: nativo\nAlemán B2', 'nativo'],
  ])('under %s keep their levels from %j', (heading, text, firstLevel) => {
    expect(parseSection(heading, text)).toMatchObject([
      { isLanguage: true, proficiency: firstLevel },
      { isLanguage: true, proficiency: 'B2' },
    ]);
  });

  it('in a Europass grid get the range of their levels', () => {
    expect(parseSection('Languages', 'Italian\tB2\tB2\tB1\tB1\tA2')[0].proficiency).toBe('A2–B2');
  });
});

describe('the first CV', () => {
  const GERMAN_CV = `Maren Vogelsang
Bildungsweg
Bachelor Soziale Arbeit, Hochschule Lindenau\t2013 - 2016
Beruflicher Werdegang
Betreuerin, Haus Sonnenweg GmbH\t2016 - 2019
Teamleiterin, Lindenau Logistik GmbH\tseit 2019`;

  function buildCv(text: string, settings = DEFAULT_SETTINGS) {
    const stored = { evidence: [] };
    const preview = createCareerPreview(readPastedCareer(text), stored);
    const { career } = planImport(preview, stored, new Date(0));
    return buildFirstCv({ id: 'cv', name: 'CV', settings }, career, preview.outline);
  }

  it('has the original’s headings, in their order', () => {
    const headings = buildCv(GERMAN_CV).sections.map(({ heading }) => heading);
    expect([...new Set(headings)]).toEqual(['Profil', 'Bildungsweg', 'Beruflicher Werdegang']);
  });

  it('has the original’s order of jobs', () => {
    const jobs = buildCv(GERMAN_CV).sections.filter(({ kind }) => kind === 'job');
    expect(jobs.map(({ entry }) => entry.title)).toEqual(['Betreuerin', 'Teamleiterin']);
  });

  it('has the original’s language', () => {
    expect(buildCv(GERMAN_CV).settings.language).toBe('de');
  });

  it('is in the device’s English if the original is in English', () => {
    const cv = buildCv('Ada Byron\nSkills\nSQL', { ...DEFAULT_SETTINGS, language: 'en-US' });
    expect(cv.settings.language).toBe('en-US');
  });
});

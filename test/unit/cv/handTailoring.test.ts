import { describe, expect, it } from 'vitest';
import {
  buildChecklist,
  matchAddableEvidence,
  relevantBulletsFirst,
} from '@/domain/cv/handTailoring';
import { updateSections } from '@/domain/cv/outline';
import { addEvidence } from '@/domain/cv/unusedEvidence';
import { assessRequirements } from '../fit/builders';
import { achievement, bodyOf, evidence, sections, withBody } from '../../fixtures/smallCareer';

const buildRow = (requirement, cvSections = sections, items = evidence) =>
  buildChecklist(matchAddableEvidence([requirement], items), cvSections)[0];
const coverages = (rows) => rows.map(({ coverage }) => coverage);

describe('the checklist beside a tailored CV', () => {
  it('agrees with the fit assessment when the CV holds all the evidence', () => {
    const requirements = [
      'Advanced Excel',
      'Python and Spark',
      'Forklift licence',
      'Northwind',
      'Stock forecasts',
    ];
    const expected = ['covered', 'partial', 'none', 'none', 'covered'];
    expect(
      coverages(buildChecklist(matchAddableEvidence(requirements, evidence), sections)),
    ).toEqual(expected);
    expect(coverages(assessRequirements(requirements, evidence))).toEqual(expected);
  });

  it('ticks off what is typed, and not what is hidden', () => {
    expect(
      buildRow('Tableau', withBody(sections, 'tools', 'Charts: Tableau, Excel')).coverage,
    ).toBe('covered');
    const hidden = buildRow(
      'Advanced Excel',
      updateSections(sections, ['tools'], { hidden: true }),
    );
    expect(hidden).toMatchObject({ coverage: 'none', offers: [{ id: 'excel' }] });
  });

  it('shows a hidden list again without doubling the item', () => {
    const hidden = updateSections(sections, ['tools'], { hidden: true });
    expect(addEvidence(hidden, buildRow('Excel', hidden).offers, 'en-GB')).toEqual(sections);
  });

  it('offers an achievement that has another form of the word', () => {
    const items = [...evidence, achievement('mentor', 'Mentored 12 nurses')];
    expect(buildRow('Mentoring new staff', sections, items).offers).toMatchObject([
      { id: 'mentor' },
    ]);
  });

  it('does not offer an achievement that shares only a general word', () => {
    const items = [...evidence, achievement('assessor', 'Trained as a practice assessor')];
    expect(buildRow('Clinical best practice', sections, items).offers).toEqual([]);
  });

  it('offers the achievements that answer a requirement, until they are on the CV', () => {
    const items = [
      ...evidence,
      achievement('tableau', 'Built Tableau dashboards', 'northwind'),
      achievement('queries', 'Tuned SQL queries', 'northwind'),
      achievement('party', 'Ran the regional summer party'),
    ];
    const offerIds = (requirement) =>
      buildRow(requirement, sections, items).offers.map(({ id }) => id);
    expect(offerIds('Dashboards in Tableau')).toEqual(['tableau']);
    expect(offerIds('Advanced SQL')).toEqual(['queries']);
    expect(offerIds('Regional stock forecasts')).toEqual([]);

    const added = addEvidence(
      sections,
      buildRow('Dashboards in Tableau', sections, items).offers,
      'en-GB',
    );
    expect(buildRow('Dashboards in Tableau', added, items)).toMatchObject({
      coverage: 'covered',
      offers: [],
    });
  });
});

describe('the most relevant bullets first', () => {
  const sorted = (body) =>
    bodyOf(
      relevantBulletsFirst(withBody(sections, 'contoso', body), ['SQL reports', 'Python']),
      'contoso',
    );

  it('only reorders, and keeps the order of equals', () => {
    expect(sorted('Intro\n• Tea\n• Cake\n- Python jobs\n• SQL reports')).toBe(
      'Intro\n• SQL reports\n• Python jobs\n• Tea\n• Cake',
    );
  });

  it('keeps each bullet under its own paragraph', () => {
    expect(sorted('Leeds\n• Tea\nYork\n• Cake\n\n• SQL reports')).toBe(
      'Leeds\n• Tea\nYork\n• SQL reports\n\n• Cake',
    );
  });
});

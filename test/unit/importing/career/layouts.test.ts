import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { getFindings, parseFiles } from './parsing';

function parseFixture(name: string) {
  return parseFiles({ name, bytes: readFileSync(join(__dirname, '../../../fixtures/cvs', name)) });
}

describe('a CV file', { timeout: 30_000 }, () => {
  it.each([
    [
      'linkedin-promotions.pdf',
      [
        { employer: 'Pellam' },
        { employer: 'Pellam', doubts: [] },
        { employer: 'Pellam' },
        { employer: 'Quillby' },
      ],
    ],
    [
      'linkedin-place-as-employer.pdf',
      [
        { employer: 'Pellam', location: 'Kisumu County, Kenya', bullets: [] },
        { employer: 'Quillby' },
      ],
    ],
    [
      'employer-ends-in-full-stop.txt',
      [{ title: 'Delivery Driver' }, { title: 'Front of house', employer: 'Harbour Foods Inc.' }],
    ],
    ['unknown-heading-de.txt', [{ title: 'Sozialarbeiterin' }, { title: 'Betreuerin' }]],
    [
      'french-date-words.txt',
      [
        { title: 'Vendeuse', employer: 'Boulangerie Tilleul' },
        { title: 'Hôtesse de caisse', employer: 'Supermarché Valdor' },
      ],
    ],
    [
      'wrapped-job-heading.pdf',
      [
        { title: 'Head Chef', employer: 'The Copper Kettle Restaurant', startDate: '2020-04' },
        { title: 'Sous Chef', employer: 'Larkspur Dining Rooms', startDate: '2015-06' },
      ],
    ],
    ['month-range-shares-year.txt', [{ startDate: '2021-04', endDate: '2021-09', summary: '' }]],
    ['employer-cut-as-place.txt', [{ employer: 'Alder Finch MD', location: undefined }]],
    ['latex-accents.pdf', [{ title: 'Verkäuferin', employer: 'Bäckerei Grünfeld GmbH' }]],
    [
      'spanish-trades-swapped.txt',
      [
        { title: 'Repartidora', employer: 'Transportes Brindal S.L.' },
        { title: 'Moza de almacén', employer: 'Frutas del Puerto' },
      ],
    ],
    ['drawn-bullets.pdf', [{ bullets: { length: 4 } }, { bullets: { length: 1 }, summary: '' }]],
  ])('%s has its jobs', async (name, expected) => {
    expect(getFindings(await parseFixture(name), 'experience')).toMatchObject(expected);
  });

  it.each([
    [
      'education-detail-as-institution.txt',
      { institution: 'Wexcombe Tech', field: 'Finance and Marketing' },
    ],
    ['europass-education.txt', { institution: 'University of Wexcombe', field: 'NURSING' }],
    ['unknown-heading-de.txt', { institution: 'Hochschule Lindenau' }],
    ['linkedin-sidebar.pdf', { qualification: 'Bachelor of Arts - BA', field: 'History' }],
    ['skill-bullets-with-commas.txt', { startDate: undefined, endDate: '2018-05' }],
  ])('%s has its degree', async (name, expected) => {
    expect(getFindings(await parseFixture(name), 'education')).toMatchObject([expected]);
  });

  it.each([
    ['linkedin-sidebar.pdf', { location: 'Leeds, England, United Kingdom' }],
    ['name-on-two-lines.docx', { name: 'Rosalind Achterberg', headline: 'Primary Teacher' }],
    ['personal-details-block.txt', { name: 'Maren Vogelsang', headline: undefined }],
  ])('%s has its profile', async (name, expected) => {
    expect((await parseFixture(name)).profile).toMatchObject(expected);
  });

  it.each([
    [
      'linkedin-sidebar.pdf',
      'course',
      ['Level 3 Award in Supervising Food Safety (Retail)', 'Fire Marshal Training'],
    ],
    ['additional-information.txt', 'course', ['AAT Level 3', 'First Aid at Work']],
    ['additional-information.txt', 'skill', ['Payroll', 'Sage', 'English', 'Welsh']],
    ['europass-language-grid.txt', 'skill', ['SLOVAK', 'ITALIAN']],
    [
      'skill-bullets-with-commas.txt',
      'skill',
      [
        'Cash handling and reconciliation',
        'Planning, organising and prioritising workloads',
        'Full, clean UK driving licence',
      ],
    ],
  ])('%s has each %s', async (fileName, kind, expected) => {
    const findings = getFindings(await parseFixture(fileName), kind);
    expect(findings.map(({ name }) => name)).toEqual(expected);
  });
});

import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { formatCsv } from '@/domain/backup/formatCsv';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { layOutReport } from '@/domain/report/layOutReport';
import { getPeriodPresets } from '@/domain/report/reportPeriod';
import { buildSearchReport, getReportCells } from '@/domain/report/searchReport';
import { createApplication } from '../applications/builders';

const PERIOD = { from: '2027-01-01', to: '2027-01-31' };

function createSent(appliedDate: string, fields = {}) {
  return createApplication({ status: 'applied', statusDate: appliedDate, appliedDate, ...fields });
}

const REJECTED = createSent('2027-01-05', {
  status: 'closed',
  outcome: 'rejected',
  statusDate: '2027-02-10',
  source: 'Job board',
  salaryNote: '£40,000',
  offer: { amount: 41_000, terms: 'Car' },
  contacts: [{ id: 'tom', name: 'Tom Okafor', phone: '0113 496 0000' }],
});

function getPageTexts(report) {
  return layOutReport(report, 'Ada Okoro', DEFAULT_SETTINGS).pages.map((fragments) =>
    fragments.flatMap(({ block }) =>
      [block.spans.map(({ text }) => text).join(''), block.dates ?? []].flat(),
    ),
  );
}

describe('the rows', () => {
  const getDates = (...applications) =>
    buildSearchReport(applications, PERIOD, 'en-GB').rows.map(({ date }) => date);

  it('hold the six columns and nothing else', () => {
    expect(buildSearchReport([REJECTED], PERIOD, 'en-GB').rows).toEqual([
      {
        date: '2027-01-05',
        employer: 'Northwind',
        role: 'Data Analyst',
        source: 'Job board',
        contact: 'Tom Okafor, 0113 496 0000',
        result: 'Rejected',
      },
    ]);
  });

  it('cover both ends of the period, oldest first', () => {
    const days = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'];
    expect(getDates(...days.map((day) => createSent(day)))).toEqual(['2027-01-01', '2027-01-31']);
  });

  it('leave out roles that were never applied for', () => {
    const dropped = createApplication({
      status: 'closed',
      outcome: 'withdrawn',
      previousStatus: 'saved',
    });
    expect(getDates(createApplication(), dropped)).toEqual([]);
  });

  it('date an application that skipped Applied by its first stage', () => {
    expect(
      getDates(createApplication({ status: 'offer', interviewingDate: '2027-01-02' })),
    ).toEqual(['2027-01-02']);
  });
});

describe('the CSV', () => {
  const readBack = (applications, language) =>
    Papa.parse(formatCsv(getReportCells(buildSearchReport(applications, PERIOD, language))), {
      header: true,
    }).data;

  it('has its headings and results in the chosen language', () => {
    expect(readBack([REJECTED], 'de')).toMatchObject([
      { Datum: '2027-01-05', Arbeitgeber: 'Northwind', Ergebnis: 'Absage erhalten' },
    ]);
  });

  it('keeps the user’s text as text', () => {
    const fields = { employer: '=SUM(A1)', title: 'Chef, "Łódź"; 東京', source: '@jobs' };
    expect(readBack([createSent('2027-01-05', fields)], 'en-GB')).toMatchObject([
      { Employer: "'=SUM(A1)", Role: 'Chef, "Łódź"; 東京', Source: "'@jobs" },
    ]);
  });
});

describe('the PDF layout', () => {
  it('prints the author, the period and each row in the chosen language', () => {
    expect(getPageTexts(buildSearchReport([REJECTED], PERIOD, 'de'))).toEqual([
      [
        'Nachweis der Bewerbungen',
        'Ada Okoro',
        '1. Januar 2027 – 31. Januar 2027',
        'Bewerbungen: 1',
        'Northwind',
        '5. Januar 2027',
        'Data Analyst',
        expect.stringMatching(
          /^Ergebnis: Absage erhalten.+Quelle: Job board.+Ansprechperson: Tom Okafor, 0113 496 0000$/,
        ),
      ],
    ]);
  });

  it('never splits a row across pages', () => {
    const pages = getPageTexts(buildSearchReport(Array(40).fill(REJECTED), PERIOD, 'en-GB'));
    expect(pages.length).toBeGreaterThan(1);
    expect(new Set(pages.map((lines) => lines.at(-1).split(':')[0]))).toEqual(new Set(['Result']));
  });
});

it('offers last month across the turn of the year', () => {
  expect(getPeriodPresets('2027-01-09', '2026-06-01')).toContainEqual({
    label: 'Last month',
    period: { from: '2026-12-01', to: '2026-12-31' },
  });
});

it('does not report an application with an interview as awaiting a reply', () => {
  const invited = createSent('2027-01-05', { interviews: [{ id: 'first', date: '2027-01-20' }] });
  const moved = createSent('2027-01-05', { status: 'interviewing' });
  const { rows } = buildSearchReport([invited, moved], PERIOD, 'en-GB');
  expect(rows[0].result).toBe(rows[1].result);
});

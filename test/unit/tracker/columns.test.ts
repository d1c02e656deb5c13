import { describe, expect, test } from 'vitest';
import { previewSheet, previewRow } from './importing';

describe('languages', () => {
  test.each([
    [
      'German',
      'Firma;Jobtitel;Einreichdatum;Status\nA;Koch;14.03.2026;In Bearbeitung\nB;Koch;20.03.2026;abgesagt',
    ],
    [
      'French',
      "Entreprise;Intitulé;Date d'envoi;Statut\nA;Koch;14/03/2026;envoyé\nB;Koch;20/03/2026;fermée",
    ],
    [
      'Spanish',
      'Empresa;Puesto;Fecha de postulación;Estado\nA;Koch;14/03/2026;CV enviado\nB;Koch;20/03/2026;No seleccionada',
    ],
  ])('a sheet in %s needs no correction', async (_, sheet) => {
    expect((await previewSheet(sheet)).rows).toMatchObject([
      {
        doubts: [],
        application: { employer: 'A', title: 'Koch', status: 'applied', appliedDate: '2026-03-14' },
      },
      { doubts: [], application: { status: 'closed', appliedDate: '2026-03-20', notes: [] } },
    ]);
  });

  test.each([
    'Di, 3. März 2026 um 14.30 Uhr',
    'mardi 3 mars 2026 à 14h30',
    'martes, 3 de marzo del 2026 a las 14:30',
  ])('“%s” is a day and a time', async (cell) => {
    expect(await previewRow({ Interview: cell })).toMatchObject({
      interviews: [{ date: '2026-03-03', time: '14:30' }],
      notes: [],
    });
  });
});

test.each([
  'Shift Supervisor - https://example.com/jobs/1',
  'Shift Supervisor (https://example.com/jobs/1)',
  '[Shift Supervisor](https://example.com/jobs/1)',
  '"=HYPERLINK(""https://example.com/jobs/1"", ""Shift Supervisor"")"',
])('“%s” is a title and a link', async (cell) => {
  const { applications } = await previewSheet(`Company Name,Job Listing\nHarbour Foods,${cell}`);
  expect(applications).toMatchObject([
    { title: 'Shift Supervisor', url: 'https://example.com/jobs/1' },
  ]);
});

test('the day that a card was last moved dates its status', async () => {
  const cells = {
    createdAt: '2026-02-03 10:00:00',
    lastMovedAt: '2026-03-19 09:30:00',
    listName: 'rejected',
  };
  expect(await previewRow(cells)).toMatchObject({
    outcome: 'rejected',
    statusDate: '2026-03-19',
    previousStatus: 'applied',
  });
});

test.each([
  ['When I applied for it', 'appliedDate'],
  ['Bewerbung abgeschickt am', 'appliedDate'],
  ['Last date to apply', 'deadline'],
  ['Relance prévue', 'followUpDate'],
])('an unlisted heading “%s” over dates is the %s', async (heading, field) => {
  expect(await previewRow({ [heading]: '2026-03-14' })).toMatchObject({ [field]: '2026-03-14' });
});

test('an unlisted title heading is recognised over titles that mention a date', async () => {
  const { columns } = await previewSheet('Firma,Ort,Beworbene Stelle\nA,Ulm,Koch ab 01.04.2026');
  expect(columns[2].field).toBe('title');
});

test('“Company/Job address” is not the employer', async () => {
  const { applications } = await previewSheet(
    'Applied company,Company/Job address,Role\nOrrin,Leeds,Cook',
  );
  expect(applications).toMatchObject([{ employer: 'Orrin' }]);
});

test('a rejection beside an empty status cell is put to the user', async () => {
  const row = await previewRow({ Status: '', Method: 'Rejected' });
  expect(row).toMatchObject({ outcome: 'rejected', doubts: [expect.stringContaining('guess')] });
});

test('“Gesprächsabschluss” is not an interview date', async () => {
  const row = await previewRow({ Status: 'Absage', Gesprächsabschluss: '2026-03-14' });
  expect(row).toMatchObject({ statusDate: '2026-03-14', interviews: undefined });
});

describe('source, tags and priority', () => {
  test('are read into their fields', async () => {
    expect(
      await previewRow({
        Platform: 'Indeed',
        Labels: 'remote; Nights, nights',
        Priorität: '🔥 Hoch',
      }),
    ).toMatchObject({
      source: 'Indeed',
      tags: ['remote', 'Nights'],
      priority: 'high',
      notes: [],
    });
  });

  test('a Source column of addresses is the link', async () => {
    const url = 'https://example.com/jobs/1';
    expect(await previewRow({ Source: url })).toMatchObject({ url, source: undefined });
  });

  test('a numbered priority is not guessed', async () => {
    expect(await previewRow({ Priority: '1' })).toMatchObject({
      priority: undefined,
      notes: [{ text: 'Priority: 1' }],
    });
  });
});

import { describe, expect, test } from 'vitest';
import { getReplyWaits } from '@/domain/applications/replyWaits';
import { getUpNextGroups } from '@/domain/applications/upNext';
import {
  buildImportBatches,
  listBulkSelectionIds,
  planImport,
} from '@/domain/importing/tracker/importPlan';
import { getContentHash } from '@/domain/importing/tracker/matching/rowIds';
import { addDifferences } from '@/domain/importing/tracker/updates/rowUpdates';
import { previewSheet, getRecords, TODAY } from './importing';

const HEADINGS = 'Company,Job title,Status,Date applied,Notes,Link,Location,Job ID,Salary';

/** An account that sheets are imported into, one after another. */
function createAccount() {
  const changes = [];
  const readRecords = (path: string) => {
    const records = getRecords(changes, path);
    return [...new Map(records.map((record) => [record.id, record])).values()];
  };
  const readDetails = (id: string) => ({
    notes: readRecords(`applications/${id}/notes`),
    posting: readRecords(`applications/${id}/posting`),
    events: readRecords(`applications/${id}/events`),
  });

  async function previewLines(
    lines: string[],
    { corrections = {}, saved = readRecords('applications') } = {},
  ) {
    const { rows } = await previewSheet([HEADINGS, ...lines].join('\n'), { saved, corrections });
    const details = new Map(saved.map(({ id }) => [id, readDetails(id)]));
    return rows.map((row) => addDifferences(row, details, TODAY));
  }

  async function importLines(lines: string[], { corrections = {}, ticksAll = false } = {}) {
    const rows = await previewLines(lines, { corrections });
    const selectedIds = ticksAll ? listBulkSelectionIds(rows, true) : [];
    const selection = Object.fromEntries(selectedIds.map((id) => [id, true]));
    const importTime = new Date(Date.UTC(2027, 0, 7, 0, changes.length));
    changes.push(...buildImportBatches(planImport(rows, selection), selection, importTime).flat());
    return readRecords('applications').map((application) => ({
      ...application,
      ...readDetails(application.id),
    }));
  }
  return { previewLines, importLines };
}

async function importTwice(first: string[], second: string[], options = {}) {
  const account = createAccount();
  await account.importLines(first);
  return account.importLines(second, options);
}

describe('nothing is added twice', () => {
  const DUPLICATE_ROWS = [
    'Acme,Nurse,Applied,2026-11-25,first,https://acme.example/careers',
    'Acme,Nurse,Applied,2026-11-25,chased',
  ];

  test('from a re-sorted sheet with twins', async () => {
    expect(await importTwice(DUPLICATE_ROWS, DUPLICATE_ROWS.toReversed())).toHaveLength(1);
  });

  test('by ticking all', async () => {
    expect(await createAccount().importLines(DUPLICATE_ROWS, { ticksAll: true })).toHaveLength(1);
  });

  test('from a row whose title was supplied in the preview', async () => {
    const account = createAccount();
    await account.importLines(['Bolt,,Applied,2026-11-26'], {
      corrections: { defaults: { title: 'Cook' } },
    });
    expect(await account.importLines(['Bolt,,Rejected,2026-11-26'])).toMatchObject([
      { title: 'Cook', outcome: 'rejected' },
    ]);
  });

  test('from a row that is corrected to match a stored application', async () => {
    const account = createAccount();
    await account.importLines(['Acme,Nurse,Applied,2026-11-25']);
    const misspelt = ['Acme,Nruse,Applied,2026-11-25'];
    const [{ id }] = await account.previewLines(misspelt);
    const corrections = { rowEdits: { [id]: { title: 'Nurse' } } };
    expect(await account.importLines(misspelt, { corrections })).toHaveLength(1);
  });

  test.each([
    ['was in the future', '2099-02-20'],
    ['had the wrong year', '2025-11-03'],
    ['had day and month swapped', '2026-03-11'],
  ])('from a row whose date %s', async (_, wrongDate) => {
    expect(
      await importTwice([`Acme,Nurse,Applied,${wrongDate}`], ['Acme,Nurse,Applied,2026-11-03'], {
        ticksAll: true,
      }),
    ).toMatchObject([{ appliedDate: '2026-11-03' }]);
  });

  test('from a row that was imported under a format 1 id', async () => {
    const account = createAccount();
    const [{ id }] = await account.previewLines([DUPLICATE_ROWS[0]]);
    const saved = [{ id: getContentHash(id), title: 'Renamed', employer: 'Other' }];
    expect(await account.previewLines([DUPLICATE_ROWS[0]], { saved })).toMatchObject([
      { isImported: true },
    ]);
  });
});

describe('distinct openings', () => {
  const TELLERS = ['Leeds,R-101', 'York,R-205', 'York,R-318'].map(
    (cells) => `Orrin,Teller,Applied,2026-03-01,,,${cells}`,
  );

  test('are told apart by their town or job id', async () => {
    expect(await createAccount().importLines(TELLERS)).toHaveLength(3);
  });

  test('are each updated by their own row', async () => {
    const changed = [
      TELLERS[2].replace('Applied', 'Offer'),
      TELLERS[1].replace('Applied', 'Rejected'),
    ];
    expect(await importTwice(TELLERS, changed)).toMatchObject([
      { status: 'applied' },
      { status: 'closed' },
      { status: 'offer' },
    ]);
  });

  test('may share a careers page', async () => {
    const [nurse, porter] = ['Nurse', 'Porter'].map((title) => [
      `Acme,${title},Applied,2026-11-25,,acme.example/about/working-here`,
    ]);
    expect(await importTwice(nurse, porter)).toHaveLength(2);
  });

  test('include one role applied for months apart', async () => {
    expect(
      await importTwice(['Acme,Nurse,Rejected,2026-01-25'], ['Acme,Nurse,Applied,2026-11-25']),
    ).toHaveLength(2);
  });
});

describe('differences', () => {
  const APPLIED = ['Crux,Porter,Applied,2026-11-27,Sent by post,,,,£24k'];

  test('a status that has moved on updates the card and the timeline', async () => {
    expect(
      await importTwice(APPLIED, ['Crux,Porter,Rejected after interview,2026-11-27']),
    ).toMatchObject([
      {
        outcome: 'rejected',
        previousStatus: 'interviewing',
        events: [{ to: 'applied' }, { from: 'applied', to: 'closed', outcome: 'rejected' }],
      },
    ]);
  });

  test('a saved role that has since been applied for gets its date', async () => {
    expect(await importTwice(['Crux,Porter,Saved'], APPLIED)).toMatchObject([
      { status: 'applied', statusDate: '2026-11-27', appliedDate: '2026-11-27' },
    ]);
  });

  test.each([
    ['an earlier status', 'Crux,Porter,Saved,2026-11-27', { before: 'Applied', after: 'Saved' }],
    ['another value', 'Crux,Porter,Applied,2026-11-27,,,,,£25k', { before: '£24k', after: '£25k' }],
  ])('%s is offered unticked', async (_, line, difference) => {
    const account = createAccount();
    await account.importLines(APPLIED);
    const [{ differences }] = await account.previewLines([line]);
    expect(differences).toMatchObject([{ ...difference, isSuggested: false }]);
  });

  test('a move to Interviewing without a date gets the day of the import', async () => {
    expect(await importTwice(APPLIED, ['Crux,Porter,Interviewing,2026-11-27'])).toMatchObject([
      {
        statusDate: TODAY,
        appliedDate: '2026-11-27',
        events: [{}, { date: TODAY, note: expect.stringContaining('day of the import') }],
      },
    ]);
  });

  test('a move without a date is not listed as silent', async () => {
    const applications = await importTwice(APPLIED, ['Crux,Porter,Interviewing,2026-11-27']);
    expect(getUpNextGroups(applications, { today: TODAY, time: '09:00' }).silent).toEqual([]);
  });

  test.each(['Interviewing', 'Rejected'])(
    'a move to %s without a date gives no wait',
    async (status) => {
      const applications = await importTwice(APPLIED, [`Crux,Porter,${status},2026-11-27`]);
      expect(getReplyWaits(applications, TODAY)).toMatchObject({ replyCount: 1, measuredCount: 0 });
    },
  );

  test('a date of applying fills an application that has none', async () => {
    const account = createAccount();
    await account.importLines(['Crux,Porter,Rejected'], {
      corrections: { defaults: { statusDate: '2026-12-20' } },
    });
    expect(await account.importLines(['Crux,Porter,Rejected,2026-11-27'])).toMatchObject([
      { appliedDate: '2026-11-27', statusDate: '2026-12-20' },
    ]);
  });

  test('an emptied cell removes nothing', async () => {
    expect(
      await importTwice(APPLIED, ['Crux,Porter,Offer,2026-11-27'], { ticksAll: true }),
    ).toMatchObject([{ salaryNote: '£24k', notes: [{ text: 'Sent by post' }] }]);
  });

  test('only the new part of a note is added', async () => {
    const [{ notes }] = await importTwice(APPLIED, [
      'Crux,Porter,Applied,2026-11-27,Sent by post. Rang Dana',
    ]);
    expect(notes).toMatchObject([{ text: 'Sent by post' }, { text: 'Rang Dana' }]);
  });

  test('a date corrected in the sheet changes the card and the timeline', async () => {
    expect(
      await importTwice(APPLIED, ['Crux,Porter,Applied,2026-11-23'], { ticksAll: true }),
    ).toMatchObject([
      { statusDate: '2026-11-23', appliedDate: '2026-11-23', events: [{ date: '2026-11-23' }] },
    ]);
  });

  test('none is left once they are accepted', async () => {
    const account = createAccount();
    const changed = ['Crux,Porter,Rejected,2026-11-27,Sent by post. Rang Dana,,Leeds,,£25k'];
    await account.importLines(APPLIED);
    await account.importLines(changed, { ticksAll: true });
    expect(await account.previewLines(changed)).toMatchObject([{ differences: [] }]);
  });
});

test('words added to the end of a long note are imported', async () => {
  const row = `Acme,Nurse,Applied,2026-11-25,${'Rang the ward. '.repeat(20)}`;
  const [{ notes }] = await importTwice([row], [`${row}Visit on Friday.`]);
  expect(notes.at(-1).text).toBe('Visit on Friday.');
});

import { expect, test } from 'vitest';
import { createWorkbook } from '~/dev/bench/records/workbook';
import { previewSheet } from './importing';

const HEADER = 'Company,Role,Status,Date applied';
const ROWS = ['Orrin,Cook,Applied,2026-03-04', 'Dyno,Baker,Rejected,2026-03-05'];
const NEW_ROW = 'Kestrel,Porter,Applied,2026-03-06';

/** Previews a workbook of the sheet `name` followed by a tracker of `ROWS`. */
function previewBesideTracker(name: string, lines: string[]) {
  const splitCells = (line: string) => line.split(',');
  return previewSheet(
    createWorkbook({ [name]: lines.map(splitCells), Jobs: [HEADER, ...ROWS].map(splitCells) }),
  );
}

test.each([
  ['a backup', [HEADER, ...ROWS]],
  ['a filtered view', ['Company,Role,Status', 'Dyno,Baker,Rejected']],
  ['an anonymised and recoded copy', ['Role,Status,Date', 'Cook,No answer,2026-03-04']],
])('the rows of %s are listed once, and the user is told', async (_kind, lines) => {
  const { applications, problems } = await previewBesideTracker('Sheet2', lines);
  expect(applications).toMatchObject([{ employer: 'Orrin' }, { employer: 'Dyno' }]);
  expect(problems).toEqual([expect.stringContaining('of another sheet')]);
});

test('a row that only a copy has is kept', async () => {
  const lines = ['Company,Role', 'Orrin,Cook', 'Dyno,Baker', 'Kestrel,Porter'];
  const { applications } = await previewBesideTracker('Sheet2', lines);
  expect(applications.map(({ employer }) => employer)).toEqual(['Kestrel', 'Orrin', 'Dyno']);
});

test.each([
  ['Sheet2', [HEADER, 'Orrin,Cook,Offer,2026-03-04']],
  ['Offers', ['Company,Role', 'Orrin,Cook']],
])('a repeated row to which “%s” gives another status is kept', async (name, lines) => {
  const { applications } = await previewBesideTracker(name, lines);
  expect(applications.map(({ status }) => status)).toContain('offer');
});

test.each([
  ['Outreach', ['Company,Title,Status', 'Kestrel,Head chef,Messaged']],
  ['job_suggestions', ['Company,Role', 'Kestrel,Porter']],
  ['Kontakte', ['Firma,Position', 'Kestrel,Personalerin']],
  ['Example', [HEADER, NEW_ROW]],
  ['Coffee chats', ['Name,Company,Title', 'Dana,Kestrel,Head chef']],
  ['Companies', ['Company,Industry', 'Kestrel,Catering']],
])('the side sheet “%s” is named as left out', async (name, lines) => {
  const { problems } = await previewBesideTracker(name, lines);
  expect(problems).toEqual([expect.stringContaining(`“${name}” was left out`)]);
});

test.each([
  ['Research jobs', [HEADER, NEW_ROW]],
  ['Agencies', [`Recruiter,${HEADER}`, `Dana,${NEW_ROW}`]],
  ['Wishlist', ['Company,Industry', 'Kestrel,Catering']],
])('the applications on “%s” are kept', async (name, lines) => {
  expect((await previewBesideTracker(name, lines)).rows).toHaveLength(3);
});

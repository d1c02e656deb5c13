import { buildMoveChanges } from '@/domain/applications/statusMoves';
import { createRecord, insertRecord, updateRecord } from '@/domain/records/changes';
import { ACCOUNT_COLLECTIONS, collections } from '@/domain/records/collections';
import { describeValue, isInternalField } from '@/domain/records/describeValue';
import { describeWrite } from '@/domain/records/describeWrite';
import { expect, test } from 'vitest';
import { buildSentCopyRecord } from '../../fixtures/documents';
import { APPLICATION, CV } from '../sync/testTab';

const describeChanges = (...changes) =>
  describeWrite({ id: 'write', sequence: 1, changes }, [APPLICATION]);
const updateApplication = (fields: object) =>
  updateRecord(collections.applications, APPLICATION, fields);

test('a status move is described once, in the words of the screens', () => {
  const move = {
    to: 'closed',
    date: '2027-01-09',
    outcome: 'noReply',
    note: 'Chased twice',
  } as const;

  expect(describeChanges(...buildMoveChanges(APPLICATION, move, 'event'))).toEqual({
    title: 'Changed application',
    subject: 'Data Analyst at Northwind',
    details: [
      { label: 'Status', text: 'Closed' },
      { label: 'Date', text: '9 Jan 2027' },
      { label: 'Reason', text: 'No reply' },
      { label: 'Note', text: 'Chased twice' },
    ],
  });
});

test.each([
  [
    { interviews: [{ id: 'first', date: '2027-01-12', time: '14:30' }] },
    'Interview',
    '12 Jan 2027\n14:30',
  ],
  [{ source: 'Referral' }, 'Source', 'Referral'],
])('the application fields %j are described', (fields, label, text) => {
  expect(describeChanges(updateApplication(fields)).details).toEqual([{ label, text }]);
});

test('a CV edit shows only the changed lines, under their section', () => {
  const [first, second] = CV.sections;
  const sections = [
    { ...first, lines: [...first.lines, { id: 'new', kind: 'bullet', text: 'Cut costs' }] },
    { ...second, lines: [] },
  ];

  expect(describeChanges(updateRecord(collections.cvs, CV, { sections })).details).toEqual([
    { label: 'first', text: 'Cut costs' },
    { label: 'second (removed)', text: 'Start' },
  ]);
});

test('an export is named after its sent copy', () => {
  const exportDate = updateRecord(collections.cvs, CV, { lastExportedAt: CV.createdAt });

  expect(describeChanges(exportDate, buildSentCopyRecord('copy', '2027-01-09')).title).toBe(
    'New sent copy',
  );
});

test('a fit answer is shown under its requirement', () => {
  const answers = [{ key: 'Five years of SQL', verdict: 'notApplicable', items: [] }];

  expect(
    describeChanges(insertRecord(collections.fitAnswers, createRecord('role', { answers })))
      .details,
  ).toEqual([{ label: 'Five years of SQL', text: 'Doesn’t apply' }]);
});

function listEnumValues(schema, name = ''): [name: string, value: string][] {
  if (!schema || isInternalField(name)) return [];
  if (schema.type === 'picklist') return schema.options.map((value) => [name, value]);
  return [
    ...Object.entries(schema.entries ?? {}).flatMap(([entryName, entry]) =>
      listEnumValues(entry, entryName),
    ),
    ...[schema.wrapped, schema.item, ...(schema.options ?? [])].flatMap((inner) =>
      listEnumValues(inner, name),
    ),
  ];
}

test('no enum value of a user’s records is shown as it is stored', () => {
  const enumValues = ACCOUNT_COLLECTIONS.filter(
    ({ writer, isAutomatic }) => writer === 'owner' && !isAutomatic,
  ).flatMap(({ schema }) => listEnumValues(schema));

  expect(enumValues).toContainEqual(['outcome', 'noReply']);
  expect(enumValues.filter(([name, value]) => describeValue(value, name) === value)).toEqual([]);
});

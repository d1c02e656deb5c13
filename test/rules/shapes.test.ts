import { doc, setDoc } from 'firebase/firestore';
import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { collections, MAIN } from '../../src/domain/records/collections';
import { getDocumentPath, USER_WRITTEN } from './collections';
import { addSyncFields, isAllowed, setUpDatabase, TOMBSTONE } from './database';
import { APPLICATION, EVIDENCE } from './samples';

const { clientOf } = setUpDatabase('shapes');

const revisions = new Map<string, number>();
beforeEach(() => revisions.clear());

async function isAcceptedByRules(collection, id: string, data: object) {
  const target = doc(clientOf('owner'), getDocumentPath(collection, id));
  const revision = (revisions.get(target.path) ?? 0) + 1;
  const accepted = await isAllowed(
    setDoc(target, addSyncFields(JSON.parse(JSON.stringify(data)), revision)),
  );
  if (accepted) {
    await setDoc(target, addSyncFields(TOMBSTONE, revision + 1));
    revisions.set(target.path, revision + 1);
  }
  return accepted;
}

const isAcceptedBySchema = (collection, id: string, data: object) =>
  v.is(collection.schema, { ...data, id });

/** A schema's fields, or those of the variant that the sample belongs to. */
function listFields(schema, sample): [string, unknown][] {
  const variant = schema.options?.find(({ entries }) => entries.kind.literal === sample.kind);
  return Object.entries((variant ?? schema.wrapped ?? schema).entries);
}

/** Values near a field's limit, outside its type, and each of its listed choices. */
function listSubstitutes(schema, value): [string, unknown][] {
  const others = [undefined, null, true, -1, '', ' ', 'word', [], {}];
  const choices = (schema.wrapped ?? schema).options?.filter((option) => !option.entries) ?? [];
  const found = [...others, ...choices].map((other) => [`= ${JSON.stringify(other)}`, other]);
  if (typeof value === 'string') return [...found, ['one longer', `${value}1`]];
  if (typeof value === 'number') return [...found, ['a half more', value + 0.5]];
  if (typeof value === 'boolean') return found;
  if (!Array.isArray(value)) return [...found, ...listVariations(schema, value)];
  const [item] = value;
  const items = typeof item === 'string' ? [`${item}1`, '', 'two\nlines', 7, null] : [];
  return [
    ...found,
    ['one longer', [...value, item]],
    ...items.map((other) => [`holds ${JSON.stringify(other).slice(0, 20)}`, [other]]),
  ];
}

/** Keeps the fields that are not under test small: the emulator retains every denied write. */
function shortenLists(sample: object) {
  return JSON.parse(
    JSON.stringify(sample, (_name, value) => (Array.isArray(value) ? value.slice(0, 1) : value)),
  );
}

/** The sample with one field changed, in every way, each with a label. */
function listVariations(schema, sample): [string, object][] {
  return listFields(schema, sample)
    .filter(([field]) => field !== 'id')
    .flatMap(([field, fieldSchema]) => {
      expect(sample, 'the sample needs every field of its schema').toHaveProperty(field);
      return listSubstitutes(fieldSchema, sample[field]).map(([label, value]) => [
        `${field} ${label}`,
        { ...shortenLists(sample), [field]: value },
      ]);
    });
}

describe.each(USER_WRITTEN)('$name', ({ collection, id, data }) => {
  test('the largest one is accepted', async () => {
    expect(isAcceptedBySchema(collection, id, data)).toBe(true);
    expect(await isAcceptedByRules(collection, id, data)).toBe(true);
  });

  test('the rules and the schema agree on every field', async () => {
    const disagreements = [];
    for (const [label, changed] of listVariations(collection.schema, data)) {
      // The app stores what the schema gives back, in which a blank field has become an absent one.
      const { success, output } = v.safeParse(collection.schema, { ...changed, id });
      const accepted = await isAcceptedByRules(
        collection,
        id,
        success ? { ...output, id: undefined } : changed,
      );
      if (accepted !== success)
        disagreements.push(`only the ${accepted ? 'rules accept' : 'schema accepts'}: ${label}`);
    }
    expect(disagreements).toEqual([]);
  });

  test('an unknown field or an ill-formed id is refused', async () => {
    expect(await isAcceptedByRules(collection, id, { ...data, admin: true })).toBe(false);
    expect(await isAcceptedByRules(collection, id === MAIN ? 'second' : 'a'.repeat(65), data)).toBe(
      false,
    );
  });
});

test.each([
  ['2022-05', '2021-01', false],
  ['2022-05', '2022-04', false],
  ['2022-05', '2021', false],
  ['2022', '2021-12', false],
  ['2022-05', '2022-13', false],
  ['2022-05', '2022-05', true],
  ['2022-12', '2022', true],
  ['2022', '2022-01', true],
])('a job or a degree from %s to %s: %s', async (startDate, endDate, expected) => {
  for (const item of EVIDENCE.filter((sample) => 'endDate' in sample)) {
    const dated = { ...item, startDate, endDate };
    expect(isAcceptedBySchema(collections.evidence, 'one', dated)).toBe(expected);
    expect(await isAcceptedByRules(collections.evidence, 'one', dated)).toBe(expected);
  }
});

test.each([
  ['work', false],
  ['volunteering', false],
  ['project', true],
])('%s without an employer or dates: %s', async (category, expected) => {
  const experience = { ...EVIDENCE[0], category, employer: '' };
  delete experience.startDate;
  delete experience.endDate;
  expect(isAcceptedBySchema(collections.evidence, 'one', experience)).toBe(expected);
  expect(await isAcceptedByRules(collections.evidence, 'one', experience)).toBe(expected);
});

test.each([
  ['a title of 100 emoji', { title: '🚀'.repeat(100) }, true],
  ['a title of 200 Chinese characters', { title: '東'.repeat(200) }, true],
  ['a requirement with pasted control characters', { requirements: ['a\tb\rc\u2028d\ve'] }, true],
  ['a link in another script', { url: 'http://пример.рф/вакансии?q=1#a' }, true],
  ['a link that runs a script', { url: 'javascript:alert(1)' }, false],
  ['a link with a second line', { url: 'https://a.com\nhttps://b.com' }, false],
  ['a thirteenth month', { deadline: '2027-13-01' }, false],
  ['a thirty-second day', { deadline: '2027-01-32' }, false],
])('an application with %s', async (_name, fields, expected) => {
  const application = { ...APPLICATION, ...fields };
  expect(isAcceptedBySchema(collections.applications, 'one', application)).toBe(expected);
  expect(await isAcceptedByRules(collections.applications, 'one', application)).toBe(expected);
});

import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { locateSource } from '@/domain/corrections/resolveCorrections';
import { parseBodyLines } from '@/domain/cv/body';
import { getBody } from '@/domain/lines/lineText';
import {
  migrateCvLines,
  migrateLetterLines,
  migrateSnapshotLines,
} from '@/domain/records/migrations/cvLines';
import { cvSectionsSchema } from '@/types/cv.types';
import { listCorrections, listFlaggedTexts } from '../../fixtures/corrections';
import account from '../../fixtures/format-1/firestore.json';
import { createAchievement } from '../../fixtures/smallCareer';

const listRecords = (collectionName) =>
  Object.entries(account.documents)
    .filter(([path]) => path.split('/').at(-2) === collectionName)
    .map(([path, fields]) => ({ ...fields, id: path.split('/').at(-1) }));

const evidence = listRecords('evidence');
const [profile] = listRecords('profile');

describe.each(listRecords('cvs'))('the format 1 CV $id', (cv) => {
  const { sections } = migrateCvLines(cv);

  it('is valid', () => {
    expect(v.safeParse(cvSectionsSchema, sections).issues).toBeUndefined();
  });

  it('has the same paragraphs and bullets', () => {
    expect(sections.map(({ lines }) => parseBodyLines(getBody(lines)))).toEqual(
      cv.sections.map(({ body }) => parseBodyLines(body)),
    );
  });

  it('gets the same line ids on every device', () => {
    expect(migrateCvLines(cv).sections).toEqual(sections);
  });

  it('has no correction waiting, as before', () => {
    expect(listCorrections(sections, evidence, profile)).toEqual([]);
  });
});

it.each(listRecords('letter'))('the letter “$subject” keeps its text', (letter) => {
  expect(getBody(migrateLetterLines(letter).lines)).toBe(letter.body.replace(/^- /gm, '• '));
});

describe('an achievement’s line', () => {
  const TEXT = 'Cut weekly reporting time by 40%';
  const CORRECTED_TEXT = 'Cut weekly reporting time by 25%';
  const corrected = [createAchievement('time', CORRECTED_TEXT)];
  const createSection = (body, declined?) => ({
    key: 'achievements',
    kind: 'achievements',
    heading: 'Achievements',
    body,
    sources: [{ evidenceId: 'time', text: TEXT, declined }],
  });
  const migrateBody = (body, declined?) =>
    migrateCvLines({ sections: [createSection(body, declined)] }).sections;

  it.each([TEXT, 'Trimmed weekly reporting time by 40%'])('is linked where it reads %j', (text) => {
    expect(listFlaggedTexts(migrateBody(`• Other\n• ${text}`), corrected)).toEqual([text]);
  });

  it('is not guessed, so a correction points at the section', () => {
    expect(
      listCorrections(migrateBody('• Other\n• Berichte beschleunigt'), corrected),
    ).toMatchObject([{ target: 'section' }]);
  });

  it('can be chosen by the user', () => {
    const sections = migrateBody('• Other\n• Berichte beschleunigt');
    const located = locateSource(
      sections,
      listCorrections(sections, corrected)[0],
      sections[0].lines[1].id,
    );
    expect(listFlaggedTexts(located, corrected)).toEqual(['Berichte beschleunigt']);
  });

  it('needs no correction if it was deleted', () => {
    expect(listCorrections(migrateBody(''), corrected)).toEqual([]);
  });

  it('is not asked again about a correction that was declined', () => {
    expect(listCorrections(migrateBody(`• ${TEXT}`, CORRECTED_TEXT), corrected)).toEqual([]);
  });

  it('has no blank line before it in a sent copy, as none was printed', () => {
    const { sections } = migrateSnapshotLines({
      kind: 'cv',
      sections: [createSection(`Intro\n\n• ${TEXT}`)],
    });
    expect(getBody(sections[0].lines)).toBe(`Intro\n• ${TEXT}`);
  });
});

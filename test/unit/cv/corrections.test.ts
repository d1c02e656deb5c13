import { describe, expect, it } from 'vitest';
import {
  acceptCorrection,
  indexWordings,
  findCorrections,
  leaveCorrection,
} from '@/domain/cv/corrections';
import { updateSections } from '@/domain/cv/outline';
import { carryOver } from '@/domain/cv/rewording';
import { oldWordingIn, getUsageStatus } from '@/domain/cv/usage';
import {
  bodyOf,
  evidence,
  evidenceWith,
  evidenceWithout,
  itemOf,
  keysOf,
  profile,
  sectionOf,
  sections,
  withBody,
} from '../../fixtures/smallCareer';

const OLD = 'Cut the month-end close by 30% with SQL';
const NEW = 'Cut the month-end close by 25% with SQL';
const corrected = evidenceWith('close', { text: NEW });

const offered = (list, items, person = profile) =>
  findCorrections(list, indexWordings(person, items));
const accepted = (list, items, person = profile) =>
  offered(list, items, person).reduce(acceptCorrection, list);

describe('a correction to the evidence', () => {
  it('is not offered while the wording stands', () => {
    expect(offered(sections, evidenceWith('sql', { level: 'advanced', revision: 2 }))).toEqual([]);
  });

  it('changes its own line and no other, once', () => {
    expect(offered(sections, corrected)).toMatchObject([
      { label: 'Analyst, Northwind', before: OLD, after: NEW },
    ]);
    const updated = accepted(sections, corrected);
    expect(bodyOf(updated, 'northwind')).toBe(
      `Reporting for 12 depots.\n• ${NEW}\n• Coached four graduates`,
    );
    expect(offered(updated, corrected)).toEqual([]);
  });

  it('follows into a line that was reworded and moved', () => {
    const reworded = withBody(
      sections,
      'northwind',
      '- Coached graduates in SQL\n- Made the month-end close 30% faster',
    );
    expect(bodyOf(accepted(reworded, corrected), 'northwind')).toBe(
      '- Coached graduates in SQL\n- Made the month-end close 25% faster',
    );
  });

  it.each(['• Coached four graduates', `• ${NEW}`, '• Made the month-end close 25% faster'])(
    'has nothing to offer a section that reads %j',
    (body) => expect(offered(withBody(sections, 'northwind', body), corrected)).toEqual([]),
  );

  it.each([
    [
      'Saved £1,200 a month',
      'Saved £1,500 a month',
      'Found £1,200 of savings',
      'Found £1,500 of savings',
    ],
    ['Led 4 nurses', 'Led 3 nurses', 'Led 4 nurses on 4 wards', 'Led 3 nurses on 4 wards'],
    ['Led 4 nurses', 'Led 3 nurses', '4 wards, 4 nurses', 'Led 3 nurses'],
    ['Led 5 nurses', 'Led 4 nurses', 'Led nurses for 2.5 years', 'Led 4 nurses'],
    ['Saw 200 a week', 'Saw 150 a week', 'Saw 200 of 1,200', 'Saw 150 of 1,200'],
    ['Led the move', 'Jointly led the move', 'Ran the move', 'Jointly led the move'],
    ['Ran payroll', 'Ran payroll for 90', 'Ran payroll, on time', 'Ran payroll for 90, on time'],
    ['Ran payroll', 'Ran payroll for 90', 'Ran payroll for 90', 'Ran payroll for 90'],
    ['Ran payroll alone', 'Ran payroll', 'Ran payroll alone, on time', 'Ran payroll, on time'],
    ['Saved $5', 'Saved $& more', 'Once saved $5', 'Once saved $& more'],
  ])('from %j to %j turns %j into %j', (before, after, written, result) => {
    expect(carryOver(before, after, written)).toBe(result);
  });

  it('ends a job without undoing a title chosen for this CV', () => {
    const { entry, body } = sectionOf(sections, 'northwind');
    const retitled = updateSections(sections, ['northwind'], {
      entry: { ...entry, title: 'Data Analyst' },
    });
    const ended = evidenceWith('northwind', { current: false, endDate: '2026-06' });
    expect(offered(retitled, ended)[0].after).toBe('Data Analyst\nNorthwind · Feb 2021 - Jun 2026');
    expect(sectionOf(accepted(retitled, ended), 'northwind')).toMatchObject({
      entry: { title: 'Data Analyst', current: false, endDate: '2026-06' },
      body,
    });
  });

  it('adds, changes and removes the words above the bullets', () => {
    const summarised = accepted(sections, evidenceWith('contoso', { summary: 'Supply chain.' }));
    expect(bodyOf(summarised, 'contoso')).toBe('Supply chain.\n• Built stock forecasts in Python');
    expect(accepted(summarised, evidence)).toEqual(sections);
    const person = { ...profile, summary: 'Analyst of seven years.' };
    expect(bodyOf(accepted(sections, evidence, person), 'summary')).toBe(person.summary);
  });

  it('renames a skill, and not a longer name that holds it', () => {
    expect(bodyOf(accepted(sections, evidenceWith('sql', { name: 'T-SQL' })), 'skills')).toBe(
      'SQL Server, T-SQL',
    );
  });

  it('offers to take out what was deleted', () => {
    const updated = accepted(sections, evidenceWithout('close', 'server', 'degree'));
    expect(bodyOf(updated, 'northwind')).toBe('Reporting for 12 depots.\n• Coached four graduates');
    expect(bodyOf(updated, 'skills')).toBe('SQL');
    expect(keysOf(updated)).not.toContain('degree');
    expect(bodyOf(accepted(sections, evidenceWithout('sql')), 'skills')).toBe('SQL Server');
  });

  it('can be left, until the evidence changes again', () => {
    const left = offered(sections, corrected).reduce(leaveCorrection, sections);
    expect(bodyOf(left, 'northwind')).toContain(OLD);
    expect(offered(left, corrected)).toEqual([]);
    expect(offered(left, evidenceWith('close', { text: 'Halved it' }))).toMatchObject([
      { before: OLD, after: 'Halved it' },
    ]);
  });
});

describe('where an item is used', () => {
  const changed = { ...itemOf('close'), text: NEW };

  it('tells a current CV from one that waits and one that was left', () => {
    const left = offered(sections, corrected).reduce(leaveCorrection, sections);
    expect(getUsageStatus(sections, itemOf('close'))).toBe('current');
    expect(getUsageStatus(sections, changed)).toBe('waiting');
    expect(getUsageStatus(left, changed)).toBe('left');
    expect(getUsageStatus(withBody(sections, 'northwind', ''), changed)).toBeUndefined();
  });

  it('gives the old wording as it was sent', () => {
    const sent = withBody(sections, 'northwind', '• Made the month-end close 30% faster');
    expect(oldWordingIn(sent, changed)).toBe('Made the month-end close 30% faster');
    expect(oldWordingIn(sent, itemOf('close'))).toBeUndefined();
    expect(oldWordingIn(accepted(sent, corrected), changed)).toBeUndefined();
  });
});

describe('an achievement linked to another job', () => {
  const relinkedEvidence = evidenceWith('close', { experienceId: 'contoso' });

  it('is offered as a move between the two jobs', () => {
    expect(offered(sections, relinkedEvidence)).toMatchObject([
      { before: `Analyst, Northwind\n${OLD}`, after: `Junior Analyst, Contoso\n${OLD}` },
    ]);
  });

  it('leaves its old job when the move is accepted', () => {
    expect(bodyOf(accepted(sections, relinkedEvidence), 'northwind')).toBe(
      'Reporting for 12 depots.\n• Coached four graduates',
    );
  });

  it('keeps the CV’s rewording and takes a corrected number', () => {
    const reworded = withBody(sections, 'northwind', '• Made the month-end close 30% faster');
    const items = evidenceWith('close', { experienceId: 'contoso', text: NEW });
    expect(bodyOf(accepted(reworded, items), 'contoso')).toBe(
      '• Built stock forecasts in Python\n• Made the month-end close 25% faster',
    );
  });

  it('moves even when its old job is removed first', () => {
    const items = relinkedEvidence.filter(({ id }) => id !== 'northwind');
    expect(bodyOf(accepted(sections, items), 'contoso')).toContain(OLD);
  });

  it.each([
    ['accepted', acceptCorrection],
    ['declined', leaveCorrection],
  ])('is not offered again once %s', (_, decide) => {
    const decidedSections = offered(sections, relinkedEvidence).reduce(decide, sections);
    expect(offered(decidedSections, relinkedEvidence)).toEqual([]);
  });

  it('is not moved to a hidden job', () => {
    const hiddenSections = updateSections(sections, ['contoso'], { hidden: true });
    expect(offered(hiddenSections, relinkedEvidence)).toEqual([]);
  });

  it('has an update waiting in its list of CVs', () => {
    expect(getUsageStatus(sections, { ...itemOf('close'), experienceId: 'contoso' })).toBe(
      'waiting',
    );
  });
});

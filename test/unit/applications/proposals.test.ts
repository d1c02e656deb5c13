import { describe, expect, test } from 'vitest';
import { applyProposals, NO_PROPOSALS } from '@/domain/applications/proposals';

const BLANK_FORM = { requirements: '', desirableRequirements: '' };

function buildAdvert({ requirements = [], desirableRequirements = [], ...details }) {
  return { details, requirements, desirableRequirements, suggestions: {}, postingText: '' };
}

/** Returns the form after each step's edits are typed and its advert is read. */
function runSteps(...steps: { typed?: object; advert: object }[]) {
  let form = BLANK_FORM;
  let proposals = NO_PROPOSALS;
  for (const { typed, advert } of steps) {
    const result = applyProposals({ ...form, ...typed }, proposals, buildAdvert(advert));
    form = { ...form, ...typed, ...result.values };
    proposals = result.proposals;
  }
  return form;
}

describe('a proposed detail', () => {
  const first = { advert: { title: 'Baker' } };

  test('never replaces what the user typed', () => {
    expect(runSteps({ ...first, typed: { title: 'Mine' } }).title).toBe('Mine');
  });

  test('follows the advert while it is untouched', () => {
    expect(runSteps(first, { advert: { title: 'Driver' } }).title).toBe('Driver');
  });

  test('stays once the user has edited it', () => {
    expect(runSteps(first, { typed: { title: 'Head Baker' }, advert: {} }).title).toBe(
      'Head Baker',
    );
  });

  test('stays deleted when the posting is edited', () => {
    expect(runSteps(first, { ...first, typed: { title: '' } }).title).toBe('');
  });

  test('that is a link stays when the text of its page is pasted', () => {
    const url = 'https://jobs.example/12';
    expect(runSteps({ advert: { url } }, first).url).toBe(url);
  });
});

describe('proposed requirements', () => {
  const advert = { requirements: ['SQL', 'Python'] };

  test('go after the lines that the user typed, without repeating one', () => {
    expect(runSteps({ typed: { requirements: 'sql\nA licence' }, advert }).requirements).toBe(
      'sql\nA licence\nPython',
    );
  });

  test('are split into essential and desirable', () => {
    expect(runSteps({ advert: { ...advert, desirableRequirements: ['Python'] } })).toEqual({
      requirements: 'SQL',
      desirableRequirements: 'Python',
    });
  });

  test('stay in the list to which the user moved them', () => {
    const typed = { requirements: 'Python', desirableRequirements: 'SQL' };
    expect(runSteps({ advert }, { typed, advert })).toEqual(typed);
  });

  test('are replaced by those of another posting, unless they were edited', () => {
    const next = {
      typed: { requirements: 'SQL\nPython 3' },
      advert: { requirements: ['Welding'] },
    };
    expect(runSteps({ advert }, next).requirements).toBe('Python 3\nWelding');
  });

  test('never remove a typed line that the posting also had', () => {
    expect(runSteps({ typed: { requirements: 'SQL' }, advert }, { advert: {} }).requirements).toBe(
      'SQL',
    );
  });

  test('stay deleted when the posting is edited', () => {
    const next = {
      typed: { requirements: 'SQL' },
      advert: { requirements: ['SQL', 'Python', 'Excel'] },
    };
    expect(runSteps({ advert }, next).requirements).toBe('SQL\nExcel');
  });

  test('leave the field exactly as typed when there is nothing to add', () => {
    expect(runSteps({ typed: { requirements: ' Mine \n\n' }, advert: {} }).requirements).toBe(
      ' Mine \n\n',
    );
  });
});

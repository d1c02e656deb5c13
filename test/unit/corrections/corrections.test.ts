import { describe, expect, it } from 'vitest';
import { describeCorrection } from '@/domain/corrections/describeCorrection';
import { findCorrections, findOutdatedText } from '@/domain/corrections/findCorrections';
import { getRemedy } from '@/domain/corrections/remedies';
import { correctLine, declineCorrections } from '@/domain/corrections/resolveCorrections';
import { buildSections } from '@/domain/cv/buildSections';
import { mapLines, updateSections } from '@/domain/cv/outline';
import { moveLineToSection } from '@/domain/cv/placement';
import { applyTyping } from '@/domain/lines/applyTyping';
import { wrapInSection } from '@/domain/lines/singleSection';
import {
  acceptAll,
  createContext,
  findLine,
  listCorrections,
  listFlaggedTexts,
  retypeLine,
} from '../../fixtures/corrections';
import {
  getSectionBody,
  evidence,
  updateEvidence,
  omitEvidence,
  getKeys,
  profile,
  getSection,
  sections,
} from '../../fixtures/smallCareer';

const CLOSE = 'Cut the month-end close by 30% with SQL';
const CORRECTED_CLOSE = 'Cut the month-end close by 25% with SQL';
const corrected = updateEvidence('close', { text: CORRECTED_CLOSE });

describe('a line whose evidence was corrected', () => {
  it('is not pointed out while the evidence is unchanged', () => {
    expect(listCorrections(retypeLine(sections, CLOSE, 'Faster closes'), evidence)).toEqual([]);
  });

  it('takes the new wording if it had the old', () => {
    const accepted = acceptAll(sections, corrected);
    expect(getSectionBody(accepted, 'northwind')).toBe(
      getSectionBody(sections, 'northwind').replace('30%', '25%'),
    );
    expect(listCorrections(accepted, corrected)).toEqual([]);
  });

  it.each(['Faster closes', 'Monatsabschluss um fast ein Drittel verkürzt'])(
    'is pointed out as %j',
    (text) => {
      expect(listFlaggedTexts(retypeLine(sections, CLOSE, text), corrected)).toEqual([text]);
    },
  );

  it('is pointed out in another section', () => {
    const moved = moveLineToSection(sections, findLine(sections, CLOSE).id, 'summary');
    expect(listCorrections(moved, corrected)).toMatchObject([{ section: { key: 'summary' } }]);
  });

  it('is pointed out after it was cut and pasted', () => {
    const context = createContext();
    const reworded = retypeLine(sections, CLOSE, 'Faster closes');
    const address = { sectionKey: 'northwind', lineId: findLine(sections, CLOSE).id };
    const { sections: emptied, cutLine } = applyTyping(reworded, address, '', context);
    const pasted = retypeLine(emptied, profile.summary, `${profile.summary}\nFaster closes`, {
      ...context,
      cutLine,
    });
    expect(listFlaggedTexts(pasted, corrected)).toEqual(['Faster closes']);
  });

  it('is not pointed out if the user has corrected it already', () => {
    expect(listCorrections(retypeLine(sections, CLOSE, CORRECTED_CLOSE), corrected)).toEqual([]);
  });

  it('is not pointed out while it is unticked', () => {
    const unticked = mapLines(sections, (line) => ({ ...line, hidden: line.text === CLOSE }));
    expect(listCorrections(unticked, corrected)).toEqual([]);
  });

  it('is settled by an edit in place', () => {
    const [correction] = listCorrections(sections, corrected);
    const edited = correctLine(sections, correction, 'A quarter faster', createContext(corrected));
    expect(listCorrections(edited, corrected)).toEqual([]);
  });

  it('once kept, is pointed out only by a further change', () => {
    const kept = declineCorrections(sections, listCorrections(sections, corrected));
    expect(listCorrections(kept, corrected)).toEqual([]);
    expect(listFlaggedTexts(kept, updateEvidence('close', { text: 'Other' }))).toEqual([CLOSE]);
  });
});

describe('deleted evidence', () => {
  const advanced = retypeLine(sections, 'Excel', 'Advanced Excel');

  it('is removed where the CV has its own wording', () => {
    expect(getSectionBody(acceptAll(sections, omitEvidence('sql')), 'skills')).toBe('SQL Server');
  });

  it('is pointed out in a reworded name, which Accept all leaves', () => {
    const items = omitEvidence('excel');
    expect(listFlaggedTexts(acceptAll(advanced, items), items)).toEqual(['Advanced Excel']);
  });

  it('is never inferred from a list that the server has not confirmed', () => {
    expect(
      findCorrections(sections, { ...createContext([]), isEvidenceUnconfirmed: true }),
    ).toEqual([]);
  });

  it('is inferred for every absent item but an unreadable one', () => {
    const context = { ...createContext(omitEvidence('sql', 'excel')), unreadableIds: ['sql'] };
    expect(findCorrections(sections, context).map(({ line }) => line.text)).toEqual(['Excel']);
  });

  it('takes its section with it', () => {
    expect(getKeys(acceptAll(sections, omitEvidence('degree')))).not.toContain('degree');
  });

  it('leaves a section that holds the user’s words', () => {
    const written = retypeLine(sections, 'Grade: 2:1', 'Grade: 2:1\nThesis on queues');
    expect(getSectionBody(acceptAll(written, omitEvidence('degree')), 'degree')).toBe(
      'Thesis on queues',
    );
  });
});

describe('a changed level', () => {
  const createItems = (level) => updateEvidence('sql', { level });
  const built = buildSections(profile, createItems('advanced'));

  it('is pointed out in a line that says more than the name', () => {
    const [correction] = listCorrections(
      retypeLine(built, 'SQL', 'Expert SQL'),
      createItems('basic'),
    );
    expect(describeCorrection(correction, new Map())).toMatchObject({
      oldEvidence: 'SQL (advanced)',
      newEvidence: 'SQL (basic)',
    });
  });

  it('does not concern the bare name', () => {
    expect(listCorrections(built, createItems('basic'))).toEqual([]);
  });
});

describe('an achievement that changed job', () => {
  it.each([
    ['contoso', 'contoso'],
    [undefined, 'achievements'],
  ])('to %s moves under %s', (experienceId, expectedKey) => {
    const accepted = acceptAll(sections, updateEvidence('close', { experienceId }));
    expect(getSectionBody(accepted, expectedKey)).toContain(CLOSE);
    expect(getSectionBody(accepted, 'northwind')).not.toContain(CLOSE);
  });

  it('moves in the user’s own words', () => {
    const reworded = retypeLine(sections, CLOSE, 'Faster closes');
    const items = updateEvidence('close', { experienceId: 'contoso' });
    const remedy = getRemedy(listCorrections(reworded, items)[0], createContext(items));
    expect(getSectionBody(remedy.apply(reworded), 'contoso')).toContain('• Faster closes');
  });
});

describe('a figure that left the evidence', () => {
  const SUMMARY = 'Analyst who cut the month-end close by 30%.';

  it('is pointed out in a summary that was never linked to it, also after the bullet is corrected', () => {
    const quoting = mapLines(sections, (line) =>
      line.text === profile.summary ? { ...line, text: SUMMARY } : line,
    );
    const [, bullet] = listCorrections(quoting, corrected);
    const partlyCorrected = getRemedy(bullet, createContext(corrected)).apply(quoting);
    expect(listFlaggedTexts(partlyCorrected, corrected)).toEqual([SUMMARY]);
  });

  it('is pointed out where the profile’s summary still repeats it', () => {
    const owner = { ...profile, summary: SUMMARY };
    expect(listFlaggedTexts(buildSections(owner, evidence), corrected, owner)).toEqual([
      SUMMARY,
      CLOSE,
    ]);
  });

  it('is corrected everywhere by Accept all', () => {
    const accepted = acceptAll(retypeLine(sections, profile.summary, SUMMARY), corrected);
    expect(getSectionBody(accepted, 'summary')).toBe('Analyst who cut the month-end close by 25%.');
  });

  it('is pointed out in a letter typed by hand', () => {
    const letter = retypeLine(
      [wrapInSection('Letter', [{ id: 'a', text: '' }])],
      '',
      'I saved 30%.',
    );
    expect(listCorrections(letter, corrected)).toMatchObject([{ proposedText: undefined }]);
  });

  it('is not confused with another count of the same size', () => {
    const quoting = retypeLine(sections, profile.summary, 'Four years in freight.');
    const items = updateEvidence('coach', { text: 'Coached two graduates' });
    expect(listFlaggedTexts(quoting, items)).toEqual(['Coached four graduates']);
  });

  it('is not pointed out when only the words around it change', () => {
    const quoting = retypeLine(sections, profile.summary, SUMMARY);
    expect(
      listFlaggedTexts(quoting, updateEvidence('close', { text: 'Closed 30% sooner' })),
    ).toEqual([CLOSE]);
  });
});

describe('the user’s own words', () => {
  it('survive a change of grade', () => {
    const written = retypeLine(sections, 'Grade: 2:1', 'Grade: 2:1\nThesis\nPrize\nChoir');
    expect(
      getSectionBody(acceptAll(written, updateEvidence('degree', { grade: 'First' })), 'degree'),
    ).toBe('Grade: First\nThesis\nPrize\nChoir');
  });

  it('survive a change to the profile’s summary', () => {
    const tailored = retypeLine(sections, profile.summary, 'Numbers person for Fabrikam.');
    const owner = { ...profile, summary: 'Statistician of six years.' };
    expect(listFlaggedTexts(acceptAll(tailored, evidence, owner), evidence, owner)).toEqual([
      'Numbers person for Fabrikam.',
    ]);
  });

  const retitled = updateSections(sections, ['contoso'], {
    entry: { ...getSection(sections, 'contoso').entry, title: 'Stock Analyst' },
  });

  it('in a job title survive a corrected date', () => {
    expect(
      getSection(acceptAll(retitled, updateEvidence('contoso', { endDate: '2020-12' })), 'contoso')
        .entry,
    ).toMatchObject({ title: 'Stock Analyst', endDate: '2020-12' });
  });

  it('in a job title are not replaced by Accept all', () => {
    expect(acceptAll(retitled, updateEvidence('contoso', { title: 'Clerk' }))).toEqual(retitled);
  });
});

it('only the edited paragraph of a summary is pointed out', () => {
  const built = buildSections({ ...profile, summary: 'Careful analyst.\n\nLeads teams.' }, []);
  const owner = { ...profile, summary: 'New opening.\nCareful analyst.\n\nCoaches teams.' };
  expect(getSectionBody(acceptAll(built, [], owner), 'summary')).toBe(
    'Careful analyst.\n\nCoaches teams.',
  );
});

it('a date that the user has corrected already is not pointed out', () => {
  const entry = { ...getSection(sections, 'contoso').entry, endDate: '2020-12' };
  expect(
    listCorrections(
      updateSections(sections, ['contoso'], { entry }),
      updateEvidence('contoso', { endDate: '2020-12' }),
    ),
  ).toEqual([]);
});

it('a job that became volunteering moves under that heading', () => {
  const accepted = acceptAll(sections, updateEvidence('northwind', { category: 'volunteering' }));
  expect(accepted.slice(1, 3).map(({ key, heading }) => [key, heading])).toEqual([
    ['contoso', 'Experience'],
    ['northwind', 'Volunteering'],
  ]);
});

it('a sent copy is quoted where it has the old wording', () => {
  const wording = createContext(corrected).wordings.get('close');
  expect(findOutdatedText(retypeLine(sections, CLOSE, 'Closed 30% sooner'), wording)).toBe(
    'Closed 30% sooner',
  );
});

import { describe, expect, it } from 'vitest';
import { getFittedLayout, layOut } from '@/domain/documents/layOut';
import { getLengthAdvice } from '@/domain/documents/lengthAdvice';
import {
  adjustFittedSettings,
  findFillSettings,
  getLastPageFill,
} from '@/domain/documents/pageFit';
import { joinSpanText } from '@/domain/documents/printable';
import { countExcessWithout, proposeLinesToHide } from '@/domain/documents/shortening';
import { DESIGNS, PAGE_LIMITS, PAPERS } from '@/types/documentSettings.types';
import { wordsOf } from '../../support/readBack';
import {
  buildCvSnapshot,
  createJob,
  createSection,
  createList,
  createTwoLineBullet,
} from './snapshots';

/** Has `bulletCount` two-line bullets, five to a job. */
function createCv(bulletCount: number, settings = {}) {
  const bullets = createList(bulletCount, createTwoLineBullet);
  const jobs = createList(Math.ceil(bulletCount / 5), (n) =>
    createJob(`Analyst ${n}`, bullets.slice(n * 5 - 5, n * 5)),
  );
  return buildCvSnapshot(jobs, { settings: { hasRunningHeader: true, ...settings } });
}

function getLength(cv) {
  const layout = layOut(cv);
  return layout.pages.length - 1 + getLastPageFill(layout);
}

/** Returns the lowest number of bullets that fills more than `length` pages. */
function findBulletCount(length: number, settings = {}) {
  let bulletCount = Math.floor(length * 12);
  while (getLength(createCv(bulletCount, settings)) <= length) bulletCount += 1;
  return bulletCount;
}

function getPrintedWords(cv) {
  const fragments = layOut(cv)
    .pages.flat()
    .filter(({ block }) => block.role !== 'pageHeader');
  return fragments.flatMap(({ lines }) => lines.flatMap((spans) => wordsOf(joinSpanText(spans))));
}

describe.each(DESIGNS)('%s', (design) => {
  describe.each(PAPERS)('on %s paper', (paper) => {
    it.each(PAGE_LIMITS)('a CV that is a tenth over %i pages fits with every word', (maxPages) => {
      const bulletCount = findBulletCount(maxPages * 1.1, { design, paper });
      const fittedCv = createCv(bulletCount, { design, paper, maxPages });

      expect(layOut(fittedCv).pages).toHaveLength(maxPages);
      expect(getPrintedWords(fittedCv)).toEqual(
        getPrintedWords(createCv(bulletCount, { design, paper })),
      );
    });
  });

  const fittedLayouts = createList(25, (n) =>
    getFittedLayout(createCv(15 + n, { design, maxPages: 1 })),
  );

  it('margins shrink only once the spacing is tightest', () => {
    const spacings = fittedLayouts
      .filter(({ settings }) => settings.margins < 0)
      .map(({ settings }) => settings.spacing);
    expect(new Set(spacings)).toEqual(new Set([-3]));
  });

  it('no text is smaller than 9.5 pt', () => {
    const { design: tightest } = layOut(createCv(1, { design, textSize: 9.5 }));
    expect(Math.min(...Object.values(tightest.styles).map(({ size }) => size))).toBe(9.5);
  });

  it('a short CV is spread to fill its page', () => {
    const cv = createCv(findBulletCount(0.7, { design }), { design });
    const length = getLength({ ...cv, settings: findFillSettings(cv) });

    expect(length).toBeGreaterThan(0.88);
    expect(length).toBeLessThanOrEqual(1);
  });
});

it('the text shrinks only once the margins are narrowest', () => {
  const fittedSettings = createList(
    25,
    (n) => getFittedLayout(createCv(15 + n, { maxPages: 1 })).settings,
  );
  const margins = fittedSettings
    .filter(({ textSize }) => textSize)
    .map((settings) => settings.margins);
  expect(new Set(margins)).toEqual(new Set([-3]));
});

it('a CV within its limit is laid out as without one', () => {
  expect(layOut(createCv(5, { maxPages: 1 }))).toEqual(layOut(createCv(5)));
});

it('a limit that is out of reach gives the lowest page count within reach', () => {
  expect(layOut(createCv(findBulletCount(2.2), { maxPages: 1 })).pages).toHaveLength(2);
});

describe('a manual change to a fitted CV', () => {
  const cv = createCv(findBulletCount(1.15), { maxPages: 1 });

  it('keeps the limit if the CV still fits', () => {
    expect(adjustFittedSettings(cv, { textSize: 10 }).maxPages).toBe(1);
  });

  it('drops a limit that would undo it', () => {
    expect(adjustFittedSettings(cv, { textSize: 12 })).toMatchObject({
      textSize: 12,
      maxPages: undefined,
    });
  });
});

describe('the advice on length', () => {
  const createListCv = (lineCount: number, settings = {}) =>
    buildCvSnapshot([createSection('', createList(lineCount, String).join('\n'))], {
      settings: { hasRunningHeader: true, spacing: 1, ...settings },
    });

  it('counts the lines that run over, without the running header', () => {
    const firstPageLineCount = layOut(createListCv(60)).pages[0].length - 1;
    expect(getLengthAdvice(createListCv(firstPageLineCount + 3))).toEqual({
      kind: 'overflow',
      pageLimit: 1,
      needsAttention: true,
      message: 'Runs over 1 page by 3 lines.',
    });
  });

  it('is not urgent for a last page that is well filled', () => {
    expect(getLengthAdvice(createCv(findBulletCount(1.7))).needsAttention).toBe(false);
  });

  it('offers unasked to spread a CV that fills less than half of its page', () => {
    expect(getLengthAdvice(createCv(4))).toMatchObject({
      kind: 'underfilled',
      needsAttention: true,
    });
  });

  it('offers nothing more once a short CV is spread', () => {
    const spreadCv = createCv(4, findFillSettings(createCv(4)));
    expect(getLengthAdvice(spreadCv).kind).toBe('fits');
  });

  it('says what fitting changed', () => {
    expect(getLengthAdvice(createCv(findBulletCount(1.2), { maxPages: 1 })).message).toBe(
      'Fitted to 1 page with tighter spacing and narrower margins.',
    );
  });

  it('says if the smallest text is not enough', () => {
    expect(getLengthAdvice(createCv(35, { maxPages: 1 })).message).toMatch(
      /^Runs over 1 page by \d+ lines, even with 9.5 pt text.$/,
    );
  });

  it('names a page break that makes the limit impossible', () => {
    const sections = [
      createJob('Analyst', []),
      createSection('Talks', 'Two talks', { startsNewPage: true }),
    ];
    expect(getLengthAdvice(buildCvSnapshot(sections, { settings: { maxPages: 1 } })).kind).toBe(
      'pageBreaks',
    );
  });
});

it('shortening proposes as few bullets as make the CV fit', () => {
  const cv = createCv(35, { maxPages: 1 });
  const candidateIds = cv.sections.flatMap(({ lines }) => lines.map(({ id }) => id)).reverse();

  const proposedIds = proposeLinesToHide(cv, candidateIds);

  expect(countExcessWithout(cv, proposedIds)).toBe(0);
  expect(countExcessWithout(cv, proposedIds.slice(0, -1))).toBeGreaterThan(0);
});

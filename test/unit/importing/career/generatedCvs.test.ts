import { describe, expect, it } from 'vitest';
import { readCv } from '@/domain/importing/career/cv/readCv';
import { restoreWholeLines } from '@/domain/importing/career/structure/prepareLines';
import { generateCvs } from '~/dev/training/cv/generatedCvs';
import { createRandom } from '~/dev/training/random';

// The seed is not the trainer's. A change to a feature without retraining lowers these shares.
const RESULTS = generateCvs(200, createRandom(2)).map((cv) => ({
  cv,
  career: readCv(restoreWholeLines(cv.lines)),
}));

function measureRecall(kind, field, property) {
  const outcomes = RESULTS.flatMap(({ cv, career }) =>
    cv.entries.flatMap((entry) => {
      const ranges = entry.kind === kind && entry.fields[field]?.[0];
      if (!ranges) return [];
      const expected = ranges
        .map(({ lineIndex, start, end }) => cv.lines[lineIndex].text.slice(start, end))
        .join(' ');
      return career.findings.some((finding) => finding[property] === expected);
    }),
  );
  return outcomes.filter(Boolean).length / outcomes.length;
}

describe('generated CVs', () => {
  it.each([
    ['job', 'title', 'title'],
    ['job', 'organisation', 'employer'],
    ['study', 'organisation', 'institution'],
  ])('give nine in ten of each %s’s %s exactly', (kind, field, property) => {
    expect(measureRecall(kind, field, property)).toBeGreaterThan(0.9);
  });

  it('lose no bullet', () => {
    const lostBullets = RESULTS.flatMap(({ cv, career }) => {
      const keptText = JSON.stringify(career, (key, value) =>
        key === 'sourceLines' ? undefined : value,
      );
      const bullets = cv.lines.filter(({ bullet, text }) => bullet && /^[\p{L} ]+$/u.test(text));
      return bullets.filter(({ text }) =>
        text.split(' ').some((word) => word.length > 4 && !keptText.includes(word)),
      );
    });
    expect(lostBullets).toEqual([]);
  });
});

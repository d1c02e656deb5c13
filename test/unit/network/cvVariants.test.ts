import { describe, expect, it } from 'vitest';
import { filterLines, replaceText, wrapLine } from '~/dev/training/cv/cvEdits';
import { parseTaggedCv } from '~/dev/training/cv/taggedCvs';

const CV = parseTaggedCv(
  {
    language: 'en',
    text: '[experience Experience]\n[job ][title Cook], [organisation Northwind Foods]',
  },
  () => 0,
);

const getEmployerParts = ({ lines, entries }) =>
  entries
    .at(-1)
    .fields.organisation[0].map(({ lineIndex, start, end }) =>
      lines[lineIndex].text.slice(start, end),
    );

describe('a training CV’s label follows its words', () => {
  it('when earlier text is replaced', () => {
    const cv = replaceText(CV, { lineIndex: 1, start: 0, end: 4 }, 'Head Chef');
    expect(getEmployerParts(cv)).toEqual(['Northwind Foods']);
  });

  it('when an earlier line is removed', () => {
    expect(getEmployerParts(filterLines(CV, [false, true]))).toEqual(['Northwind Foods']);
  });

  it('when its line wraps', () => {
    expect(getEmployerParts(wrapLine(CV, 1, 15))).toEqual(['Northwind', 'Foods']);
  });
});

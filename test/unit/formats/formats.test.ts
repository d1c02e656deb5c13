import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { toPrintableText, joinSpanText } from '@/domain/documents/printable';
import { resolveDesign } from '@/domain/documents/resolveDesign';
import { DEFAULT_SETTINGS } from '@/domain/documents/settings';
import { buildSpans } from '@/domain/documents/spans';
import {
  findLinkTarget,
  removeLink,
  setLink,
  toggleEmphasis,
} from '@/domain/formats/formatCommands';
import { getFormatRanges } from '@/domain/formats/formatRanges';
import { setLineText } from '@/domain/lines/textEdits';
import { deleteBackward, typeText } from '@/domain/lines/typing';
import { lineSchema } from '@/types/line.types';

const URL = 'https://example.com/talk';

/** Creates a line in which the text between square brackets is bold. */
function createBoldLine(markedText: string) {
  const line = { id: 'line', text: markedText.replace(/[[\]]/g, '') };
  return toggleEmphasis(line, 'bold', {
    start: markedText.indexOf('['),
    end: markedText.indexOf(']') - 1,
  });
}

const listFormattedTexts = (line) =>
  getFormatRanges(line).map(({ start, end }) => line.text.slice(start, end));

describe('toggling bold', () => {
  const line = { id: 'line', text: 'Cut costs (by £1,200).' };

  it.each([
    ['a selection, without its spaces', { start: 3, end: 10 }, ['costs']],
    ['the word at the caret', { start: 9, end: 9 }, ['costs']],
    ['the figure at the caret, without its punctuation', { start: 16, end: 16 }, ['£1,200']],
    ['nothing if only a space is selected', { start: 3, end: 4 }, []],
  ])('applies to %s', (_, selection, expected) => {
    expect(listFormattedTexts(toggleEmphasis(line, 'bold', selection))).toEqual(expected);
  });

  it('twice leaves no format', () => {
    expect(
      toggleEmphasis(createBoldLine('Cut [costs]'), 'bold', { start: 4, end: 9 }).formats,
    ).toBeUndefined();
  });

  it('in the middle of a bold phrase splits it', () => {
    expect(
      listFormattedTexts(
        toggleEmphasis(createBoldLine('[Cut all costs]'), 'bold', { start: 4, end: 7 }),
      ),
    ).toEqual(['Cut ', ' costs']);
  });
});

it.each([
  ['text is typed before it', 'Cut [costs] fast', 'We cut costs fast', ['costs']],
  ['its word is continued', 'Cut [cost] fast', 'Cut costs fast', ['costs']],
  ['a space is typed after it', 'Cut [costs]', 'Cut costs ', ['costs']],
  ['its figure is corrected', 'Saved [£85,000] a year', 'Saved £58,000 a year', ['£58,000']],
  ['a deletion crosses its start', 'Cut [all costs]', 'costs', ['costs']],
  ['a deletion crosses its end', '[Cut all] costs', 'Cut', ['Cut']],
  ['it is deleted', 'Cut [costs] fast', 'Cut fast', []],
  ['a rewrite moves it', 'Used [SQL] for reports', 'Wrote reports in SQL daily', ['SQL']],
  ['a rewrite has it only inside another word', 'Used [Go] daily', 'Joined Google', []],
])('a format follows an edit in which %s', (_, markedText, text, expected) => {
  expect(listFormattedTexts(setLineText(createBoldLine(markedText), text))).toEqual(expected);
});

it('a format follows its words if the text is replaced without it', () => {
  const line = { ...createBoldLine('Used [SQL] daily'), text: 'Wrote reports in SQL' };
  expect(getFormatRanges(line)).toMatchObject([{ start: 17, end: 20 }]);
});

describe('Enter inside a bold phrase', () => {
  const { lines } = typeText(
    [createBoldLine('Cut [all costs] fast')],
    'line',
    'Cut all\n costs fast',
  );

  it('keeps both halves bold', () => {
    expect(lines.flatMap(listFormattedTexts).map((text) => text.trim())).toEqual(['all', 'costs']);
  });

  it('is undone by Backspace', () => {
    expect(deleteBackward(lines, lines[1].id).lines.flatMap(listFormattedTexts)).toEqual([
      expect.stringMatching(/^all ?costs$/),
    ]);
  });
});

describe('a link', () => {
  const linkedLine = setLink(
    { id: 'line', text: 'See it here' },
    { start: 4, end: 6 },
    'my talk',
    URL,
  );

  it('replaces the selection with its label', () => {
    expect(linkedLine).toMatchObject({
      text: 'See my talk here',
      formats: [{ text: 'my talk', url: URL }],
    });
  });

  it('is found whole from a caret inside it', () => {
    expect(findLinkTarget(linkedLine, { start: 9, end: 9 })).toMatchObject({
      start: 4,
      end: 11,
      url: URL,
    });
  });

  it('is removed without its text', () => {
    expect(removeLink(linkedLine, { start: 4, end: 11 })).toEqual({
      id: 'line',
      text: 'See my talk here',
    });
  });

  it('that runs a script cannot be stored', () => {
    expect(
      v.is(lineSchema, setLink(linkedLine, { start: 0, end: 3 }, 'See', 'javascript:alert(1)')),
    ).toBe(false);
  });
});

it('formats never change the printed text', () => {
  const design = resolveDesign(DEFAULT_SETTINGS);
  const texts = fc.string({ unit: fc.constantFrom(...'ab  \t*[é\u00AD'), maxLength: 20 });
  const toggles = fc.array(fc.tuple(fc.constantFrom('bold', 'italic'), fc.nat(20), fc.nat(20)));
  fc.assert(
    fc.property(texts, toggles, texts, (text, steps, editedText) => {
      const clampOffset = (offset: number) => Math.min(offset, text.length);
      const formattedLine = steps.reduce(
        (line, [kind, start, length]) =>
          toggleEmphasis(line, kind, {
            start: clampOffset(start),
            end: clampOffset(start + length),
          }),
        { id: 'line', text },
      );
      for (const line of [formattedLine, setLineText(formattedLine, editedText)]) {
        expect(
          joinSpanText(buildSpans(design, line.text, getFormatRanges(v.parse(lineSchema, line)))),
        ).toBe(toPrintableText(line.text));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

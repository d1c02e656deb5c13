import { describe, expect, it } from 'vitest';
import { moveLine } from '@/domain/lines/lineCommands';
import { getBody, parseBody } from '@/domain/lines/lineText';
import { deleteBackward, deleteForward, typeText } from '@/domain/lines/typing';

const SOURCES = [{ evidenceId: 'first', text: 'First' }];
const OTHER_SOURCES = [{ evidenceId: 'second', text: 'Second' }];
const MARKS = { bullet: '• ', name: '# ' };

/** One row for each line, with a bar at the caret. */
function formatEdit({ lines, caret }) {
  return lines.map(({ id, kind, text }) => {
    const markedText =
      id === caret?.lineId ? `${text.slice(0, caret.offset)}|${text.slice(caret.offset)}` : text;
    return (MARKS[kind] ?? '') + markedText;
  });
}

const typeInto = (kind, text, typedText) =>
  typeText([{ id: 'a', kind, text, sources: SOURCES }], 'a', typedText);

describe('typing', () => {
  it.each([
    ['Enter at the end continues the list', 'bullet', 'One', 'One\n', ['• One', '• |']],
    ['Enter in the middle splits', 'bullet', 'One two', 'One \ntwo', ['• One ', '• |two']],
    ['Enter at the start opens a line above', 'bullet', 'One', '\nOne', ['• ', '• |One']],
    ['Enter in an empty bullet ends the list', 'bullet', '', '\n', ['']],
    ['Enter in a blank line adds another', undefined, '', '\n', ['', '|']],
    ['a dash and a space start a bullet', undefined, '-', '- ', ['• |']],
    ['a dash before a figure stays', undefined, '-', '-5', ['-5']],
    ['a dash in a bullet adds no second mark', 'bullet', '-', '- ', ['• |']],
    ['pasted lines become bullets', 'bullet', '', 'One\r\n\r\nTwo', ['• One', '• Two|']],
    [
      'pasted marks are removed',
      undefined,
      '',
      'Intro\n• One\n- Two',
      ['Intro', '• One', '• Two|'],
    ],
    ['pasted paragraphs keep their blank line', undefined, '', 'One\n\nTwo', ['One', '', 'Two|']],
    ['a paste leaves the caret after it', undefined, 'ad', 'ab\ncd', ['ab', 'c|d']],
    ['a comma in brackets stays', 'name', 'Office (Word,', 'Office (Word, ', ['# Office (Word, ']],
    ['a comma starts the next name', 'name', 'SQL,', 'SQL, ', ['# SQL', '# |']],
    [
      'a pasted list becomes names',
      'name',
      '',
      'R, Office (Word, Excel)',
      ['# R', '# Office (Word, Excel)|'],
    ],
    [
      'a name that has a comma stays whole',
      'name',
      'Cuts, fades',
      'Cuts, fades!',
      ['# Cuts, fades!'],
    ],
  ])('%s', (_, kind, text, typedText, expected) => {
    expect(formatEdit(typeInto(kind, text, typedText))).toEqual(expected);
  });

  it.each([
    ['retyping', 'One', 'Eins', [true]],
    ['splitting', 'One two', 'One \ntwo', [true, true]],
    ['a new line after it', 'One', 'One\n', [true, false]],
    ['a new line before it', 'One', '\nOne', [false, true]],
    ['lines pasted after it', 'One', 'One\nTwo\nThree', [true, false, false]],
    ['lines pasted over it', 'One', 'Eins\nZwei', [true, true]],
  ])('the evidence follows the text through %s', (_, text, typedText, expected) => {
    expect(
      typeInto('bullet', text, typedText).lines.map(({ sources }) => sources === SOURCES),
    ).toEqual(expected);
  });
});

describe('deleting at the edge of a line', () => {
  const createPair = (firstFields = {}, secondFields = {}) => [
    { id: 'a', kind: 'bullet', text: 'One', sources: SOURCES, ...firstFields },
    { id: 'b', kind: 'bullet', text: 'two', sources: OTHER_SOURCES, ...secondFields },
  ];

  it('joins two lines at the caret', () => {
    expect(formatEdit(deleteBackward(createPair(), 'b'))).toEqual(['• One|two']);
    expect(formatEdit(deleteForward(createPair(), 'a'))).toEqual(['• One|two']);
  });

  it('keeps the evidence of both', () => {
    expect(deleteBackward(createPair(), 'b').lines[0].sources).toEqual([
      ...SOURCES,
      ...OTHER_SOURCES,
    ]);
  });

  it('removes an emptied line with its evidence', () => {
    const lines = createPair({}, { text: '' });
    expect(deleteBackward(lines, 'b').lines).toEqual([lines[0]]);
  });

  it('never joins a ticked line to an unticked one', () => {
    const lines = createPair({ hidden: true });
    expect(deleteBackward(lines, 'b').lines).toEqual(lines);
  });

  it('takes the mark off the first bullet', () => {
    expect(formatEdit(deleteBackward(createPair(), 'a'))).toEqual(['One', '• two']);
  });
});

describe('the body of lines', () => {
  it.each([
    'SQL, Python',
    'Front end: React, Vue\nBack end: Go',
    'SQL, Python\nGo, Rust',
    '• SQL, advanced\nGo; Rust',
  ])('reads back the name list %j', (body) => {
    expect(getBody(parseBody('skills', body, true))).toBe(body);
  });

  it('omits hidden lines and empty bullets, and keeps one blank line between paragraphs', () => {
    const lines = [
      ...parseBody('a', '\nOne\n\n\nTwo\n• \n'),
      { id: 'b', text: 'Off', hidden: true },
    ];
    expect(getBody(lines)).toBe('One\n\nTwo');
  });

  it('takes a name into the group that it is moved to', () => {
    const lines = parseBody('skills', 'Front end: React, Vue\nBack end: Go', true);
    expect(getBody(moveLine(lines, lines[1].id, 1))).toBe('Front end: React\nBack end: Vue, Go');
  });
});

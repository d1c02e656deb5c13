import { describe, expect, it } from 'vitest';
import {
  autoformatList,
  mapCursor,
  moveLine,
  toggleBullet,
  type TextState,
} from '@/domain/cv/lineEditing';

/** `|` marks the cursor. */
function parseState(markedText: string): TextState {
  return { text: markedText.replace('|', ''), cursor: markedText.indexOf('|') };
}

function typeKey(state: TextState, key: string): TextState {
  const text = state.text.slice(0, state.cursor) + key + state.text.slice(state.cursor);
  return autoformatList(state, text) ?? { text, cursor: state.cursor + 1 };
}

describe('autoformatList', () => {
  it.each([
    ['continues a list at its end', '• One|', '\nTwo', '• One\n• Two|'],
    ['continues a list in its middle', '• One|\n• Three', '\nTwo', '• One\n• Two|\n• Three'],
    ['splits a bullet at the cursor', '• One| Two', '\n', '• One\n• |Two'],
    ['ends a list on an empty bullet', '• One|', '\n\nProse', '• One\nProse|'],
    ['starts a bullet from a dash and a space', '|', '- One', '• One|'],
    ['does not double the bullet mark', '• One|', '\n- Two', '• One\n• Two|'],
    ['keeps a minus sign', '• One|', '\n-5% churn', '• One\n• -5% churn|'],
    ['keeps a dash inside a line', '2019|', ' - 2021', '2019 - 2021|'],
    ['adds no bullet after prose', 'Prose|', '\nMore', 'Prose\nMore|'],
    ['adds no bullet before the mark', '|• One', '\n', '\n|• One'],
  ])('%s', (_, initial, keys, expected) => {
    expect([...keys].reduce(typeKey, parseState(initial))).toEqual(parseState(expected));
  });

  it('ignores pasted text', () => {
    expect(autoformatList(parseState('• One|'), '• One\nTwo\n')).toBeUndefined();
  });
});

describe('toggleBullet', () => {
  it.each([
    ['adds a mark', 'One\nT|wo\nThree', 'One\n• Two|\nThree'],
    ['removes a mark', '- O|ne\n• Two', 'One|\n• Two'],
    ['starts a bullet on an empty first line', '|\nTwo', '• |\nTwo'],
  ])('%s', (_, initial, expected) => {
    expect(toggleBullet(parseState(initial))).toEqual(parseState(expected));
  });
});

describe('moveLine', () => {
  it.each([
    ['moves a line up with its cursor', 'First\nT|wo', -1, 'T|wo\nFirst'],
    ['moves a line down with its cursor', 'First|\nTwo', 1, 'Two\nFirst|'],
    ['stops at the first line', 'O|ne\nTwo', -1, 'O|ne\nTwo'],
    ['stops at the last line', 'One\nTwo|', 1, 'One\nTwo|'],
  ] as const)('%s', (_, initial, direction, expected) => {
    expect(moveLine(parseState(initial), direction)).toEqual(parseState(expected));
  });
});

describe('mapCursor', () => {
  it.each([
    ['follows a deletion before the cursor', 'One extra|\nTwo', 'One|\nTwo'],
    ['follows an insertion at the cursor', 'One|\nTwo', 'One extra|\nTwo'],
    ['ignores a change after the cursor', 'O|ne\nTwo', 'O|ne\nTwo extra'],
    ['leaves a deleted range', 'One ex|tra', 'One|'],
  ])('%s', (_, initial, expected) => {
    const { text, cursor } = parseState(expected);
    expect(mapCursor(parseState(initial), text)).toBe(cursor);
  });
});

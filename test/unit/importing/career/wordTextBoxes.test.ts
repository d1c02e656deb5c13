import { describe, expect, it } from 'vitest';
import { sortTextBoxes } from '@/services/importing/wordTextBoxes';

function createBox(text: string, left: number, top: number) {
  const style = `position:absolute;margin-left:${left}pt;margin-top:${top}pt;width:200pt`;
  const content = `<w:txbxContent><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:txbxContent>`;
  return `<w:r><w:pict><v:rect style="${style}"><v:textbox>${content}</v:textbox></v:rect></w:pict></w:r>`;
}

function getSortedTexts(...paragraphs: string[][]) {
  const xml = paragraphs.map((boxes) => `<w:p>${boxes.join('')}</w:p>`).join('');
  return sortTextBoxes(xml).match(/(?<=<w:t>)[^<]+/g);
}

describe('sortTextBoxes', () => {
  it('orders a column from top to bottom', () => {
    const boxes = [createBox('Cook', 0, 40), createBox('Experience', 60, 10)];
    expect(getSortedTexts(boxes)).toEqual(['Experience', 'Cook']);
  });

  it('puts the left column before the right one', () => {
    const boxes = [createBox('Experience', 220, 10), createBox('Skills', 0, 40)];
    expect(getSortedTexts(boxes)).toEqual(['Skills', 'Experience']);
  });

  it('does not move a box to another paragraph', () => {
    expect(getSortedTexts([createBox('Cook', 0, 700)], [createBox('Skills', 0, 10)])).toEqual([
      'Cook',
      'Skills',
    ]);
  });
});

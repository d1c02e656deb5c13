// Apostrophes count as part of the opening, so that text which began with one also comes back whole.
const FORMULA_OPENING = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** An apostrophe in front makes a spreadsheet program take the cell as text. */
export function guardFormula(cell: string): string {
  return FORMULA_OPENING.test(cell) ? `'${cell}` : cell;
}

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_OPENING.test(cell) ? cell.slice(1) : cell;
}

/** Orders days, instants and folded text, many times faster than `localeCompare`. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

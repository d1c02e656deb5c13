import type { Career } from '../career';
import { parseAchievements } from '../jobText';
import type { CvLine } from '../lines/cvLine';
import { classifyLine } from './entryLines';

/** Awards and publications. A name and its date open the first line about it. */
export function readAchievements(lines: readonly CvLine[]): Partial<Career> {
  const texts: string[] = [];
  let top: CvLine | undefined;
  for (const line of lines.map(classifyLine)) {
    const text = line.text.replaceAll('\t', ', ');
    const isNextName = line.isHeader && line.pieces.length > 0 && line.look === top?.look;
    if (top && !isNextName)
      texts.push(`${texts.pop()?.replace(/:$/, '')}${line.isHeader ? ',' : ':'} ${text}`);
    else texts.push(text);
    if (!line.isHeader || line.bullet) top = undefined;
    else top ??= line;
  }
  return { findings: texts.flatMap(parseAchievements) };
}

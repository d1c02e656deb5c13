import { filledLines } from '../../utils/text';

const ASKS = /\b(experience|knowledge|ability|able to|skills|degree|must)\b/i;

/** The lines of a posting that say what the employer asks of a candidate. */
export function findRequirements(postingText: string): string[] {
  return filledLines(postingText)
    .flatMap((line) => line.replace(/^[-•*·\s]+/, '').split(/(?<=\.) /))
    .filter((line) => line.length <= 300 && !line.endsWith(':') && ASKS.test(line));
}

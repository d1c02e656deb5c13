const TYPED_TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d)|h)? ?(?:([ap])\.?(?:m\.?)?)?$/i;

/** `14:30`, `14.30`, `1430` and `2:30 pm` as `14:30`. */
export function parseClockTime(typed: string): string | undefined {
  const [, digits, minutes = '00', half] = TYPED_TIME.exec(typed.normalize('NFKC').trim()) ?? [];
  if (digits === undefined) return undefined;
  const hour = half ? twelveHour(Number(digits), half) : twentyFourHour(digits);
  return hour === undefined ? undefined : `${String(hour).padStart(2, '0')}:${minutes}`;
}

function twelveHour(hour: number, half: string): number | undefined {
  if (hour < 1 || hour > 12) return undefined;
  return (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
}

/** A bare `2:30` is refused: it surely means the afternoon, but says the night. */
function twentyFourHour(digits: string): number | undefined {
  const hour = Number(digits);
  return hour > 23 || (digits.length === 1 && hour < 7) ? undefined : hour;
}

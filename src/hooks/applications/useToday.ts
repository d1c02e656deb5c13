import { useEffect, useState } from 'react';
import { today } from '../../utils/days';

const POLL_INTERVAL_MS = 10_000;

/** Returns the local date as `yyyy-mm-dd`, and re-renders after midnight. */
export function useToday(): string {
  const [day, setDay] = useState(today);
  useEffect(() => {
    const timer = setInterval(() => setDay(today()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return day;
}

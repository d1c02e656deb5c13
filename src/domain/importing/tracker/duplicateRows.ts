import type { Application } from '@/types/application.types';
import { linkKey, roleKey } from '../../applications/duplicates';

type Sighting = Pick<Application, 'title' | 'employer' | 'url' | 'appliedDate'>;

const UNKNOWN = '';
const ANY = '*';

/**
 * Remembers applications, and finds one that a row repeats. One title at one employer is two
 * applications only where the links, or the days of applying, are known to differ.
 */
export class Sightings {
  private readonly labels = new Map<string, string>();

  /** Remembers the application, and gives the label of an earlier sighting of it. */
  meet(application: Sighting, label: string): string | undefined {
    const role = roleKey(application);
    const link = linkKey(application.url) ?? UNKNOWN;
    const day = application.appliedDate ?? UNKNOWN;
    const keysOf = (links: string[], days: string[]): string[] =>
      links.flatMap((each) => days.map((other) => `${role}\n${each}\n${other}`));
    const agreeingWith = (value: string): string[] => (value ? [value, UNKNOWN] : [ANY]);

    const samePosting = link ? keysOf([link], [ANY]) : [];
    const earlier = [...samePosting, ...keysOf(agreeingWith(link), agreeingWith(day))]
      .map((key) => this.labels.get(key))
      .find(Boolean);
    for (const key of keysOf([link, ANY], [day, ANY]))
      if (!this.labels.has(key)) this.labels.set(key, earlier ?? label);
    return earlier;
  }
}

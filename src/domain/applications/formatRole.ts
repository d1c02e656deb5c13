import type { Application } from '../../types/application.types';

export function formatRole({ title, employer }: Pick<Application, 'title' | 'employer'>): string {
  return `${title} at ${employer}`;
}

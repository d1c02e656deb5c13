import type { Application } from '../../types/application.types';
import { CV_LIMITS, type Cv } from '../../types/cv.types';
import type { Profile } from '../../types/profile.types';
import { formatRole } from '../applications/formatRole';

const ROOM_FOR_NUMBER = 5;

/** The name itself or, if a CV has it, numbered. No "copy": a recruiter sees it on the file. */
export function findUnusedName(requestedName: string, cvs: readonly Pick<Cv, 'name'>[]): string {
  const taken = new Set(cvs.map(({ name }) => name));
  const fitted = requestedName
    .slice(0, CV_LIMITS.name - ROOM_FOR_NUMBER)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
  const unnumbered = fitted.replace(/ \d{1,2}$/, '');
  const stem = taken.has(unnumbered) ? unnumbered : fitted;
  let name = fitted;
  for (let number = 2; taken.has(name); number += 1) name = `${stem} ${number}`;
  return name;
}

/** `Ada Byron CV`, or for a role `Ada Byron CV - Data Analyst at Northwind`. */
export function getDefaultCvName(
  profile: Pick<Profile, 'name'> | undefined,
  role?: Pick<Application, 'title' | 'employer'>,
): string {
  const own = profile ? `${profile.name} CV` : 'CV';
  return role ? `${own} - ${formatRole(role)}` : own;
}

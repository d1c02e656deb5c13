import type { Application } from '../../types/application.types';
import type { Cv, Paper } from '../../types/cv.types';
import type { Letter } from '../../types/letter.types';
import type { Letterhead, SnapshotOf } from '../../types/snapshot.types';
import type { Profile } from '../../types/profile.types';

interface LetterSources {
  letter: Pick<Letter, 'recipient' | 'subject' | 'body'>;
  application: Pick<Application, 'employer'>;
  /** The application's linked CV, whose design and paper the letter takes. */
  cv?: Pick<Cv, 'design' | 'paper'>;
  profile?: Profile;
  /** The paper to use when no CV is linked. */
  paper: Paper;
  date: string;
}

function letterheadOf(profile: Profile | undefined): Letterhead {
  if (!profile) return { name: '', links: [] };
  const { name, headline, email, phone, location, links } = profile;
  return { name, headline, email, phone, location, links };
}

export function createCvSnapshot(
  cv: Pick<Cv, 'name' | 'design' | 'paper' | 'sections'>,
  profile: Profile | undefined,
): SnapshotOf<'cv'> {
  return {
    kind: 'cv',
    name: cv.name,
    design: cv.design,
    paper: cv.paper,
    letterhead: letterheadOf(profile),
    sections: cv.sections.flatMap(({ hidden, ...section }) => (hidden ? [] : [section])),
  };
}

export function createLetterSnapshot(sources: LetterSources): SnapshotOf<'letter'> {
  const { letter, application, cv, profile, paper, date } = sources;
  return {
    kind: 'letter',
    name: [profile?.name, 'Cover Letter', '-', application.employer].filter(Boolean).join(' '),
    design: cv?.design ?? 'classic',
    paper: cv?.paper ?? paper,
    letterhead: letterheadOf(profile),
    date,
    recipient: letter.recipient,
    subject: letter.subject,
    body: letter.body,
  };
}

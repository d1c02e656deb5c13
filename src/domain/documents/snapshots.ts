import type { Application } from '../../types/application.types';
import type { Cv } from '../../types/cv.types';
import type { DocumentSettings } from '../../types/documentSettings.types';
import type { Letter } from '../../types/letter.types';
import type { Letterhead, SnapshotOf } from '../../types/snapshot.types';
import type { Profile } from '../../types/profile.types';
import { getVisibleLines } from '../lines/lineText';

interface LetterSources {
  letter: Pick<Letter, 'recipient' | 'subject' | 'lines' | 'settings'>;
  application: Pick<Application, 'employer'>;
  /** The application's linked CV, whose settings a letter without its own inherits. */
  cv?: Pick<Cv, 'settings'>;
  profile?: Profile;
  /** Used if neither the letter nor a linked CV has settings. */
  defaultSettings: DocumentSettings;
  date: string;
}

function letterheadOf(profile: Profile | undefined): Letterhead {
  if (!profile) return { name: '', links: [] };
  const { name, headline, email, phone, location, links, extraLine } = profile;
  return { name, headline, email, phone, location, links, extraLine };
}

export function createCvSnapshot(
  cv: Pick<Cv, 'name' | 'settings' | 'headline' | 'sections'>,
  profile: Profile | undefined,
): SnapshotOf<'cv'> {
  return {
    kind: 'cv',
    name: cv.name,
    settings: cv.settings,
    letterhead: { ...letterheadOf(profile), headline: cv.headline ?? profile?.headline },
    sections: cv.sections.flatMap(({ hidden, ...section }) =>
      hidden ? [] : { ...section, lines: getVisibleLines(section.lines) },
    ),
  };
}

export function createLetterSnapshot(sources: LetterSources): SnapshotOf<'letter'> {
  const { letter, application, cv, profile, defaultSettings, date } = sources;
  return {
    kind: 'letter',
    name: [profile?.name, 'Cover Letter', '-', application.employer].filter(Boolean).join(' '),
    settings: letter.settings ?? cv?.settings ?? defaultSettings,
    letterhead: letterheadOf(profile),
    date,
    recipient: letter.recipient,
    subject: letter.subject,
    lines: letter.lines,
  };
}

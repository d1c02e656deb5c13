import { router } from 'expo-router';

/** Keyed by the route segment under `/applications/[id]`. */
export const SUBSCREENS = {
  fit: { icon: 'clipboard-check-outline', title: 'Assess fit', subtitle: 'Evidence and gaps' },
  tailor: {
    icon: 'file-document-edit-outline',
    title: 'Tailor CV',
    subtitle: 'A version for this role',
  },
  letter: {
    icon: 'email-edit-outline',
    title: 'Cover letter',
    subtitle: 'Drafted from your evidence',
  },
  answers: {
    icon: 'text-box-outline',
    title: 'Form answers',
    subtitle: 'Questions, supporting statement',
  },
  interview: {
    icon: 'clipboard-text-outline',
    title: 'Interview notes',
    subtitle: 'What to say and ask',
  },
};

export function openSubscreen(applicationId: string, segment: string): void {
  router.navigate(`/applications/${applicationId}/${segment}`);
}

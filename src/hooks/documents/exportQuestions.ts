import { router } from 'expo-router';
import { getLetterheadWarning } from '../../domain/documents/readiness';
import type { PrintQuestions } from '../../services/pdf/exportPdf.types';
import type { Letterhead } from '../../types/snapshot.types';
import { choose, confirm } from '../feedback';

export async function acceptsLetterhead(letterhead: Letterhead): Promise<boolean> {
  const gap = getLetterheadWarning(letterhead);
  if (!gap) return true;
  const answer = await choose({
    title: 'Before you export',
    message: `${gap} Employers look for both at the top of the page, which comes from your profile.`,
    choices: [
      { answer: 'export', label: 'Export anyway' },
      { answer: 'edit', label: 'Edit profile' },
    ],
  });
  if (answer === 'edit') router.push('/evidence/profile');
  return answer === 'export';
}

export const PRINT_QUESTIONS: PrintQuestions = {
  mayOpen: (missing) =>
    confirm({
      title: 'Save this PDF from the print dialog',
      message:
        `Our fonts lack some of your characters (${missing.slice(0, 6).join(' ')}), so your browser will make the PDF, with none left out. ` +
        'Choose “Save as PDF”, with headers and footers off.',
      confirmLabel: 'Open print dialog',
    }),
  // A browser reports that the dialog has closed, and not which button closed it.
  wasSaved: () =>
    confirm({
      title: 'Did you save the PDF?',
      message: 'It counts as exported only if you did.',
      confirmLabel: 'Yes, I saved it',
      cancelLabel: 'No',
    }),
};

import { getEvidenceTitle } from '../../domain/evidence/describe';
import { listAchievements, buildEvidenceDeletion } from '../../domain/evidence/evidenceChanges';
import type { Evidence } from '../../types/evidence.types';
import { confirm } from '../feedback';
import { goBack } from '../navigation';
import { useSave } from '../useSave';

function describeDeletion(item: Evidence, achievementCount: number): string {
  const achievementsNote =
    achievementCount === 1
      ? 'Its achievement is kept, no longer linked to a job.'
      : `Its ${achievementCount} achievements are kept, no longer linked to a job.`;
  return [
    `“${getEvidenceTitle(item)}” will be deleted.`,
    ...(achievementCount > 0 ? [achievementsNote] : []),
    'CVs that you have already made keep their wording.',
  ].join(' ');
}

export function useDeleteEvidence(
  item: Evidence,
  evidence: readonly Evidence[],
): { askToDelete: () => void; blocked: boolean } {
  const { save, blocked } = useSave();

  const askToDelete = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Delete this ${item.kind}?`,
      message: describeDeletion(item, listAchievements(item.id, evidence).length),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await save(buildEvidenceDeletion(item, evidence), {
      onSaved: () => goBack('/evidence'),
      undoMessage: `The ${item.kind} was deleted.`,
    });
  };

  return { askToDelete: () => void askToDelete(), blocked };
}

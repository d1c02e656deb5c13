import { achievementsOf, deletionChanges } from '../../domain/evidence/evidenceChanges';
import { dropDraft } from '../../sync/drafts';
import type { Evidence } from '../../types/evidence.types';
import { confirm, notify } from '../feedback';
import { goBack } from '../navigation';
import { useSave } from '../useSave';

function consequences(achievements: number): string {
  const kept =
    achievements === 1
      ? 'Its achievement is kept, no longer linked to a job. '
      : `Its ${achievements} achievements are kept, no longer linked to a job. `;
  return `${achievements > 0 ? kept : ''}CVs that you have already made keep their wording.`;
}

export function useDeleteEvidence(
  item: Evidence,
  evidence: readonly Evidence[],
): { askToDelete: () => void; blocked: boolean } {
  const { save, blocked } = useSave();

  const askToDelete = async (): Promise<void> => {
    const agreed = await confirm({
      title: `Delete this ${item.kind}?`,
      message: consequences(achievementsOf(item.id, evidence).length),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    const deleted = await save(deletionChanges(item, evidence), () => goBack('/evidence'));
    if (!deleted) return;
    dropDraft(`evidence:${item.id}`);
    notify(`The ${item.kind} was deleted.`);
  };

  return { askToDelete: () => void askToDelete(), blocked };
}

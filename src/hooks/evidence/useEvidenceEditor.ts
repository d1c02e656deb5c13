import { router } from 'expo-router';
import { getUsageStatus } from '../../domain/corrections/usageIndex';
import { getWording } from '../../domain/cv/wording';
import { KIND_LABELS } from '../../domain/evidence/describe';
import { entryChanges } from '../../domain/evidence/evidenceChanges';
import {
  blankForm,
  formOf,
  type EvidenceEntry,
  type EvidenceForm,
} from '../../domain/evidence/evidenceForm';
import { evidenceFormSchema } from '../../domain/evidence/readForm';
import { suggestEvidenceKind } from '../../domain/fit/requirementDemands';
import { matchWithEntry } from '../../domain/fit/matchWithEntry';
import { createRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import type { CvSummary } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Coverage } from '../../types/fit.types';
import { countOf } from '../../utils/text';
import { notify } from '../feedback';
import { goBack } from '../navigation';
import { useEditor, type Editor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';
import { useRecords } from '../useRecords';

export interface EvidenceEditing {
  evidence: readonly Evidence[];
  /** The item to edit. Without it the form adds one, starting from `given`. */
  item?: Evidence;
  given?: Partial<EvidenceForm>;
  /** The requirement that the new item is meant to answer. */
  requirement?: string;
}

const OUTCOMES: Record<Coverage, string> = {
  covered: 'The requirement is covered.',
  partial: 'The requirement is partly covered.',
  none: 'It shares no keyword with the requirement.',
};

function savedMessage({ items }: EvidenceEntry): string {
  const kind = items[0]?.kind ?? 'achievement';
  return `${items.length > 1 ? countOf(items.length, kind) : KIND_LABELS[kind].one} saved.`;
}

/** Shows `message`, with a link to the `cvs` that have an update to review for `savedItem`. */
function notifyItemUpdated(message: string, savedItem: Evidence, cvs: readonly CvSummary[]): void {
  const outdatedCvs = cvs.filter(
    ({ usageIndex }) => getUsageStatus(usageIndex, getWording(savedItem)) === 'waiting',
  );
  const [firstCv] = outdatedCvs;
  if (!firstCv) return notify(message);
  notify(`${message} ${countOf(outdatedCvs.length, 'CV has', 'CVs have')} the old wording.`, {
    label: 'Review',
    onPress: () => router.navigate(outdatedCvs.length === 1 ? `/cvs/${firstCv.id}` : '/cvs'),
  });
}

export function useEvidenceEditor({
  evidence,
  item,
  given = {},
  requirement,
}: EvidenceEditing): Editor<EvidenceForm, EvidenceEntry> {
  const draftKey = `evidence:${item?.id ?? `new:${given.kind ?? 'any'}`}`;
  const newRecord = useNewRecord(draftKey);
  const cvs = useRecords(item && collections.cvSummaries).value ?? [];
  const initialKind = given.kind ?? suggestEvidenceKind(given.name ?? requirement ?? '');
  return useEditor({
    draftKey,
    newRecord,
    schema: evidenceFormSchema({ others: evidence.filter((each) => each !== item), isNew: !item }),
    stored: item ? formOf(item) : blankForm({ ...given, kind: initialKind }),
    toChanges: (entry) =>
      entryChanges(entry, { editedId: item?.id, newId: newRecord.id, evidence }),
    onSaved: (entry) => {
      const outcome =
        requirement && OUTCOMES[matchWithEntry(requirement, evidence, entry).coverage];
      const message = [savedMessage(entry), outcome].filter(Boolean).join(' ');
      const [fields] = entry.items;
      if (item && fields) notifyItemUpdated(message, createRecord(item.id, fields), cvs);
      else notify(message);
      goBack('/evidence');
    },
  });
}

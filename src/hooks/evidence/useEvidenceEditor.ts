import { router } from 'expo-router';
import { getUsageStatus } from '../../domain/corrections/usageIndex';
import { getWording } from '../../domain/cv/wording';
import { KIND_LABELS } from '../../domain/evidence/describe';
import { buildEntryChanges } from '../../domain/evidence/evidenceChanges';
import {
  createBlankForm,
  getFormValues,
  type EvidenceEntry,
  type EvidenceForm,
} from '../../domain/evidence/evidenceForm';
import { createEvidenceFormSchema } from '../../domain/evidence/readForm';
import { suggestEvidenceKind } from '../../domain/fit/requirementDemands';
import { buildAnswerChange } from '../../domain/fit/answers';
import { createRecord } from '../../domain/records/changes';
import { collections } from '../../domain/records/collections';
import type { CvSummary } from '../../types/cv.types';
import type { Evidence } from '../../types/evidence.types';
import type { Application } from '../../types/application.types';
import { countOf } from '../../utils/text';
import { notify } from '../feedback';
import { useFitAnswers } from '../fit/useFitAnswers';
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
  /** With `requirement`, saving also confirms the new items as that requirement's answer. */
  application?: Application;
}

function getSavedMessage({ items }: EvidenceEntry): string {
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
  application,
}: EvidenceEditing): Editor<EvidenceForm, EvidenceEntry> {
  const draftScope = item
    ? [item.id]
    : ['new', given.kind ?? 'any', application?.id, requirement, given.name];
  const draftKey = ['evidence', ...draftScope].filter(Boolean).join(':');
  const answerRecords = useFitAnswers().value ?? [];
  const newRecord = useNewRecord(draftKey);
  const cvs = useRecords(item && collections.cvSummaries).value ?? [];
  const initialKind = given.kind ?? suggestEvidenceKind(given.name ?? requirement ?? '');
  return useEditor({
    draftKey,
    newRecord,
    schema: createEvidenceFormSchema({
      others: evidence.filter((each) => each !== item),
      isNew: !item,
    }),
    stored: item ? getFormValues(item) : createBlankForm({ ...given, kind: initialKind }),
    toChanges: (entry) => {
      const changes = buildEntryChanges(entry, {
        editedId: item?.id,
        newId: newRecord.id,
        evidence,
      });
      if (!application || !requirement) return changes;
      const edit = { evidenceIds: changes.map(({ id }) => id), decision: 'confirmed' } as const;
      return [...changes, buildAnswerChange({ application, requirement, answerRecords }, edit)];
    },
    onSaved: (entry) => {
      const outcome = application && 'It is confirmed for this requirement.';
      const message = [getSavedMessage(entry), outcome].filter(Boolean).join(' ');
      const [fields] = entry.items;
      if (item && fields) notifyItemUpdated(message, createRecord(item.id, fields), cvs);
      else notify(message);
      goBack('/evidence');
    },
  });
}

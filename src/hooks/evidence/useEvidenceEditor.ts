import { KIND_LABELS } from '../../domain/evidence/describe';
import { entryChanges } from '../../domain/evidence/evidenceChanges';
import {
  blankForm,
  formOf,
  type EvidenceEntry,
  type EvidenceForm,
} from '../../domain/evidence/evidenceForm';
import { evidenceFormSchema } from '../../domain/evidence/readForm';
import { matchWithEntry } from '../../domain/fit/matchWithEntry';
import type { Evidence } from '../../types/evidence.types';
import type { Coverage } from '../../types/fit.types';
import { countOf } from '../../utils/text';
import { notify } from '../feedback';
import { goBack } from '../navigation';
import { useEditor, type Editor } from '../useEditor';
import { useNewRecord } from '../useNewRecord';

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

export function useEvidenceEditor({
  evidence,
  item,
  given = {},
  requirement,
}: EvidenceEditing): Editor<EvidenceForm, EvidenceEntry> {
  const draftKey = `evidence:${item?.id ?? `new:${given.kind ?? 'any'}`}`;
  const newRecord = useNewRecord(draftKey);
  return useEditor({
    draftKey,
    newRecord,
    schema: evidenceFormSchema({ others: evidence.filter((each) => each !== item), isNew: !item }),
    stored: item ? formOf(item) : blankForm(given),
    toChanges: (entry) =>
      entryChanges(entry, { editedId: item?.id, newId: newRecord.id, evidence }),
    onSaved: (entry) => {
      const outcome =
        requirement && OUTCOMES[matchWithEntry(requirement, evidence, entry).coverage];
      notify([savedMessage(entry), outcome].filter(Boolean).join(' '));
      goBack('/evidence');
    },
  });
}

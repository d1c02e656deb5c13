import { useState } from 'react';
import { formDraftSchema } from '../domain/records/formDraft';
import { newId } from '../services/device/newId';
import { readDraft } from '../sync/drafts';

export interface NewRecord {
  id: string;
  renew: () => void;
}

/** The id of a record about to be made. It is the same for every try, and after a reload. */
export function useNewRecord(draftKey: string): NewRecord {
  const [id, setId] = useState(() => readDraft(draftKey, formDraftSchema)?.newId ?? newId());
  return { id, renew: () => setId(newId()) };
}

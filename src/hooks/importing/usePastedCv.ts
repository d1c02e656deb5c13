import { useState } from 'react';
import * as v from 'valibot';
import { IMPORT_LIMITS } from '../../domain/importing/files/limits';
import { dropDraft, keepDraft, readDraft } from '../../sync/drafts';

const DRAFT_KEY = 'import:pasted';

export function deletePastedCv(): void {
  dropDraft(DRAFT_KEY);
}

/** The text of the paste field. It is stored as a draft, because users edit it before importing. */
export function usePastedCv(): [text: string, updateText: (text: string) => void] {
  const [text, setText] = useState(() => readDraft(DRAFT_KEY, v.string()) ?? '');
  const updateText = (newText: string): void => {
    setText(newText);
    if (newText && newText.length <= IMPORT_LIMITS.cvCharacters) keepDraft(DRAFT_KEY, newText);
    else deletePastedCv();
  };
  return [text, updateText];
}

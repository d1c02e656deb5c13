import { useState } from 'react';
import { getEditorValues } from '../../domain/applications/editorForm';
import { useShareStore } from '../../store/shareStore';
import { sameJson } from '../../utils/sameJson';
import type { RoleEditor } from '../applications/useRoleEditor';
import { useIncomingShare } from './useIncomingShare';

/** Fills the form for a new application from shared text or a shared link. */
export function useSharedAdvert({ form, reader, discard }: RoleEditor): {
  wasOpenedByShare: boolean;
} {
  const [wasOpenedByShare] = useState(() => useShareStore.getState().share !== undefined);
  useIncomingShare('/applications/new', {
    hasUnsavedWork: () => !sameJson(form.getValues(), getEditorValues()),
    onShare: ({ text }) => {
      discard();
      reader.pasteIfEmpty(text);
    },
  });
  return { wasOpenedByShare };
}

import type { ReactElement } from 'react';
import { useRequirementProposals } from '@/hooks/applications/useRequirementProposals';
import { APPLICATION_LIMITS } from '@/types/application.types';
import { countOf } from '@/utils/text';
import { TextField } from '../../forms/TextField';
import type { RoleFormProps } from './roleForm.types';

function getRequirementsHint(extractedCount: number | undefined): string {
  if (extractedCount === undefined)
    return `One to a line, up to ${APPLICATION_LIMITS.requirements}.`;
  if (extractedCount === 0) return 'None were found in the posting. Add your own, one to a line.';
  return `Found ${countOf(extractedCount, 'requirement')} in the posting. Edit, delete or add lines as you see fit.`;
}

export function PostingFields({ form }: RoleFormProps): ReactElement {
  const { onPostingChange, extractedCount } = useRequirementProposals(form);
  return (
    <>
      <TextField
        control={form.control}
        name="postingText"
        label="Posting text"
        hint="Paste the whole advert, and its requirements fill in below."
        lines={3}
        maxLines={7}
        onChangeText={onPostingChange}
      />
      <TextField
        control={form.control}
        name="requirements"
        label="Requirements"
        hint={getRequirementsHint(extractedCount)}
        lines={3}
      />
    </>
  );
}

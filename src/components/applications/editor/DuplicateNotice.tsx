import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { findLookalike, indexRoles } from '@/domain/applications/duplicates';
import { formatRole } from '@/domain/applications/formatRole';
import { formatStatus } from '@/domain/applications/statuses';
import { useApplications } from '@/hooks/applications/useApplication';
import { formatDay } from '@/utils/days';
import { Button } from '../../controls/Button';
import { Notice } from '../../display/Notice';
import type { RoleFormProps } from './roleForm.types';

interface Props extends RoleFormProps {
  /** The id of the application being added, which must not match itself once it is saved. */
  excludedId: string;
}

export function DuplicateNotice({ form: { control }, excludedId }: Props): ReactNode {
  const applications = useApplications().value;
  const index = useMemo(
    () => indexRoles(applications?.filter(({ id }) => id !== excludedId) ?? []),
    [applications, excludedId],
  );
  const [title, employer, url] = useWatch({ control, name: ['title', 'employer', 'url'] });
  const match = findLookalike({ title, employer, url }, index);
  if (!match) return null;
  return (
    <Notice
      tone="warning"
      title="You may have this one already"
      announce
      action={<Button onPress={() => router.navigate(`/applications/${match.id}`)}>Open it</Button>}
    >
      {`${formatRole(match)} (${formatStatus(match.status, match.outcome)}, ${formatDay(match.statusDate)})`}
    </Notice>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOffline } from '../../hooks/useOffline';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';

interface Props {
  applicationId: string;
}

export function NoRequirements({ applicationId }: Props): ReactElement {
  const isOffline = useOffline();
  return (
    <EmptyState
      icon="format-list-checks"
      title="No requirements yet"
      message="Paste the posting or list what the role asks for, to set your evidence beside it."
    >
      <Button
        mode="contained"
        disabled={isOffline}
        onPress={() => router.push(`/applications/${applicationId}/edit`)}
      >
        Add requirements
      </Button>
    </EmptyState>
  );
}

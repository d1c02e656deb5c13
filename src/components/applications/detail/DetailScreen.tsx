import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { formatRole } from '@/domain/applications/formatRole';
import { useApplication } from '@/hooks/applications/useApplication';
import { useDeleteApplication } from '@/hooks/applications/useDeleteApplication';
import { useWindowClass } from '@/hooks/useWindowClass';
import { IconButton } from '../../controls/IconButton';
import { RecordScreen } from '../../layout/RecordScreen';
import { Screen } from '../../layout/Screen';
import { DetailPanels } from './DetailPanels';

export function DetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { twoPanes } = useWindowClass();
  const record = useApplication(id);
  const { confirmAndDelete, isDeleting, blocked } = useDeleteApplication();
  // Avoids rendering the not-found state during the exit transition after a deletion.
  const isExiting = isDeleting && record.value === undefined;
  return (
    <RecordScreen
      from={isExiting ? { state: 'loading' } : record}
      title="Application"
      noun="application"
      back="/applications"
    >
      {(application) => (
        <Screen
          title="Application"
          pageTitle={formatRole(application)}
          back="/applications"
          width={twoPanes ? 'wide' : 'readable'}
          actions={
            <>
              <IconButton
                icon="pencil-outline"
                label="Edit application"
                onPress={() => router.navigate(`/applications/${id}/edit`)}
              />
              <IconButton
                icon="delete-outline"
                label="Delete application"
                disabled={blocked}
                onPress={() => void confirmAndDelete(application)}
              />
            </>
          }
        >
          <DetailPanels key={id} application={application} twoPanes={twoPanes} />
        </Screen>
      )}
    </RecordScreen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { allLoaded } from '../../domain/records/loadables';
import { useApplications } from '../../hooks/applications/useApplication';
import { useCvSummaries } from '../../hooks/cv/useCvSummaries';
import { useOffline } from '../../hooks/useOffline';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { Loaded } from '../display/Loaded';
import { Screen } from '../layout/Screen';
import { CvList } from './CvList';

export function CvsScreen(): ReactElement {
  const loaded = allLoaded({
    cvs: useCvSummaries(),
    applications: useApplications(),
  });
  const startNew = { onPress: () => router.push('/cvs/new'), disabled: useOffline() };
  return (
    <Screen
      title="CVs"
      scroll={false}
      addAction={loaded.value?.cvs.length ? { label: 'New CV', ...startNew } : undefined}
    >
      <Loaded from={loaded}>
        {(records) =>
          records.cvs.length > 0 ? (
            <CvList {...records} />
          ) : (
            <EmptyState
              icon="file-document-outline"
              title="No CVs yet"
              message="Build a base CV from your evidence, then tailor a copy for each application."
            >
              <Button mode="contained" icon="plus" {...startNew}>
                New CV
              </Button>
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { collections } from '../../domain/records/collections';
import { useOffline } from '../../hooks/useOffline';
import { useRecords } from '../../hooks/useRecords';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { Loaded } from '../display/Loaded';
import { Screen } from '../layout/Screen';
import { ProgressCharts } from './ProgressCharts';

export function ProgressScreen(): ReactElement {
  const offline = useOffline();
  return (
    <Screen title="Progress" subtitle="Your search so far" back="/applications" width="wide">
      <Loaded from={useRecords(collections.applications)}>
        {(applications) =>
          applications.length > 0 ? (
            <ProgressCharts applications={applications} />
          ) : (
            <EmptyState
              icon="chart-bar"
              title="Nothing to count yet"
              message="The charts fill in as you apply and hear back."
            >
              <Button
                mode="contained"
                disabled={offline}
                onPress={() => router.navigate('/applications/new')}
              >
                Add application
              </Button>
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

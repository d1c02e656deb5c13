import type { ReactElement } from 'react';
import { useApplications } from '../../hooks/applications/useApplication';
import { useOffline } from '../../hooks/useOffline';
import { openEditor, openReport } from '../applications/list/trackerRoutes';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { Loaded } from '../display/Loaded';
import { Screen } from '../layout/Screen';
import { ProgressCharts } from './ProgressCharts';

export function ProgressScreen(): ReactElement {
  const offline = useOffline();
  return (
    <Screen
      title="Progress"
      subtitle="Your search so far"
      back="/applications"
      width="wide"
      actions={
        <Button icon="file-export-outline" onPress={openReport}>
          Search report
        </Button>
      }
    >
      <Loaded from={useApplications()}>
        {(applications) =>
          applications.length > 0 ? (
            <ProgressCharts applications={applications} />
          ) : (
            <EmptyState
              icon="chart-bar"
              title="Nothing to count yet"
              message="The charts fill in as you apply and hear back."
            >
              <Button mode="contained" disabled={offline} onPress={openEditor}>
                Add application
              </Button>
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useApplications } from '@/hooks/applications/useApplication';
import { Loaded } from '../../display/Loaded';
import { Screen } from '../../layout/Screen';
import { EmptyTracker } from './EmptyTracker';
import { Tracker } from './Tracker';
import { openEditor, openImport } from './trackerRoutes';

export function TrackerScreen(): ReactElement {
  const applications = useApplications();
  if (applications.value?.length) return <Tracker applications={applications.value} />;
  return (
    <Screen title="Applications">
      <Loaded from={applications}>
        {() => <EmptyTracker onAdd={openEditor} onImport={openImport} />}
      </Loaded>
    </Screen>
  );
}

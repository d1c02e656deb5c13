import type { ReactElement } from 'react';
import { useApplications } from '@/hooks/applications/useApplication';
import { useTrackerSource } from '@/hooks/importing/useTrackerSource';
import { Loaded } from '../../display/Loaded';
import { Screen } from '../../layout/Screen';
import { BackupPreview } from '../backup/BackupPreview';
import { PickStep } from '../PickStep';
import { DraftReminder } from './DraftReminder';
import { TrackerHelp } from './TrackerHelp';
import { TrackerPreview } from './TrackerPreview';

const ACCEPTED_FILES =
  'Your own spreadsheet as Excel, CSV or TSV, an export from Teal, Huntr, Simplify, Notion or LinkedIn, or a Meritfolio download.';

export function ImportApplicationsScreen(): ReactElement {
  const source = useTrackerSource();
  const applications = useApplications();
  const { found, name = '', reset } = source;

  if (found?.kind === 'backup') {
    return (
      <BackupPreview
        reading={found.reading}
        name={name}
        back="/applications"
        onStartAgain={reset}
      />
    );
  }
  if (found && applications.value) {
    return (
      <TrackerPreview
        tracker={found.tracker}
        fileName={name}
        applications={applications.value}
        onClose={reset}
      />
    );
  }
  return (
    <Screen title="Import applications" back="/applications">
      <Loaded from={applications}>
        {() => (
          <>
            <DraftReminder />
            <PickStep title="Bring your tracker" accepts={ACCEPTED_FILES} source={source} />
            <TrackerHelp />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

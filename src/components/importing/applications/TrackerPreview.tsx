import type { ReactElement } from 'react';
import { formatImportAction } from '@/domain/importing/tracker/importPlan';
import type { OpenTracker } from '@/domain/importing/tracker/openTracker';
import { useTrackerPreview } from '@/hooks/importing/useTrackerPreview';
import type { Application } from '@/types/application.types';
import { Panes } from '../../layout/Panes';
import { Screen } from '../../layout/Screen';
import { SaveBar } from '../SaveBar';
import { ColumnsPane } from './ColumnsPane';
import { RowsPane } from './RowsPane';
import { StatusesPane } from './StatusesPane';

interface Props {
  tracker: OpenTracker;
  fileName: string;
  applications: readonly Application[];
  onClose: () => void;
}

export function TrackerPreview(props: Props): ReactElement {
  const preview = useTrackerPreview(props);
  const { added, updated } = preview.plan;
  return (
    <Screen
      title="Check what was found"
      subtitle={props.fileName}
      back="/applications"
      width="wide"
      scroll={false}
      footer={
        <SaveBar
          saver={preview.saver}
          count={added.length + updated.length}
          label={formatImportAction(preview.plan)}
          disabled={preview.comparison === 'loading'}
          noun="row"
          onSave={preview.importRows}
          onStartAgain={preview.restartImport}
        />
      }
    >
      <Panes
        main={{ key: 'rows', label: 'Rows', content: <RowsPane preview={preview} /> }}
        beside={[
          {
            key: 'columns',
            label: 'Columns',
            content: <ColumnsPane preview={preview} examples={props.tracker.examples} />,
          },
          { key: 'statuses', label: 'Statuses', content: <StatusesPane preview={preview} /> },
        ]}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDataDownloads } from '../../hooks/backup/useDataDownloads';
import { useJsonResumeExport } from '../../hooks/importing/useJsonResumeExport';
import { Notice } from '../layout/Notice';
import { Panel } from '../layout/Panel';
import { Row } from '../layout/Row';

interface Props {
  title: string;
}

export function DownloadsPanel({ title }: Props): ReactElement {
  const { download, busy, blocked } = useDataDownloads();
  const jsonResumeExport = useJsonResumeExport();
  return (
    <Panel title={title}>
      <View>
        <Row
          icon="code-json"
          title="All my data (JSON)"
          subtitle="A complete copy that you can import again."
          trailing={null}
          disabled={blocked}
          onPress={() => download('json')}
        />
        <Row
          icon="file-delimited-outline"
          title="Applications (CSV)"
          subtitle="Opens in any spreadsheet."
          trailing={null}
          disabled={blocked}
          onPress={() => download('csv')}
        />
        <Row
          icon="file-account-outline"
          title="Evidence (JSON Resume)"
          subtitle="Your profile and evidence, for other CV tools."
          trailing={null}
          {...jsonResumeExport}
        />
      </View>
      {busy && (
        <Notice tone="primary" icon="timer-sand">
          {busy.progress}
        </Notice>
      )}
    </Panel>
  );
}

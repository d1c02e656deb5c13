import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDataDownloads } from '../../hooks/backup/useDataDownloads';
import { useJsonResumeExport } from '../../hooks/importing/useJsonResumeExport';
import { Notice } from '../display/Notice';
import { Panel } from '../layout/Panel';
import { Row } from '../controls/Row';

/** `trailing: null` removes the chevron, since these rows open no screen. */
const DOWNLOAD_ROW_PROPS = { icon: 'tray-arrow-down', tone: 'primary', trailing: null } as const;

export function DownloadsPanel(): ReactElement {
  const { download, busy, blocked } = useDataDownloads();
  const jsonResumeExport = useJsonResumeExport();
  return (
    <Panel title="Download your data">
      <View>
        <Row
          {...DOWNLOAD_ROW_PROPS}
          title="All my data (JSON)"
          subtitle="A complete copy that you can import again."
          disabled={blocked}
          onPress={() => download('json')}
        />
        <Row
          {...DOWNLOAD_ROW_PROPS}
          title="Applications (CSV)"
          subtitle="Opens in any spreadsheet."
          disabled={blocked}
          onPress={() => download('csv')}
        />
        <Row
          {...DOWNLOAD_ROW_PROPS}
          title="Evidence (JSON Resume)"
          subtitle="Your profile and evidence, for other CV tools."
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

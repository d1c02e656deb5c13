import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DOCUMENT_NOUNS } from '../../domain/sent/describeCopy';
import { selectPrimaryCopies, wasSent } from '../../domain/sent/markSent';
import { useSentCopies } from '../../hooks/applications/useApplicationRecords';
import type { Application } from '../../types/application.types';
import type { SentCopy } from '../../types/snapshot.types';
import { PanelContent } from '../applications/detail/PanelContent';
import { Accordion } from '../controls/Accordion';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { SentCopyRow } from '../sent/SentCopyRow';
import { SnapshotText } from './SnapshotText';

interface Props {
  application: Application;
}

export function SentDocumentsPanel({ application }: Props): ReactElement {
  const copiesState = useSentCopies(application.id);

  const renderCopy = (copy: SentCopy): ReactElement => (
    <View key={copy.id}>
      <SentCopyRow application={application} copy={copy} />
      <Accordion title={`Read the ${DOCUMENT_NOUNS[copy.snapshot.kind]} here`}>
        <SnapshotText snapshot={copy.snapshot} />
      </Accordion>
    </View>
  );

  return (
    <Panel title="What you sent" icon="send-outline">
      <PanelContent from={copiesState}>
        {(copies) => {
          const sentCopies = selectPrimaryCopies(application, copies).filter((copy) =>
            wasSent(application, copy),
          );
          if (sentCopies.length > 0) return sentCopies.map(renderCopy);
          return (
            <Muted>
              Nothing is marked as sent. On the application, record its CV as sent, or open an
              export and tick it.
            </Muted>
          );
        }}
      </PanelContent>
    </Panel>
  );
}

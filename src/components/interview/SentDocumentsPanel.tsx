import type { ReactElement } from 'react';
import { View } from 'react-native';
import { collections } from '../../domain/records/collections';
import { DOCUMENT_NOUNS } from '../../domain/sent/describeCopy';
import { selectPrimaryCopies } from '../../domain/sent/markSent';
import { useRecords } from '../../hooks/useRecords';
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
  const copiesState = useRecords(collections.sent(application.id));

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
        {(copies) =>
          copies.length === 0 ? (
            <Muted>
              Nothing yet. When you export this application’s CV or letter, a copy is kept here.
            </Muted>
          ) : (
            selectPrimaryCopies(application, copies).map(renderCopy)
          )
        }
      </PanelContent>
    </Panel>
  );
}

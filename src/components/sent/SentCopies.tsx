import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sortNewestFirst } from '../../domain/sent/latestSent';
import { selectPrimaryCopies } from '../../domain/sent/markSent';
import { useSentCopies } from '../../hooks/applications/useApplicationRecords';
import type { Application } from '../../types/application.types';
import type { SentCopy } from '../../types/snapshot.types';
import { countOf } from '../../utils/text';
import { PanelContent } from '../applications/detail/PanelContent';
import { Accordion } from '../controls/Accordion';
import { Muted } from '../display/Muted';
import { Panel } from '../layout/Panel';
import { SentCopyRow } from './SentCopyRow';

interface Props {
  application: Application;
}

function CopyList({ application, copies }: Props & { copies: SentCopy[] }): ReactElement {
  const primaryCopies = selectPrimaryCopies(application, copies);
  const otherCopies = sortNewestFirst(copies).filter((copy) => !primaryCopies.includes(copy));
  const renderRow = (copy: SentCopy): ReactElement => (
    <SentCopyRow key={copy.id} application={application} copy={copy} />
  );
  return (
    <View>
      {primaryCopies.map(renderRow)}
      {otherCopies.length > 0 && (
        <Accordion title={countOf(otherCopies.length, 'other export')}>
          {otherCopies.map(renderRow)}
        </Accordion>
      )}
    </View>
  );
}

/** Renders nothing until the application is known to have a copy. */
export function SentCopies({ application }: Props): ReactElement | null {
  const copies = useSentCopies(application.id);
  const hasSentCopy = Boolean(
    application.sentCvId ?? application.sentLetterId ?? application.sentStatementId,
  );
  const hasCopies = copies.state === 'ready' ? copies.value.length > 0 : hasSentCopy;
  if (!hasCopies) return null;

  return (
    <Panel title={hasSentCopy ? 'What you sent' : 'What you exported'} icon="send-outline">
      <PanelContent from={copies}>
        {(loadedCopies) => <CopyList application={application} copies={loadedCopies} />}
      </PanelContent>
      {!hasSentCopy && (
        <Muted>
          {application.status === 'saved'
            ? 'When you move to Applied, the latest export is recorded as the one you sent.'
            : 'Open a copy to mark it as the one you sent.'}
        </Muted>
      )}
    </Panel>
  );
}

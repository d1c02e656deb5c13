import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DOCUMENT_NOUNS, getCopyTitle } from '../../domain/sent/describeCopy';
import { wasSent } from '../../domain/sent/markSent';
import { useCurrentSnapshot } from '../../hooks/sent/useCurrentSnapshot';
import type { SentCopyRecords } from '../../hooks/sent/useSentCopy';
import { useSentCopyActions } from '../../hooks/sent/useSentCopyActions';
import { space } from '../../styles/metrics';
import { formatInstant } from '../../utils/instants';
import { DocumentPreview } from '../documents/DocumentPreview';
import { ExportBar } from '../documents/ExportBar';
import { TickBox } from '../forms/TickBox';
import { IconButton } from '../controls/IconButton';
import { Loaded } from '../display/Loaded';
import { Panes } from '../layout/Panes';
import { Screen } from '../layout/Screen';
import { Scroller } from '../scrolling/Scroller';
import { SentCopyDiff } from './SentCopyDiff';

export function SentCopyView({ application, copy }: SentCopyRecords): ReactElement {
  const { snapshot } = copy;
  const { isBlocked, setSent, deleteCopy } = useSentCopyActions({ application, copy });
  const currentSnapshot = useCurrentSnapshot(application, snapshot);
  const isSent = wasSent(application, copy);

  const diff = (
    <Scroller contentContainerStyle={styles.diff}>
      <Loaded from={currentSnapshot}>
        {(current) => <SentCopyDiff snapshot={snapshot} current={current} />}
      </Loaded>
    </Scroller>
  );

  return (
    <Screen
      title={getCopyTitle(copy, isSent)}
      subtitle={`${application.title} · ${application.employer}`}
      back={`/applications/${application.id}`}
      width="full"
      scroll={false}
      actions={
        <IconButton
          icon="delete-outline"
          label="Delete this copy"
          disabled={isBlocked}
          onPress={() => void deleteCopy()}
        />
      }
      banner={
        <TickBox
          label={`This is the ${DOCUMENT_NOUNS[snapshot.kind]} I sent`}
          detail={`Exported ${formatInstant(copy.exportedAt)}`}
          checked={isSent}
          disabled={isBlocked}
          onChange={(isChecked) => void setSent(isChecked)}
        />
      }
      footer={<ExportBar snapshot={snapshot} exportedAt={copy.exportedAt} />}
    >
      <Panes
        main={{
          key: 'copy',
          label: 'This copy',
          content: <DocumentPreview snapshot={snapshot} />,
        }}
        beside={[{ key: 'changes', label: 'Changes since', content: diff }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  diff: { flexGrow: 1, padding: space.lg, gap: space.lg },
});

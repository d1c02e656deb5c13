import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DOCUMENT_NOUNS, formatExportTime, getCopyTitle } from '../../domain/sent/describeCopy';
import { wasSent } from '../../domain/sent/markSent';
import { useCurrentManuscript } from '../../hooks/sent/useCurrentManuscript';
import type { SentCopyRecords } from '../../hooks/sent/useSentCopy';
import { useSentCopyActions } from '../../hooks/sent/useSentCopyActions';
import { space } from '../../styles/metrics';
import { DocumentPreview } from '../documents/DocumentPreview';
import { ExportBar } from '../documents/ExportBar';
import { TickBox } from '../forms/TickBox';
import { IconButton } from '../layout/IconButton';
import { Loaded } from '../layout/Loaded';
import { Panes } from '../layout/Panes';
import { Screen } from '../layout/Screen';
import { Scroller } from '../layout/Scroller';
import { SentCopyDiff } from './SentCopyDiff';

export function SentCopyView({ application, copy }: SentCopyRecords): ReactElement {
  const { manuscript } = copy;
  const { isBlocked, setSent, deleteCopy } = useSentCopyActions({ application, copy });
  const currentManuscript = useCurrentManuscript(application, manuscript);
  const isSent = wasSent(application, copy);

  const diff = (
    <Scroller contentContainerStyle={styles.diff}>
      <Loaded from={currentManuscript}>
        {(current) => <SentCopyDiff snapshot={manuscript} current={current} />}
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
          label={`This is the ${DOCUMENT_NOUNS[manuscript.kind]} I sent`}
          detail={`Exported ${formatExportTime(copy)}`}
          checked={isSent}
          disabled={isBlocked}
          onChange={(isChecked) => void setSent(isChecked)}
        />
      }
      footer={<ExportBar manuscript={manuscript} />}
    >
      <Panes
        main={{
          key: 'copy',
          label: 'This copy',
          content: <DocumentPreview manuscript={manuscript} />,
        }}
        beside={[{ key: 'changes', label: 'Changes since', content: diff }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  diff: { flexGrow: 1, padding: space.lg, gap: space.lg },
});

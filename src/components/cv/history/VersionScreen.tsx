import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getVersionContent, VERSION_LABELS } from '@/domain/cv/versions';
import { createCvSnapshot } from '@/domain/documents/snapshots';
import { useRestoreVersion } from '@/hooks/cv/useRestoreVersion';
import { useVersionRecords, type VersionRecords } from '@/hooks/cv/useVersions';
import { arrange } from '@/styles/arrange';
import { formatInstant } from '@/utils/instants';
import { sameJson } from '@/utils/sameJson';
import { Button } from '../../controls/Button';
import { Muted } from '../../display/Muted';
import { DocumentPreview } from '../../documents/DocumentPreview';
import { Panes } from '../../layout/Panes';
import { RecordScreen } from '../../layout/RecordScreen';
import { Screen } from '../../layout/Screen';
import { PaneScroller } from '../../scrolling/PaneScroller';
import { SentCopyDiff } from '../../sent/SentCopyDiff';

function VersionView({ cv, version, summary, career: { profile } }: VersionRecords): ReactElement {
  const { restoreVersion, isBlocked } = useRestoreVersion(cv, version);
  const snapshot = useMemo(
    () => createCvSnapshot({ ...version, name: cv.name }, profile),
    [version, cv.name, profile],
  );
  const isCurrent = sameJson(getVersionContent(version), getVersionContent(cv));

  const differences = (
    <PaneScroller>
      <SentCopyDiff snapshot={snapshot} current={createCvSnapshot(cv, profile)} />
    </PaneScroller>
  );
  const footer = (
    <View style={arrange.actions}>
      <Muted style={arrange.fill}>
        {isCurrent ? 'This is the CV as it is now.' : 'Today’s CV stays in History.'}
      </Muted>
      <Button mode="contained" disabled={isBlocked || isCurrent} onPress={restoreVersion}>
        Restore
      </Button>
    </View>
  );

  return (
    <Screen
      title={formatInstant(summary.createdAt)}
      subtitle={VERSION_LABELS[summary.reason]}
      back={`/cvs/${cv.id}/history`}
      width="full"
      scroll={false}
      footer={footer}
    >
      <Panes
        main={{ key: 'changes', label: 'Changes since', content: differences }}
        beside={[
          { key: 'preview', label: 'Preview', content: <DocumentPreview snapshot={snapshot} /> },
        ]}
      />
    </Screen>
  );
}

export function VersionScreen(): ReactElement {
  const { id, versionId } = useLocalSearchParams<{ id: string; versionId: string }>();
  const records = useVersionRecords(id, versionId);
  return (
    <RecordScreen from={records} title="Version" noun="version" back={`/cvs/${id}/history`}>
      {(loaded) => <VersionView {...loaded} />}
    </RecordScreen>
  );
}

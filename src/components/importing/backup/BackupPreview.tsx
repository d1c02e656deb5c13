import type { AccountRecords } from '@/domain/backup/backup';
import type { BackupReading } from '@/domain/backup/readBackup';
import { useAccountRecords, useBackupImport } from '@/hooks/backup/useBackupImport';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../controls/Button';
import { Loaded } from '../../display/Loaded';
import { Muted } from '../../display/Muted';
import { Notice } from '../../display/Notice';
import { Screen } from '../../layout/Screen';
import { ProblemList } from '../ProblemList';
import { SaveBar } from '../SaveBar';
import { BackupList } from './BackupList';

interface Props {
  reading: BackupReading;
  /** The file's name. */
  name?: string;
  back: Href;
  onStartAgain: () => void;
}

const TITLE = 'Import your data';

function LoadedPreview({
  reading,
  name,
  back,
  onStartAgain,
  stored,
}: Props & { stored: AccountRecords }): ReactElement {
  const backupImport = useBackupImport(reading.backup, stored, () => router.dismissTo(back));
  const { comparison } = backupImport;
  const header = (
    <>
      <Notice tone="info" title="A Meritfolio download">
        {backupImport.items.length > 0
          ? `All that you wrote comes back, with its notes, timelines, letters and sent copies. ${reading.omissions ?? ''}`
          : 'There is nothing in it to bring back.'}
      </Notice>
      {comparison.state === 'loading' && (
        <Muted>Looking for deleted notes, answers and sent copies…</Muted>
      )}
      {comparison.state === 'failed' && (
        <Notice tone="warning" action={<Button onPress={comparison.retry}>Try again</Button>}>
          Your applications couldn’t be checked for deleted notes, answers and sent copies.
        </Notice>
      )}
      <ProblemList problems={reading.problems} />
    </>
  );
  return (
    <Screen
      title={TITLE}
      subtitle={name}
      back={back}
      scroll={false}
      footer={
        <SaveBar
          saver={backupImport.saver}
          count={backupImport.selectedKeys.size}
          disabled={comparison.state === 'loading'}
          noun="item"
          onSave={backupImport.importItems}
          onStartAgain={onStartAgain}
        />
      }
    >
      <BackupList header={header} backupImport={backupImport} />
    </Screen>
  );
}

/** The preview of our own JSON download, whichever import screen it was chosen on. */
export function BackupPreview(props: Props): ReactElement {
  const stored = useAccountRecords();
  if (stored.state === 'ready') return <LoadedPreview {...props} stored={stored.value} />;
  return (
    <Screen title={TITLE} back={props.back}>
      <Loaded from={stored}>{() => null}</Loaded>
    </Screen>
  );
}
